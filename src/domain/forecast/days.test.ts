import * as fc from 'fast-check';

import { createDrySlots, createSlots } from '../../../test/utils/forecastData';
import { parseKst, toIsoTime } from '../../../test/utils/providerTesting';
import { addDays } from '../time';
import { buildForecastDays, carryOverExtremes } from './days';

const now = parseKst('2027-01-10 05:00');
const rain = { skyCode: 4, ptyCode: 1, popPct: 80, text: '흐리고 비' };
const createMidDay = (date) => ({ date, am: rain, pm: rain, isWholeDay: false });
const buildDays = (sources) =>
  buildForecastDays({ timeline: [], extremes: [], midLandDays: [], ...sources }, now);

test('a day is summarised separately before and after noon', () => {
  const timeline = createSlots('2027-01-10 11:00', [
    { popPct: 10 },
    { ptyCode: 3, popPct: 60 },
    ...Array(11).fill({}),
  ]);

  expect(buildDays({ timeline })).toMatchObject([
    { am: { condition: 'clear', popPct: 10 }, pm: { condition: 'snow', popPct: 60 }, hasHours: true },
  ]);
});

test('the short-range forecast takes precedence for a day that it covers', () => {
  const [day] = buildDays({
    timeline: createDrySlots('2027-01-11 00:00', 24),
    midLandDays: [createMidDay('2027-01-11')],
  });

  expect(day.pm.condition).toBe('clear');
});

test('a date with only its 00:00 slot comes from the mid-range forecast', () => {
  const [day] = buildDays({
    timeline: createDrySlots('2027-01-14 00:00', 1),
    midLandDays: [createMidDay('2027-01-14')],
  });

  expect(day).toMatchObject({ am: { condition: 'rain' }, hasHours: false });
});

test("today's minimum and maximum can come from different issues", () => {
  const extremes = [
    { date: '2027-01-10', minC: null, maxC: 6 },
    { date: '2027-01-10', minC: -3, maxC: 5 },
  ];

  expect(buildDays({ extremes })).toMatchObject([{ minC: -3, maxC: 6 }]);
});

test('a few early hours do not make an afternoon outlook', () => {
  expect(buildDays({ timeline: createDrySlots('2027-01-10 07:00', 6) })).toEqual([]);
});

test.each([
  ['2027-01-10 11:00', [{ date: '2027-01-10', minC: -3, maxC: 5 }]],
  ['2027-01-08 11:00', []],
])("after the issue of %s, the 14:00 issue has today's extremes %j", (previousIssue, expected) => {
  const previous = {
    issuedAt: toIsoTime(previousIssue),
    slots: [],
    extremes: [{ date: '2027-01-10', minC: -3, maxC: 5 }],
  };
  const forecast = { issuedAt: toIsoTime('2027-01-10 14:00'), slots: [], extremes: [] };

  expect(carryOverExtremes(forecast, previous).extremes).toEqual(expected);
});

test('past days are dropped', () => {
  expect(buildDays({ midLandDays: [createMidDay('2027-01-09')] })).toEqual([]);
});

test('the days are consecutive, with no gap or duplicate, and end by day 10', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 19, max: 120 }),
      fc.array(fc.integer({ min: -2, max: 13 })),
      (hourCount, offsets) => {
        const dates = buildDays({
          timeline: createDrySlots('2027-01-10 05:00', hourCount),
          midLandDays: offsets.map((offset) => createMidDay(addDays('2027-01-10', offset))),
        }).map(({ date }) => date);
        expect(dates).toEqual(dates.map((_, index) => addDays('2027-01-10', index)));
        expect(dates.length).toBeLessThanOrEqual(11);
      },
    ),
  );
});
