import { getAllAreas, getDistrictAreas } from '@/domain/catalogue';
import { getForecastRegions } from '@/domain/forecastRegions';
import { AREA_REGION_IDS } from '@/domain/temperatureRegions';

import { readReferenceTable } from '../utils/referenceFiles';

describe('mid-range regions', () => {
  test('match the expected regions in all 256 districts', () => {
    const rows = readReferenceTable('reference/district-mid-regions.csv');

    const regionsByDistrict = rows.map(({ district_code: districtCode = '' }) => {
      const regionIds = getDistrictAreas(districtCode)
        .filter(({ code }) => !(code in AREA_REGION_IDS))
        .map(getForecastRegions)
        .map(({ landRegionId, temperatureRegionId }) => `${landRegionId} ${temperatureRegionId}`);
      return [districtCode, ...new Set(regionIds)];
    });

    expect(rows).toHaveLength(256);
    expect(regionsByDistrict).toEqual(
      rows.map((row) => [row.district_code, `${row.land_reg_id} ${row.temperature_reg_id}`]),
    );
  });

  test('pair a temperature region that KMA lists with its land region, in every area', () => {
    const landRegionIds = new Map(
      readReferenceTable('reference/kma-mid-temperature-regions.csv').map((row) => [
        row.reg_id,
        row.land_reg_id,
      ]),
    );

    const mismatches = getAllAreas()
      .map(getForecastRegions)
      .filter(
        ({ landRegionId, temperatureRegionId }) => landRegionIds.get(temperatureRegionId) !== landRegionId,
      );

    expect(mismatches).toEqual([]);
  });
});
