import type { GridCell } from '@/domain/area';
import { DAY_MS, floorToKstInterval, getEpochMs, HOUR_MS, type Instant, KST_OFFSET_MS } from '@/domain/time';
import { PTY_CODE, SKY_CODE } from '@/domain/weather';

import type { ScenarioName } from './scenarios';
import type { MockRequest } from './types';

export interface SimulatedWeather {
  tempC: number;
  humidityPct: number;
  windMs: number;
  windDirDeg: number;
  skyCode: number;
  ptyCode: number;
  popPct: number;
  /** Water equivalent, in mm per hour. */
  precipitationMm: number;
  /** New snow, in cm per hour. */
  snowCm: number;
}

export type WeatherContext = Pick<MockRequest, 'now' | 'scenario'>;

interface ScenarioWeather {
  /** Replaces the seasonal mean temperature. */
  getMeanC?: (seasonalMeanC: number) => number;
  /** Scales the temperature's variation around its mean. */
  variationScale?: number;
  /** The only precipitation near the present, as the first and last hour counted from the current one. */
  precipitationHours?: [number, number];
  isDry?: boolean;
}

const keepAboveFreezing = (seasonalMeanC: number): number => Math.max(seasonalMeanC, 11);

const SCENARIO_WEATHER: Partial<Record<ScenarioName, ScenarioWeather>> = {
  rain: { getMeanC: keepAboveFreezing, precipitationHours: [3, 9] },
  raining: { getMeanC: keepAboveFreezing, precipitationHours: [-4, 3] },
  snow: { getMeanC: () => -4, variationScale: 0.45, precipitationHours: [-4, 7] },
  coldWave: { getMeanC: () => -18, variationScale: 0.3, isDry: true },
  heatWave: { getMeanC: () => 33, variationScale: 0.6, isDry: true },
  highDust: { isDry: true },
};

const YEAR_DAYS = 365.2422;
const COLDEST_DAY_OF_YEAR = 18;
const WETTEST_DAY_OF_YEAR = 200;
const WARMEST_HOUR = 15;
const SEOUL_GRID_Y = 127;

/** A weather system crosses one 5 km cell eastwards in about ten minutes. */
const DAYS_PER_CELL = 0.007;

// Moisture is an index from about -1 (dry air, clear sky) to 1 (heavy precipitation).
const MOSTLY_CLOUDY_MOISTURE = 0.05;
const OVERCAST_MOISTURE = 0.35;
const PRECIPITATION_MOISTURE = 0.55;

/** A scenario's moisture applies fully within this many hours of the present, and then fades out. */
const SCENARIO_HOURS = 30;
const SCENARIO_FADE_HOURS = 12;

function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** A cosine with the given `period` that is 1 at `peak`. */
export function getWave(position: number, period: number, peak = 0): number {
  return Math.cos((2 * Math.PI * (position - peak)) / period);
}

/** A smooth value from -1 to 1 that does not visibly repeat, because the periods are incommensurate. */
function getVariation(day: number, periodDays: number): number {
  return (
    0.5 * getWave(day, periodDays) +
    0.3 * getWave(day, periodDays * 0.61, 1) +
    0.2 * getWave(day, periodDays * 2.27, 2)
  );
}

function applyScenarioMoisture(moisture: number, time: Instant, { now, scenario }: WeatherContext): number {
  const { precipitationHours, isDry } = SCENARIO_WEATHER[scenario] ?? {};
  if (isDry) return moisture * 0.4 - 0.25;
  if (!precipitationHours) return moisture;

  const [firstHour, lastHour] = precipitationHours;
  const hour = (getEpochMs(time) - floorToKstInterval(now, HOUR_MS).getTime()) / HOUR_MS;
  const hoursInside = Math.min(hour - firstHour, lastHour - hour) + 0.5; // Negative outside the period.
  const scenarioMoisture = clampNumber(PRECIPITATION_MOISTURE + hoursInside * 0.09, -0.2, 0.9);
  const weight = clampNumber(1 - (Math.abs(hour) - SCENARIO_HOURS) / SCENARIO_FADE_HOURS, 0, 1);
  return weight * scenarioMoisture + (1 - weight) * moisture;
}

function getSkyCode(moisture: number): number {
  if (moisture > OVERCAST_MOISTURE) return SKY_CODE.overcast;
  return moisture > MOSTLY_CLOUDY_MOISTURE ? SKY_CODE.mostlyCloudy : SKY_CODE.clear;
}

function getPtyCode(precipitationMm: number, tempC: number): number {
  if (precipitationMm === 0) return PTY_CODE.none;
  if (tempC < 0.5) return PTY_CODE.snow;
  return tempC < 2 ? PTY_CODE.rainAndSnow : PTY_CODE.rain;
}

/**
 * Returns the weather at `time` in `cell`. It is continuous in both, and is the source of every observation and
 * forecast, so they agree. `context.now` matters only to the scenarios that place precipitation near the present.
 */
export function simulateWeather(time: Instant, cell: GridCell, context: WeatherContext): SimulatedWeather {
  const day = (getEpochMs(time) + KST_OFFSET_MS) / DAY_MS; // Since 1970-01-01 00:00 KST.
  const systemDay = day - cell.gridX * DAYS_PER_CELL + cell.gridY * DAYS_PER_CELL * 0.4;
  const winter = getWave(day, YEAR_DAYS, COLDEST_DAY_OF_YEAR);
  const monsoon = Math.max(0, getWave(day, YEAR_DAYS, WETTEST_DAY_OF_YEAR)) ** 4;
  const afternoon = getWave(day, 1, WARMEST_HOUR / 24);
  const moisture = applyScenarioMoisture(getVariation(systemDay, 4.9) + 0.2 * monsoon, time, context);

  // The south is warmer than Seoul, mostly in winter. Clouds narrow the daily range.
  const southwardC = (SEOUL_GRID_Y - cell.gridY) * 0.045;
  const seasonalMeanC = 12.6 + southwardC - (14.2 - southwardC) * winter;
  const variationC = (3.2 + winter) * getVariation(systemDay, 7.3) + (3.8 - 1.8 * moisture) * afternoon;
  const { getMeanC, variationScale = 1 } = SCENARIO_WEATHER[context.scenario] ?? {};
  const tempC = (getMeanC?.(seasonalMeanC) ?? seasonalMeanC) + variationScale * variationC;

  const excessMoisture = moisture - PRECIPITATION_MOISTURE;
  const precipitationMm = excessMoisture > 0 ? 0.1 + excessMoisture * clampNumber(4 + tempC * 0.7, 4, 24) : 0;
  const ptyCode = getPtyCode(precipitationMm, tempC);
  const popPct =
    excessMoisture > 0
      ? clampNumber(60 + excessMoisture * 90, 60, 90)
      : clampNumber(10 + moisture * 50, 0, 30);

  return {
    tempC,
    humidityPct: clampNumber(62 - 8 * winter + 36 * moisture - 11 * afternoon, 18, 98),
    windMs: 2.8 + 1.8 * getVariation(systemDay, 3.1) + 0.7 * afternoon,
    windDirDeg: (250 + 60 * winter + 70 * getVariation(systemDay, 5.7)) % 360,
    skyCode: getSkyCode(moisture),
    ptyCode,
    popPct: Math.round(popPct / 10) * 10,
    precipitationMm,
    snowCm: ptyCode === PTY_CODE.snow ? precipitationMm : 0,
  };
}

/** Returns the weather at each of `hourCount` hours from `start`. */
export function simulateHours(
  start: Instant,
  hourCount: number,
  cell: GridCell,
  context: WeatherContext,
): SimulatedWeather[] {
  return Array.from({ length: hourCount }, (_, hour) =>
    simulateWeather(getEpochMs(start) + hour * HOUR_MS, cell, context),
  );
}

/** Returns the lowest and highest hourly temperature, in whole degrees, of the KST date of `time`. */
export function simulateExtremes(
  time: Instant,
  cell: GridCell,
  context: WeatherContext,
): { minC: number; maxC: number } {
  const temperatures = simulateHours(floorToKstInterval(time, DAY_MS), 24, cell, context).map(
    ({ tempC }) => tempC,
  );
  return { minC: Math.round(Math.min(...temperatures)), maxC: Math.round(Math.max(...temperatures)) };
}
