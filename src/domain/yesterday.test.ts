import * as fc from 'fast-check';

import { addMilliseconds, HOUR_MS } from './time';
import { attachHistory, compareWithYesterday } from './yesterday';
import { createObservation } from '../../test/utils/forecastData';
import { toIsoTime } from '../../test/utils/providerTesting';

const yesterday = attachHistory(createObservation('2027-01-09 14:00', { tempC: 3.1 }), undefined);
const observeToday = (tempC, previous) =>
  attachHistory(createObservation('2027-01-10 14:00', { tempC }), previous);
const forecast = [{ at: toIsoTime('2027-01-09 14:00'), tempC: 4 }];

test("yesterday's observation of the same hour gives an exact difference", () => {
  expect(compareWithYesterday(observeToday(5.6, yesterday), forecast)).toEqual({
    differenceC: 3,
    isApproximate: false,
  });
});

test("without that observation, yesterday's forecast gives an approximate difference", () => {
  expect(compareWithYesterday(observeToday(1.2), forecast)).toEqual({ differenceC: -3, isApproximate: true });
});

test('an approximate difference under 2 degrees is not stated', () => {
  expect(compareWithYesterday(observeToday(5.9), forecast)).toEqual({ differenceC: 0, isApproximate: true });
});

test('another hour of yesterday is not used', () => {
  const earlierHour = attachHistory(createObservation('2027-01-09 15:00'), undefined);

  expect(compareWithYesterday(observeToday(5, earlierHour), [])).toBeNull();
});

test('a missing temperature is not compared', () => {
  expect(compareWithYesterday(observeToday(null, yesterday), forecast)).toBeNull();
});

test('the history holds each of at most 24 hours once, in whatever order observations arrive', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -2, max: 3 }), { minLength: 1, maxLength: 120, size: 'max' }),
      (hourSteps) => {
        let observation = yesterday;
        for (const hourStep of hourSteps) {
          const observedAt = addMilliseconds(observation.observedAt, hourStep * HOUR_MS).toISOString();
          observation = attachHistory({ ...observation, observedAt }, observation);
        }
        const hours = observation.history.map(({ at }) => at);
        expect(hours.length).toBeLessThanOrEqual(24);
        expect(hours).toEqual([...new Set(hours)]);
      },
    ),
  );
});
