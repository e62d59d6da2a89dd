import { fetchDustForecast } from './dustForecast';
import { fetchAirHistory } from './history';
import { fetchAirReadings } from './readings';
import { fetchAirStations } from './stations';
import { createServiceError } from '../../../dev/mockServer/responses';
import {
  createReadingRow,
  createStationRow,
  FORECAST_OPERATION,
  READINGS_OPERATION,
  respondWithRows,
  STATIONS_OPERATION,
} from '../../../test/utils/airKorea';
import type { OverrideHandler } from '../../../test/utils/mockServer';
import { setClock, setUpProvider } from '../../../test/utils/providerTesting';

const provider = setUpProvider();

const createNamedRows = (rowCount: number) =>
  Array.from({ length: rowCount }, (_, index) => createReadingRow({ stationName: `측정소${index}` }));

beforeEach(() => void setClock('2027-01-13 14:52'));

test('one request fetches the readings of the whole country', async () => {
  expect(await fetchAirReadings(provider.client)).toHaveLength(672);
  expect(provider.server.requests).toMatchObject([
    { params: { sidoName: '전국', ver: '1.3', returnType: 'json', numOfRows: '1000', pageNo: '1' } },
  ]);
});

test('a response just after midnight mixes 23:00 and hour 24', async () => {
  setClock('2027-01-01 00:10');

  const hours = (await fetchAirReadings(provider.client)).map(({ measuredAt }) => measuredAt);

  expect(hours).toEqual(
    expect.arrayContaining(['2026-12-31T14:00:00.000Z', '2026-12-31T15:00:00.000Z', null]),
  );
});

test('a full page is followed by the next one', async () => {
  provider.server.setOverride(READINGS_OPERATION, respondWithRows(createNamedRows(1016)));

  expect(await fetchAirReadings(provider.client)).toHaveLength(1016);
});

test('pages that never end are refused', async () => {
  provider.server.setOverride(READINGS_OPERATION, respondWithRows(createNamedRows(5000)));

  await expect(fetchAirReadings(provider.client)).rejects.toMatchObject({ kind: 'oversized' });
});

test('repeated and nameless rows are dropped', async () => {
  provider.server.setOverride(
    READINGS_OPERATION,
    respondWithRows([createReadingRow(), createReadingRow(), createReadingRow({ stationName: null })]),
  );

  expect(await fetchAirReadings(provider.client)).toHaveLength(1);
});

test.each<[string, OverrideHandler]>([
  ['no rows', respondWithRows([])],
  ['result code 03', ({ params }) => createServiceError(params, '03')],
  ['no values', respondWithRows([{ stationName: '마포구', dataTime: '2027-01-13 14:00' }])],
])('readings with %s are rejected', async (_description, handler) => {
  provider.server.setOverride(READINGS_OPERATION, handler);

  await expect(fetchAirReadings(provider.client)).rejects.toMatchObject({ kind: 'noData' });
});

test('the station list has a position for each station', async () => {
  const stations = await fetchAirStations(provider.client);

  expect(stations.filter(({ lat }) => lat !== null)).toHaveLength(672);
});

test('a station list without positions is rejected', async () => {
  provider.server.setOverride(STATIONS_OPERATION, respondWithRows([createStationRow({ dmX: null })]));

  await expect(fetchAirStations(provider.client)).rejects.toMatchObject({ kind: 'noData' });
});

test("a station's history ends with its current reading", async () => {
  const { measuredAt, pm10, pm25 } = (await fetchAirReadings(provider.client)).find(
    ({ stationName }) => stationName === '마포구',
  )!;

  expect((await fetchAirHistory(provider.client, '마포구')).at(-1)).toEqual({ measuredAt, pm10, pm25 });
});

test("before the day's first issue, only yesterday's forecast is requested", async () => {
  setClock('2027-01-13 03:00');

  await fetchDustForecast(provider.client, Date.now());

  expect(provider.server.requests.map(({ params }) => params.searchDate)).toEqual(['2027-01-12']);
});

test("a late forecast falls back to yesterday's last issue", async () => {
  provider.server.setOverride(FORECAST_OPERATION, (request, getDefaultResult) =>
    request.params.searchDate === '2027-01-13'
      ? createServiceError(request.params, '03')
      : getDefaultResult(),
  );

  expect((await fetchDustForecast(provider.client, Date.now()))[0]?.issuedAt).toBe(
    '2027-01-12T14:00:00.000Z',
  );
});
