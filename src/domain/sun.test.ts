import * as fc from 'fast-check';

import { getSunTimes, isDaylight } from './sun';
import { addDays, getEpochMs, getKstDate, MINUTE_MS } from './time';

const SEOUL = { lat: 37.5665, lon: 126.978 };

const anyDate = fc.integer({ min: 0, max: 3650 }).map((dayCount) => addDays('2025-01-01', dayCount));
const anyKoreanPosition = fc.record({
  lat: fc.double({ min: 33, max: 38.7, noNaN: true }),
  lon: fc.double({ min: 124.5, max: 132, noNaN: true }),
});

describe('getSunTimes', () => {
  test.each([
    ['2027-01-01', 'sunrise', '07:47'],
    ['2027-01-01', 'sunset', '17:24'],
    ['2027-06-21', 'sunrise', '05:11'],
    ['2027-06-21', 'sunset', '19:57'],
  ] as const)('on %s, %s in Seoul is within a minute of %s', (date, event, time) => {
    const errorMs = getSunTimes(date, SEOUL)[event].getTime() - getEpochMs(`${date}T${time}:00+09:00`);

    expect(Math.abs(errorMs)).toBeLessThan(MINUTE_MS);
  });

  test('returns times on the requested KST date anywhere in Korea', () => {
    fc.assert(
      fc.property(anyDate, anyKoreanPosition, (date, position) => {
        const { sunrise, sunset } = getSunTimes(date, position);

        expect([sunrise, sunset].map(getKstDate)).toEqual([date, date]);
      }),
    );
  });
});

describe('isDaylight', () => {
  test.each([
    ['00:00', false],
    ['07:40', false],
    ['07:50', true],
    ['17:20', true],
    ['17:30', false],
    ['23:59', false],
  ])('at %s on New Year’s Day in Seoul is %s', (time, expected) => {
    expect(isDaylight(new Date(`2027-01-01T${time}:00+09:00`), SEOUL)).toBe(expected);
  });

  test('begins earlier on Dokdo than in Seoul', () => {
    const instant = new Date('2027-01-01T07:35:00+09:00');

    expect([isDaylight(instant, { lat: 37.24, lon: 131.87 }), isDaylight(instant, SEOUL)]).toEqual([
      true,
      false,
    ]);
  });
});
