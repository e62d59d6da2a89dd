import * as v from 'valibot';

import { roundTemperature } from './temperature';
import { addMilliseconds, DAY_MS, getEpochMs } from './time';
import {
  type HourlyTemperature,
  hourlyTemperatureSchema,
  type Observation,
  observationSchema,
} from './weather';

/** The observation service reaches back just under 24 hours, so the device keeps the last day's temperatures. */
export const observationWithHistorySchema = v.object({
  ...observationSchema.entries,
  history: v.array(hourlyTemperatureSchema),
});
export type ObservationWithHistory = v.InferOutput<typeof observationWithHistorySchema>;

export interface YesterdayComparison {
  /** Whole degrees; positive when today is warmer. 0 for an approximate difference that is too small to state. */
  differenceC: number;
  /** True when yesterday's value is a forecast and not an observation. */
  isApproximate: boolean;
}

const MIN_APPROXIMATE_DIFFERENCE_C = 2;

/** Adds to `observation` the temperatures that `previous` knows from the 24 hours before it. */
export function attachHistory(
  observation: Observation,
  previous: ObservationWithHistory | undefined,
): ObservationWithHistory {
  const temperatures = [...(previous?.history ?? [])];
  if (previous && previous.tempC !== null)
    temperatures.push({ at: previous.observedAt, tempC: previous.tempC });
  const history = temperatures.filter(({ at }) => {
    const ageMs = getEpochMs(observation.observedAt) - getEpochMs(at);
    return ageMs > 0 && ageMs <= DAY_MS;
  });
  return { ...observation, history };
}

/** Returns the temperature of `temperatures` exactly 24 hours before `observedAt`, or null. */
export function findYesterdayTemperature(
  temperatures: HourlyTemperature[],
  observedAt: string,
): number | null {
  const yesterdayAt = addMilliseconds(observedAt, -DAY_MS).toISOString();
  return temperatures.find(({ at }) => at === yesterdayAt)?.tempC ?? null;
}

/** Compares with yesterday's observation of the same hour, or else with `forecastTemperatures` for that hour. */
export function compareWithYesterday(
  { observedAt, tempC, history }: ObservationWithHistory,
  forecastTemperatures: HourlyTemperature[],
): YesterdayComparison | null {
  if (tempC === null) return null;
  const observedC = findYesterdayTemperature(history, observedAt);
  if (observedC !== null)
    return { differenceC: subtractTemperatures(tempC, observedC), isApproximate: false };

  const forecastC = findYesterdayTemperature(forecastTemperatures, observedAt);
  if (forecastC === null) return null;
  const isSimilar = Math.abs(tempC - forecastC) < MIN_APPROXIMATE_DIFFERENCE_C;
  return { differenceC: isSimilar ? 0 : subtractTemperatures(tempC, forecastC), isApproximate: true };
}

/** Subtracts in tenths, KMA's precision, so that a floating-point error cannot change the rounding. */
function subtractTemperatures(todayC: number, yesterdayC: number): number {
  return roundTemperature(Math.round((todayC - yesterdayC) * 10) / 10);
}
