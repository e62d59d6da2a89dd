import { createConcentrations, getOverallGrade, POLLUTANTS } from '@/domain/air/grades';
import type { AirReading } from '@/domain/air/readings';
import { MISSING_VALUE } from '@/domain/temperature';

import type { ApiClient } from '../client';
import { parseEnvelope } from '../envelope';
import { ProviderError } from '../providerError';
import { readText, type Row } from '../rowFields';
import { readConcentration, readDataTime, readIsUrban, readMissingReason } from './fields';
import { fetchAllPages, POLLUTION_SERVICE, READINGS_VERSION } from './request';

function readAirReading(row: Row): AirReading {
  const concentrations = createConcentrations((pollutant) => readConcentration(row, pollutant));
  const reading: AirReading = {
    stationName: readText(row.stationName) ?? '',
    province: readText(row.sidoName) ?? MISSING_VALUE,
    measuredAt: readDataTime(row),
    ...concentrations,
    grade: getOverallGrade(concentrations),
    isUrban: readIsUrban(row),
  };
  for (const pollutant of POLLUTANTS) {
    const reason = concentrations[pollutant] === null ? readMissingReason(row, pollutant) : null;
    if (reason) reading.missingReasons = { ...reading.missingReasons, [pollutant]: reason };
  }
  return reading;
}

/** Returns one reading for each row. The service's own grades are ignored: those of PM cover 24 hours. */
export function parseAirReadings(body: string): AirReading[] {
  return parseEnvelope(body).rows.map(readAirReading);
}

/** Returns one reading for each named station. Rejects a response without a usable value, which keeps the cache. */
export async function fetchAirReadings(client: ApiClient): Promise<AirReading[]> {
  const params = { sidoName: '전국', ver: READINGS_VERSION };
  const request = { service: POLLUTION_SERVICE, operation: 'getCtprvnRltmMesureDnsty', params };
  const rows = await fetchAllPages(client, request, parseAirReadings);
  const readingsByName = new Map(rows.map((reading) => [reading.stationName, reading]));
  readingsByName.delete('');
  const readings = [...readingsByName.values()];
  if (!readings.some(({ measuredAt, grade }) => measuredAt !== null && grade !== null)) {
    throw new ProviderError('noData', 'No row has a stationName, a dataTime and a value.');
  }
  return readings;
}
