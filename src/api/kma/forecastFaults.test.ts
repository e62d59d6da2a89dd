import { type ApiClient, REQUEST_TIMEOUT_MS } from '@/api/client';

import { fetchMidLandForecast, fetchMidTemperatureForecast } from './midForecast';
import { fetchObservation } from './observation';
import { fetchShortForecast, fetchTodayExtremes, fetchYesterdayTemperatures } from './shortForecast';
import { fetchUltraShortForecast } from './ultraShortForecast';
import { FAULTS } from '../../../test/utils/faults';
import { matchErrorKind, parseKst, SEOUL_CELL, setUpProvider } from '../../../test/utils/providerTesting';

const NOW = parseKst('2027-01-10 09:45');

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
  test.each(FAULTS)('after $name fails with $kind', async ({ kind, handler }) => {
    jest.useFakeTimers({ now: NOW });
    provider.server.setOverride(operation, (...args) => {
      if (kind === 'timeout') jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
      return handler(...args);
    });
    await expect(fetchResource(provider.client)).rejects.toThrow(matchErrorKind(kind));
  });
});
