import { HOUR_MS } from '@/domain/time';

// These run for every pixel, and Jest makes each lookup of a global slow.
const { floor, imul, max, min } = Math;

const TEXTURE_SIZE = 512;
const TEXTURE_MASK = TEXTURE_SIZE - 1;
const CELL_SIZES = [128, 64, 32, 16, 8, 4, 2];
const OCTAVE_GAIN = 0.64;

/** A layer of the noise texture that drifts with its own wind. The layers' relative motion reshapes the clouds. */
const WEATHER_SYSTEMS = { kmPerTexel: 4.6, eastKmPerHour: 58, northKmPerHour: 14 };
const CONVECTION = { kmPerTexel: 1.9, eastKmPerHour: 44, northKmPerHour: 26 };
const SYSTEM_WEIGHT = 0.66;
/** Shears and stretches the systems into bands from the south-west to the north-east. */
const BAND_SLOPE = 0.45;
const BAND_STRETCH = 1.6;

let texture: Float32Array | undefined;

/** Rises smoothly from 0 at `low` to 1 at `high`. */
export function applySmoothStep(value: number, low: number, high: number): number {
  const ratio = min(1, max(0, (value - low) / (high - low)));
  return ratio * ratio * (3 - 2 * ratio);
}

function interpolateNumber(from: number, to: number, ratio: number): number {
  return from + (to - from) * ratio;
}

/** Returns a repeatable value from −0.5 to 0.5 for a point of the lattice of `cellSize`, which tiles the texture. */
function hashLatticePoint(column: number, row: number, cellSize: number): number {
  const index = ((column * cellSize) & TEXTURE_MASK) + ((row * cellSize) & TEXTURE_MASK) * TEXTURE_SIZE;
  let hash = imul(index + cellSize * 7919, 0x9e3779b1);
  hash = imul(hash ^ (hash >>> 15), 0x85ebca6b);
  hash = imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32 - 0.5;
}

function getValueNoise(x: number, y: number, cellSize: number): number {
  const column = floor(x / cellSize);
  const row = floor(y / cellSize);
  const ratioX = applySmoothStep(x / cellSize, column, column + 1);
  return interpolateNumber(
    interpolateNumber(
      hashLatticePoint(column, row, cellSize),
      hashLatticePoint(column + 1, row, cellSize),
      ratioX,
    ),
    interpolateNumber(
      hashLatticePoint(column, row + 1, cellSize),
      hashLatticePoint(column + 1, row + 1, cellSize),
      ratioX,
    ),
    applySmoothStep(y / cellSize, row, row + 1),
  );
}

function createTexture(): Float32Array {
  const values = new Float32Array(TEXTURE_SIZE * TEXTURE_SIZE);
  CELL_SIZES.forEach((cellSize, octave) => {
    const amplitude = OCTAVE_GAIN ** octave;
    for (let index = 0; index < values.length; index++) {
      values[index]! +=
        amplitude * getValueNoise(index & TEXTURE_MASK, floor(index / TEXTURE_SIZE), cellSize);
    }
  });
  const mean = values.reduce((sum, value) => sum + value) / values.length;
  return values.map((value) => value - mean);
}

function sampleTexture(values: Float32Array, x: number, y: number): number {
  const left = floor(x);
  const top = floor(y);
  const topRow = (top & TEXTURE_MASK) * TEXTURE_SIZE;
  const bottomRow = ((top + 1) & TEXTURE_MASK) * TEXTURE_SIZE;
  const leftColumn = left & TEXTURE_MASK;
  const rightColumn = (left + 1) & TEXTURE_MASK;
  return interpolateNumber(
    interpolateNumber(values[topRow + leftColumn]!, values[topRow + rightColumn]!, x - left),
    interpolateNumber(values[bottomRow + leftColumn]!, values[bottomRow + rightColumn]!, x - left),
    y - top,
  );
}

/** Returns the cloud density at `time` as a function of the projected position: about −0.5 (clear) to 0.5 (storm). */
export function createCloudField(time: Date): (eastKm: number, northKm: number) => number {
  const values = (texture ??= createTexture());
  const hours = time.getTime() / HOUR_MS;
  return (eastKm, northKm) => {
    const systemX = (eastKm - WEATHER_SYSTEMS.eastKmPerHour * hours) / WEATHER_SYSTEMS.kmPerTexel;
    const systemY = (northKm - WEATHER_SYSTEMS.northKmPerHour * hours) / WEATHER_SYSTEMS.kmPerTexel;
    const cellX = (eastKm - CONVECTION.eastKmPerHour * hours) / CONVECTION.kmPerTexel;
    const cellY = (northKm - CONVECTION.northKmPerHour * hours) / CONVECTION.kmPerTexel;
    return interpolateNumber(
      sampleTexture(values, cellX, cellY),
      sampleTexture(values, (systemX + systemY * BAND_SLOPE) / BAND_STRETCH, systemY - systemX * BAND_SLOPE),
      SYSTEM_WEIGHT,
    );
  };
}
