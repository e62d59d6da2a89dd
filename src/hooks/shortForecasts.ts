import * as v from 'valibot';

import { fetchShortForecast, fetchTodayExtremes, fetchYesterdayTemperatures } from '@/api/kma/shortForecast';
import { fetchUltraShortForecast } from '@/api/kma/ultraShortForecast';
import { getCellId, type GridCell } from '@/domain/area';
import { carryOverExtremes } from '@/domain/forecast/days';
import { getShortExpiry, getUltraShortExpiry } from '@/domain/issueTimes';
import { addDays, addMilliseconds, DAY_MS, parseKstDate } from '@/domain/time';
import {
  type DailyExtremes,
  dailyExtremesSchema,
  type HourlyTemperature,
  hourlyTemperatureSchema,
  type ShortForecast,
  shortForecastSchema,
  type UltraShortForecast,
  ultraShortForecastSchema,
} from '@/domain/weather';
import { findYesterdayTemperature } from '@/domain/yesterday';

import type { Resource } from './resource';

const hourlyTemperaturesSchema = v.array(hourlyTemperatureSchema);

export function createUltraShortForecastResource(cell: GridCell): Resource<UltraShortForecast> {
  return {
    name: 'ultraShortForecast',
    id: getCellId(cell),
    schema: ultraShortForecastSchema,
    fetchData: (client, now) => fetchUltraShortForecast(client, cell, now),
    getExpiry: ({ issuedAt }) => getUltraShortExpiry(issuedAt),
  };
}

export function createShortForecastResource(cell: GridCell): Resource<ShortForecast> {
  return {
    name: 'shortForecast',
    id: getCellId(cell),
    schema: shortForecastSchema,
    fetchData: async (client, now, previous) =>
      carryOverExtremes(await fetchShortForecast(client, cell, now), previous),
    getExpiry: ({ issuedAt }) => getShortExpiry(issuedAt),
  };
}

export function createTodayExtremesResource(cell: GridCell): Resource<DailyExtremes> {
  return {
    name: 'todayExtremes',
    id: getCellId(cell),
    schema: dailyExtremesSchema,
    fetchData: (client, now) => fetchTodayExtremes(client, cell, now),
    getExpiry: ({ date }) => parseKstDate(addDays(date, 1)),
  };
}

/** The temperatures that were forecast around 24 hours before `observedAt`. One response covers three hours. */
export function createYesterdayTemperaturesResource(
  cell: GridCell,
  observedAt: string,
): Resource<HourlyTemperature[]> {
  return {
    name: 'yesterdayTemperatures',
    id: getCellId(cell),
    schema: hourlyTemperaturesSchema,
    fetchData: (client) => fetchYesterdayTemperatures(client, cell, observedAt),
    // A response always has the hour that it was requested for, so one without it is due again at once.
    getExpiry: (temperatures, fetchedAt) =>
      addMilliseconds(fetchedAt, findYesterdayTemperature(temperatures, observedAt) === null ? 1 : DAY_MS),
  };
}
