import { getDistanceKm } from './distance';
import { getBoxDistanceKm, getEdgeDistanceKm, isInsideRings, type Ring } from './polygon';

function createSquare(south: number, west: number, sizeDeg: number): Ring {
  return [
    { lat: south, lon: west },
    { lat: south, lon: west + sizeDeg },
    { lat: south + sizeDeg, lon: west + sizeDeg },
    { lat: south + sizeDeg, lon: west },
  ];
}

const mainland = createSquare(37, 127, 0.3);
const hole = createSquare(37.1, 127.1, 0.1);
const island = createSquare(36, 126, 0.1);

describe('isInsideRings', () => {
  test.each([
    ['on the mainland', 37.05, 127.05, true],
    ['on the island', 36.05, 126.05, true],
    ['level with a vertex', 37.1, 127.05, true],
    ['in the hole', 37.15, 127.15, false],
    ['west of the mainland', 37.15, 126.9, false],
  ])('classifies a position %s', (_name, lat, lon, expected) => {
    expect(isInsideRings({ lat, lon }, [mainland, hole, island])).toBe(expected);
  });
});

describe('getEdgeDistanceKm', () => {
  test('measures to the edge that closes the ring', () => {
    const position = { lat: 37.15, lon: 126.95 };

    expect(getEdgeDistanceKm(position, [island, mainland])).toBeCloseTo(
      getDistanceKm(position, { lat: 37.15, lon: 127 }),
      2,
    );
  });

  test('measures to a vertex from beyond a corner', () => {
    const position = { lat: 36.97, lon: 126.97 };

    expect(getEdgeDistanceKm(position, [mainland])).toBeCloseTo(
      getDistanceKm(position, { lat: 37, lon: 127 }),
      2,
    );
  });
});

describe('getBoxDistanceKm', () => {
  const box = { south: 37, west: 127, north: 37.3, east: 127.3 };

  test('is zero inside the box', () => {
    expect(getBoxDistanceKm({ lat: 37.1, lon: 127.1 }, box)).toBe(0);
  });

  test('is the distance to the outline outside the box', () => {
    const position = { lat: 37.35, lon: 127.34 };

    expect(getBoxDistanceKm(position, box)).toBeCloseTo(getEdgeDistanceKm(position, [mainland]), 6);
  });
});
