import * as v from 'valibot';

import { midLandForecastSchema, midTemperatureForecastSchema } from '@/domain/weather';

import {
  fetchMidLandForecast,
  fetchMidTemperatureForecast,
  parseMidLandForecast,
  parseMidTemperatureForecast,
} from './midForecast';
import { createServiceError } from '../../../dev/mockServer/responses';
import { assertValidOrProviderError } from '../../../test/utils/bodyMutations';
import {
  createKmaBody,
  listRequestedIssues,
  matchErrorKind,
  parseKst,
  setClock,
  setUpProvider,
  toIsoTime,
} from '../../../test/utils/providerTesting';

const ISSUED_AT = toIsoTime('2027-01-09 18:00');

describe('parseMidLandForecast', () => {
  const parseDays = (row: object) => parseMidLandForecast(createKmaBody([row]), ISSUED_AT).days;

  test.each([
    ['맑음', 1, 0],
    ['구름많음', 3, 0],
    ['흐림', 4, 0],
    ['구름많고 비', 3, 1],
    ['흐리고 비/눈', 4, 2],
    ['흐리고 눈', 4, 3],
    ['소나기', null, 4],
    ['안개', null, null],
  ])('reads %s as sky %j and type %j, and keeps the text', (text, skyCode, ptyCode) => {
    expect(parseDays({ wf5Am: text, rnSt5Am: 30 })[0].am).toEqual({ skyCode, ptyCode, popPct: 30, text });
  });

  test('gives a whole-day outlook to both halves', () => {
    const outlook = { skyCode: 1, ptyCode: 0, popPct: 0, text: '맑음' };
    expect(parseDays({ wf8: '맑음', rnSt8: 0 })).toEqual([
      { date: '2027-01-17', am: outlook, pm: outlook, isWholeDay: true },
    ]);
  });

  test('reads an absent half as null', () => {
    expect(parseDays({ wf5Am: '맑음' })).toMatchObject([{ pm: null, isWholeDay: false }]);
  });

  test('refuses a row without any day', () => {
    expect(() => parseDays({ regId: '11B00000' })).toThrow(matchErrorKind('malformed'));
  });

  test.each(['JSON', 'XML'])('returns valid data or throws ProviderError for mutated %s', (dataType) => {
    assertValidOrProviderError(
      createKmaBody(
        [{ wf5Am: '흐리고 비', wf5Pm: '맑음', rnSt5Am: 60, rnSt5Pm: 0, wf8: '흐림', rnSt8: 30 }],
        dataType,
      ),
      (body) => parseMidLandForecast(body, ISSUED_AT),
      (data) => v.is(midLandForecastSchema, data),
    );
  });
});

describe('parseMidTemperatureForecast', () => {
  const row = { taMin5: -7, taMin5Low: 1, taMax5: 0, taMin6: -999, taMax6: 3 };

  test.each(['JSON', 'XML'])('reads the days that %s has, counted from the issue date', (dataType) => {
    expect(parseMidTemperatureForecast(createKmaBody([row], dataType), ISSUED_AT).days).toEqual([
      { date: '2027-01-14', minC: -7, maxC: 0 },
      { date: '2027-01-15', minC: null, maxC: 3 },
    ]);
  });

  test.each(['JSON', 'XML'])('returns valid data or throws ProviderError for mutated %s', (dataType) => {
    assertValidOrProviderError(
      createKmaBody([row], dataType),
      (body) => parseMidTemperatureForecast(body, ISSUED_AT),
      (data) => v.is(midTemperatureForecastSchema, data),
    );
  });
});

describe('fetching a mid-range forecast', () => {
  const provider = setUpProvider();

  test('dates the days from yesterday’s issue in the morning', async () => {
    const { days } = await fetchMidTemperatureForecast(
      provider.client,
      '11B10101',
      setClock('2027-01-10 05:00'),
    );
    expect(days.map(({ date }) => date)).toEqual([14, 15, 16, 17, 18, 19].map((day) => `2027-01-${day}`));
  });

  test('keeps the time of the issue that answered', async () => {
    setClock('2027-01-10 18:05');
    const { issuedAt } = await fetchMidLandForecast(
      provider.client,
      '11B00000',
      parseKst('2027-01-10 18:15'),
    );
    expect(issuedAt).toBe(ISSUED_AT);
  });

  test('tries both evening issues and then the morning issue', async () => {
    provider.server.setOverride('getMidLandFcst', ({ params }) => createServiceError(params, '03'));
    const result = fetchMidLandForecast(provider.client, '11B00000', setClock('2027-01-10 19:00'));
    await expect(result).rejects.toThrow(matchErrorKind('noData'));
    expect(listRequestedIssues(provider.server)).toEqual(['202701101800', '202701091800', '202701100600']);
  });
});
