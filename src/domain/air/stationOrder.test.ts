import { sortReadings, type StationOrder } from './stationOrder';
import { createReading } from '../../../test/utils/airKorea';

const READINGS = [
  createReading({ stationName: '라', pm10: 200, measuredAt: '2026-09-01T05:00:00.000Z' }),
  createReading({ stationName: '나', pm10: 40 }),
  createReading({ stationName: '마', pm25: 40 }),
  createReading({ stationName: '가' }),
  createReading({ stationName: '다', pm10: 70 }),
];

function sortNames(order: StationOrder): string {
  return sortReadings(READINGS, order, (name) => name)
    .map(({ stationName }) => stationName)
    .join('');
}

test('sorts by name in dictionary order', () => {
  expect(sortNames('name')).toBe('가나다라마');
});

test('sorts the worst first, with empty and outdated readings last', () => {
  expect(sortNames('grade')).toBe('마다나가라');
});
