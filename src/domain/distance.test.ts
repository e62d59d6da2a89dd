import * as fc from 'fast-check';

import { getDistanceKm } from './distance';

const anyPosition = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

describe('getDistanceKm', () => {
  test('measures 325 km from Seoul to Busan', () => {
    expect(getDistanceKm({ lat: 37.5665, lon: 126.978 }, { lat: 35.1796, lon: 129.0756 })).toBeCloseTo(
      325,
      0,
    );
  });

  test('is zero from a position to itself', () => {
    fc.assert(fc.property(anyPosition, (position) => getDistanceKm(position, position) === 0));
  });

  test('is the same in both directions', () => {
    fc.assert(fc.property(anyPosition, anyPosition, (a, b) => getDistanceKm(a, b) === getDistanceKm(b, a)));
  });
});
