import type { HourlyDust } from '@/domain/air/history';
import { getEpochMs } from '@/domain/time';

import type { ApiClient } from '../client';
import { parseEnvelope } from '../envelope';
import { ProviderError } from '../providerError';
import { readConcentration, readDataTime } from './fields';
import { fetchPage, POLLUTION_SERVICE, READINGS_VERSION } from './request';

/** Returns the rows that have a time, oldest first. */
export function parseAirHistory(body: string): HourlyDust[] {
  return parseEnvelope(body)
    .rows.flatMap((row) => {
      const measuredAt = readDataTime(row);
      if (measuredAt === null) return [];
      return { measuredAt, pm10: readConcentration(row, 'pm10'), pm25: readConcentration(row, 'pm25') };
    })
    .sort((a, b) => getEpochMs(a.measuredAt) - getEpochMs(b.measuredAt));
}

/** Returns about the last 23 hours of `stationName`. Rejects with `noData` when none has PM10 or PM2.5. */
export async function fetchAirHistory(client: ApiClient, stationName: string): Promise<HourlyDust[]> {
  const params = { stationName, dataTerm: 'DAILY', ver: READINGS_VERSION };
  const request = { service: POLLUTION_SERVICE, operation: 'getMsrstnAcctoRltmMesureDnsty', params };
  const history = await fetchPage(client, request, parseAirHistory);
  if (history.every(({ pm10, pm25 }) => pm10 === null && pm25 === null)) {
    throw new ProviderError('noData', 'No row has a dataTime and a particulate value.');
  }
  return history;
}
