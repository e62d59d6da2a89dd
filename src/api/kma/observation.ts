import type { ApiClient } from '@/api/client';
import { parseEnvelope } from '@/api/envelope';
import type { Row } from '@/api/rowFields';
import type { GridCell } from '@/domain/area';
import { listObservationTimes } from '@/domain/issueTimes';
import type { Instant } from '@/domain/time';
import type { Observation } from '@/domain/weather';

import { assertHasField, readBaseTime, readCategory } from './gridRows';
import { fetchAllGridRows, fetchFirstPublishedIssue } from './request';
import {
  readHourlyAmount,
  readPercentage,
  readPtyCode,
  readTemperature,
  readWindDirection,
  readWindSpeed,
} from './values';

const OPERATION = 'getUltraSrtNcst';
const PAGE_SIZE = 20; // An observation has 8 rows.

function readObservation(rows: Row[]): Observation {
  const observedAt = readBaseTime(rows).toISOString();
  assertHasField(rows, 'obsrValue');
  const values = new Map(rows.map((row) => [readCategory(row), row.obsrValue]));
  return {
    observedAt,
    tempC: readTemperature(values.get('T1H')),
    humidityPct: readPercentage(values.get('REH')),
    windMs: readWindSpeed(values.get('WSD')),
    windDirDeg: readWindDirection(values.get('VEC')),
    rain1hMm: readHourlyAmount(values.get('RN1')),
    ptyCode: readPtyCode(values.get('PTY')),
  };
}

export function parseObservation(body: string): Observation {
  return readObservation(parseEnvelope(body).rows);
}

/** Fetches the latest observation for `cell`, or the one before when that is not published. */
export function fetchObservation(client: ApiClient, cell: GridCell, now: Instant): Promise<Observation> {
  return fetchFirstPublishedIssue(listObservationTimes(now), async (issueTime) =>
    readObservation(
      await fetchAllGridRows(client, { operation: OPERATION, cell, issueTime, pageSize: PAGE_SIZE }),
    ),
  );
}
