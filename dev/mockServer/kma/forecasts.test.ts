import { type Envelope, parseEnvelope } from '@/api/envelope';
import { fetchMidLandForecast, fetchMidTemperatureForecast } from '@/api/kma/midForecast';
import { fetchObservation } from '@/api/kma/observation';
import { fetchShortForecast, parseShortForecast } from '@/api/kma/shortForecast';
import { fetchUltraShortForecast } from '@/api/kma/ultraShortForecast';

import { matchErrorKind, SEOUL_CELL, setClock, setUpProvider } from '../../../test/utils/providerTesting';

const provider = setUpProvider();

function requestIssue<T = Envelope>(
  operation: string,
  issue: string,
  params = {},
  parseBody = parseEnvelope as (body: string) => T,
): Promise<T> {
  const [date, time] = issue.split(' ');
  const issueParams = {
    base_date: date,
    base_time: time,
    nx: 60,
    ny: 127,
    dataType: 'JSON',
    numOfRows: 1500,
  };
  const service = '1360000/VilageFcstInfoService_2.0';
  return provider.client.request({ service, operation, params: { ...issueParams, ...params } }, parseBody);
}

beforeEach(() => setClock('2027-01-10 08:05'));

test.each([
  ['getUltraSrtNcst', '2000', 8],
  ['getUltraSrtFcst', '2030', 66],
  ['getVilageFcst', '0200', 944],
  ['getVilageFcst', '0500', 907],
  ['getVilageFcst', '0800', 871],
  ['getVilageFcst', '1100', 835],
  ['getVilageFcst', '1400', 798],
  ['getVilageFcst', '1700', 1052],
  ['getVilageFcst', '2000', 1016],
  ['getVilageFcst', '2300', 980],
])('%s at %s has %i rows', async (operation, time, rowCount) => {
  expect((await requestIssue(operation, `20270109 ${time}`)).rows).toHaveLength(rowCount);
});

test.each([
  ['getUltraSrtNcst', '20270110 0800', 'noData'],
  ['getUltraSrtNcst', '20270109 0700', 'rejected'],
  ['getUltraSrtFcst', '20270110 0830', 'noData'],
  ['getVilageFcst', '20270110 0800', 'noData'],
  ['getVilageFcst', '20270110 0300', 'noData'],
  ['getVilageFcst', '20270107 2300', 'rejected'],
])('at 08:05, %s for %s fails with %s', async (operation, issue, kind) => {
  await expect(requestIssue(operation, issue)).rejects.toThrow(matchErrorKind(kind));
});

test('the last page has the remaining rows and the full count', async () => {
  const { rows, totalCount } = await requestIssue('getVilageFcst', '20270109 2000', {
    numOfRows: 1000,
    pageNo: 2,
  });
  expect([rows.length, totalCount]).toEqual([16, 1016]);
});

test('XML and JSON have the same forecast', async () => {
  const fetchAs = (dataType: string) =>
    requestIssue('getVilageFcst', '20270110 0500', { dataType }, parseShortForecast);
  expect(await fetchAs('XML')).toEqual(await fetchAs('JSON'));
});

test('an evening issue writes PCP as text, then as bare numbers, then as codes', async () => {
  provider.server.setScenario('coldWave');
  const { rows } = await requestIssue('getVilageFcst', '20270109 1700');
  const values = rows.filter(({ category }) => category === 'PCP').map(({ fcstValue }) => fcstValue);
  expect(values).toEqual([...Array(55).fill('강수없음'), ...Array(24 + 8).fill('0')]);
});

test('the forecasts agree with the later observation', async () => {
  const now = setClock('2027-01-10 08:50');
  const ultraShort = await fetchUltraShortForecast(provider.client, SEOUL_CELL, now);
  const short = await fetchShortForecast(provider.client, SEOUL_CELL, now);
  const { observedAt, tempC, ptyCode } = await fetchObservation(
    provider.client,
    SEOUL_CELL,
    setClock('2027-01-10 09:45'),
  );
  const expected = { at: observedAt, tempC: expect.closeTo(tempC, -0.1), ptyCode };
  expect([ultraShort.slots[0], short.slots[0]]).toMatchObject([expected, expected]);
});

test('the mid-range temperatures agree with a later short-range forecast', async () => {
  const mid = await fetchMidTemperatureForecast(provider.client, '11B10101', setClock('2027-01-10 12:00'));
  const short = await fetchShortForecast(provider.client, SEOUL_CELL, setClock('2027-01-10 17:30'));
  expect(short.extremes).toContainEqual(mid.days[0]);
});

test('an unknown mid-range region has no data', async () => {
  const result = fetchMidLandForecast(provider.client, '11A00000', setClock('2027-01-10 12:00'));
  await expect(result).rejects.toThrow(matchErrorKind('noData'));
});

test('missingValues has an observation without a temperature', async () => {
  provider.server.setScenario('missingValues');
  const observation = await fetchObservation(provider.client, SEOUL_CELL, setClock('2027-01-10 12:00'));
  expect(observation).toMatchObject({ tempC: null, humidityPct: null, windMs: null, ptyCode: 0 });
});
