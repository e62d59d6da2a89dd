import { type Condition, getCondition, isPrecipitating } from '../condition';
import { floorToKstInterval, getEpochMs, HOUR_MS, type Instant, MINUTE_MS } from '../time';
import type { ForecastSlot, Observation, ShortForecast, UltraShortForecast } from '../weather';

/** An ultra-short issue this much older than the short-range issue is the less reliable of the two. */
const MAX_ULTRA_SHORT_LAG_MS = 2 * HOUR_MS;
/** Half the interval of the 3-hourly slots. */
const MAX_NEAREST_SLOT_DISTANCE_MS = 90 * MINUTE_MS;

function mergeSlot(shortSlot: ForecastSlot | undefined, ultraShortSlot: ForecastSlot): ForecastSlot {
  const knownFields = Object.entries(ultraShortSlot).filter(([, value]) => value !== null);
  return { ...(shortSlot ?? ultraShortSlot), ...Object.fromEntries(knownFields) };
}

/** Returns the slots from the current hour on, in time order. Ultra-short values replace short-range ones. */
export function buildTimeline(
  shortForecast: ShortForecast | undefined,
  ultraShortForecast: UltraShortForecast | undefined,
  now: Instant,
): ForecastSlot[] {
  const slotsByTime = new Map(shortForecast?.slots.map((slot) => [slot.at, slot]));
  const isUltraShortSuperseded =
    shortForecast &&
    ultraShortForecast &&
    getEpochMs(shortForecast.issuedAt) - getEpochMs(ultraShortForecast.issuedAt) > MAX_ULTRA_SHORT_LAG_MS;
  if (ultraShortForecast && !isUltraShortSuperseded) {
    for (const slot of ultraShortForecast.slots)
      slotsByTime.set(slot.at, mergeSlot(slotsByTime.get(slot.at), slot));
  }
  const currentHour = floorToKstInterval(now, HOUR_MS).toISOString();
  return [...slotsByTime.values()]
    .filter(({ at }) => at >= currentHour)
    .sort((a, b) => (a.at < b.at ? -1 : 1));
}

export function findNearestSlot(timeline: ForecastSlot[], now: Instant): ForecastSlot | null {
  const getDistanceMs = (slot: ForecastSlot): number => Math.abs(getEpochMs(slot.at) - getEpochMs(now));
  const [nearestSlot] = timeline.slice(0, 2).sort((a, b) => getDistanceMs(a) - getDistanceMs(b));
  return nearestSlot && getDistanceMs(nearestSlot) <= MAX_NEAREST_SLOT_DISTANCE_MS ? nearestSlot : null;
}

/**
 * Returns what says that precipitation is falling now, if anything does: the observation, or else the current
 * hour's slot when that is newer than a dry observation.
 */
export function findCurrentPrecipitation(
  observation: Observation | undefined,
  timeline: ForecastSlot[],
  now: Instant,
): Observation | ForecastSlot | undefined {
  if (observation && isPrecipitating(observation)) return observation;
  const observedAt = observation?.observedAt ?? '';
  return timeline.find(
    (slot) => getEpochMs(slot.at) <= getEpochMs(now) && slot.at > observedAt && isPrecipitating(slot),
  );
}

/** The observation has no sky, so that comes from the nearest slot. */
export function getCurrentCondition(
  observation: Observation | undefined,
  timeline: ForecastSlot[],
  now: Instant,
): Condition | null {
  return getCondition({
    skyCode: findNearestSlot(timeline, now)?.skyCode ?? null,
    ptyCode: findCurrentPrecipitation(observation, timeline, now)?.ptyCode ?? null,
  });
}

/** Returns the most frequent of `codes`, and the highest among equally frequent ones. */
function findMostFrequentCode(codes: (number | null)[]): number | null {
  const knownCodes = codes.filter((code) => code !== null);
  const countCode = (code: number): number => knownCodes.filter((other) => other === code).length;
  return [...new Set(knownCodes)].sort((a, b) => countCode(b) - countCode(a) || b - a)[0] ?? null;
}

export interface Outlook {
  condition: Condition | null;
  popPct: number | null;
}

/** Summarises a period by its highest rain chance, and by any precipitation in it or else its prevailing sky. */
export function summarizeSlots(slots: ForecastSlot[]): Outlook {
  const chances = slots.flatMap(({ popPct }) => popPct ?? []);
  return {
    condition: getCondition({
      skyCode: findMostFrequentCode(slots.map(({ skyCode }) => skyCode)),
      ptyCode: findMostFrequentCode(slots.filter(isPrecipitating).map(({ ptyCode }) => ptyCode)),
    }),
    popPct: chances.length > 0 ? Math.max(...chances) : null,
  };
}

/** Returns the slots from `start` up to but not including `end`. */
export function sliceTimeline(timeline: ForecastSlot[], start: Date, end: Date): ForecastSlot[] {
  const [startAt, endAt] = [start.toISOString(), end.toISOString()];
  return timeline.filter(({ at }) => at >= startAt && at < endAt);
}
