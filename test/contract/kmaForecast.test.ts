import { readdirSync } from 'node:fs';
import * as v from 'valibot';

import { parseEnvelope } from '@/api/envelope';
import {
  fetchMidLandForecast,
  fetchMidTemperatureForecast,
  parseMidLandForecast,
  parseMidTemperatureForecast,
} from '@/api/kma/midForecast';
import { fetchObservation, parseObservation } from '@/api/kma/observation';
import { fetchShortForecast, fetchTodayExtremes, parseShortForecast } from '@/api/kma/shortForecast';
import { fetchUltraShortForecast, parseUltraShortForecast } from '@/api/kma/ultraShortForecast';
import {
  midLandForecastSchema,
  midTemperatureForecastSchema,
  observationSchema,
  shortForecastSchema,
  ultraShortForecastSchema,
} from '@/domain/weather';

import { createTextResponse } from '../../dev/mockServer/responses';
import { matchErrorKind, SEOUL_CELL, setClock, setUpProvider, toIsoTime } from '../utils/providerTesting';
import { getReferencePath, readReferenceText } from '../utils/referenceFiles';

const MID_ISSUED_AT = toIsoTime('2026-12-02 18:00');

const provider = setUpProvider();

function readSample(fileName: string): string {
  return readReferenceText(`samples/kma/${fileName}`);
}

function listSamples(prefix: string): string[] {
  return readdirSync(getReferencePath('samples/kma')).filter((fileName) => fileName.startsWith(prefix));
}

describe.each<[string, (body: string) => unknown, v.GenericSchema]>([
  ['ncst-', parseObservation, observationSchema],
  ['ultra-fcst-', parseUltraShortForecast, ultraShortForecastSchema],
  ['vilage-', parseShortForecast, shortForecastSchema],
  ['mid-land-', (body) => parseMidLandForecast(body, MID_ISSUED_AT), midLandForecastSchema],
  ['mid-ta-', (body) => parseMidTemperatureForecast(body, MID_ISSUED_AT), midTemperatureForecastSchema],
])('%s samples', (prefix, parseBody, schema) => {
  test.each(listSamples(prefix))('%s parses to valid data', (fileName) => {
    expect(v.safeParse(schema, parseBody(readSample(fileName))).issues).toBeUndefined();
  });
});

describe('observations', () => {
  test.each([
    ['ncst-20261001-0600.json', { observedAt: toIsoTime('2026-10-01 06:00'), windMs: 0.8 }],
    ['ncst-20261002-0000.json', { tempC: 15.2, humidityPct: 37, windMs: 3.7, windDirDeg: 324, rain1hMm: 0 }],
    ['ncst-20260114-0600-winter.xml', { observedAt: toIsoTime('2026-01-14 06:00'), tempC: -11 }],
    [
      'ncst-20261002-0100-missing.json',
      { tempC: null, humidityPct: null, windMs: null, windDirDeg: null, rain1hMm: null },
    ],
  ])('%s has %j', (fileName, expected) => {
    expect(parseObservation(readSample(fileName))).toMatchObject(expected);
  });
});

describe('the ultra-short forecast', () => {
  test('has six slots that lack only snow', () => {
    const { slots } = parseUltraShortForecast(readSample('ultra-fcst-20261001-0600.json'));
    const missingFields = slots.map((slot) => Object.keys(slot).filter((name) => slot[name] === null));
    expect(missingFields).toEqual(Array(6).fill(['snow']));
  });

  test('is not accepted from a truncated page', async () => {
    const body = readSample('ultra-fcst-20261001-0600-truncated.json');
    provider.server.setOverride('getUltraSrtFcst', () => createTextResponse(200, body));
    const result = fetchUltraShortForecast(provider.client, SEOUL_CELL, setClock('2026-10-01 06:45'));
    await expect(result).rejects.toThrow(matchErrorKind('malformed'));
  });
});

describe('short-range forecasts', () => {
  const parseSample = (name: string) => parseShortForecast(readSample(`vilage-${name}.json`));

  test.each([
    ['20261001-2300-complete', 81],
    ['20221120-0500-legacy', 67],
  ])('%s has %i slots without a missing value', (name, slotCount) => {
    const completeSlots = parseSample(name).slots.filter((slot) => !Object.values(slot).includes(null));
    expect(completeSlots).toHaveLength(slotCount);
  });

  test.each([
    ['20261001-2300-complete', { kind: 'amount', min: 0.4, max: 0.4 }],
    ['20261001-2300-complete', { kind: 'intensity', level: 2 }],
    ['20261002-0200-reduced', { kind: 'amount', min: 0, max: 1 }],
    ['20261104-1700-page1-rain', { kind: 'amount', min: 6, max: 6 }],
  ])('%s has the precipitation %j', (name, expected) => {
    expect(parseSample(name).slots.map(({ precipitation }) => precipitation)).toContainEqual(expected);
  });

  test.each([
    ['20261001-0200-page1-reduced', '2026-10-01'],
    ['20261001-1400-reduced', '2026-10-02'],
  ])('the extremes of %s start on %s', (name, date) => {
    expect(parseSample(name).extremes[0]).toEqual({
      date,
      minC: expect.any(Number),
      maxC: expect.any(Number),
    });
  });
});

describe('mid-range forecasts', () => {
  test.each([
    ['mid-land-20261202-1800.json', 6, { date: '2026-12-07', am: { skyCode: 4, ptyCode: 1, popPct: 60 } }],
    ['mid-land-20261004-0600.json', 7, { date: '2026-12-06', am: { skyCode: 1, ptyCode: 0, popPct: 10 } }],
    ['mid-land-legacy-sleet.json', 8, { date: '2026-12-05', am: { skyCode: 4, ptyCode: 2, popPct: 60 } }],
  ])('%s has %i days', (fileName, dayCount, firstDay) => {
    const { days } = parseMidLandForecast(readSample(fileName), MID_ISSUED_AT);
    expect([days.length, days[0]]).toMatchObject([dayCount, firstDay]);
  });

  test.each([
    ['mid-ta-20261202-1800.json', { minC: 0, maxC: 8 }],
    ['mid-ta-20261004-0600.json', { minC: 11, maxC: 21 }],
  ])('%s ends with %j', (fileName, lastDay) => {
    expect(parseMidTemperatureForecast(readSample(fileName), MID_ISSUED_AT).days.at(-1)).toMatchObject(
      lastDay,
    );
  });
});

test.each([
  ['kma/error-03-no-data.json', 200, 'noData'],
  ['kma/error-10-observation-too-old.json', 200, 'rejected'],
  ['kma/error-99-date-range.json', 200, 'rejected'],
  ['kma/error-gateway-22-http200.xml', 200, 'quota'],
  ['kma/error-gateway-30-http200.xml', 200, 'serviceKey'],
  ['kma/error-gateway-30-http403.json', 403, 'serviceKey'],
  ['airkorea/error-gateway-22-http429.json', 429, 'quota'],
  ['airkorea/error-gateway-30-http403.json', 403, 'serviceKey'],
])('%s with status %i is %s', async (sample, status, kind) => {
  provider.server.setOverride('getMidTa', () =>
    createTextResponse(status, readReferenceText(`samples/${sample}`)),
  );
  const request = { service: '1360000/MidFcstInfoService', operation: 'getMidTa', params: {} };
  await expect(provider.client.request(request, parseEnvelope)).rejects.toThrow(matchErrorKind(kind));
});

describe('replay', () => {
  beforeEach(() => {
    jest.replaceProperty(process, 'env', { ...process.env, REPLAY_DIRECTORY: getReferencePath('samples') });
    provider.server.setScenario('replay');
  });

  test('serves the midnight observation', async () => {
    const observation = await fetchObservation(provider.client, SEOUL_CELL, setClock('2026-10-02 00:45'));
    expect(observation).toEqual(parseObservation(readSample('ncst-20261002-0000.json')));
  });

  test('serves the 23:00 issue, with the temperatures from 03:00 to 15:00', async () => {
    const { slots } = await fetchShortForecast(provider.client, SEOUL_CELL, setClock('2026-10-02 00:45'));
    expect([3, 6, 9, 12, 15].map((index) => slots[index].tempC)).toEqual([13, 12, 16, 20, 21]);
  });

  test('serves today’s extremes', async () => {
    const extremes = await fetchTodayExtremes(provider.client, SEOUL_CELL, setClock('2026-10-02 00:45'));
    expect(extremes).toEqual({ date: '2026-10-02', minC: 12, maxC: 21 });
  });

  test('does not serve a reduced recording as a whole issue', async () => {
    const { issuedAt } = await fetchShortForecast(provider.client, SEOUL_CELL, setClock('2026-10-02 02:30'));
    expect(issuedAt).toBe(toIsoTime('2026-10-01 23:00'));
  });

  test('serves the ultra-short forecast whose baseTime is HH00', async () => {
    const forecast = await fetchUltraShortForecast(
      provider.client,
      { gridX: 55, gridY: 127 },
      setClock('2026-10-01 06:45'),
    );
    expect(forecast).toEqual(parseUltraShortForecast(readSample('ultra-fcst-20261001-0600.json')));
  });

  test('serves a mid-range morning issue as the fallback', async () => {
    const { days } = await fetchMidTemperatureForecast(
      provider.client,
      '11B10101',
      setClock('2026-10-04 09:00'),
    );
    expect(days[0]).toEqual({ date: '2026-10-08', minC: 10, maxC: 25 });
  });

  test('has no data for an issue that was not recorded', async () => {
    const result = fetchMidLandForecast(provider.client, '11B00000', setClock('2026-10-02 00:45'));
    await expect(result).rejects.toThrow(matchErrorKind('noData'));
  });
});
