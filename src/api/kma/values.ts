import { type NumberRange, readInteger, readNumber } from '@/api/rowFields';
import { SKY_CODE } from '@/domain/weather';

// KMA marks a missing value with a magnitude of 900 or more, and has used -50 for a temperature.
// Each range holds the plausible values, so both kinds of marker become null.
const TEMPERATURE_RANGE: NumberRange = { min: -45, max: 50 };
const PERCENTAGE_RANGE: NumberRange = { min: 0, max: 100 };
const WIND_SPEED_RANGE: NumberRange = { min: 0, max: 100 };
const WIND_COMPONENT_RANGE: NumberRange = { min: -100, max: 100 };
const DIRECTION_RANGE: NumberRange = { min: 0, max: 360 };
const HOURLY_AMOUNT_RANGE: NumberRange = { min: 0, max: 300 };
const CODE_RANGE: NumberRange = { min: 0, max: 899 };

const SKY_CODES: number[] = Object.values(SKY_CODE);

export function readTemperature(field: unknown): number | null {
  return readNumber(field, TEMPERATURE_RANGE);
}

export function readPercentage(field: unknown): number | null {
  return readNumber(field, PERCENTAGE_RANGE);
}

export function readWindSpeed(field: unknown): number | null {
  return readNumber(field, WIND_SPEED_RANGE);
}

/** Returns the speed in m/s, to one decimal, from the UUU and VVV components. */
export function readWindSpeedFromComponents(eastwardField: unknown, northwardField: unknown): number | null {
  const eastwardMs = readNumber(eastwardField, WIND_COMPONENT_RANGE);
  const northwardMs = readNumber(northwardField, WIND_COMPONENT_RANGE);
  if (eastwardMs === null || northwardMs === null) return null;
  return Math.round(Math.hypot(eastwardMs, northwardMs) * 10) / 10;
}

export function readWindDirection(field: unknown): number | null {
  return readNumber(field, DIRECTION_RANGE);
}

export function readHourlyAmount(field: unknown): number | null {
  return readNumber(field, HOURLY_AMOUNT_RANGE);
}

/** Keeps an undocumented code, because any positive code means precipitation. */
export function readPtyCode(field: unknown): number | null {
  return readInteger(field, CODE_RANGE);
}

export function readSkyCode(field: unknown): number | null {
  const code = readInteger(field, CODE_RANGE);
  return code !== null && SKY_CODES.includes(code) ? code : null;
}
