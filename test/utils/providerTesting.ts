import { type ApiClient, createApiClient } from '@/api/client';

import { type MockServer, startMockServer } from './mockServer';
import { createKmaResponse } from '../../dev/mockServer/responses';

export const SEOUL_CELL = { gridX: 60, gridY: 127 };

/** Parses `YYYY-MM-DD HH:mm` as KST. */
export function parseKst(dateTime: string): Date {
  return new Date(`${dateTime.replace(' ', 'T')}:00+09:00`);
}

/** Converts `YYYY-MM-DD HH:mm` in KST to the form of instants in parsed data. */
export function toIsoTime(dateTime: string): string {
  return parseKst(dateTime).toISOString();
}

/** Sets `Date.now()`, which is the client's and the mock server's clock, to `dateTime` in KST and returns it. */
export function setClock(dateTime: string): Date {
  const now = parseKst(dateTime);
  jest.spyOn(Date, 'now').mockReturnValue(now.getTime());
  return now;
}

/** Gives each test of the calling file a new mock server and a real client for it, and restores the clock. */
export function setUpProvider(): { server: MockServer; client: ApiClient } {
  const provider = {} as { server: MockServer; client: ApiClient };
  beforeEach(async () => {
    provider.server = await startMockServer();
    provider.client = createApiClient({ baseUrl: provider.server.baseUrl, serviceKey: 'test-key' });
  });
  afterEach(async () => {
    jest.useRealTimers();
    jest.restoreAllMocks();
    await provider.server.close();
  });
  return provider;
}

/** Lists the issue of each request: `YYYYMMDD HHmm` for a grid operation and `tmFc` for a mid-range one. */
export function listRequestedIssues(server: MockServer): string[] {
  return server.requests.map(({ params }) => params.tmFc ?? `${params.base_date} ${params.base_time}`);
}

/** Creates a KMA success body with all of `rows` on one page. */
export function createKmaBody(rows: object[], dataType = 'JSON'): string {
  return String(createKmaResponse({ dataType, numOfRows: String(rows.length) }, rows).body);
}

/** Creates forecast rows for the issue at `issue`. It and the keys of `slots` are `YYYYMMDD HHmm`. */
export function createForecastRows(issue: string, slots: Record<string, Record<string, unknown>>): object[] {
  const [baseDate, baseTime] = issue.split(' ');
  return Object.entries(slots).flatMap(([slot, values]) => {
    const [fcstDate, fcstTime] = slot.split(' ');
    const times = { baseDate, baseTime, fcstDate, fcstTime };
    return Object.entries(values).map(([category, fcstValue]) => ({ ...times, category, fcstValue }));
  });
}

/** Matches a ProviderError of `kind` in `toThrow` and `rejects.toThrow`. */
export function matchErrorKind(kind: string): Error {
  return expect.objectContaining({ name: 'ProviderError', kind });
}
