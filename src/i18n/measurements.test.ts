import { formatPrecipitation } from './measurements';

test.each([
  [{ kind: 'amount', min: 0, max: 0 }, '0mm'],
  [{ kind: 'amount', min: 0, max: 1 }, '<1mm'],
  [{ kind: 'amount', min: 4, max: 4 }, '4mm'],
  [{ kind: 'amount', min: 30, max: 50 }, '30–50mm'],
  [{ kind: 'amount', min: 50, max: null }, '50mm+'],
  [{ kind: 'intensity', level: 2 }, '보통 비'],
  [null, '—'],
])('%j is shown as %s', (precipitation, expected) => {
  expect(formatPrecipitation(precipitation, 'mm', 'ko')).toBe(expected);
});
