import * as v from 'valibot';

import { type ShortForecast, shortForecastSchema } from '@/domain/weather';

import { MAX_PAGE_COUNT } from './request';
import {
  fetchShortForecast,
  fetchTodayExtremes,
  fetchYesterdayTemperatures,
  parseShortForecast,
} from './shortForecast';
import { createKmaResponse, createServiceError, createTextResponse } from '../../../dev/mockServer/responses';
import { assertValidOrProviderError } from '../../../test/utils/bodyMutations';
import {
  createForecastRows,
  createKmaBody,
  listRequestedIssues,
  matchErrorKind,
  parseKst,
  SEOUL_CELL,
  setClock,
  setUpProvider,
  toIsoTime,
} from '../../../test/utils/providerTesting';

const OPERATION = 'getVilageFcst';

const provider = setUpProvider();

function parseSlots(...args: Parameters<typeof createForecastRows>): ShortForecast {
  return parseShortForecast(createKmaBody(createForecastRows(...args)));
}

describe('parseShortForecast', () => {
  test.each([
    ['20270110 1400', '20270113 0000', { kind: 'amount', min: 2, max: 2 }],
    ['20270110 1400', '20270113 0300', { kind: 'intensity', level: 2 }],
    ['20270110 1700', '20270114 0000', { kind: 'amount', min: 2, max: 2 }],
    ['20270110 1700', '20270114 0300', { kind: 'intensity', level: 2 }],
  ])('in the issue %s, reads "2" at %s as %j', (issue, slot, expected) => {
    const { slots } = parseSlots(issue, { [slot]: { PCP: '2', SNO: '2' } });
    expect(slots[0]).toMatchObject({ precipitation: expected, snow: expected });
  });

  test('takes the wind speed of a coded slot from its components', () => {
    const { slots } = parseSlots('20270110 0200', { '20270113 0300': { WSD: '2', UUU: '3', VVV: '-4' } });
    expect(slots[0].windMs).toBe(5);
  });

  test('sorts the slots by time', () => {
    const { slots } = parseSlots('20270110 0200', {
      '20270111 0000': { TMP: '2' },
      '20270110 0300': { TMP: '1' },
    });
    expect(slots.map(({ tempC }) => tempC)).toEqual([1, 2]);
  });

  test('reads an absent category as unknown, not as dry or clear', () => {
    const { slots } = parseSlots('20270110 0200', { '20270110 0300': { TMP: '1' } });
    expect(slots[0]).toMatchObject({ skyCode: null, ptyCode: null, popPct: null, precipitation: null });
  });

  test('reads a TMN marker as a missing minimum', () => {
    const { extremes } = parseSlots('20270110 0200', {
      '20270110 0600': { TMN: '-999' },
      '20270110 1500': { TMX: '0.0' },
    });
    expect(extremes).toEqual([{ date: '2027-01-10', minC: null, maxC: 0 }]);
  });

  test('refuses a row with an impossible date', () => {
    expect(() => parseSlots('20270110 0200', { '20270231 0300': { TMP: '1' } })).toThrow(
      matchErrorKind('malformed'),
    );
  });

  test.each(['JSON', 'XML'])('returns valid data or throws ProviderError for mutated %s', (dataType) => {
    const rows = createForecastRows('20270110 0200', {
      '20270110 0600': {
        TMP: '1',
        SKY: '4',
        PTY: '1',
        POP: '60',
        PCP: '30.0~50.0mm',
        WSD: '2.5',
        TMN: '1.0',
      },
      '20270113 1500': { TMP: '5', UUU: '1', VVV: '2', PCP: '2', SNO: '1', TMX: '5.0' },
    });
    assertValidOrProviderError(createKmaBody(rows, dataType), parseShortForecast, (data) =>
      v.is(shortForecastSchema, data),
    );
  });
});

describe('fetchShortForecast', () => {
  /** The 20:00 issue has 1,016 rows. */
  const fetchLargeIssue = (): Promise<ShortForecast> =>
    fetchShortForecast(provider.client, SEOUL_CELL, setClock('2027-01-10 20:30'));

  function limitPageSize(numOfRows: number): void {
    provider.server.setOverride(OPERATION, (_, getDefaultResult) =>
      getDefaultResult({ numOfRows: String(numOfRows) }),
    );
  }

  test.each([
    ['2027-01-01 00:30', '20261231 2300'],
    ['2027-01-01 02:09', '20261231 2300'],
    ['2027-01-01 02:10', '20270101 0200'],
  ])('at %s requests only the issue %s', async (now, issue) => {
    await fetchShortForecast(provider.client, SEOUL_CELL, setClock(now));
    expect(listRequestedIssues(provider.server)).toEqual([issue]);
  });

  test('falls back to the previous issue when the latest is late', async () => {
    setClock('2027-01-10 02:05');
    const { issuedAt } = await fetchShortForecast(provider.client, SEOUL_CELL, parseKst('2027-01-10 02:15'));
    expect(issuedAt).toBe(toIsoTime('2027-01-09 23:00'));
  });

  test.each([1000, 999, 300])(
    'returns the whole issue when a page is limited to %i rows',
    async (numOfRows) => {
      const expected = await fetchLargeIssue();
      limitPageSize(numOfRows);
      await expect(fetchLargeIssue()).resolves.toEqual(expected);
    },
  );

  test.each([
    ['is empty', () => createKmaResponse({}, []), 'malformed'],
    ['repeats the first', (getDefaultResult) => getDefaultResult({ pageNo: '1' }), 'malformed'],
    ['fails', () => createTextResponse(500, ''), 'unavailable'],
    ['has no data', () => createServiceError({}, '03'), 'noData'],
  ])('returns no partial issue when the second page %s', async (_, getSecondPage, kind) => {
    provider.server.setOverride(OPERATION, ({ params }, getDefaultResult) =>
      params.pageNo === '1' ? getDefaultResult({ numOfRows: '999' }) : getSecondPage(getDefaultResult),
    );
    await expect(fetchLargeIssue()).rejects.toThrow(matchErrorKind(kind));
  });

  test('does not page through an issue that needs more than the page limit', async () => {
    limitPageSize(Math.floor(1000 / MAX_PAGE_COUNT));
    await expect(fetchLargeIssue()).rejects.toThrow(matchErrorKind('malformed'));
    expect(provider.server.requests).toHaveLength(1);
  });
});

describe('fetchTodayExtremes', () => {
  const bothExtremes = { date: '2027-01-10', minC: expect.any(Number), maxC: expect.any(Number) };

  test.each([
    ['2027-01-10 00:05', '20270109 2300'],
    ['2027-01-10 21:00', '20270110 0200'],
  ])('at %s reads both values from one page of the issue %s', async (now, issue) => {
    await expect(fetchTodayExtremes(provider.client, SEOUL_CELL, setClock(now))).resolves.toEqual(
      bothExtremes,
    );
    expect(listRequestedIssues(provider.server)).toEqual([issue]);
  });

  test('falls back to yesterday’s 23:00 issue when the 02:00 issue is late', async () => {
    setClock('2027-01-10 02:05');
    const result = fetchTodayExtremes(provider.client, SEOUL_CELL, parseKst('2027-01-10 02:15'));
    await expect(result).resolves.toEqual(bothExtremes);
  });
});

describe('fetchYesterdayTemperatures', () => {
  test.each(['00', '02', '03', '08', '17', '23'])('has yesterday’s %s:00 after one request', async (hour) => {
    setClock(`2027-01-10 ${hour}:45`);
    const temperatures = await fetchYesterdayTemperatures(
      provider.client,
      SEOUL_CELL,
      toIsoTime(`2027-01-10 ${hour}:00`),
    );
    expect(temperatures).toContainEqual({
      at: toIsoTime(`2027-01-09 ${hour}:00`),
      tempC: expect.any(Number),
    });
    expect(provider.server.requests).toHaveLength(1);
  });

  test('fails when that hour has no temperature', async () => {
    provider.server.setScenario('missingValues');
    const result = fetchYesterdayTemperatures(provider.client, SEOUL_CELL, setClock('2027-01-10 18:00'));
    await expect(result).rejects.toThrow(matchErrorKind('noData'));
  });
});
