import { getFeelsLike } from './feelsLike';

const SUMMER = '2026-09-25T10:00:00.000Z';
const WINTER = '2026-10-25T13:00:00.000Z';

test.each([
  [19.4, 91, 22.0],
  [23.6, 78, 25.4],
  [18.3, 100, 21.4],
  [35, 30, 32.0],
])('in summer %d °C at %d%% humidity feels like the published %d °C', (tempC, humidityPct, expected) => {
  expect(getFeelsLike({ observedAt: SUMMER, tempC, humidityPct, windMs: 5 })).toBeCloseTo(expected, 1);
});

test.each([
  [9.3, 2.2, 8.2],
  [10.4, 1.7, 10.4],
  [-10, 5 / 3.6, -12.93],
  [-10, 30 / 3.6, -19.52],
  [-10, 1.2, -10],
])('in winter %d °C with a wind of %d m/s feels like the published %d °C', (tempC, windMs, expected) => {
  expect(getFeelsLike({ observedAt: WINTER, tempC, humidityPct: 50, windMs })).toBeCloseTo(expected, 1);
});

test('the winter formula starts on 1 October in KST', () => {
  expect(
    getFeelsLike({ observedAt: '2026-09-30T15:00:00.000Z', tempC: 20, humidityPct: 90, windMs: 1 }),
  ).toBe(20);
});

test.each([
  { observedAt: SUMMER, tempC: 30, humidityPct: null, windMs: 1 },
  { observedAt: WINTER, tempC: 0, humidityPct: 50, windMs: null },
  { observedAt: WINTER, tempC: null, humidityPct: 50, windMs: 1 },
])('a missing input gives no value: %j', (observation) => {
  expect(getFeelsLike(observation)).toBeNull();
});
