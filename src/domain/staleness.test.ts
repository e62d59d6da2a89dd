import { isForecastStale, isMeasurementStale } from './staleness';

test.each([
  ['12:00', false],
  ['12:01', true],
  ['05:59', true],
])('a measurement of 09:00 at %s is stale: %s', (time, expected) => {
  expect(isMeasurementStale('2027-01-10T09:00+09:00', `2027-01-10T${time}+09:00`)).toBe(expected);
});

test.each([
  ['11:10', false],
  ['11:11', true],
])('a forecast that expired at 08:10 at %s is stale: %s', (time, expected) => {
  expect(isForecastStale('2027-01-10T08:10+09:00', `2027-01-10T${time}+09:00`)).toBe(expected);
});
