import { getDistrictCode, getDistricts, getProvinceCode, getProvinces } from '@/domain/catalogue';
import { neighbourhoodAliases } from '@/domain/search/neighbourhoodAliases';
import { searchAreas } from '@/domain/search/searchAreas';

import { readReferenceTable } from '../utils/referenceFiles';

interface AdministrativeArea {
  code: string;
  name: string;
  legalCodes: string[];
  legalNames: string[];
}

const FORMER_AND_INFORMAL_NAMES = [
  '광화문',
  '대학로',
  '북촌',
  '서촌',
  '홍대',
  '서면',
  '광안리',
  '오산동',
  '금수면',
  '건대',
  '강남역',
  '가로수길',
  '흑산도',
  '백령도',
  '연평도',
  '영흥도',
  '대부도',
  '안면도',
  '추자도',
  '남이섬',
  '정동진',
];

function readAdministrativeAreas(): AdministrativeArea[] {
  const areasByCode = new Map<string, AdministrativeArea>();
  for (const row of readReferenceTable('reference/legal-to-administrative-dong.csv')) {
    const { administrative_code: code = '', administrative_name: name = '' } = row;
    const area = areasByCode.get(code) ?? { code, name, legalCodes: [], legalNames: [] };
    area.legalCodes.push(row.legal_code!);
    area.legalNames.push(row.legal_name!);
    areasByCode.set(code, area);
  }
  return [...areasByCode.values()];
}

/** Sejong has no district, so its province is typed. */
function getDistrictName(code: string): string {
  const provinceCode = getProvinceCode(code);
  const district = getDistricts(provinceCode).find((candidate) => candidate.code === getDistrictCode(code));
  return district?.name || getProvinces().find((province) => province.code === provinceCode)!.name;
}

const administrativeAreas = readAdministrativeAreas();

test('at least 87% of administrative names, typed with their district, find an overlapping area in the first five', () => {
  const foundAreas = administrativeAreas.filter(({ code, name, legalCodes }) =>
    searchAreas(`${getDistrictName(code)} ${name}`)
      .slice(0, 5)
      .some((area) => legalCodes.includes(area.code)),
  );
  expect(foundAreas.length / administrativeAreas.length).toBeGreaterThanOrEqual(0.87);
});

test('every administrative alias lists only areas that it overlaps', () => {
  const wrongEntries = Object.entries(neighbourhoodAliases).flatMap(([districtCode, aliases]) =>
    Object.entries(aliases)
      .filter(([alias]) => !FORMER_AND_INFORMAL_NAMES.includes(alias))
      .flatMap(([alias, names]) => {
        const overlappedNames = administrativeAreas
          .filter(({ code }) => code.startsWith(districtCode))
          .filter(({ name }) => [name, name.replace(/제?\d|\./g, '')].includes(alias))
          .flatMap(({ legalNames }) => legalNames);
        return names.split(' ').flatMap((name) => (overlappedNames.includes(name) ? [] : `${alias} ${name}`));
      }),
  );
  expect(wrongEntries).toEqual([]);
});
