import * as fc from 'fast-check';

import { addDays, floorToKstInterval, formatKst, getKstDate, HOUR_MS, parseCompactTimestamp } from './time';

test('a KST timestamp is 9 hours ahead of UTC', () => {
  expect(parseCompactTimestamp('202701101400')).toEqual(new Date('2027-01-10T05:00Z'));
});

test('hour 24 is midnight of the next day', () => {
  expect(parseCompactTimestamp('202612312400')).toEqual(new Date('2027-01-01T00:00+09:00'));
});

test.each(['202702301200', '202713011200', '202701012401', '202701011260', '2027', ''])(
  'the timestamp "%s" is rejected',
  (timestamp) => {
    expect(parseCompactTimestamp(timestamp)).toBeNull();
  },
);

test('the date changes at midnight KST', () => {
  expect([getKstDate('2027-01-09T14:59Z'), getKstDate('2027-01-09T15:00Z')]).toEqual([
    '2027-01-09',
    '2027-01-10',
  ]);
});

test('days are added across the end of a year', () => {
  expect(addDays('2026-12-31', 1)).toBe('2027-01-01');
});

test('intervals are counted from midnight KST', () => {
  expect(floorToKstInterval('2027-01-10T07:30+09:00', 6 * HOUR_MS)).toEqual(
    new Date('2027-01-10T06:00+09:00'),
  );
});

test('formatting and parsing a minute gives the same instant', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 60_000_000 }), (minute) => {
      const instant = new Date(minute * 60_000);
      expect(parseCompactTimestamp(formatKst(instant, 'YYYYMMDDHHmm'))).toEqual(instant);
    }),
  );
});
