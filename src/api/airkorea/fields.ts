import type { Pollutant } from '@/domain/air/grades';
import type { MissingReason } from '@/domain/air/readings';
import { parseCompactTimestamp } from '@/domain/time';

import { type NumberRange, readNumber, readText, type Row } from '../rowFields';

/** A value outside `range` is a missing-value marker or an instrument fault. */
const POLLUTANT_FIELDS: Record<Pollutant, { valueField: string; flagField: string; range: NumberRange }> = {
  pm10: { valueField: 'pm10Value', flagField: 'pm10Flag', range: { min: 0, max: 5000 } },
  pm25: { valueField: 'pm25Value', flagField: 'pm25Flag', range: { min: 0, max: 2000 } },
  o3Ppm: { valueField: 'o3Value', flagField: 'o3Flag', range: { min: 0, max: 2 } },
  no2Ppm: { valueField: 'no2Value', flagField: 'no2Flag', range: { min: 0, max: 5 } },
  coPpm: { valueField: 'coValue', flagField: 'coFlag', range: { min: 0, max: 100 } },
  so2Ppm: { valueField: 'so2Value', flagField: 'so2Flag', range: { min: 0, max: 5 } },
};

const REASONS_BY_FLAG = new Map<string, MissingReason>([
  ['통신장애', 'communication'],
  ['점검및교정', 'calibration'],
  ['장비점검', 'maintenance'],
  ['자료이상', 'invalidData'],
]);

const URBAN_NETWORK = '도시대기';

/** `2027-01-10 24:00` in readings, and `2027-01-10 17시 발표` in forecasts. */
const DATA_TIME_PATTERN = /^(20\d\d)-(\d\d)-(\d\d) (\d\d)(?::00|시 발표)$/;

/** Returns the row's KST `dataTime` as an ISO instant, or null when it is absent or invalid. */
export function readDataTime(row: Row): string | null {
  const match = DATA_TIME_PATTERN.exec(readText(row.dataTime) ?? '');
  return (match && parseCompactTimestamp(`${match.slice(1).join('')}00`)?.toISOString()) ?? null;
}

export function readMissingReason(row: Row, pollutant: Pollutant): MissingReason | null {
  const flag = readText(row[POLLUTANT_FIELDS[pollutant].flagField]);
  return flag === null ? null : (REASONS_BY_FLAG.get(flag) ?? 'other');
}

/** Returns the hourly value, or null when it is missing or flagged. */
export function readConcentration(row: Row, pollutant: Pollutant): number | null {
  const { valueField, range } = POLLUTANT_FIELDS[pollutant];
  return readMissingReason(row, pollutant) === null ? readNumber(row[valueField], range) : null;
}

export function readIsUrban(row: Row): boolean | null {
  const network = readText(row.mangName);
  return network === null ? null : network === URBAN_NETWORK;
}
