import districts from '@/data/boundaries.json';

import type { Area, Position } from './area';
import { getAreaByCode } from './catalogue';
import { getGridCell } from './grid';
import { type BoundingBox, getBoxDistanceKm, getEdgeDistanceKm, isInsideRings } from './polygon';
import { decodePolyline } from './polyline';

/** A position further than this from every boundary is outside the service area. */
const MAX_DISTANCE_KM = 10;

interface Match {
  code: string | null;
  distanceKm: number;
}

/** Returns the items whose box is within `MAX_DISTANCE_KM` of `position`, nearest first. */
function rankByBoxDistance<Item extends BoundingBox>(position: Position, items: Item[]) {
  return items
    .map((item) => ({ item, boxDistanceKm: getBoxDistanceKm(position, item) }))
    .filter(({ boxDistanceKm }) => boxDistanceKm < MAX_DISTANCE_KM)
    .sort((a, b) => a.boxDistanceKm - b.boxDistanceKm);
}

function parseBoundary(row: string) {
  const [code = '', south, west, north, east, polylines = ''] = row.split(',');
  return {
    code,
    south: Number(south),
    west: Number(west),
    north: Number(north),
    east: Number(east),
    polylines,
  };
}

function getBoundaryDistanceKm(position: Position, polylines: string): number {
  const rings = polylines.split(' ').map(decodePolyline);
  return isInsideRings(position, rings) ? 0 : getEdgeDistanceKm(position, rings);
}

/** A box is never further than its content, so the search decodes only what could beat the nearest match so far. */
function findNearestCode(position: Position): string | null {
  let nearest: Match = { code: null, distanceKm: MAX_DISTANCE_KM };
  for (const district of rankByBoxDistance(position, districts)) {
    if (district.boxDistanceKm >= nearest.distanceKm) break;
    for (const boundary of rankByBoxDistance(position, district.item.rows.split(';').map(parseBoundary))) {
      if (boundary.boxDistanceKm >= nearest.distanceKm) break;
      const distanceKm = getBoundaryDistanceKm(position, boundary.item.polylines);
      if (distanceKm < nearest.distanceKm) nearest = { code: boundary.item.code, distanceKm };
    }
  }
  return nearest.code;
}

/**
 * Returns the area that contains `position`, or else the one with the nearest boundary, or null outside the
 * service area. The result has the grid cell of `position`, which can differ from that of the catalogue's area.
 */
export function findAreaByPosition(position: Position): Area | null {
  const code = findNearestCode(position);
  const area = code === null ? null : getAreaByCode(code);
  return area && { ...area, ...getGridCell(position) };
}
