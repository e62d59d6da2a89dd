export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The content is scaled about its centre, and its centre is `x` and `y` from the viewport's centre. */
export interface ZoomTransform extends Point {
  scale: number;
}

export const MIN_SCALE = 1;

function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Returns the mean of `points`, or the origin when there are none. */
export function getCentroid(points: Point[]): Point {
  'worklet';
  const centroid = { x: 0, y: 0 };
  for (const { x, y } of points) {
    centroid.x += x / points.length;
    centroid.y += y / points.length;
  }
  return centroid;
}

/** Returns the largest offset on each axis that opens no gap at an edge. Content that fits stays centred. */
export function getMaxOffset(scale: number, content: Size, viewport: Size): Point {
  'worklet';
  return {
    x: Math.max(0, (content.width * scale - viewport.width) / 2),
    y: Math.max(0, (content.height * scale - viewport.height) / 2),
  };
}

export function clampTransform({ scale, x, y }: ZoomTransform, content: Size, viewport: Size): ZoomTransform {
  'worklet';
  const maxOffset = getMaxOffset(scale, content, viewport);
  return {
    scale,
    x: clampNumber(x, -maxOffset.x, maxOffset.x),
    y: clampNumber(y, -maxOffset.y, maxOffset.y),
  };
}

/** Multiplies the scale by `factor`, up to `maxScale`, keeping the content under the viewport point `focus` in place. */
export function scaleAroundPoint(
  transform: ZoomTransform,
  factor: number,
  focus: Point,
  viewport: Size,
  maxScale: number,
): ZoomTransform {
  'worklet';
  const scale = clampNumber(transform.scale * factor, MIN_SCALE, maxScale);
  const ratio = scale / transform.scale;
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return { scale, x: focusX - (focusX - transform.x) * ratio, y: focusY - (focusY - transform.y) * ratio };
}

/** Converts a viewport `point` to unscaled content coordinates, measured from the content's top left corner. */
export function getContentPoint(
  point: Point,
  transform: ZoomTransform,
  content: Size,
  viewport: Size,
): Point {
  'worklet';
  return {
    x: (point.x - viewport.width / 2 - transform.x) / transform.scale + content.width / 2,
    y: (point.y - viewport.height / 2 - transform.y) / transform.scale + content.height / 2,
  };
}
