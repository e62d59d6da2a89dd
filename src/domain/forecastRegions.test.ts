import type { Area } from './area';
import { getAllAreas } from './catalogue';
import { getForecastRegions } from './forecastRegions';

function findArea(name: string): Area {
  const area = getAllAreas().find(({ province, district, neighbourhood }) =>
    `${province} ${district} ${neighbourhood}`.includes(name),
  );
  if (!area) throw new Error(`No area name contains "${name}".`);
  return area;
}

function expectRegions(name: string, landRegionId: string, temperatureRegionId: string): void {
  expect(getForecastRegions(findArea(name))).toEqual({ landRegionId, temperatureRegionId });
}

describe('getForecastRegions', () => {
  test('maps every area of the catalogue', () => {
    const regionIds = getAllAreas().map((area) => Object.values(getForecastRegions(area)).join(' '));

    expect(regionIds.filter((ids) => !/^11[B-H]\d0000 [12]1[A-H]\d{5}$/.test(ids))).toEqual([]);
  });

  test.each([
    ['강원특별자치도 춘천시', '11D10000', '11D10301'],
    ['전북특별자치도 전주시', '11F10000', '11F10201'],
    ['전남광주통합특별시 광산구', '11F20000', '11F20501'],
    ['인천광역시 검단구', '11B00000', '11B20201'],
    ['대구광역시 군위군', '11H10000', '11H10707'],
  ])('maps the renamed or merged %s', expectRegions);

  test('gives western Jeonnam the sky of Jeonnam, not of Jeonbuk', () => {
    expectRegions('무안군', '11F20000', '21F20804');
  });

  test.each([
    ['옹진군 백령면', '11B00000', '11A00101'],
    ['울릉군 독도', '11H10000', '11E00102'],
    ['제주시 추자면', '11G00000', '11G00800'],
    ['평창군 대관령면', '11D20000', '11D20201'],
  ])('gives %s its own region instead of the district’s', expectRegions);

  test('keeps an island without its own region in the region of its city', () => {
    expectRegions('옹진군 연평면', '11B00000', '11B20201');
  });

  test.each([
    ['강원특별자치도 고성군', '11D20000', '11D20402'],
    ['경상남도 고성군', '11H20000', '11H20404'],
    ['경기도 광주시', '11B00000', '11B20702'],
  ])('tells %s from its namesake', expectRegions);
});
