import { getCondition } from './condition';

test.each([
  [4, 'shower'],
  [5, 'raindrops'],
  [6, 'raindropsAndFlurries'],
  [7, 'flurries'],
  [9, 'precipitation'],
])('ptyCode %i under a clear sky is %s', (ptyCode, expected) => {
  expect(getCondition({ skyCode: 1, ptyCode })).toBe(expected);
});

test('without precipitation the sky decides', () => {
  expect(getCondition({ skyCode: 3, ptyCode: 0 })).toBe('mostlyCloudy');
});

test('a missing sky is unknown and not clear', () => {
  expect(getCondition({ skyCode: null, ptyCode: 0 })).toBeNull();
});
