import { parseDustForecast } from '@/api/airkorea/dustForecast';
import { parseAirHistory } from '@/api/airkorea/history';
import { parseAirReadings } from '@/api/airkorea/readings';
import { parseAirStations } from '@/api/airkorea/stations';
import { parseEnvelope } from '@/api/envelope';
import { getDustRegion } from '@/domain/air/dustForecast';
import { getGrade, GRADES } from '@/domain/air/grades';
import { computeProvinceAverages, PROVINCE_ORDER } from '@/domain/air/provinces';
import { findNearestReading, locateReadings } from '@/domain/air/stations';
import type { Area } from '@/domain/area';
import { getAllAreas } from '@/domain/catalogue';
import { HOUR_MS } from '@/domain/time';
import { formatAirName } from '@/i18n/airNames';

import { createReadingRow } from '../../dev/mockServer/airkorea/readingRows';
import { createStationRows, getSyntheticStations } from '../../dev/mockServer/airkorea/stations';
import {
  createAirKoreaBody,
  FORECAST_OPERATION,
  HISTORY_OPERATION,
  READINGS_OPERATION,
  STATIONS_OPERATION,
} from '../utils/airKorea';
import { readReferenceText } from '../utils/referenceFiles';

const readSample = (name: string) => readReferenceText(`samples/airkorea/${name}.json`);

const readings = parseAirReadings(readSample('realtime-nationwide-20261002-v1.0'));
const stations = parseAirStations(readSample('station-list-20261002'));

describe('the nationwide response', () => {
  test('has 240 good, 420 moderate and 3 unhealthy stations, and 9 without a grade', () => {
    const counts = [...GRADES, null].map(
      (grade) => readings.filter((reading) => reading.grade === grade).length,
    );

    expect(counts).toEqual([240, 420, 3, 0, 9]);
  });

  test('has an average for each of the 16 provinces', () => {
    const averages = computeProvinceAverages(readings, stations).filter(({ grade }) => grade !== null);

    expect(averages.map(({ province }) => province)).toEqual(PROVINCE_ORDER);
  });

  test('joins with the station list in every row', () => {
    expect(locateReadings(readings, stations)).toHaveLength(672);
  });

  test('has a working station within 100 km of every area', () => {
    const isServed = (area: Area) =>
      (findNearestReading(readings, stations, area)?.distanceKm ?? Infinity) < 100;

    expect(getAllAreas().filter((area) => !isServed(area))).toEqual([]);
  });

  test('is stored with the station list in under 300 KB', () => {
    expect(Buffer.byteLength(JSON.stringify([readings, stations]))).toBeLessThan(300_000);
  });
});

test("particulate grades equal the service's hourly grades", () => {
  const body = readSample('realtime-daegu-20261104-v1.4');
  const grades = parseAirReadings(body).map(({ pm10, pm25 }) => [
    getGrade('pm10', pm10),
    getGrade('pm25', pm25),
  ]);

  expect(grades).toEqual(
    parseEnvelope(body).rows.map((row) => [Number(row.pm10Grade1h) || null, Number(row.pm25Grade1h) || null]),
  );
});

test('a response with a totalCount of 0 gives all its rows', () => {
  expect(parseAirReadings(readSample('realtime-gwangju-20261016-total-count-zero'))).toHaveLength(13);
});

test('a history with hour 24 gives consecutive hours', () => {
  const times = parseAirHistory(readSample('history-20240306-v1.0')).map(({ measuredAt }) =>
    Date.parse(measuredAt),
  );

  expect(times).toEqual(
    Array.from({ length: 23 }, (_, index) => Date.parse('2024-03-05T18:00+09:00') + index * HOUR_MS),
  );
});

test('a history without a version has PM10 but no PM2.5', () => {
  expect(parseAirHistory(readSample('history-gangnam-20261118-no-version')).at(-1)).toMatchObject({
    pm10: 20,
    pm25: null,
  });
});

test("a day's forecasts reduce to the last issue's three dates for each particulate", () => {
  const issueTimes = parseDustForecast(readSample('forecast-20240129')).map(({ issuedAt }) => issuedAt);

  expect(issueTimes).toEqual(Array(6).fill('2024-01-29T14:00:00.000Z'));
});

test("the areas' regions are exactly the forecast's regions", () => {
  const [forecast] = parseDustForecast(readSample('forecast-20261013-excerpt'));

  expect(new Set(getAllAreas().map(getDustRegion))).toEqual(new Set(Object.keys(forecast!.gradesByRegion)));
});

test.each([
  ['error-gateway-22-http429', 'quota'],
  ['error-gateway-30-http403', 'serviceKey'],
])('%s is a %s error', (name, kind) => {
  expect(() => parseAirReadings(readSample(name))).toThrow(expect.objectContaining({ kind }));
});

test('every station of the newest table has an English name without Hangul', () => {
  const table: { stations: { name: string }[] } = JSON.parse(readSample('derived-stations-20270102'));

  expect(table.stations.filter(({ name }) => /[가-힣]/.test(formatAirName(name, 'en')))).toEqual([]);
});

describe('the single rows of the requested version', () => {
  const rows: Record<string, object> = JSON.parse(readSample('single-rows-20261202'));

  test.each([
    [READINGS_OPERATION, parseAirReadings, { stationName: '중구', no2Ppm: 0.061, grade: 3, isUrban: true }],
    [STATIONS_OPERATION, parseAirStations, { name: '중구', lat: 37.564639, lon: 126.975961 }],
    [HISTORY_OPERATION, parseAirHistory, { pm10: 54, pm25: 35 }],
    [
      FORECAST_OPERATION,
      parseDustForecast,
      { date: '2026-12-02', pollutant: 'pm25', gradesByRegion: { 영동: 1 } },
    ],
  ])('%s is parsed', (operation, parseBody, expected) => {
    expect(parseBody(createAirKoreaBody([rows[operation]!]))).toMatchObject([expected]);
  });

  test.each([
    [
      READINGS_OPERATION,
      createReadingRow(getSyntheticStations()[0]!, '1.3', { now: new Date(), scenario: 'default' }),
    ],
    [STATIONS_OPERATION, createStationRows(undefined)[0]!],
  ])("%s has the same fields as the stand-in's", (operation, standInRow) => {
    expect(Object.keys(standInRow).sort()).toEqual(Object.keys(rows[operation]!).sort());
  });
});
