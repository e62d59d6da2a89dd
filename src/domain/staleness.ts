import { getEpochMs, HOUR_MS, type Instant } from './time';

const STALE_AFTER_MS = 3 * HOUR_MS;

/** An observation or a reading is stale 3 hours after its own time, and when the clock is set far before it. */
export function isMeasurementStale(measuredAt: Instant, now: Instant): boolean {
  return Math.abs(getEpochMs(now) - getEpochMs(measuredAt)) > STALE_AFTER_MS;
}

/** A forecast is stale 3 hours after `expiry`, when a newer issue became due. */
export function isForecastStale(expiry: Instant, now: Instant): boolean {
  return getEpochMs(now) - getEpochMs(expiry) > STALE_AFTER_MS;
}
