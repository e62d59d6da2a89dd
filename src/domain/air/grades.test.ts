import * as fc from 'fast-check';

import {
  createConcentrations,
  findCausingGas,
  findWorstPollutant,
  getGrade,
  getOverallGrade,
  getScalePosition,
  type Pollutant,
  POLLUTANTS,
} from './grades';

const NO_VALUES = createConcentrations(() => null);

test.each<[Pollutant, number, number, number]>([
  ['pm10', 30, 31, 1],
  ['pm10', 80, 81, 2],
  ['pm10', 150, 151, 3],
  ['pm25', 15, 16, 1],
  ['pm25', 35, 36, 2],
  ['pm25', 75, 76, 3],
  ['o3Ppm', 0.03, 0.031, 1],
  ['o3Ppm', 0.09, 0.091, 2],
  ['o3Ppm', 0.15, 0.151, 3],
  ['no2Ppm', 0.03, 0.031, 1],
  ['no2Ppm', 0.06, 0.061, 2],
  ['no2Ppm', 0.2, 0.201, 3],
  ['coPpm', 2, 2.1, 1],
  ['coPpm', 9, 9.1, 2],
  ['coPpm', 15, 15.1, 3],
  ['so2Ppm', 0.02, 0.021, 1],
  ['so2Ppm', 0.05, 0.051, 2],
  ['so2Ppm', 0.15, 0.151, 3],
])('%s changes grade between %d and %d', (pollutant, bound, nextValue, grade) => {
  expect([getGrade(pollutant, bound), getGrade(pollutant, nextValue)]).toEqual([grade, grade + 1]);
});

test('zero is a good value', () => {
  expect(getGrade('pm10', 0)).toBe(1);
});

test('the overall grade is the worst of the values that are present', () => {
  expect(getOverallGrade({ ...NO_VALUES, pm10: 45, pm25: 40 })).toBe(3);
});

test('there is no overall grade without a value', () => {
  expect(getOverallGrade(NO_VALUES)).toBeNull();
});

test('of two pollutants with one grade, the worst is the one nearer to the next grade', () => {
  expect(findWorstPollutant({ ...NO_VALUES, pm10: 35, o3Ppm: 0.08 })?.pollutant).toBe('o3Ppm');
});

test('a gas is named as the cause only when no particulate has its grade', () => {
  expect([20, 40].map((pm10) => findCausingGas({ ...NO_VALUES, pm10, o3Ppm: 0.08 }))).toEqual([
    'o3Ppm',
    null,
  ]);
});

const values = fc.integer({ min: 1, max: 400_000 }).map((thousandths) => thousandths / 1000);

test('a value lies in the quarter of the scale that belongs to its grade', () => {
  fc.assert(
    fc.property(fc.constantFrom(...POLLUTANTS), values, (pollutant, value) => {
      expect(Math.ceil(getScalePosition(pollutant, value) * 4)).toBe(getGrade(pollutant, value));
    }),
  );
});

test('the worst pollutant has the overall grade', () => {
  fc.assert(
    fc.property(fc.dictionary(fc.constantFrom(...POLLUTANTS), values, { minKeys: 1 }), (present) => {
      const concentrations = { ...NO_VALUES, ...present };
      const { pollutant } = findWorstPollutant(concentrations)!;
      expect(getGrade(pollutant, concentrations[pollutant])).toBe(getOverallGrade(concentrations));
    }),
  );
});
