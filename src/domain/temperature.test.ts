import * as fc from 'fast-check';

import { formatTemperature, roundTemperature } from './temperature';

test.each([
  [17.6, '18°'],
  [4.5, '5°'],
  [-4.5, '−5°'],
  [-0.3, '0°'],
  [null, '—'],
])('%s is shown as %s', (tempC, expected) => {
  expect(formatTemperature(tempC)).toBe(expected);
});

test('rounding is symmetric around zero', () => {
  fc.assert(
    fc.property(fc.integer({ min: -500, max: 500 }), (tenths) => {
      expect(roundTemperature(tenths / 10) + roundTemperature(-tenths / 10)).toBe(0);
    }),
  );
});
