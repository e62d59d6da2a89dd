import { getProvinces } from './catalogue';
import { isInsideRings } from './polygon';
import { getProvinceOutlines } from './provinceOutlines';

describe('getProvinceOutlines', () => {
  test('has an outline for each province of the catalogue', () => {
    expect(getProvinceOutlines().map(({ code }) => code)).toEqual(getProvinces().map(({ code }) => code));
  });

  test.each([
    ['Seoul', 37.55, 126.99, '11'],
    ['Gwangju', 35.16, 126.85, '12'],
    ['Jeju', 33.38, 126.55, '50'],
    ['Ulleungdo', 37.5, 130.87, '47'],
    ['Baengnyeongdo', 37.96, 124.67, '28'],
  ])('puts %s in exactly one province', (_name, lat, lon, expectedCode) => {
    const outlines = getProvinceOutlines().filter(({ rings }) => isInsideRings({ lat, lon }, rings));

    expect(outlines.map(({ code }) => code)).toEqual([expectedCode]);
  });
});
