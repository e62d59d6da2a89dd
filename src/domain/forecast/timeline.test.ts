import { buildTimeline, findNearestSlot, getCurrentCondition } from './timeline';
import { createDrySlots, createObservation, createSlots } from '../../../test/utils/forecastData';
import { parseKst, toIsoTime } from '../../../test/utils/providerTesting';

const shortForecast = {
  issuedAt: toIsoTime('2027-01-10 11:00'),
  slots: createDrySlots('2027-01-10 12:00', 12),
  extremes: [],
};
const createUltraShort = (issuedAt, slots) => ({ issuedAt: toIsoTime(issuedAt), slots });

test('the timeline starts at the current hour', () => {
  const [firstSlot] = buildTimeline(shortForecast, undefined, parseKst('2027-01-10 14:52'));

  expect(firstSlot.at).toBe(toIsoTime('2027-01-10 14:00'));
});

test('ultra-short values replace short-range ones, except where they are missing', () => {
  const ultraShort = createUltraShort(
    '2027-01-10 13:30',
    createSlots('2027-01-10 14:00', [{ ptyCode: 1, popPct: null }]),
  );

  const [firstSlot] = buildTimeline(shortForecast, ultraShort, parseKst('2027-01-10 14:10'));

  expect(firstSlot).toMatchObject({ ptyCode: 1, popPct: 0 });
});

test('an old ultra-short issue does not replace a newer short-range issue', () => {
  const ultraShort = createUltraShort('2027-01-10 07:30', createSlots('2027-01-10 12:00', [{ ptyCode: 1 }]));

  expect(buildTimeline(shortForecast, ultraShort, parseKst('2027-01-10 12:10'))[0].ptyCode).toBe(0);
});

test.each([
  ['14:29', '14:00'],
  ['14:31', '15:00'],
])('at %s the nearest slot is %s', (time, expected) => {
  const slot = findNearestSlot(createDrySlots('2027-01-10 14:00', 3), parseKst(`2027-01-10 ${time}`));

  expect(slot.at).toBe(toIsoTime(`2027-01-10 ${expected}`));
});

test('a slot hours away does not describe the current sky', () => {
  expect(findNearestSlot(createDrySlots('2027-01-10 18:00', 3), parseKst('2027-01-10 14:00'))).toBeNull();
});

describe('the current condition at 14:20', () => {
  const now = parseKst('2027-01-10 14:20');
  const rainyTimeline = createSlots('2027-01-10 14:00', [{ skyCode: 4, ptyCode: 1 }]);

  test('is the observed precipitation when there is any', () => {
    expect(
      getCurrentCondition(createObservation('2027-01-10 13:00', { ptyCode: 3 }), rainyTimeline, now),
    ).toBe('snow');
  });

  test('is the forecast sky when this hour was observed dry', () => {
    expect(getCurrentCondition(createObservation('2027-01-10 14:00'), rainyTimeline, now)).toBe('overcast');
  });

  test("is this hour's forecast precipitation when the dry observation is older", () => {
    expect(getCurrentCondition(createObservation('2027-01-10 13:00'), rainyTimeline, now)).toBe('rain');
  });

  test('is the forecast precipitation without an observation', () => {
    expect(getCurrentCondition(undefined, rainyTimeline, now)).toBe('rain');
  });

  test('is unknown for a dry observation without a forecast', () => {
    expect(getCurrentCondition(createObservation('2027-01-10 13:00'), [], now)).toBeNull();
  });
});
