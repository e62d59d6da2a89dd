import { type Precipitation, sumPrecipitation } from '../precipitation';
import { addMilliseconds, DAY_MS, getEpochMs, getKstHour, HOUR_MS, type Instant } from '../time';
import type { ForecastSlot } from '../weather';
import { type Outlook, sliceTimeline, summarizeSlots } from './timeline';

const STEP_HOUR_COUNT = 3;
const RANGE_MS = 3 * DAY_MS;

export interface ForecastStep extends Outlook {
  at: string;
  /** At the start of the step. */
  tempC: number | null;
  precipitation: Precipitation;
  snow: Precipitation;
}

/** Aggregates `timeline` into the 3-hour steps that start within the next 3 days. */
export function buildForecastSteps(timeline: ForecastSlot[], now: Instant): ForecastStep[] {
  return timeline
    .filter(({ at }) => {
      const leadMs = getEpochMs(at) - getEpochMs(now);
      return leadMs >= 0 && leadMs < RANGE_MS && getKstHour(at) % STEP_HOUR_COUNT === 0;
    })
    .map(({ at, tempC }) => {
      const slots = sliceTimeline(timeline, new Date(at), addMilliseconds(at, STEP_HOUR_COUNT * HOUR_MS));
      return {
        at,
        tempC,
        ...summarizeSlots(slots),
        precipitation: sumPrecipitation(slots.map((slot) => slot.precipitation)),
        snow: sumPrecipitation(slots.map((slot) => slot.snow)),
      };
    });
}
