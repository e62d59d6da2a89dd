import * as fc from 'fast-check';

import { hasPrecipitation, NO_PRECIPITATION, type Precipitation, sumPrecipitation } from './precipitation';

const createAmount = (min: number, max: number | null = min): Precipitation => ({ kind: 'amount', min, max });
const createIntensity = (level: 1 | 2 | 3): Precipitation => ({ kind: 'intensity', level });

describe('hasPrecipitation', () => {
  test.each([
    [null, false],
    [NO_PRECIPITATION, false],
    [createAmount(0, 1), true],
    [createAmount(50, null), true],
    [createIntensity(1), true],
  ])('of %j is %s', (value, expected) => {
    expect(hasPrecipitation(value)).toBe(expected);
  });
});

describe('sumPrecipitation', () => {
  test.each([
    [
      'keeps rain that falls only in the middle hour',
      [createAmount(0), createAmount(4), createAmount(0)],
      createAmount(4),
    ],
    ['adds both bounds of ranges', [createAmount(0, 1), createAmount(30, 50)], createAmount(30, 51)],
    ['keeps an open upper bound', [createAmount(2), createAmount(50, null)], createAmount(52, null)],
    ['has no floating-point residue', [createAmount(0.1), createAmount(0.2)], createAmount(0.3)],
    ['is unknown for dry hours and an unknown hour', [NO_PRECIPITATION, null], null],
    ['is a lower bound for rain and an unknown hour', [createAmount(4), null], createAmount(4, null)],
    [
      'is the highest intensity',
      [createIntensity(1), NO_PRECIPITATION, createIntensity(3)],
      createIntensity(3),
    ],
    ['is unknown for no hours', [], null],
  ])('%s', (_, values, expected) => {
    expect(sumPrecipitation(values)).toEqual(expected);
  });

  test('never reports a dry period when an hour is unknown', () => {
    const amounts = fc.array(fc.nat(5).map((amountMm) => createAmount(amountMm)));
    fc.assert(
      fc.property(amounts, (values) => {
        expect(sumPrecipitation([...values, null])).not.toEqual(NO_PRECIPITATION);
      }),
    );
  });
});
