import * as fc from 'fast-check';

import { clampTransform, getCentroid, getContentPoint, scaleAroundPoint } from './zoomGeometry';

const viewport = { width: 400, height: 800 };
const content = { width: 400, height: 300 };
const identity = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 6;

const createNumbers = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const transforms = fc.record({
  scale: createNumbers(1, MAX_SCALE),
  x: createNumbers(-2000, 2000),
  y: createNumbers(-2000, 2000),
});
const viewportPoints = fc.record({ x: createNumbers(0, 400), y: createNumbers(0, 800) });

test('the centroid of two fingers is midway between them', () => {
  expect(
    getCentroid([
      { x: 0, y: 10 },
      { x: 40, y: 30 },
    ]),
  ).toEqual({ x: 20, y: 20 });
});

test('the content under the fingers stays under them during a pinch', () => {
  fc.assert(
    fc.property(transforms, createNumbers(0.1, 10), viewportPoints, (transform, factor, focus) => {
      const scaled = scaleAroundPoint(transform, factor, focus, viewport, MAX_SCALE);
      const expected = getContentPoint(focus, transform, content, viewport);

      expect(getContentPoint(focus, scaled, content, viewport)).toEqual({
        x: expect.closeTo(expected.x),
        y: expect.closeTo(expected.y),
      });
    }),
  );
});

test.each([
  [0.2, 1],
  [50, MAX_SCALE],
])('a pinch by %p stops at scale %p', (factor, expectedScale) => {
  expect(scaleAroundPoint(identity, factor, { x: 0, y: 0 }, viewport, MAX_SCALE).scale).toBe(expectedScale);
});

test('a pan stops where the edge of the content meets the edge of the viewport', () => {
  expect(clampTransform({ scale: 4, x: 9000, y: -9000 }, content, viewport)).toEqual({
    scale: 4,
    x: 600,
    y: -200,
  });
});

test('content stays centred on an axis where it is smaller than the viewport', () => {
  expect(clampTransform({ scale: 2, x: 50, y: 50 }, content, viewport)).toEqual({ scale: 2, x: 50, y: 0 });
});

test('a viewport point converts to coordinates from the corner of the centred content', () => {
  expect(getContentPoint({ x: 10, y: 260 }, identity, content, viewport)).toEqual({ x: 10, y: 10 });
});
