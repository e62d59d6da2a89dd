import {
  type Concentrations,
  createConcentrations,
  type Pollutant,
  POLLUTANTS,
  roundConcentration,
} from '@/domain/air/grades';
import type { Position } from '@/domain/area';
import { DAY_MS, getEpochMs, getKstHour, HOUR_MS, type Instant } from '@/domain/time';

import type { MockRequest } from '../types';
import { getNoise, ROADSIDE_NETWORK, type SyntheticStation } from './stations';
import { getWave } from '../weatherModel';

export type AirContext = Pick<MockRequest, 'now' | 'scenario'>;

const YEAR_DAYS = 365.2422;
const DUSTIEST_DAY_OF_YEAR = 45;

/** Returns the regional PM2.5 in µg/m³: highest in late winter and in the north-west, with episodes that drift east. */
export function simulateRegionalPm25(
  time: Instant,
  { lat, lon }: Position,
  { now, scenario }: AirContext,
): number {
  const day = getEpochMs(time) / DAY_MS;
  const season = 1 + 0.3 * getWave(day, YEAR_DAYS, DUSTIEST_DAY_OF_YEAR);
  const episode =
    1 + 0.35 * getWave(day - lon * 0.5 + lat * 0.3, 3.7) + 0.15 * getWave(day + lat * 0.2, 0.83);
  const westwardFactor = Math.max(0.35, 1 - 0.2 * (lon - 126.8) + 0.1 * (lat - 37));
  if (scenario !== 'highDust') return 21 * season * episode * westwardFactor;
  // The episode builds up over the day before `now` and eases afterwards.
  const daysFromNow = day - getEpochMs(now) / DAY_MS;
  return (22 + 64 * Math.exp(-1.6 * daysFromNow ** 2)) * westwardFactor;
}

export const PM10_TO_PM25_RATIO = 1.8;

/** Returns the hourly values of `station`. Ozone peaks in the afternoon, and NO2 at night and beside roads. */
export function simulateConcentrations(
  station: SyntheticStation,
  time: Instant,
  context: AirContext,
): Concentrations {
  const hourIndex = Math.floor(getEpochMs(time) / HOUR_MS);
  const pm25 = simulateRegionalPm25(time, station.area, context);
  const afternoon = getWave(getKstHour(time), 24, 15);
  const trafficFactor = station.network === ROADSIDE_NETWORK ? 1.5 : 1;
  const means: Record<Pollutant, number> = {
    pm10: pm25 * PM10_TO_PM25_RATIO,
    pm25,
    o3Ppm: (0.02 + 0.008 * afternoon) / trafficFactor,
    no2Ppm: (0.015 - 0.005 * afternoon + pm25 * 0.0002) * trafficFactor,
    coPpm: 0.25 + pm25 * 0.008,
    so2Ppm: 0.003,
  };
  return createConcentrations((pollutant) => {
    const seed = POLLUTANTS.indexOf(pollutant);
    const variation =
      0.75 + 0.35 * getNoise(station.index, seed) + 0.15 * getNoise(station.index, seed, hourIndex);
    return roundConcentration(pollutant, means[pollutant] * variation);
  });
}
