import { type FrameProjection, type Pixel, projectToPixel } from '@/domain/frameProjection';
import { getProvinceOutlines } from '@/domain/provinceOutlines';

export const LAND = 1;
export const GRATICULE = 2;
export const OUTLINE = 3;

const GRATICULE_RANGE = { south: 25, north: 50, west: 110, east: 145 };
const GRATICULE_DOT_SPACING_PX = 4;
const KM_PER_DEGREE = 100;

type Edge = [Pixel, Pixel];

const baseMaps = new Map<FrameProjection, Uint8Array>();

function listOutlineEdges(projection: FrameProjection): Edge[][] {
  return getProvinceOutlines().map(({ rings }) =>
    rings.flatMap((ring) => {
      const pixels = ring.map((position) => projectToPixel(position, projection));
      return pixels.map((pixel, index): Edge => [pixel, pixels[(index + 1) % pixels.length]!]);
    }),
  );
}

function drawBaseMap(projection: FrameProjection, graticuleDegrees: number): Uint8Array {
  const { width, height, kmPerPixel } = projection;
  const map = new Uint8Array(width * height);

  function setPixel({ x, y }: Pixel, feature: number): void {
    if (x >= 0 && x < width && y >= 0 && y < height) map[Math.floor(y) * width + Math.floor(x)] = feature;
  }

  function fillProvince(edges: Edge[]): void {
    for (let row = 0; row < height; row++) {
      const y = row + 0.5;
      const crossings = edges
        .filter(([from, to]) => from.y > y !== to.y > y)
        .map(([from, to]) => Math.round(from.x + ((y - from.y) / (to.y - from.y)) * (to.x - from.x)))
        .sort((a, b) => a - b);
      for (let index = 0; index < crossings.length; index += 2) {
        map.fill(LAND, row * width + crossings[index]!, row * width + crossings[index + 1]!);
      }
    }
  }

  function drawGraticule(): void {
    const { south, north, west, east } = GRATICULE_RANGE;
    const dotStep = (GRATICULE_DOT_SPACING_PX * kmPerPixel) / KM_PER_DEGREE;
    for (let lat = south; lat <= north; lat += graticuleDegrees) {
      for (let lon = west; lon <= east; lon += dotStep)
        setPixel(projectToPixel({ lat, lon }, projection), GRATICULE);
    }
    for (let lon = west; lon <= east; lon += graticuleDegrees) {
      for (let lat = south; lat <= north; lat += dotStep)
        setPixel(projectToPixel({ lat, lon }, projection), GRATICULE);
    }
  }

  function drawEdge([from, to]: Edge): void {
    const stepCount = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y));
    for (let step = 0; step < stepCount; step++) {
      const ratio = step / stepCount;
      setPixel({ x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio }, OUTLINE);
    }
  }

  const provinces = listOutlineEdges(projection);
  provinces.forEach(fillProvince);
  drawGraticule();
  provinces.flat().forEach(drawEdge);
  return map;
}

/** Returns the feature of each pixel, row by row: SEA, LAND, GRATICULE or OUTLINE. */
export function getBaseMap(projection: FrameProjection, graticuleDegrees: number): Uint8Array {
  const map = baseMaps.get(projection) ?? drawBaseMap(projection, graticuleDegrees);
  baseMaps.set(projection, map);
  return map;
}
