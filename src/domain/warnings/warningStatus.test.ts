import { isWarningCheckStale } from './warningStatus';

test.each([
  ['60 minutes later', '2027-01-13T15:00+09:00', false],
  ['61 minutes later', '2027-01-13T15:01+09:00', true],
  ['with the clock set back a day', '2027-01-12T14:00+09:00', true],
])('the staleness of a check %s (%s) is %s', (_description, now, expected) => {
  expect(isWarningCheckStale('2027-01-13T14:00+09:00', now)).toBe(expected);
});
