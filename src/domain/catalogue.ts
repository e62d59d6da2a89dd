import catalogue from '@/data/catalogue.json';

import type { Area, AreaNames } from './area';

/** A province (two-digit code) or a district (five-digit code). Sejong's only district has empty names. */
export interface Division {
  code: string;
  name: string;
  englishName: string;
}

interface DecodedDistrict {
  areas: Area[];
  englishNamesByCode: Map<string, AreaNames>;
}

const PROVINCE_CODE_LENGTH = 2;
const DISTRICT_CODE_LENGTH = 5;

const decodedDistricts = new Map<string, DecodedDistrict>();
let allAreas: Area[] | undefined;

export function getProvinceCode(code: string): string {
  return code.slice(0, PROVINCE_CODE_LENGTH);
}

export function getDistrictCode(code: string): string {
  return code.slice(0, DISTRICT_CODE_LENGTH);
}

function decodeDistrict(districtCode: string): DecodedDistrict | undefined {
  const provinceCode = getProvinceCode(districtCode);
  const province = catalogue.provinces.find(({ code }) => code === provinceCode);
  const district = province?.districts.find(({ code }) => code === districtCode);
  if (!province || !district) return undefined;

  const englishNamesByCode = new Map<string, AreaNames>();
  const areas = district.rows.split(';').map((row): Area => {
    const [codeSuffix, neighbourhood = '', englishName = '', lat, lon, gridX, gridY] = row.split(',');
    const code = districtCode + codeSuffix;
    englishNamesByCode.set(code, {
      province: province.englishName,
      district: district.englishName,
      neighbourhood: englishName,
    });
    return {
      code,
      province: province.name,
      district: district.name,
      neighbourhood,
      gridX: Number(gridX),
      gridY: Number(gridY),
      lat: Number(lat),
      lon: Number(lon),
    };
  });
  return { areas, englishNamesByCode };
}

/** Decodes a district on first use, so that launch pays only for the districts of the saved areas. */
function getDecodedDistrict(districtCode: string): DecodedDistrict | undefined {
  const district = decodedDistricts.get(districtCode) ?? decodeDistrict(districtCode);
  if (district) decodedDistricts.set(districtCode, district);
  return district;
}

function toDivision({ code, name, englishName }: Division): Division {
  return { code, name, englishName };
}

/** Returns the provinces in code order. */
export function getProvinces(): Division[] {
  return catalogue.provinces.map(toDivision);
}

/** Returns the districts of `provinceCode` in code order, or none for an unknown code. */
export function getDistricts(provinceCode: string): Division[] {
  return catalogue.provinces.find(({ code }) => code === provinceCode)?.districts.map(toDivision) ?? [];
}

/** Returns the areas of `districtCode` in code order, or none for an unknown code. The array is shared: copy it to sort it. */
export function getDistrictAreas(districtCode: string): Area[] {
  return getDecodedDistrict(districtCode)?.areas ?? [];
}

export function getAreaByCode(code: string): Area | null {
  return getDistrictAreas(getDistrictCode(code)).find((area) => area.code === code) ?? null;
}

/** Returns every area in code order. The array is shared: copy it to sort it. */
export function getAllAreas(): Area[] {
  allAreas ??= catalogue.provinces.flatMap(({ districts }) =>
    districts.flatMap(({ code }) => getDistrictAreas(code)),
  );
  return allAreas;
}

/** Returns the romanised names of `area`. A stored area whose code has left the catalogue keeps its Korean names. */
export function getEnglishNames(area: Area): AreaNames {
  const { code, province, district, neighbourhood } = area;
  const englishNames = getDecodedDistrict(getDistrictCode(code))?.englishNamesByCode.get(code);
  return englishNames ?? { province, district, neighbourhood };
}
