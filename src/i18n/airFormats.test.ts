import { formatConcentration, formatDistance } from './airFormats';

test('a gas keeps its trailing zeros', () => {
  expect(formatConcentration('no2Ppm', 0.02)).toBe('0.020');
});

test('a digit that changes the grade is not rounded away', () => {
  expect(formatConcentration('o3Ppm', 0.0304)).toBe('0.0304');
});

test('a missing value is a dash', () => {
  expect(formatConcentration('pm10', null)).toBe('—');
});

test('a distance has a decimal only under 10 km', () => {
  expect([1.24, 9.97].map(formatDistance)).toEqual(['1.2 km', '10 km']);
});
