import { getGridCell } from '@/domain/grid';

import { DISTRICT_CODE_CHANGES, DISTRICT_OVERRIDES, PROVINCES } from './corrections';
import { getDistrictEnglishName } from './englishNames';
import { readSourceDistricts } from './mapSource';
import { groupByDistrict, type Neighbourhood } from './neighbourhoods';

const POSITION_DECIMAL_COUNT = 5;

function formatRow({ codeSuffix, name, englishName, position }: Neighbourhood): string {
  const lat = Number(position.lat.toFixed(POSITION_DECIMAL_COUNT));
  const lon = Number(position.lon.toFixed(POSITION_DECIMAL_COUNT));
  const { gridX, gridY } = getGridCell({ lat, lon });
  return [codeSuffix, name, englishName, lat, lon, gridX, gridY].join(',');
}

export function buildCatalogue(neighbourhoods: Neighbourhood[]): object {
  const sourceDistricts = readSourceDistricts().map(({ code, name, englishName }) => ({
    code: DISTRICT_CODE_CHANGES[code] ?? code,
    name,
    englishName: getDistrictEnglishName(englishName ?? ''),
  }));
  const knownDistricts = [...DISTRICT_OVERRIDES, ...sourceDistricts];

  const districts = groupByDistrict(neighbourhoods).map(([districtCode, members]) => {
    const district = knownDistricts.find(({ code }) => code === districtCode);
    if (!district) throw new Error(`District ${districtCode} has no name.`);
    return { ...district, rows: members.map(formatRow).join(';') };
  });

  return {
    provinces: PROVINCES.map((province) => ({
      ...province,
      districts: districts.filter(({ code }) => code.startsWith(province.code)),
    })),
  };
}
