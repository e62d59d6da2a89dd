import { isPrecipitating } from '../condition';
import { DAY_MS, getEpochMs, HOUR_MS, type Instant } from '../time';
import { type ForecastSlot, type Observation, PTY_CODE } from '../weather';
import { findCurrentPrecipitation } from './timeline';

export type PrecipitationType = 'rain' | 'snow' | 'rainOrSnow';

interface PrecipitationStart {
  type: PrecipitationType;
  at: string;
}

export type PrecipitationTiming =
  | ({ kind: 'starts' } & PrecipitationStart)
  | { kind: 'stops'; type: PrecipitationType; at: string; nextStart: PrecipitationStart | null }
  | { kind: 'continues'; type: PrecipitationType; hourCount: number };

const RAIN_CODES: (number | null)[] = [PTY_CODE.rain, PTY_CODE.shower, PTY_CODE.raindrops];
const SNOW_CODES: (number | null)[] = [PTY_CODE.snow, PTY_CODE.flurries];

function getPrecipitationType(sources: { ptyCode: number | null }[]): PrecipitationType {
  if (sources.every(({ ptyCode }) => RAIN_CODES.includes(ptyCode))) return 'rain';
  return sources.every(({ ptyCode }) => SNOW_CODES.includes(ptyCode)) ? 'snow' : 'rainOrSnow';
}

function takeWhilePrecipitating(slots: ForecastSlot[]): ForecastSlot[] {
  const dryIndex = slots.findIndex((slot) => !isPrecipitating(slot));
  return dryIndex === -1 ? slots : slots.slice(0, dryIndex);
}

function findStart(slots: ForecastSlot[]): PrecipitationStart | null {
  const startIndex = slots.findIndex(isPrecipitating);
  const firstSlot = slots[startIndex];
  if (!firstSlot) return null;
  return { type: getPrecipitationType(takeWhilePrecipitating(slots.slice(startIndex))), at: firstSlot.at };
}

/** Finds when precipitation starts or stops within 24 hours. Returns null when none is falling or forecast. */
export function findPrecipitationTiming(
  observation: Observation | undefined,
  timeline: ForecastSlot[],
  now: Instant,
): PrecipitationTiming | null {
  const getLeadMs = (slot: ForecastSlot): number => getEpochMs(slot.at) - getEpochMs(now);
  const slots = timeline.filter(
    (slot) => slot.ptyCode !== null && getLeadMs(slot) > 0 && getLeadMs(slot) <= DAY_MS,
  );
  const lastSlot = slots.at(-1);
  if (!lastSlot) return null;

  const current = findCurrentPrecipitation(observation, timeline, now);
  if (!current) {
    const start = findStart(slots);
    return start && { kind: 'starts', ...start };
  }

  const wetSlots = takeWhilePrecipitating(slots);
  const type = getPrecipitationType([current, ...wetSlots]);
  const [firstDrySlot, ...laterSlots] = slots.slice(wetSlots.length);
  return firstDrySlot
    ? { kind: 'stops', type, at: firstDrySlot.at, nextStart: findStart(laterSlots) }
    : { kind: 'continues', type, hourCount: Math.ceil(getLeadMs(lastSlot) / HOUR_MS) };
}
