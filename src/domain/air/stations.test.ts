import type { AirReading } from './readings';
import { findNearestReading } from './stations';
import { createReading, createStation } from '../../../test/utils/airKorea';

const ORIGIN = { lat: 37.5, lon: 127 };
const STATIONS = [
  createStation({ name: 'far', lat: 37.6, lon: 127 }),
  createStation({ name: 'near', lat: 37.51, lon: 127 }),
];
const FAR_READING = createReading({ stationName: 'far', pm10: 36 });

function findNearest(nearFields: Partial<AirReading>, stations = STATIONS) {
  return findNearestReading(
    [FAR_READING, createReading({ stationName: 'near', ...nearFields })],
    stations,
    ORIGIN,
  );
}

test('finds the nearest station and its distance', () => {
  expect(findNearest({ pm25: 9 })).toMatchObject({
    reading: { stationName: 'near' },
    distanceKm: expect.closeTo(1.11),
  });
});

test.each<[string, Partial<AirReading>]>([
  ['has only gases', { o3Ppm: 0.02 }],
  ['last reported months ago', { pm10: 20, measuredAt: '2026-09-01T05:00:00.000Z' }],
  ['has no time', { pm10: 20, measuredAt: null }],
  ['is not in the station list', { pm10: 20, stationName: 'new' }],
])('skips a station that %s', (_description, fields) => {
  expect(findNearest(fields)?.reading).toBe(FAR_READING);
});

test('finds nothing when no station has a position', () => {
  expect(findNearest({ pm10: 20 }, [createStation({ name: 'near', lat: null, lon: null })])).toBeNull();
});
