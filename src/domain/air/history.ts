import * as v from 'valibot';

import { addMilliseconds, HOUR_MS } from '../time';
import { instantSchema } from '../timeSchemas';

const HISTORY_HOUR_COUNT = 24;

const hourlyDustSchema = v.object({
  measuredAt: instantSchema,
  pm10: v.nullable(v.number()),
  pm25: v.nullable(v.number()),
});

/** Oldest first. */
export const airHistorySchema = v.array(hourlyDustSchema);
export type HourlyDust = v.InferOutput<typeof hourlyDustSchema>;

/** Returns the 24 hours that end with the last of `history`. An hour that the service omits has null values. */
export function fillHistoryHours(history: HourlyDust[]): HourlyDust[] {
  const lastHour = history.at(-1)?.measuredAt;
  if (lastHour === undefined) return [];
  return Array.from({ length: HISTORY_HOUR_COUNT }, (_, index) => {
    const measuredAt = addMilliseconds(lastHour, (index + 1 - HISTORY_HOUR_COUNT) * HOUR_MS).toISOString();
    return history.find((hour) => hour.measuredAt === measuredAt) ?? { measuredAt, pm10: null, pm25: null };
  });
}
