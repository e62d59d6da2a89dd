import { getTimes } from 'suncalc';

import type { Position } from './area';
import { getEpochMs, getKstDate, type Instant, KST_OFFSET_MS, MINUTE_MS, parseKstDate } from './time';

export interface SunTimes {
  sunrise: Date;
  sunset: Date;
}

const OBSERVER_HEIGHT_M = 0;

/** Returns the sea-level sunrise and sunset of a KST `YYYY-MM-DD` date. Throws in polar day or night. */
export function getSunTimes(date: string, { lat, lon }: Position): SunTimes {
  const { sunrise, sunset } = getTimes(
    parseKstDate(date),
    lat,
    lon,
    OBSERVER_HEIGHT_M,
    KST_OFFSET_MS / MINUTE_MS,
  );
  if (!sunrise || !sunset) throw new RangeError(`No sunrise or sunset on ${date} at lat ${lat}, lon ${lon}.`);
  return { sunrise, sunset };
}

/** Returns whether `instant` is between sunrise and sunset at `position`. */
export function isDaylight(instant: Instant, position: Position): boolean {
  const { sunrise, sunset } = getSunTimes(getKstDate(instant), position);
  const epochMs = getEpochMs(instant);
  return epochMs >= sunrise.getTime() && epochMs < sunset.getTime();
}
