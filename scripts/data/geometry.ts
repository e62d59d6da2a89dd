import type { MultiPolygon, Polygon } from 'geojson';
import polylabel from 'polylabel';

import type { Position } from '@/domain/area';
import { projectPosition } from '@/domain/grid';
import { isInsideRings, type Ring } from '@/domain/polygon';

/** GeoJSON rings of `[lon, lat]`: the outer ring, then the holes. */
export type PolygonCoordinates = Polygon['coordinates'];

const INTERIOR_POINT_PRECISION_DEG = 1e-5;

/** Below one square metre, a polygon is a line or a point. */
const MIN_SURFACE_KM2 = 1e-6;

export function getCoordinates(geometry: Polygon | MultiPolygon | null): PolygonCoordinates[] {
  if (!geometry) return [];
  return geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
}

function toPosition([lon = NaN, lat = NaN]: number[]): Position {
  return { lat, lon };
}

export function getRings(polygon: PolygonCoordinates): Ring[] {
  return polygon.map((coordinates) => coordinates.map(toPosition));
}

function getEdges<Vertex>(vertices: Vertex[]): [Vertex, Vertex][] {
  return vertices.map((start, index) => [start, vertices[(index + 1) % vertices.length] ?? start]);
}

/** Returns the surface inside the outer ring of `polygon`. */
export function getSurfaceKm2(polygon: PolygonCoordinates): number {
  const [outerRing = []] = getRings(polygon);
  const doubleSurface = getEdges(outerRing.map(projectPosition)).reduce(
    (sum, [start, end]) => sum + start.eastKm * end.northKm - end.eastKm * start.northKm,
    0,
  );
  return Math.abs(doubleSurface) / 2;
}

export function hasSurface(polygon: PolygonCoordinates): boolean {
  return getSurfaceKm2(polygon) >= MIN_SURFACE_KM2;
}

function getCentroid(ring: Ring): Position {
  // Offsets from one vertex keep the cross products of a small ring from cancelling.
  const [origin = { lat: 0, lon: 0 }] = ring;
  const offsets = ring.map(({ lat, lon }) => ({ x: lon - origin.lon, y: lat - origin.lat }));
  const sums = { x: 0, y: 0, weight: 0 };
  for (const [start, end] of getEdges(offsets)) {
    const crossProduct = start.x * end.y - end.x * start.y;
    sums.x += (start.x + end.x) * crossProduct;
    sums.y += (start.y + end.y) * crossProduct;
    sums.weight += 3 * crossProduct;
  }
  return { lat: origin.lat + sums.y / sums.weight, lon: origin.lon + sums.x / sums.weight };
}

/**
 * Returns the centroid of the largest of `polygons`, or an interior point when the centroid is outside it.
 * Geometry without a surface gives its first vertex, and geometry without a vertex gives undefined.
 */
export function findRepresentativePoint(polygons: PolygonCoordinates[]): Position | undefined {
  const [largest] = polygons.filter(hasSurface).sort((a, b) => getSurfaceKm2(b) - getSurfaceKm2(a));
  if (!largest) return polygons.flatMap(getRings).flat()[0];

  const rings = getRings(largest);
  const centroid = getCentroid(rings[0] ?? []);
  return isInsideRings(centroid, rings)
    ? centroid
    : toPosition(polylabel(largest as [number, number][][], INTERIOR_POINT_PRECISION_DEG));
}
