import * as v from 'valibot';

import type { Settings } from './settings';
import { isMeasurementStale } from './staleness';
import { roundTemperature } from './temperature';
import { getEpochMs, HOUR_MS, type Instant } from './time';
import { instantSchema } from './timeSchemas';

const BADGE_LIFETIME_MS = 2 * HOUR_MS;

/** The result of the last successful badge update. */
export const badgeReadingSchema = v.object({
  /** The id of the observation resource, which names the source's grid cell. */
  sourceId: v.string(),
  lastBadgeTemp: v.nullable(v.number()),
  observedAt: instantSchema,
  updatedAt: instantSchema,
});

export type BadgeReading = v.InferOutput<typeof badgeReadingSchema>;

/** The age is absolute, so a reading also expires when the clock is set far before it. */
function isExpired({ observedAt, updatedAt }: BadgeReading, now: Instant): boolean {
  const ageMs = Math.abs(getEpochMs(now) - getEpochMs(updatedAt));
  return ageMs > BADGE_LIFETIME_MS || isMeasurementStale(observedAt, now);
}

/** Returns the positive number to show for `reading`, or null to clear the badge. */
export function getBadgeCount(
  reading: BadgeReading,
  negativeBadge: Settings['negativeBadge'],
  now: Instant,
): number | null {
  if (reading.lastBadgeTemp === null || isExpired(reading, now)) return null;
  const roundedTemp = roundTemperature(reading.lastBadgeTemp);
  const count = negativeBadge === 'absolute' ? Math.abs(roundedTemp) : roundedTemp;
  return count > 0 ? count : null;
}
