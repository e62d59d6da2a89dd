import * as fc from 'fast-check';

import { DAY_MS, floorToKstInterval, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { PTY_CODE } from '@/domain/weather';

import type { ScenarioName } from './scenarios';
import { type SimulatedWeather, simulateHours, simulateWeather } from './weatherModel';
import { parseKst, SEOUL_CELL } from '../../test/utils/providerTesting';

const JEJU_CELL = { gridX: 53, gridY: 38 };

const times = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2029, 0) });
const cells = fc.record({
  gridX: fc.integer({ min: 21, max: 144 }),
  gridY: fc.integer({ min: 8, max: 147 }),
});

function simulateMonth(month: string, cell = SEOUL_CELL): SimulatedWeather[] {
  const now = parseKst(`${month}-01 00:00`);
  return simulateHours(now, 30 * 24, cell, { now, scenario: 'default' });
}

function getMeanC(hours: SimulatedWeather[]): number {
  return hours.reduce((sum, { tempC }) => sum + tempC, 0) / hours.length;
}

/** Runs `check` for any time and cell. `getWeather` takes an offset from the current hour. */
function assertScenario(
  scenario: ScenarioName,
  check: (getWeather: (hourOffset: number) => SimulatedWeather) => void,
): void {
  fc.assert(
    fc.property(times, cells, (nowMs, cell) => {
      const hourMs = floorToKstInterval(nowMs, HOUR_MS).getTime();
      check((hourOffset) =>
        simulateWeather(hourMs + hourOffset * HOUR_MS, cell, { now: new Date(nowMs), scenario }),
      );
    }),
  );
}

test.each([
  ['2027-01', -4, 1],
  ['2027-07', 24, 29],
])('Seoul’s mean in %s is between %i and %i °C', (month, min, max) => {
  expect(getMeanC(simulateMonth(month))).toBeGreaterThan(min);
  expect(getMeanC(simulateMonth(month))).toBeLessThan(max);
});

test('Jeju is milder than Seoul in winter', () => {
  expect(getMeanC(simulateMonth('2027-01', JEJU_CELL))).toBeGreaterThan(
    getMeanC(simulateMonth('2027-01')) + 5,
  );
});

test('a month has every sky, and both dry and wet hours', () => {
  const conditions = simulateMonth('2027-05').map(({ skyCode, ptyCode }) => `${skyCode} ${ptyCode}`);
  expect(new Set(conditions)).toEqual(new Set(['1 0', '3 0', '4 0', '4 1']));
});

test('the temperature changes by less than 2 °C in an hour', () => {
  assertScenario('default', (getWeather) => {
    expect(Math.abs(getWeather(1).tempC - getWeather(0).tempC)).toBeLessThan(2);
  });
});

test('the default weather does not depend on when it is requested', () => {
  const simulateAt = (nowMs: number) =>
    simulateWeather(DAY_MS, SEOUL_CELL, { now: new Date(nowMs), scenario: 'default' });
  expect(simulateAt(MINUTE_MS)).toEqual(simulateAt(3 * DAY_MS));
});

test.each<[ScenarioName, number[]]>([
  ['rain', [PTY_CODE.none, PTY_CODE.none, PTY_CODE.rain, PTY_CODE.none]],
  ['raining', [PTY_CODE.rain, PTY_CODE.rain, PTY_CODE.rain, PTY_CODE.none]],
  ['snow', [PTY_CODE.snow, PTY_CODE.snow, PTY_CODE.snow, PTY_CODE.none]],
])('%s has the types %j an hour ago, now, in 3 hours and in 12, in any season', (scenario, expected) => {
  assertScenario(scenario, (getWeather) => {
    expect([-1, 0, 3, 12].map((hourOffset) => getWeather(hourOffset).ptyCode)).toEqual(expected);
  });
});

test.each<[ScenarioName, number, number]>([
  ['coldWave', -18, 3],
  ['heatWave', 33, 6],
])('%s stays near %i °C in any season', (scenario, meanC, toleranceC) => {
  assertScenario(scenario, (getWeather) => {
    expect(Math.abs(getWeather(0).tempC - meanC)).toBeLessThan(toleranceC);
  });
});
