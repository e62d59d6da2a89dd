import type { ApiClient } from '@/api/client';
import { parseEnvelope } from '@/api/envelope';
import type { Row } from '@/api/rowFields';
import type { GridCell } from '@/domain/area';
import { listUltraShortIssueTimes, normalizeUltraShortIssueTime } from '@/domain/issueTimes';
import type { Instant } from '@/domain/time';
import type { ForecastSlot, UltraShortForecast } from '@/domain/weather';

import { readSharedSlotFields } from './forecastSlot';
import { assertHasField, groupRowsBySlot, readBaseTime, type SlotValues } from './gridRows';
import { readPrecipitationAmount } from './precipitationValues';
import { fetchAllGridRows, fetchFirstPublishedIssue } from './request';
import { readTemperature, readWindSpeed } from './values';

const OPERATION = 'getUltraSrtFcst';
const PAGE_SIZE = 100; // An issue has 66 rows.

function readSlot(slot: SlotValues): ForecastSlot {
  return {
    ...readSharedSlotFields(slot),
    tempC: readTemperature(slot.values.get('T1H')),
    precipitation: readPrecipitationAmount(slot.values.get('RN1')),
    snow: null,
    windMs: readWindSpeed(slot.values.get('WSD')),
  };
}

function readUltraShortForecast(rows: Row[]): UltraShortForecast {
  const issuedAt = normalizeUltraShortIssueTime(readBaseTime(rows)).toISOString();
  assertHasField(rows, 'fcstValue');
  return { issuedAt, slots: groupRowsBySlot(rows).map(readSlot) };
}

/** Parses the rows that `body` has, whether or not they are the whole issue. */
export function parseUltraShortForecast(body: string): UltraShortForecast {
  return readUltraShortForecast(parseEnvelope(body).rows);
}

/** Fetches the latest complete issue for `cell`, or the one before when that is not published. */
export function fetchUltraShortForecast(
  client: ApiClient,
  cell: GridCell,
  now: Instant,
): Promise<UltraShortForecast> {
  return fetchFirstPublishedIssue(listUltraShortIssueTimes(now), async (issueTime) =>
    readUltraShortForecast(
      await fetchAllGridRows(client, { operation: OPERATION, cell, issueTime, pageSize: PAGE_SIZE }),
    ),
  );
}
