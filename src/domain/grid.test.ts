import { getGridCell, projectPosition } from './grid';

describe('projectPosition', () => {
  test('puts 38°N 126°E at the origin', () => {
    expect(projectPosition({ lat: 38, lon: 126 })).toEqual({ eastKm: 0, northKm: 0 });
  });

  test('keeps true scale on a standard parallel', () => {
    const kmPerLonDegreeAt30North = 96.3;

    expect(projectPosition({ lat: 30, lon: 127 }).eastKm).toBeCloseTo(kmPerLonDegreeAt30North, 1);
  });
});

describe('getGridCell', () => {
  test.each([
    ['the origin', 38, 126, 43, 136],
    ['Seoul City Hall', 37.5665, 126.978, 60, 127],
    ['Busan City Hall', 35.1796, 129.0756, 98, 76],
    ['Jeju City Hall', 33.4996, 126.5312, 53, 38],
  ])('finds the cell of %s', (_name, lat, lon, gridX, gridY) => {
    expect(getGridCell({ lat, lon })).toEqual({ gridX, gridY });
  });
});
