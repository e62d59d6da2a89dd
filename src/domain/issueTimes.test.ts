import * as fc from 'fast-check';

import {
  getMidExpiry,
  getObservationExpiry,
  getShortExpiry,
  getShortIssueTimeBefore,
  getUltraShortExpiry,
  listMidIssueTimes,
  listObservationTimes,
  listShortIssueTimes,
  listUltraShortIssueTimes,
  listTodayExtremesIssueTimes,
} from './issueTimes';
import { parseKst } from '../../test/utils/providerTesting';

describe.each([
  {
    name: 'observation',
    listTimes: listObservationTimes,
    getExpiry: getObservationExpiry,
    cases: [
      ['2027-01-01 00:39', '2026-12-31 23:00'],
      ['2027-01-01 00:40', '2027-01-01 00:00'],
    ],
  },
  {
    name: 'ultra-short',
    listTimes: listUltraShortIssueTimes,
    getExpiry: getUltraShortExpiry,
    cases: [
      ['2027-01-01 00:44', '2026-12-31 23:30'],
      ['2027-01-01 00:45', '2027-01-01 00:30'],
    ],
  },
  {
    name: 'short-range',
    listTimes: listShortIssueTimes,
    getExpiry: getShortExpiry,
    cases: [
      ['2027-01-01 02:09', '2026-12-31 23:00'],
      ['2027-01-01 02:10', '2027-01-01 02:00'],
    ],
  },
  {
    name: 'mid-range',
    listTimes: listMidIssueTimes,
    getExpiry: getMidExpiry,
    cases: [
      ['2027-01-01 18:09', '2026-12-31 18:00'],
      ['2027-01-01 18:10', '2027-01-01 18:00'],
    ],
  },
])('the $name schedule', ({ listTimes, getExpiry, cases }) => {
  const getLatest = (now) => listTimes(now)[0];

  test.each(cases)('at %s has the latest issue %s', (now, expected) => {
    expect(getLatest(parseKst(now))).toEqual(parseKst(expected));
  });

  test('expires an issue at the moment that the next one becomes the latest', () => {
    fc.assert(
      fc.property(fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) }), (nowMs) => {
        const issueTime = getLatest(nowMs);
        const expiryMs = getExpiry(issueTime).getTime();
        expect(getLatest(expiryMs - 1)).toEqual(issueTime);
        expect(getLatest(expiryMs).getTime()).toBeGreaterThan(issueTime.getTime());
      }),
    );
  });
});

test('an ultra-short issue echoed as HH00 expires like its HH30 issue', () => {
  expect(getUltraShortExpiry(parseKst('2027-01-10 06:00'))).toEqual(parseKst('2027-01-10 07:45'));
});

test('a mid-range morning issue expires with that evening’s issue', () => {
  expect(getMidExpiry(parseKst('2027-01-10 06:00'))).toEqual(parseKst('2027-01-10 18:10'));
});

test.each([
  ['2027-01-10 06:09', ['2027-01-09 18:00']],
  ['2027-01-10 06:10', ['2027-01-09 18:00', '2027-01-10 06:00']],
  ['2027-01-10 18:10', ['2027-01-10 18:00', '2027-01-09 18:00', '2027-01-10 06:00']],
])('the mid-range issues to request at %s are %j', (now, expected) => {
  expect(listMidIssueTimes(parseKst(now))).toEqual(expected.map(parseKst));
});

test.each([
  ['2027-01-10 02:09', ['2027-01-09 23:00']],
  ['2027-01-10 23:59', ['2027-01-10 02:00', '2027-01-09 23:00']],
])('the issues with today’s extremes at %s are %j', (now, expected) => {
  expect(listTodayExtremesIssueTimes(parseKst(now))).toEqual(expected.map(parseKst));
});

test.each([
  ['2027-01-10 05:00', '2027-01-10 02:00'],
  ['2027-01-10 06:00', '2027-01-10 05:00'],
  ['2027-01-10 00:00', '2027-01-09 23:00'],
])('the last short-range issue with a slot for %s is %s', (hour, expected) => {
  expect(getShortIssueTimeBefore(parseKst(hour))).toEqual(parseKst(expected));
});
