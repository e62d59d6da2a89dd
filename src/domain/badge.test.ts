import * as fc from 'fast-check';

import { type BadgeReading, getBadgeCount } from './badge';
import { NEGATIVE_BADGE_MODES } from './settings';
import { formatTemperature } from './temperature';

const UPDATED_AT = '2027-01-13T14:45+09:00';

function createReading(lastBadgeTemp: number | null, updatedAt = UPDATED_AT): BadgeReading {
  return { sourceId: '59,126', lastBadgeTemp, observedAt: '2027-01-13T14:00+09:00', updatedAt };
}

test.each([
  [17.6, 'hide', 18],
  [0.5, 'hide', 1],
  [0.4, 'hide', null],
  [-0.3, 'absolute', null],
  [-4.2, 'hide', null],
  [-4.2, 'absolute', 4],
  [-4.5, 'absolute', 5],
  [null, 'absolute', null],
] as const)('%p °C in mode %s gives the count %p', (tempC, mode, expectedCount) => {
  expect(getBadgeCount(createReading(tempC), mode, UPDATED_AT)).toBe(expectedCount);
});

test.each([
  ['16:45', 18],
  ['16:46', null],
])('at %s, a reading updated at 14:45 gives the count %p', (time, expectedCount) => {
  expect(getBadgeCount(createReading(18), 'hide', `2027-01-13T${time}+09:00`)).toBe(expectedCount);
});

test('a recent update with a stale observation gives no count', () => {
  const now = '2027-01-13T17:01+09:00';

  expect(getBadgeCount(createReading(18, now), 'hide', now)).toBeNull();
});

test('a reading expires when the clock is set far before its update', () => {
  expect(getBadgeCount(createReading(18), 'hide', '2027-01-13T12:00+09:00')).toBeNull();
});

test('a count has the digits of the temperature on the screen', () => {
  const temperatures = fc.integer({ min: -400, max: 450 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(temperatures, fc.constantFrom(...NEGATIVE_BADGE_MODES), (tempC, mode) => {
      const count = getBadgeCount(createReading(tempC), mode, UPDATED_AT);
      fc.pre(count !== null);

      expect(`${count}°`).toBe(formatTemperature(tempC).replace('−', ''));
    }),
  );
});
