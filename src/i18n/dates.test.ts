import { formatFullDate, formatTime } from './dates';

const now = '2027-01-10T00:30+09:00';

test('the weekday is that of the KST date', () => {
  expect([formatFullDate('2027-01-10', 'en'), formatFullDate('2027-01-10', 'ko')]).toEqual([
    'Sunday 10 Jan',
    '1월 10일 일요일',
  ]);
});

test.each([
  ['2027-01-10T00:00+09:00', '00:00'],
  ['2027-01-09T23:00+09:00', 'yesterday 23:00'],
  ['2027-01-07T23:00+09:00', '7 Jan 23:00'],
])('the time %s is shown as %s', (instant, expected) => {
  expect(formatTime(instant, now, 'en')).toBe(expected);
});
