import { findAreaByPosition } from '@/domain/areaLookup';
import { getDistrictCode } from '@/domain/catalogue';

import { readReferenceTable } from '../utils/referenceFiles';

describe('one random position in each administrative neighbourhood', () => {
  const results = readReferenceTable('reference/location-samples.csv').map((row) => ({
    expectedDistrictCode: getDistrictCode(row.administrative_code ?? ''),
    area: findAreaByPosition({ lat: Number(row.lat), lon: Number(row.lon) }),
  }));

  test('is always inside the service area', () => {
    expect(results.filter(({ area }) => area === null)).toEqual([]);
  });

  test('resolves to the right district at least 98.5% of the time', () => {
    const correctResults = results.filter(({ area, expectedDistrictCode }) =>
      area?.code.startsWith(expectedDistrictCode),
    );

    expect(correctResults.length / results.length).toBeGreaterThanOrEqual(0.985);
  });
});
