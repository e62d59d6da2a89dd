import { createServiceError } from '../../../dev/mockServer/responses';
import {
  createReadingRow,
  createStationRow,
  FORECAST_OPERATION,
  READINGS_OPERATION,
  respondWithRows,
  STATIONS_OPERATION,
} from '../../../test/utils/airKorea';
import { type MockServer, type OverrideHandler, startMockServer } from '../../../test/utils/mockServer';
import { type ApiClient, createApiClient } from '../client';
import { fetchDustForecast } from './dustForecast';
import { fetchAirHistory } from './history';
import { fetchAirReadings } from './readings';
import { fetchAirStations } from './stations';

let server: MockServer;
let client: ApiClient;

function setClock(kstTime: string): void {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(`${kstTime}+09:00`));
}

const createNamedRows = (rowCount: number) =>
  Array.from({ length: rowCount }, (_, index) => createReadingRow({ stationName: `측정소${index}` }));

beforeEach(async () => {
  setClock('2027-01-13T14:52');
  server = await startMockServer();
  client = createApiClient({ baseUrl: server.baseUrl, serviceKey: 'test-key' });
});

afterEach(() => {
  jest.restoreAllMocks();
  return server.close();
});

test('one request fetches the readings of the whole country', async () => {
  expect(await fetchAirReadings(client)).toHaveLength(672);
  expect(server.requests).toMatchObject([
    { params: { sidoName: '전국', ver: '1.3', returnType: 'json', numOfRows: '1000', pageNo: '1' } },
  ]);
});

test('a response just after midnight mixes 23:00 and hour 24', async () => {
  setClock('2027-01-01T00:10');

  const hours = (await fetchAirReadings(client)).map(({ measuredAt }) => measuredAt);

  expect(hours).toEqual(
    expect.arrayContaining(['2026-12-31T14:00:00.000Z', '2026-12-31T15:00:00.000Z', null]),
  );
});

test('a full page is followed by the next one', async () => {
  server.setOverride(READINGS_OPERATION, respondWithRows(createNamedRows(1016)));

  expect(await fetchAirReadings(client)).toHaveLength(1016);
});

test('pages that never end are refused', async () => {
  server.setOverride(READINGS_OPERATION, respondWithRows(createNamedRows(5000)));

  await expect(fetchAirReadings(client)).rejects.toMatchObject({ kind: 'oversized' });
});

test('repeated and nameless rows are dropped', async () => {
  server.setOverride(
    READINGS_OPERATION,
    respondWithRows([createReadingRow(), createReadingRow(), createReadingRow({ stationName: null })]),
  );

  expect(await fetchAirReadings(client)).toHaveLength(1);
});

test.each<[string, OverrideHandler]>([
  ['no rows', respondWithRows([])],
  ['result code 03', ({ params }) => createServiceError(params, '03')],
  ['no values', respondWithRows([{ stationName: '마포구', dataTime: '2027-01-13 14:00' }])],
])('readings with %s are rejected', async (_description, handler) => {
  server.setOverride(READINGS_OPERATION, handler);

  await expect(fetchAirReadings(client)).rejects.toMatchObject({ kind: 'noData' });
});

test('the station list has a position for each station', async () => {
  const stations = await fetchAirStations(client);

  expect(stations.filter(({ lat }) => lat !== null)).toHaveLength(672);
});

test('a station list without positions is rejected', async () => {
  server.setOverride(STATIONS_OPERATION, respondWithRows([createStationRow({ dmX: null })]));

  await expect(fetchAirStations(client)).rejects.toMatchObject({ kind: 'noData' });
});

test("a station's history ends with its current reading", async () => {
  const { measuredAt, pm10, pm25 } = (await fetchAirReadings(client)).find(
    ({ stationName }) => stationName === '마포구',
  )!;

  expect((await fetchAirHistory(client, '마포구')).at(-1)).toEqual({ measuredAt, pm10, pm25 });
});

test("before the day's first issue, only yesterday's forecast is requested", async () => {
  setClock('2027-01-13T03:00');

  await fetchDustForecast(client, Date.now());

  expect(server.requests.map(({ params }) => params.searchDate)).toEqual(['2027-01-12']);
});

test("a late forecast falls back to yesterday's last issue", async () => {
  server.setOverride(FORECAST_OPERATION, (request, getDefaultResult) =>
    request.params.searchDate === '2027-01-13'
      ? createServiceError(request.params, '03')
      : getDefaultResult(),
  );

  expect((await fetchDustForecast(client, Date.now()))[0]?.issuedAt).toBe('2027-01-12T14:00:00.000Z');
});
