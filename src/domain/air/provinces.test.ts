import { createReading, createStation } from '../../../test/utils/airKorea';
import { getAllAreas } from '../catalogue';
import { computeProvinceAverages, getAirProvince, PROVINCE_ORDER } from './provinces';
import type { AirReading } from './readings';
import type { AirStation } from './stations';

function computeAverages(fieldSets: Partial<AirReading>[], stations: AirStation[] = []) {
  return computeProvinceAverages(fieldSets.map(createReading), stations);
}

test('grades the rounded average, which is the displayed value', () => {
  expect(computeAverages([{ pm10: 30 }, { pm10: 30 }, { pm10: 31 }])).toMatchObject([{ pm10: 30, grade: 1 }]);
});

test('a missing value does not lower the average', () => {
  expect(computeAverages([{ pm10: 40, pm25: 20 }, { pm10: 60 }])).toMatchObject([
    { pm10: 50, pm25: 20, coPpm: null },
  ]);
});

test('averages only the urban network', () => {
  expect(computeAverages([{ pm10: 20 }, { pm10: 90, isUrban: false }])).toMatchObject([{ pm10: 20 }]);
});

test('takes the network from the station list when the readings lack it', () => {
  const readings = [
    { pm10: 20, isUrban: null },
    { pm10: 90, isUrban: null, stationName: '신촌로' },
  ];

  expect(computeAverages(readings, [createStation()])).toMatchObject([{ pm10: 20 }]);
});

test('averages every station when none is known to be urban', () => {
  expect(
    computeAverages([
      { pm10: 20, isUrban: null },
      { pm10: 90, isUrban: null },
    ]),
  ).toMatchObject([{ pm10: 55 }]);
});

test('leaves out an outdated reading', () => {
  expect(computeAverages([{ pm10: 20 }, { pm10: 90, measuredAt: '2026-09-01T05:00:00.000Z' }])).toMatchObject(
    [{ pm10: 20 }],
  );
});

test('keeps a province without values, with no grade', () => {
  expect(computeAverages([{ province: '세종' }])).toMatchObject([{ province: '세종', grade: null }]);
});

test('lists the provinces in the customary order, and an unknown one last', () => {
  const averages = computeAverages(
    ['대구경북', '제주', '전남광주', '서울'].map((province) => ({ province })),
  );

  expect(averages.map(({ province }) => province)).toEqual(['서울', '전남광주', '제주', '대구경북']);
});

test('every catalogue area belongs to a province that AirKorea names', () => {
  expect(new Set(getAllAreas().map(getAirProvince))).toEqual(new Set(PROVINCE_ORDER));
});
