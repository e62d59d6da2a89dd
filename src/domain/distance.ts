import type { Position } from './area';

/** The radius of the sphere that KMA's projection uses. */
export const EARTH_RADIUS_KM = 6371.00877;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance between `a` and `b`, by the haversine formula. */
export function getDistanceKm(a: Position, b: Position): number {
  const latTerm = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lonTerm = Math.sin(((b.lon - a.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lonWeight = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(latTerm + lonWeight * lonTerm)));
}
