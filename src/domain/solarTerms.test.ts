import * as fc from 'fast-check';

import { getSolarTerm, SOLAR_TERMS } from './solarTerms';
import { addDays } from './time';

describe('getSolarTerm', () => {
  test.each([
    ['2021-02-03', 'ipchun'],
    ['2024-03-20', 'chunbun'],
    ['2024-06-21', 'haji'],
    ['2026-01-05', 'sohan'],
  ])('finds that %s is %s', (date, solarTerm) => {
    expect(getSolarTerm(date)).toBe(solarTerm);
  });

  test('uses the KST date of a solstice that is a day earlier in UTC', () => {
    expect(['2025-12-21', '2025-12-22'].map(getSolarTerm)).toEqual([null, 'dongji']);
  });

  test.each(['1899-12-22', '2101-03-21'])('returns null on %s, outside the table', (date) => {
    expect(getSolarTerm(date)).toBeNull();
  });

  test('finds each term once a year, in order', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1900, max: 2100 }), (year) => {
        const dates = Array.from({ length: 365 }, (_, index) => addDays(`${year}-01-01`, index));

        expect(dates.map(getSolarTerm).filter((term) => term !== null)).toEqual(SOLAR_TERMS);
      }),
    );
  });
});
