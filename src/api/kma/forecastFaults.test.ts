import { type ApiClient, REQUEST_TIMEOUT_MS } from '@/api/client';

import { fetchMidLandForecast, fetchMidTemperatureForecast } from './midForecast';
import { fetchObservation } from './observation';
import { fetchShortForecast, fetchTodayExtremes, fetchYesterdayTemperatures } from './shortForecast';
import { fetchUltraShortForecast } from './ultraShortForecast';
import {
  createKmaResponse,
  createLegacyGatewayError,
  createServiceError,
  createTextResponse,
} from '../../../dev/mockServer/responses';
import type { MockResponse } from '../../../dev/mockServer/types';
import { closeConnection, neverRespond, type OverrideHandler } from '../../../test/utils/mockServer';
import { matchErrorKind, parseKst, SEOUL_CELL, setUpProvider } from '../../../test/utils/providerTesting';

const NOW = parseKst('2027-01-10 09:45');

const exceedTimeout: OverrideHandler = (...args) => {
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  return neverRespond(...args);
};

const truncateBody: OverrideHandler = async (_, getDefaultResult) =>
  createTextResponse(200, String(((await getDefaultResult()) as MockResponse).body).slice(0, -40));

const FAULTS: [string, string, OverrideHandler][] = [
  ['a timeout', 'timeout', exceedTimeout],
  ['a closed connection', 'network', closeConnection],
  ['status 503', 'unavailable', () => createTextResponse(503, '')],
  ['HTML with status 200', 'malformed', () => createTextResponse(200, '<html><body>점검 중</body></html>')],
  ['a truncated body', 'malformed', truncateBody],
  ['the daily quota', 'quota', () => createLegacyGatewayError('22')],
  ['a bad key', 'serviceKey', () => createLegacyGatewayError('30')],
  ['no data', 'noData', ({ params }) => createServiceError(params, '03')],
  ['a row without fields', 'malformed', ({ params }) => createKmaResponse(params, [{}])],
];

const provider = setUpProvider();

describe.each<[string, string, (client: ApiClient) => Promise<unknown>]>([
  ['the observation', 'getUltraSrtNcst', (client) => fetchObservation(client, SEOUL_CELL, NOW)],
  [
    'the ultra-short forecast',
    'getUltraSrtFcst',
    (client) => fetchUltraShortForecast(client, SEOUL_CELL, NOW),
  ],
  ['the short-range forecast', 'getVilageFcst', (client) => fetchShortForecast(client, SEOUL_CELL, NOW)],
  ['today’s extremes', 'getVilageFcst', (client) => fetchTodayExtremes(client, SEOUL_CELL, NOW)],
  [
    'yesterday’s temperatures',
    'getVilageFcst',
    (client) => fetchYesterdayTemperatures(client, SEOUL_CELL, NOW),
  ],
  ['the mid-range outlook', 'getMidLandFcst', (client) => fetchMidLandForecast(client, '11B00000', NOW)],
  [
    'the mid-range temperatures',
    'getMidTa',
    (client) => fetchMidTemperatureForecast(client, '11B10101', NOW),
  ],
])('fetching %s', (_, operation, fetchResource) => {
  test.each(FAULTS)('after %s fails with %s', async (_fault, kind, handler) => {
    jest.useFakeTimers({ now: NOW });
    provider.server.setOverride(operation, handler);
    await expect(fetchResource(provider.client)).rejects.toThrow(matchErrorKind(kind));
  });
});
