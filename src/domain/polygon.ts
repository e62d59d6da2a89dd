import type { Position } from './area';
import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE } from './distance';

/** The vertices of a closed line. The last vertex connects to the first. */
export type Ring = Position[];

export interface BoundingBox {
  south: number;
  west: number;
  north: number;
  east: number;
}

// Distances use the plane tangent at `position`, which is within 0.1% of the great circle up to 10 km.
const KM_PER_LAT_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;
const getKmPerLonDegree = (lat: number) => KM_PER_LAT_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);

/** Returns the distance from `position` to `box`, which is 0 inside it. */
export function getBoxDistanceKm({ lat, lon }: Position, box: BoundingBox): number {
  return Math.hypot(
    Math.max(box.south - lat, 0, lat - box.north) * KM_PER_LAT_DEGREE,
    Math.max(box.west - lon, 0, lon - box.east) * getKmPerLonDegree(lat),
  );
}

/** Tests by the even-odd rule, so `rings` may list islands and holes in any order and direction. */
export function isInsideRings({ lat, lon }: Position, rings: Ring[]): boolean {
  let isInside = false;
  for (const ring of rings) {
    let start = ring[ring.length - 1];
    for (const end of ring) {
      if (start && start.lat > lat !== end.lat > lat) {
        const crossingLon = start.lon + ((lat - start.lat) / (end.lat - start.lat)) * (end.lon - start.lon);
        if (lon < crossingLon) isInside = !isInside;
      }
      start = end;
    }
  }
  return isInside;
}

/** Returns the squared distance from (0, 0) to a line segment. */
function getSquaredSegmentDistance(startX: number, startY: number, endX: number, endY: number): number {
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const projection = -(startX * deltaX + startY * deltaY);
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (projection <= 0) return startX * startX + startY * startY;
  if (projection >= squaredLength) return endX * endX + endY * endY;
  const crossProduct = startX * deltaY - startY * deltaX;
  return (crossProduct * crossProduct) / squaredLength;
}

/** Returns the distance from `position` to the nearest edge of `rings`. */
export function getEdgeDistanceKm({ lat, lon }: Position, rings: Ring[]): number {
  const kmPerLonDegree = getKmPerLonDegree(lat);
  let minSquaredDistance = Infinity;
  for (const ring of rings) {
    let start = ring[ring.length - 1];
    for (const end of ring) {
      if (start) {
        const squaredDistance = getSquaredSegmentDistance(
          (start.lon - lon) * kmPerLonDegree,
          (start.lat - lat) * KM_PER_LAT_DEGREE,
          (end.lon - lon) * kmPerLonDegree,
          (end.lat - lat) * KM_PER_LAT_DEGREE,
        );
        if (squaredDistance < minSquaredDistance) minSquaredDistance = squaredDistance;
      }
      start = end;
    }
  }
  return Math.sqrt(minSquaredDistance);
}
