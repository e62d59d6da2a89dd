import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createApiClient } from '@/api/client';
import { fetchMidLandForecast } from '@/api/kma/midForecast';
import { fetchObservation } from '@/api/kma/observation';
import { SECOND_MS } from '@/domain/time';

import { handleMockRequest } from '.';
import { buildMockBaseUrl } from './mockUrl';
import type { ScenarioName } from './scenarios';
import {
  createKmaBody,
  matchErrorKind,
  parseKst,
  SEOUL_CELL,
  setClock,
  setUpProvider,
  toIsoTime,
} from '../../test/utils/providerTesting';

const NOW = parseKst('2027-01-10 09:45');

const provider = setUpProvider();

describe('handleMockRequest', () => {
  const server = createServer(handleMockRequest);
  const getOrigin = (): string => `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  beforeAll(() => new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve)));
  afterAll(() => server.close().closeAllConnections());

  test('takes the scenario and the clock from the base URL', async () => {
    const clockOffsetMs = NOW.getTime() - setClock('2028-07-01 12:00').getTime();
    const baseUrl = buildMockBaseUrl(getOrigin(), { scenario: 'snow', clockOffsetMs });
    const observation = await fetchObservation(
      createApiClient({ baseUrl, serviceKey: 'key' }),
      SEOUL_CELL,
      NOW,
    );
    expect(observation).toMatchObject({ observedAt: toIsoTime('2027-01-10 09:00'), ptyCode: 3 });
  });

  test.each([
    ['unknown/0/1360000/MidFcstInfoService/getMidTa?serviceKey=key', 404],
    ['default/x/1360000/MidFcstInfoService/getMidTa?serviceKey=key', 404],
    ['default/0/1360000/UnknownService/getMidTa?serviceKey=key', 404],
    ['default/0/1360000/MidFcstInfoService/constructor?serviceKey=key', 404],
    ['default/0/1360000/MidFcstInfoService/getMidTa', 401],
  ])('answers %s with status %i', async (url, status) => {
    expect((await fetch(`${getOrigin()}/mock-api/${url}`)).status).toBe(status);
  });
});

describe('a fault scenario', () => {
  beforeEach(() => jest.useFakeTimers({ now: NOW }));

  test.each<[ScenarioName, string]>([
    ['offline', 'network'],
    ['quota', 'quota'],
    ['badKey', 'serviceKey'],
    ['serviceDown', 'serviceKey'],
  ])('%s fails the mid-range forecast with %s', async (scenario, kind) => {
    provider.server.setScenario(scenario);
    await expect(fetchMidLandForecast(provider.client, '11B00000', NOW)).rejects.toThrow(
      matchErrorKind(kind),
    );
  });

  test('serviceDown leaves the observation working', async () => {
    provider.server.setScenario('serviceDown');
    await expect(fetchObservation(provider.client, SEOUL_CELL, NOW)).resolves.toBeDefined();
  });

  /** Fetches the observation, and advances the timers by `durationMs` when the request arrives. */
  function fetchWithElapsedTime(durationMs: number): Promise<unknown> {
    provider.server.setOverride('getUltraSrtNcst', (_, getDefaultResult) => {
      const result = getDefaultResult();
      jest.advanceTimersByTime(durationMs);
      return result;
    });
    return fetchObservation(provider.client, SEOUL_CELL, NOW);
  }

  test('slow exceeds the timeout', async () => {
    provider.server.setScenario('slow');
    await expect(fetchWithElapsedTime(10 * SECOND_MS)).rejects.toThrow(matchErrorKind('timeout'));
  });

  test('delayed answers after 3 seconds', async () => {
    provider.server.setScenario('delayed');
    await expect(fetchWithElapsedTime(3 * SECOND_MS)).resolves.toBeDefined();
  });
});

describe('the replay scenario', () => {
  let directory: string;

  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'replay-'));
    const row = {
      baseDate: '20270110',
      baseTime: '0800',
      category: 'T1H',
      nx: 60,
      ny: 127,
      obsrValue: '12.3',
    };
    writeFileSync(path.join(directory, 'any-name.xml'), createKmaBody([row], 'XML'));
    writeFileSync(path.join(directory, 'not-a-response.json'), '[]');
    jest.replaceProperty(process, 'env', { ...process.env, REPLAY_DIRECTORY: directory });
    provider.server.setScenario('replay');
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  test('selects a recording by its content', async () => {
    await expect(fetchObservation(provider.client, SEOUL_CELL, NOW)).resolves.toMatchObject({ tempC: 12.3 });
  });

  test('has no data for another cell', async () => {
    const result = fetchObservation(provider.client, { gridX: 61, gridY: 127 }, NOW);
    await expect(result).rejects.toThrow(matchErrorKind('noData'));
  });
});
