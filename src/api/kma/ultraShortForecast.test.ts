import * as v from 'valibot';

import { ultraShortForecastSchema } from '@/domain/weather';

import { fetchUltraShortForecast, parseUltraShortForecast } from './ultraShortForecast';
import { assertValidOrProviderError } from '../../../test/utils/bodyMutations';
import {
  createForecastRows,
  createKmaBody,
  listRequestedIssues,
  parseKst,
  SEOUL_CELL,
  setClock,
  setUpProvider,
  toIsoTime,
} from '../../../test/utils/providerTesting';

const SLOTS = {
  '20270110 0700': { T1H: '3', SKY: '4', PTY: '5', RN1: '1mm 미만', REH: '80', WSD: '2', VEC: '90' },
  '20270110 0800': { T1H: '4', POP: '60' },
};

describe('parseUltraShortForecast', () => {
  test('reads a slot that has no POP row', () => {
    const { slots } = parseUltraShortForecast(createKmaBody(createForecastRows('20270110 0600', SLOTS)));
    expect(slots[0]).toEqual({
      at: toIsoTime('2027-01-10 07:00'),
      tempC: 3,
      skyCode: 4,
      ptyCode: 5,
      popPct: null,
      precipitation: { kind: 'amount', min: 0, max: 1 },
      snow: null,
      humidityPct: 80,
      windMs: 2,
      windDirDeg: 90,
    });
  });

  test.each(['0600', '0630'])('reads baseTime %s as the 06:30 issue', (baseTime) => {
    const body = createKmaBody(createForecastRows(`20270110 ${baseTime}`, SLOTS));
    expect(parseUltraShortForecast(body).issuedAt).toBe(toIsoTime('2027-01-10 06:30'));
  });

  test.each(['JSON', 'XML'])('returns valid data or throws ProviderError for mutated %s', (dataType) => {
    const body = createKmaBody(createForecastRows('20270110 0600', SLOTS), dataType);
    assertValidOrProviderError(body, parseUltraShortForecast, (data) => v.is(ultraShortForecastSchema, data));
  });
});

describe('fetchUltraShortForecast', () => {
  const provider = setUpProvider();

  test('returns the six hours after the issue', async () => {
    const { slots } = await fetchUltraShortForecast(
      provider.client,
      SEOUL_CELL,
      setClock('2027-01-10 09:45'),
    );
    expect(slots.map(({ at }) => at)).toEqual(
      [10, 11, 12, 13, 14, 15].map((hour) => toIsoTime(`2027-01-10 ${hour}:00`)),
    );
  });

  test('falls back to the previous issue when the latest is late', async () => {
    setClock('2027-01-10 00:40');
    await fetchUltraShortForecast(provider.client, SEOUL_CELL, parseKst('2027-01-10 00:45'));
    expect(listRequestedIssues(provider.server)).toEqual(['20270110 0030', '20270109 2330']);
  });
});
