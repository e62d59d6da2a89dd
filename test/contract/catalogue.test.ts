import type { AreaNames } from '@/domain/area';
import { getAllAreas } from '@/domain/catalogue';

import { readReferenceTable } from '../utils/referenceFiles';

const DOKDO_CODE = '4794033000';
const GUJI_CODE = '2771038000';

/** The agency tables write "수원시장안구" without a space and give Sejong a district. */
function formatDistrict({ province, district }: Partial<AreaNames>): string {
  return province === '세종특별자치시' ? province : `${province} ${district?.replace(' ', '')}`;
}

function formatName(names: Partial<AreaNames>): string {
  return `${formatDistrict(names)} ${names.neighbourhood}`;
}

describe('the catalogue', () => {
  test('has the codes and names of the legal neighbourhood register, with 독도 and the promotion of 구지읍', () => {
    const expectedNames = {
      ...Object.fromEntries(
        readReferenceTable('reference/legal-dong.csv').map((row) => [row.code, formatName(row)]),
      ),
      [DOKDO_CODE]: '경상북도 울릉군 독도',
      [GUJI_CODE]: '대구광역시 달성군 구지읍',
    };

    expect(Object.fromEntries(getAllAreas().map((area) => [area.code, formatName(area)]))).toEqual(
      expectedNames,
    );
  });

  test("puts every area that KMA also lists within one cell of KMA's", () => {
    const rowsByName = new Map(
      readReferenceTable('reference/kma-area-grid.csv').map((row) => [formatName(row), row]),
    );
    const comparisons = getAllAreas().flatMap((area) => {
      const row = rowsByName.get(formatName(area));
      if (!row) return [];
      const cellDistance = Math.max(
        Math.abs(area.gridX - Number(row.grid_x)),
        Math.abs(area.gridY - Number(row.grid_y)),
      );
      return { name: formatName(area), cellDistance };
    });

    expect(comparisons.length).toBeGreaterThan(2000);
    expect(comparisons.filter(({ cellDistance }) => cellDistance > 1)).toEqual([]);
  });
});
