import type { Position } from './area';

// Google's encoded polyline format, with four decimals (about 10 m) instead of five.
const UNITS_PER_DEGREE = 1e4;
const CHARACTER_OFFSET = 63;
const CHUNK_BIT_COUNT = 5;
const CHUNK_MASK = 0b11111;
const CONTINUATION_BIT = 0b100000;

function encodeDelta(delta: number): string {
  let bits = delta < 0 ? ~(delta << 1) : delta << 1;
  let text = '';
  while (bits > CHUNK_MASK) {
    text += String.fromCharCode((CONTINUATION_BIT | (bits & CHUNK_MASK)) + CHARACTER_OFFSET);
    bits >>= CHUNK_BIT_COUNT;
  }
  return text + String.fromCharCode(bits + CHARACTER_OFFSET);
}

/** The result has only the characters `?` to `~`, so spaces, commas and digits can separate polylines. */
export function encodePolyline(positions: Position[]): string {
  let previous = { latUnits: 0, lonUnits: 0 };
  let polyline = '';
  for (const { lat, lon } of positions) {
    const latUnits = Math.round(lat * UNITS_PER_DEGREE);
    const lonUnits = Math.round(lon * UNITS_PER_DEGREE);
    polyline += encodeDelta(latUnits - previous.latUnits) + encodeDelta(lonUnits - previous.lonUnits);
    previous = { latUnits, lonUnits };
  }
  return polyline;
}

export function decodePolyline(polyline: string): Position[] {
  let index = 0;

  function readDelta(): number {
    let bits = 0;
    let shift = 0;
    let chunk: number;
    do {
      chunk = polyline.charCodeAt(index++) - CHARACTER_OFFSET;
      bits |= (chunk & CHUNK_MASK) << shift;
      shift += CHUNK_BIT_COUNT;
    } while (chunk & CONTINUATION_BIT);
    return bits & 1 ? ~(bits >> 1) : bits >> 1;
  }

  const positions: Position[] = [];
  let latUnits = 0;
  let lonUnits = 0;
  while (index < polyline.length) {
    latUnits += readDelta();
    lonUnits += readDelta();
    positions.push({ lat: latUnits / UNITS_PER_DEGREE, lon: lonUnits / UNITS_PER_DEGREE });
  }
  return positions;
}
