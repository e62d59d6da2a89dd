import * as v from 'valibot';

import type { Position } from './area';
import { CLOUD_PRODUCTS, type CloudProduct } from './settings';
import { isMeasurementStale } from './staleness';
import { getSunTimes, isDaylight } from './sun';
import { addDays, floorToKstInterval, getEpochMs, getKstDate, type Instant, MINUTE_MS } from './time';
import { instantSchema } from './timeSchemas';

export const LOOP_FRAME_COUNT = 12;
export const RADAR_INTERVAL_MS = 5 * MINUTE_MS;

/** The satellite takes a frame every 2 minutes, and 12 consecutive ones show little movement. */
const SATELLITE_INTERVAL_MS = 10 * MINUTE_MS;
const SEOUL: Position = { lat: 37.5665, lon: 126.978 };

const cloudFrameSchema = v.object({
  product: v.picklist(CLOUD_PRODUCTS),
  validAt: instantSchema,
  /** The agency's HTTPS URL. */
  imageUri: v.string(),
  /** The local URI of the image, or null while it is not loaded. */
  cachedPath: v.nullable(v.string()),
});

export const frameListSchema = v.array(cloudFrameSchema);

export type CloudFrame = v.InferOutput<typeof cloudFrameSchema>;

/** Returns whether `product` has no usable image at `instant`, which is the visible channel at night. */
export function isProductDark(product: CloudProduct, instant: Instant): boolean {
  return product === 'vis' && !isDaylight(instant, SEOUL);
}

function getLastSunset(instant: Instant): Date {
  const date = getKstDate(instant);
  const { sunset } = getSunTimes(date, SEOUL);
  return sunset.getTime() <= getEpochMs(instant) ? sunset : getSunTimes(addDays(date, -1), SEOUL).sunset;
}

/** A loop is stale like a measurement, except that visible frames do not age between sunset and sunrise. */
export function isLoopStale({ product, validAt }: CloudFrame, now: Instant): boolean {
  return isMeasurementStale(validAt, isProductDark(product, now) ? getLastSunset(now) : now);
}

/** Returns the earliest of `frames` in each interval of `intervalMs`, oldest first. */
export function sampleFrames(frames: CloudFrame[], intervalMs: number): CloudFrame[] {
  const framesByInterval = new Map<number, CloudFrame>();
  for (const frame of [...frames].sort((a, b) => getEpochMs(a.validAt) - getEpochMs(b.validAt))) {
    const intervalStart = floorToKstInterval(frame.validAt, intervalMs).getTime();
    if (!framesByInterval.has(intervalStart)) framesByInterval.set(intervalStart, frame);
  }
  return [...framesByInterval.values()];
}

/** Keeps the daylight frames of one day, so that the loop never jumps across a night. */
function selectLastDaylightFrames(frames: CloudFrame[]): CloudFrame[] {
  const daylightFrames = frames.filter(({ product, validAt }) => !isProductDark(product, validAt));
  const newestFrame = daylightFrames.at(-1);
  if (!newestFrame) return [];
  const date = getKstDate(newestFrame.validAt);
  return daylightFrames.filter(({ validAt }) => getKstDate(validAt) === date);
}

/** Selects the loop of `product` from its listed `frames`, oldest first. */
export function selectLoopFrames(frames: CloudFrame[], product: CloudProduct): CloudFrame[] {
  const samples = sampleFrames(frames, product === 'radar' ? RADAR_INTERVAL_MS : SATELLITE_INTERVAL_MS);
  return (product === 'vis' ? selectLastDaylightFrames(samples) : samples).slice(-LOOP_FRAME_COUNT);
}
