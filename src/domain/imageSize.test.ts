import * as fc from 'fast-check';

import { readImageSize } from './imageSize';
import { createPng } from '../../test/utils/frames';

const JPEG = Uint8Array.from([
  ...[0xff, 0xd8],
  ...[0xff, 0xe0, 0, 4, 0, 0], // An application segment.
  ...[0xff, 0xc0, 0, 11, 8, 0x02, 0x66, 0x02, 0x58, 1, 1, 0x11, 0], // A baseline frame of 600 × 614.
  ...[0xff, 0xd9],
]);

test('reads the size of a PNG', () => {
  expect(readImageSize(createPng(30, 20))).toEqual({ width: 30, height: 20 });
});

test('reads the size of a JPEG', () => {
  expect(readImageSize(JPEG)).toEqual({ width: 600, height: 614 });
});

test('an HTML page is not an image', () => {
  expect(readImageSize(Buffer.from('<!DOCTYPE html><html><body>Not found</body></html>'))).toBeNull();
});

test.each([
  ['PNG', createPng(30, 20)],
  ['JPEG', JPEG],
])('no truncation of a %s is an image', (_format, bytes) => {
  for (let length = 0; length < bytes.length; length++) {
    expect(readImageSize(bytes.subarray(0, length))).toBeNull();
  }
});

test('arbitrary JPEG segments never cause a read beyond the file', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(0, 1, 2, 0xc0, 0xff), { maxLength: 30 }), (content) => {
      expect(() => readImageSize(Uint8Array.from([0xff, 0xd8, ...content, 0xff, 0xd9]))).not.toThrow();
    }),
  );
});
