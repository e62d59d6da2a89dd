import { findAreaByPosition } from './areaLookup';
import { getAllAreas, getAreaByCode } from './catalogue';
import { getGridCell } from './grid';

describe('findAreaByPosition', () => {
  test.each([
    ['서교동', 37.5535, 126.9205],
    ['역삼동', 37.5006, 127.0364],
    ['우동', 35.1631, 129.1588],
    ['백령면', 37.96, 124.67],
    ['독도', 37.2418, 131.865],
  ])('finds %s', (neighbourhood, lat, lon) => {
    expect(findAreaByPosition({ lat, lon })?.neighbourhood).toBe(neighbourhood);
  });

  test('finds the nearest coast from 5 km offshore', () => {
    expect(findAreaByPosition({ lat: 37.5, lon: 130.975 })?.neighbourhood).toBe('울릉읍');
  });

  test.each([
    ['Tokyo', 35.68, 139.77],
    ['northern Tsushima', 34.69, 129.44],
    ['Kaesong', 37.97, 126.55],
    ['the Yellow Sea', 36.5, 125],
    ['the South Pole', -90, 127],
    ['a NaN latitude', NaN, 127],
    ['a NaN longitude', 37.5, NaN],
    ['infinite coordinates', Infinity, Infinity],
  ])('returns null for %s', (_name, lat, lon) => {
    expect(findAreaByPosition({ lat, lon })).toBeNull();
  });

  describe('far from the centre of a large area', () => {
    const hallasanSlope = { lat: 33.38, lon: 126.45 };

    test('returns the grid cell of the position', () => {
      expect(findAreaByPosition(hallasanSlope)).toMatchObject({
        neighbourhood: '애월읍',
        ...getGridCell(hallasanSlope),
      });
    });

    test("leaves the catalogue's cell unchanged", () => {
      const code = findAreaByPosition(hallasanSlope)?.code ?? '';

      expect(getAreaByCode(code)).not.toMatchObject(getGridCell(hallasanSlope));
    });
  });

  test('resolves the position of every area that has a boundary to its own district', () => {
    const codesWithoutBoundary = ['1141010300', '4159510300', '5178037000']; // 합동, 병점구 능동 and 임남면
    const areas = getAllAreas().filter(({ code }) => !codesWithoutBoundary.includes(code));

    expect(areas.filter((area) => findAreaByPosition(area)?.district !== area.district)).toEqual([]);
  });
});
