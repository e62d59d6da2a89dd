import type { Area } from './area';
import { getProvinceCode } from './catalogue';
import { AREA_REGION_IDS, CITY_REGION_IDS, METROPOLITAN_REGION_IDS } from './temperatureRegions';

/** The `regId` values of KMA's mid-range sky and temperature forecasts. */
export interface ForecastRegions {
  landRegionId: string;
  temperatureRegionId: string;
}

/** Zones without numbered land regions. 백령도 (A) and 울릉도 (E) take the sky of their mainland province. */
const LAND_REGION_IDS_BY_ZONE: Record<string, string> = {
  A: '11B00000',
  B: '11B00000',
  E: '11H10000',
  G: '11G00000',
};

function getTemperatureRegionId({ code, district }: Area): string {
  const provinceCode = getProvinceCode(code);
  const [cityName = ''] = district.split(' ');
  const regionId =
    AREA_REGION_IDS[code] ??
    CITY_REGION_IDS[provinceCode]?.[cityName] ??
    METROPOLITAN_REGION_IDS[provinceCode];
  if (!regionId) throw new Error(`No temperature region for area ${code} in district "${district}".`);
  return regionId;
}

/** The third character of `temperatureRegionId` is its zone, and the fourth numbers the land region in that zone. */
function getLandRegionId(temperatureRegionId: string): string {
  return LAND_REGION_IDS_BY_ZONE[temperatureRegionId.charAt(2)] ?? `11${temperatureRegionId.slice(2, 4)}0000`;
}

export function getForecastRegions(area: Area): ForecastRegions {
  const temperatureRegionId = getTemperatureRegionId(area);
  return { landRegionId: getLandRegionId(temperatureRegionId), temperatureRegionId };
}
