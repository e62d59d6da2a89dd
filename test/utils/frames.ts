import { PNG } from 'pngjs';

import type { CloudFrame } from '@/domain/cloudFrames';
import { formatKst } from '@/domain/time';

/** Creates a blank PNG. Without compression, each pixel takes 4 bytes. */
export function createPng(width: number, height: number): Buffer {
  return PNG.sync.write(new PNG({ width, height }), { deflateLevel: 0, filterType: 0 });
}

/** Returns each frame's KST time as `MM-DD HH:mm`. */
export function formatFrameTimes(frames: CloudFrame[]): string[] {
  return frames.map(({ validAt }) => formatKst(validAt, 'MM-DD HH:mm'));
}
