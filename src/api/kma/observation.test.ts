import * as v from 'valibot';

import { observationSchema } from '@/domain/weather';

import { fetchObservation, parseObservation } from './observation';
import { createKmaResponse, createServiceError } from '../../../dev/mockServer/responses';
import { assertValidOrProviderError } from '../../../test/utils/bodyMutations';
import {
  createKmaBody,
  listRequestedIssues,
  matchErrorKind,
  SEOUL_CELL,
  setClock,
  setUpProvider,
  toIsoTime,
} from '../../../test/utils/providerTesting';

const OPERATION = 'getUltraSrtNcst';
const VALUES = { PTY: '0', REH: '55', RN1: '0', T1H: '-4.2', VEC: '290', WSD: '2.5' };

function createBody(values: object, dataType?: string): string {
  const times = { baseDate: '20270110', baseTime: '0600' };
  const rows = Object.entries(values).map(([category, obsrValue]) => ({ ...times, category, obsrValue }));
  return createKmaBody(rows, dataType);
}

describe('parseObservation', () => {
  test.each(['JSON', 'XML'])('reads %s that has no SKY row', (dataType) => {
    expect(parseObservation(createBody(VALUES, dataType))).toEqual({
      observedAt: toIsoTime('2027-01-10 06:00'),
      tempC: -4.2,
      humidityPct: 55,
      windMs: 2.5,
      windDirDeg: 290,
      rain1hMm: 0,
      ptyCode: 0,
    });
  });

  test.each([4, 5, 6, 7, 9])('keeps the precipitation type %i', (ptyCode) => {
    expect(parseObservation(createBody({ PTY: String(ptyCode) })).ptyCode).toBe(ptyCode);
  });

  test.each([undefined, null, '', '-50', '-999', '999', 'x'])(
    'reads the temperature %j as missing',
    (T1H) => {
      expect(parseObservation(createBody({ ...VALUES, T1H }))).toMatchObject({
        tempC: null,
        humidityPct: 55,
      });
    },
  );

  test('refuses rows that all lack a value', () => {
    expect(() => parseObservation(createBody({ T1H: undefined }))).toThrow(matchErrorKind('malformed'));
  });

  test.each(['JSON', 'XML'])('returns valid data or throws ProviderError for mutated %s', (dataType) => {
    assertValidOrProviderError(createBody(VALUES, dataType), parseObservation, (data) =>
      v.is(observationSchema, data),
    );
  });
});

describe('fetchObservation', () => {
  const provider = setUpProvider();

  test('requests the last hour of the previous year at 00:30', async () => {
    await fetchObservation(provider.client, SEOUL_CELL, setClock('2027-01-01 00:30'));
    expect(provider.server.requests.map(({ params }) => params)).toMatchObject([
      { base_date: '20261231', base_time: '2300', nx: '60', ny: '127', dataType: 'JSON' },
    ]);
  });

  test.each([
    ['result code 03', createServiceError({}, '03')],
    ['a success without rows', createKmaResponse({}, [])],
  ])('falls back to the previous hour after %s', async (_, response) => {
    provider.server.setOverride(OPERATION, ({ params }, getDefaultResult) =>
      params.base_time === '0900' ? response : getDefaultResult(),
    );
    const observation = await fetchObservation(provider.client, SEOUL_CELL, setClock('2027-01-10 09:45'));
    expect(observation.observedAt).toBe(toIsoTime('2027-01-10 08:00'));
  });

  test('falls back only once', async () => {
    provider.server.setOverride(OPERATION, ({ params }) => createServiceError(params, '03'));
    const result = fetchObservation(provider.client, SEOUL_CELL, setClock('2027-01-10 09:45'));
    await expect(result).rejects.toThrow(matchErrorKind('noData'));
    expect(listRequestedIssues(provider.server)).toEqual(['20270110 0900', '20270110 0800']);
  });

  test('does not fall back after a refusal', async () => {
    provider.server.setScenario('badKey');
    const result = fetchObservation(provider.client, SEOUL_CELL, setClock('2027-01-10 09:45'));
    await expect(result).rejects.toThrow(matchErrorKind('serviceKey'));
    expect(provider.server.requests).toHaveLength(1);
  });

  test.each([
    [0, 127],
    [60, 254],
    [60.5, 127],
  ])('refuses the cell (%d, %d) without a request', async (gridX, gridY) => {
    const result = fetchObservation(provider.client, { gridX, gridY }, setClock('2027-01-10 09:45'));
    await expect(result).rejects.toThrow(matchErrorKind('rejected'));
    expect(provider.server.requests).toEqual([]);
  });
});
