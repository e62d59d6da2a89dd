import * as fc from 'fast-check';

import { decodePolyline, encodePolyline } from './polyline';

const anyDegrees = fc.integer({ min: -1_800_000, max: 1_800_000 }).map((units) => units / 1e4);
const anyPositions = fc.array(fc.record({ lat: anyDegrees, lon: anyDegrees }));

test('decoding restores positions that have four decimals', () => {
  fc.assert(
    fc.property(anyPositions, (positions) => {
      expect(decodePolyline(encodePolyline(positions))).toEqual(positions);
    }),
  );
});

test('a polyline contains none of the separators of the bundled tables', () => {
  fc.assert(fc.property(anyPositions, (positions) => !/[ ,;]/.test(encodePolyline(positions))));
});
