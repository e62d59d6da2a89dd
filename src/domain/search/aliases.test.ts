import { getDistrictAreas, getDistricts, getProvinces } from '../catalogue';
import { divisionAliases } from './divisionAliases';
import { neighbourhoodAliases } from './neighbourhoodAliases';
import { romanisedAliases } from './romanisedAliases';

test('every division alias has a code of the catalogue', () => {
  const codes = getProvinces().flatMap(({ code }) => [
    code,
    ...getDistricts(code).map((district) => district.code),
  ]);
  expect(codes).toEqual(expect.arrayContaining(Object.keys(divisionAliases)));
});

test('every neighbourhood alias names areas of its district', () => {
  const unknownNames = Object.entries(neighbourhoodAliases).flatMap(([districtCode, aliases]) => {
    const legalNames = getDistrictAreas(districtCode).map(({ neighbourhood }) => neighbourhood);
    return Object.values(aliases)
      .flatMap((names) => names.split(' '))
      .filter((name) => !legalNames.includes(name));
  });
  expect(unknownNames).toEqual([]);
});

test('every romanised alias belongs to a neighbourhood alias', () => {
  const aliases = Object.values(neighbourhoodAliases).flatMap(Object.keys);
  expect(aliases).toEqual(expect.arrayContaining(Object.keys(romanisedAliases)));
});
