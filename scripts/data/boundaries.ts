import simplify from 'simplify-js';

import type { Position } from '@/domain/area';
import { projectPosition } from '@/domain/grid';
import type { BoundingBox, Ring } from '@/domain/polygon';
import { decodePolyline, encodePolyline } from '@/domain/polyline';

import { getRings, getSurfaceKm2, hasSurface } from './geometry';
import { groupByDistrict, type Neighbourhood } from './neighbourhoods';

const MAX_TOLERANCE_KM = 0.1;

/** A city block is smaller than `MAX_TOLERANCE_KM`, so the tolerance is also limited to this part of an area's width. */
const MAX_TOLERANCE_RATIO = 0.04;

const MIN_VERTEX_COUNT = 3;

/** Applies Douglas-Peucker to a GeoJSON ring and drops its closing vertex. A ring that would collapse is kept whole. */
function simplifyRing(ring: Ring, toleranceKm: number): Ring {
  const points = ring.map((position) => {
    const { eastKm, northKm } = projectPosition(position);
    return { x: eastKm, y: northKm, position };
  });
  const retainedPoints = new Set(simplify(points, toleranceKm, true));
  const vertices = points.filter((point) => retainedPoints.has(point)).map(({ position }) => position);
  return (vertices.length > MIN_VERTEX_COUNT ? vertices : ring).slice(0, -1);
}

function encodeBoundary({ polygons }: Neighbourhood): string[] {
  const surfaceKm2 = polygons.reduce((sum, polygon) => sum + getSurfaceKm2(polygon), 0);
  const toleranceKm = Math.min(MAX_TOLERANCE_KM, Math.sqrt(surfaceKm2) * MAX_TOLERANCE_RATIO);
  return polygons
    .filter(hasSurface)
    .flatMap(getRings)
    .map((ring) => encodePolyline(simplifyRing(ring, toleranceKm)));
}

/** Measures the rounded vertices, so that the box encloses exactly what the app decodes. */
function getBoundingBox(polylines: string[]): BoundingBox {
  const vertices: Position[] = polylines.flatMap(decodePolyline);
  const lats = vertices.map(({ lat }) => lat);
  const lons = vertices.map(({ lon }) => lon);
  return {
    south: Math.min(...lats),
    west: Math.min(...lons),
    north: Math.max(...lats),
    east: Math.max(...lons),
  };
}

function formatRow({ code, polylines }: { code: string; polylines: string[] }): string {
  const { south, west, north, east } = getBoundingBox(polylines);
  return [code, south, west, north, east, polylines.join(' ')].join(',');
}

export function buildBoundaries(neighbourhoods: Neighbourhood[]): object {
  return groupByDistrict(neighbourhoods).map(([districtCode, members]) => {
    const boundaries = members
      .map((member) => ({ code: districtCode + member.codeSuffix, polylines: encodeBoundary(member) }))
      .filter(({ polylines }) => polylines.length > 0);
    return {
      ...getBoundingBox(boundaries.flatMap(({ polylines }) => polylines)),
      rows: boundaries.map(formatRow).join(';'),
    };
  });
}
