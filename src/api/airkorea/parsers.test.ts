import * as v from 'valibot';

import { dustForecastsSchema } from '@/domain/air/dustForecast';
import { getOverallGrade } from '@/domain/air/grades';
import { airHistorySchema } from '@/domain/air/history';
import { airReadingsSchema } from '@/domain/air/readings';
import { airStationsSchema } from '@/domain/air/stations';

import { parseDustForecast } from './dustForecast';
import { parseAirHistory } from './history';
import { parseAirReadings } from './readings';
import { parseAirStations } from './stations';
import { createAirKoreaBody, createReadingRow, createStationRow } from '../../../test/utils/airKorea';
import { assertValidOrProviderError } from '../../../test/utils/bodyMutations';

type Fields = Record<string, string | null>;

/** Whether `data` still matches `schema` after the round trip through the cache. */
function isStorable(schema: v.GenericSchema, data: unknown): boolean {
  return v.is(schema, data) && v.is(schema, JSON.parse(JSON.stringify(data)));
}

describe('parseAirReadings', () => {
  const parseRow = (fields: Fields) => parseAirReadings(createAirKoreaBody([createReadingRow(fields)]))[0];

  test('reads a row, with its time in KST', () => {
    expect(parseRow({ dataTime: '2027-01-10 09:00', pm10Value: '45', pm25Value: '40' })).toEqual({
      stationName: '마포구',
      province: '서울',
      measuredAt: '2027-01-10T00:00:00.000Z',
      pm10: 45,
      pm25: 40,
      o3Ppm: 0.02,
      no2Ppm: 0.01,
      coPpm: 0.5,
      so2Ppm: 0.003,
      grade: 3,
      isUrban: true,
    });
  });

  test('hour 24 is midnight of the next day', () => {
    expect(parseRow({ dataTime: '2026-12-31 24:00' })?.measuredAt).toBe('2026-12-31T15:00:00.000Z');
  });

  test.each([null, '2027-02-30 10:00', '2027-01-10 25:00'])(
    'keeps a row whose dataTime is %j',
    (dataTime) => {
      expect(parseRow({ dataTime })).toMatchObject({ stationName: '마포구', measuredAt: null });
    },
  );

  test.each(['-', '', null, '-999', '99999'])('the value %j is missing', (pm10Value) => {
    expect(parseRow({ pm10Value })?.pm10).toBeNull();
  });

  test('zero is a value', () => {
    expect(parseRow({ pm25Value: '0', coValue: '0.0' })).toMatchObject({ pm25: 0, coPpm: 0 });
  });

  test.each([
    ['통신장애', 'communication'],
    ['점검및교정', 'calibration'],
    ['장비점검', 'maintenance'],
    ['자료이상', 'invalidData'],
    ['전원단절', 'other'],
  ])('the flag %s discards the value and gives the reason %s', (pm10Flag, reason) => {
    expect(parseRow({ pm10Value: '300', pm10Flag })).toMatchObject({
      pm10: null,
      grade: 1,
      missingReasons: { pm10: reason },
    });
  });

  test("ignores the service's own grades", () => {
    expect(parseRow({ pm10Grade: '3', khaiGrade: '4' })?.grade).toBe(1);
  });

  test('ignores a wrong totalCount', () => {
    expect(parseAirReadings(createAirKoreaBody([createReadingRow()], 0))).toHaveLength(1);
  });

  test('returns valid readings or throws ProviderError for a mutated body', () => {
    const body = createAirKoreaBody([
      createReadingRow(),
      createReadingRow({ pm10Value: '-', pm10Flag: '통신장애' }),
    ]);

    assertValidOrProviderError(
      body,
      parseAirReadings,
      (readings) =>
        isStorable(airReadingsSchema, readings) &&
        readings.every((reading) => reading.grade === getOverallGrade(reading)),
    );
  });
});

describe('parseAirStations', () => {
  const parseRow = (fields: Fields) => parseAirStations(createAirKoreaBody([createStationRow(fields)]))[0];

  test.each([
    ['37.5', '127'],
    ['127', '37.5'],
  ])('assigns dmX %s and dmY %s by range', (dmX, dmY) => {
    expect(parseRow({ dmX, dmY })).toMatchObject({ lat: 37.5, lon: 127 });
  });

  test.each([
    ['37.5', ''],
    ['37.5', '37.5'],
    ['0', '0'],
  ])('dmX %j and dmY %j give no position', (dmX, dmY) => {
    expect(parseRow({ dmX, dmY })).toMatchObject({ name: '마포구', lat: null, lon: null });
  });

  test('returns valid stations or throws ProviderError for a mutated body', () => {
    assertValidOrProviderError(
      createAirKoreaBody([createStationRow(), createStationRow()]),
      parseAirStations,
      (stations) =>
        isStorable(airStationsSchema, stations) &&
        stations.every(({ lat, lon }) => (lat === null) === (lon === null)),
    );
  });
});

describe('parseAirHistory', () => {
  const body = createAirKoreaBody([
    createReadingRow({ dataTime: '2027-01-01 01:00', pm10Value: '3' }),
    createReadingRow({ dataTime: '2026-12-31 24:00', pm10Value: '2' }),
    createReadingRow({ dataTime: '2026-12-31 23:00', pm10Value: '1' }),
  ]);

  test('sorts hour 24 between 23:00 and 01:00, oldest first', () => {
    expect(parseAirHistory(body).map(({ pm10 }) => pm10)).toEqual([1, 2, 3]);
  });

  test('returns valid hours or throws ProviderError for a mutated body', () => {
    assertValidOrProviderError(body, parseAirHistory, (history) => isStorable(airHistorySchema, history));
  });
});

describe('parseDustForecast', () => {
  const ROW = {
    dataTime: '2027-01-13 11시 발표',
    informCode: 'PM25',
    informData: '2027-01-14',
    informGrade: '서울 : 매우나쁨,제주 : 예보없음,영동 : 좋음',
  };

  test('reads the grade of each region that has a forecast', () => {
    expect(parseDustForecast(createAirKoreaBody([ROW]))).toEqual([
      {
        date: '2027-01-14',
        pollutant: 'pm25',
        issuedAt: '2027-01-13T02:00:00.000Z',
        gradesByRegion: { 서울: 4, 영동: 1 },
      },
    ]);
  });

  test('keeps only the newest issue for a date', () => {
    const rows = ['05', '17', '11'].map((hour) => ({ ...ROW, dataTime: `2027-01-13 ${hour}시 발표` }));

    expect(parseDustForecast(createAirKoreaBody(rows))).toMatchObject([
      { issuedAt: '2027-01-13T08:00:00.000Z' },
    ]);
  });

  test('skips the ozone forecast', () => {
    expect(parseDustForecast(createAirKoreaBody([{ ...ROW, informCode: 'O3' }]))).toEqual([]);
  });

  test('returns valid forecasts or throws ProviderError for a mutated body', () => {
    assertValidOrProviderError(
      createAirKoreaBody([ROW, { ...ROW, informCode: 'PM10' }]),
      parseDustForecast,
      (forecasts) => isStorable(dustForecastsSchema, forecasts),
    );
  });
});
