import { formatKst } from './time';
import type { Observation } from './weather';

const FIRST_SUMMER_MONTH = 5;
const LAST_SUMMER_MONTH = 9;
const WIND_CHILL_MAX_TEMP_C = 10;
const WIND_CHILL_MIN_WIND_MS = 1.3;
const KMH_PER_MS = 3.6;

/** Stull's approximation. */
function getWetBulbTemperature(tempC: number, humidityPct: number): number {
  return (
    tempC * Math.atan(0.151977 * Math.sqrt(humidityPct + 8.313659)) +
    Math.atan(tempC + humidityPct) -
    Math.atan(humidityPct - 1.67633) +
    0.00391838 * humidityPct ** 1.5 * Math.atan(0.023101 * humidityPct) -
    4.686035
  );
}

function getSummerFeelsLike(tempC: number, humidityPct: number): number {
  const wetBulbC = getWetBulbTemperature(tempC, humidityPct);
  return (
    -0.2442 + 0.55399 * wetBulbC + 0.45535 * tempC - 0.0022 * wetBulbC ** 2 + 0.00278 * wetBulbC * tempC + 3.0
  );
}

function getWindChill(tempC: number, windMs: number): number {
  if (windMs < WIND_CHILL_MIN_WIND_MS) return tempC;
  const windFactor = (windMs * KMH_PER_MS) ** 0.16;
  return 13.12 + 0.6215 * tempC - 11.37 * windFactor + 0.3965 * tempC * windFactor;
}

/** Returns KMA's 체감온도 in °C, or null when a value that the month's formula needs is missing. */
export function getFeelsLike(
  observation: Pick<Observation, 'observedAt' | 'tempC' | 'humidityPct' | 'windMs'>,
): number | null {
  const { observedAt, tempC, humidityPct, windMs } = observation;
  if (tempC === null) return null;
  const month = Number(formatKst(observedAt, 'M'));
  if (month >= FIRST_SUMMER_MONTH && month <= LAST_SUMMER_MONTH) {
    return humidityPct === null ? null : getSummerFeelsLike(tempC, humidityPct);
  }
  if (tempC > WIND_CHILL_MAX_TEMP_C) return tempC;
  return windMs === null ? null : getWindChill(tempC, windMs);
}
