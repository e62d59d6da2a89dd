import * as fc from 'fast-check';

import { type CloudFrame, isLoopStale, selectLoopFrames } from './cloudFrames';
import type { CloudProduct } from './settings';
import { addMilliseconds, MINUTE_MS } from './time';
import { formatFrameTimes } from '../../test/utils/frames';

function createFrame(product: CloudProduct, kstTime: string, minutesLater = 0): CloudFrame {
  const validAt = addMilliseconds(`${kstTime}+09:00`, minutesLater * MINUTE_MS).toISOString();
  return { product, validAt, imageUri: validAt, cachedPath: null };
}

test('a satellite loop has the first frame of each 10 minutes, also when the one on the 10 is missing', () => {
  const frames = [0, 2, 8, 14, 16, 20].map((minutes) => createFrame('ir', '2027-01-13T14:00', minutes));

  expect(formatFrameTimes(selectLoopFrames(frames, 'ir'))).toEqual([
    '01-13 14:00',
    '01-13 14:14',
    '01-13 14:20',
  ]);
});

test('a loop has at most 12 frames, in order, whatever the order and repetition of the list', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(600), { size: 'large' }), (offsets) => {
      const frames = offsets.map((minutes) => createFrame('radar', '2027-01-13T00:00', minutes));
      const times = formatFrameTimes(selectLoopFrames(frames, 'radar'));

      expect(times.length).toBeLessThanOrEqual(12);
      expect(times).toEqual([...new Set(times)].sort());
    }),
  );
});

test('a visible loop never jumps across a night', () => {
  const frames = ['2027-01-12T17:00', '2027-01-13T03:00', '2027-01-13T08:00'].map((time) =>
    createFrame('vis', time),
  );

  expect(formatFrameTimes(selectLoopFrames(frames, 'vis'))).toEqual(['01-13 08:00']);
});

test.each([
  ['ir', '2027-01-13T17:30', '2027-01-13T20:30', false],
  ['ir', '2027-01-13T17:30', '2027-01-13T20:31', true],
  ['vis', '2027-01-13T17:30', '2027-01-13T23:00', false],
  ['vis', '2027-01-13T17:30', '2027-01-14T06:00', false],
  ['vis', '2027-01-13T11:00', '2027-01-13T23:00', true],
  ['vis', '2027-01-13T17:30', '2027-01-14T10:00', true],
] as const)('a %s loop that ends at %s, seen at %s, is stale: %p', (product, frameTime, now, expected) => {
  expect(isLoopStale(createFrame(product, frameTime), `${now}+09:00`)).toBe(expected);
});
