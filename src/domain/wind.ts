const COMPASS_POINT_COUNT = 16;
/** KMA reports a calm below this speed, and the direction then has no meaning. */
const MIN_DIRECTIONAL_WIND_MS = 0.5;

/** Returns the compass point that the wind comes from, clockwise from 0 for north, or null in a calm. */
export function getCompassIndex(wind: { windMs: number | null; windDirDeg: number | null }): number | null {
  if (wind.windDirDeg === null || wind.windMs === null || wind.windMs < MIN_DIRECTIONAL_WIND_MS) return null;
  return Math.round((wind.windDirDeg / 360) * COMPASS_POINT_COUNT) % COMPASS_POINT_COUNT;
}
