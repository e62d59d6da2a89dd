export const MISSING_VALUE = '—';

/** Rounds half away from zero and never returns -0. The screen, the badge and the share text all use it. */
export function roundTemperature(tempC: number): number {
  const magnitude = Math.round(Math.abs(tempC));
  return tempC < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** Formats `tempC` as `18°` or `−4°`, or as a dash when it is missing. */
export function formatTemperature(tempC: number | null | undefined): string {
  if (tempC === null || tempC === undefined) return MISSING_VALUE;
  return `${roundTemperature(tempC)}°`.replace('-', '−');
}
