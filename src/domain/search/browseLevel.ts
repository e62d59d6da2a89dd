import { type Division, getDistricts, getProvinceCode, getProvinces } from '../catalogue';

export interface BrowseLevel {
  province: Division;
  /** The district whose neighbourhoods are listed. Without it, the districts of `province` are listed. */
  district?: Division;
}

/** Resolves a province or district `code`, or returns null. Sejong leads directly to its neighbourhoods. */
export function findBrowseLevel(code: string): BrowseLevel | null {
  const province = getProvinces().find((candidate) => candidate.code === getProvinceCode(code));
  if (!province) return null;
  const districts = getDistricts(province.code);
  if (code === province.code)
    return districts.length === 1 ? { province, district: districts[0] } : { province };
  const district = districts.find((candidate) => candidate.code === code);
  return district ? { province, district } : null;
}
