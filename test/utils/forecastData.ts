import { NO_PRECIPITATION } from '@/domain/precipitation';
import { addMilliseconds, HOUR_MS } from '@/domain/time';
import type { ForecastSlot, Observation } from '@/domain/weather';

import { parseKst, toIsoTime } from './providerTesting';

/** Creates dry, clear hourly slots from the KST time `start`, one for each element of `overrides`. */
export function createSlots(start: string, overrides: Partial<ForecastSlot>[]): ForecastSlot[] {
  return overrides.map((override, index) => ({
    at: addMilliseconds(parseKst(start), index * HOUR_MS).toISOString(),
    tempC: 10,
    skyCode: 1,
    ptyCode: 0,
    popPct: 0,
    precipitation: NO_PRECIPITATION,
    snow: NO_PRECIPITATION,
    humidityPct: 50,
    windMs: 2,
    windDirDeg: 270,
    ...override,
  }));
}

export function createDrySlots(start: string, hourCount: number): ForecastSlot[] {
  return createSlots(start, Array(hourCount).fill({}));
}

/** Creates a dry observation at the KST time `observedAt`. */
export function createObservation(observedAt: string, overrides: Partial<Observation> = {}): Observation {
  return {
    observedAt: toIsoTime(observedAt),
    tempC: 10,
    humidityPct: 50,
    windMs: 2,
    windDirDeg: 270,
    rain1hMm: 0,
    ptyCode: 0,
    ...overrides,
  };
}
