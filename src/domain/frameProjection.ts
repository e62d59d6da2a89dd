import type { Position } from './area';
import { projectPosition } from './grid';
import type { ImageSize } from './imageSize';
import type { CloudProduct } from './settings';

/** How one size of KMA's images maps the plane of `projectPosition`. The origin is the pixel of 38°N 126°E. */
export interface FrameProjection extends ImageSize {
  originX: number;
  originY: number;
  kmPerPixel: number;
}

export interface Pixel {
  x: number;
  y: number;
}

const SATELLITE: FrameProjection = { width: 600, height: 614, originX: 300, originY: 314, kmPerPixel: 3 };
const RADAR: FrameProjection = { width: 635, height: 620, originX: 258, originY: 169.75, kmPerPixel: 1.708 };

export function getFrameProjection(product: CloudProduct): FrameProjection {
  return product === 'radar' ? RADAR : SATELLITE;
}

export function projectToPixel(position: Position, { originX, originY, kmPerPixel }: FrameProjection): Pixel {
  const { eastKm, northKm } = projectPosition(position);
  return { x: originX + eastKm / kmPerPixel, y: originY - northKm / kmPerPixel };
}

/** Returns the pixel of `position`, or null when the image does not have the size that the projection is known for. */
export function findFramePixel(
  position: Position,
  product: CloudProduct,
  imageSize: ImageSize,
): Pixel | null {
  const projection = getFrameProjection(product);
  const isKnownSize = imageSize.width === projection.width && imageSize.height === projection.height;
  return isKnownSize ? projectToPixel(position, projection) : null;
}
