import * as v from 'valibot';

import { isMeasurementStale } from '../staleness';
import { addMilliseconds, floorToKstInterval, HOUR_MS, type Instant, MINUTE_MS } from '../time';
import { GRADES, type Pollutant, POLLUTANTS } from './grades';
import { instantSchema } from '../timeSchemas';

const MISSING_REASONS = ['communication', 'calibration', 'maintenance', 'invalidData', 'other'] as const;
export type MissingReason = (typeof MISSING_REASONS)[number];

const concentrationSchema = v.nullable(v.number());

const airReadingSchema = v.object({
  stationName: v.string(),
  /** AirKorea's short name, such as `서울` or `전남광주`. */
  province: v.string(),
  /** Null while the station reports nothing. */
  measuredAt: v.nullable(instantSchema),
  pm10: concentrationSchema,
  pm25: concentrationSchema,
  o3Ppm: concentrationSchema,
  no2Ppm: concentrationSchema,
  coPpm: concentrationSchema,
  so2Ppm: concentrationSchema,
  grade: v.nullable(v.picklist(GRADES)),
  /** Whether the station is in the urban network (도시대기). Null when the response does not say. */
  isUrban: v.nullable(v.boolean()),
  /** Why values are missing. Absent when the service gives no reason. */
  missingReasons: v.optional(v.record(v.picklist(POLLUTANTS), v.picklist(MISSING_REASONS))),
});

export const airReadingsSchema = v.array(airReadingSchema);
export type AirReading = v.InferOutput<typeof airReadingSchema>;

/** What a station's reading and a province's average have in common. */
export type AirMeasurement = Pick<AirReading, Pollutant | 'measuredAt' | 'grade'>;

/** Nearly every station has reported an hour by this time after it. */
export const PUBLICATION_DELAY_MS = 15 * MINUTE_MS;

/** Returns the first hh:15 after `fetchedAt`. */
export function getReadingsExpiry(fetchedAt: Instant): Date {
  const publishedHour = floorToKstInterval(addMilliseconds(fetchedAt, -PUBLICATION_DELAY_MS), HOUR_MS);
  return addMilliseconds(publishedHour, HOUR_MS + PUBLICATION_DELAY_MS);
}

/** Returns the most frequent `measuredAt`, the later one in a tie, because one response mixes hours. */
export function getPrevailingHour(readings: AirReading[]): string | null {
  const counts = new Map<string, number>();
  for (const { measuredAt } of readings) {
    if (measuredAt !== null) counts.set(measuredAt, (counts.get(measuredAt) ?? 0) + 1);
  }
  const [mostFrequent] = [...counts].sort(
    ([hourA, countA], [hourB, countB]) => countB - countA || (hourA < hourB ? 1 : -1),
  );
  return mostFrequent?.[0] ?? null;
}

/**
 * Returns the readings that are at most an hour behind the prevailing hour. The clock plays no part,
 * so a cached response keeps its nearest station and its averages while offline.
 */
export function selectCurrentReadings(readings: AirReading[]): AirReading[] {
  const prevailingHour = getPrevailingHour(readings);
  if (prevailingHour === null) return [];
  const earliestHour = addMilliseconds(prevailingHour, -HOUR_MS).toISOString();
  return readings.filter(({ measuredAt }) => measuredAt !== null && measuredAt >= earliestHour);
}

/** A value of unknown age counts as stale. */
export function isReadingStale(measuredAt: string | null, now: Instant): boolean {
  return measuredAt === null || isMeasurementStale(measuredAt, now);
}
