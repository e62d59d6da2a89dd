import { getCompassIndex } from './wind';

test.each([
  [0, 0],
  [11.2, 0],
  [11.25, 1],
  [324, 14],
  [349, 0],
  [360, 0],
])('%d° is compass point %i', (windDirDeg, expected) => {
  expect(getCompassIndex({ windMs: 3, windDirDeg })).toBe(expected);
});

test('a calm has no direction', () => {
  expect(getCompassIndex({ windMs: 0.2, windDirDeg: 0 })).toBeNull();
});
