import { isPrecipitating } from '../condition';
import { DAY_MS, getEpochMs, HOUR_MS, type Instant } from '../time';
import { type ForecastSlot, type Observation, PTY_CODE } from '../weather';

export type PrecipitationType = 'rain' | 'snow' | 'rainOrSnow';

export type PrecipitationTiming = { type: PrecipitationType } & (
  | { kind: 'starts'; at: string }
  | { kind: 'stops'; at: string; resumesAt: string | null }
  | { kind: 'continues'; hourCount: number }
);

const RAIN_CODES: number[] = [PTY_CODE.rain, PTY_CODE.shower, PTY_CODE.raindrops];
const SNOW_CODES: number[] = [PTY_CODE.snow, PTY_CODE.flurries];

function getPrecipitationType(sources: { ptyCode: number | null }[]): PrecipitationType {
  const codes = sources.filter(isPrecipitating).flatMap(({ ptyCode }) => ptyCode ?? []);
  if (codes.every((code) => RAIN_CODES.includes(code))) return 'rain';
  return codes.every((code) => SNOW_CODES.includes(code)) ? 'snow' : 'rainOrSnow';
}

/** Returns the observation or the current hour's slot if it has precipitation. A slot counts only when it is newer. */
function findCurrentPrecipitation(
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
  const type = getPrecipitationType(current ? [current, ...slots] : slots);
  if (!current) {
    const firstWetSlot = slots.find(isPrecipitating);
    return firstWetSlot ? { kind: 'starts', type, at: firstWetSlot.at } : null;
  }

  const firstDrySlot = slots.find((slot) => !isPrecipitating(slot));
  if (!firstDrySlot) return { kind: 'continues', type, hourCount: Math.ceil(getLeadMs(lastSlot) / HOUR_MS) };
  const nextWetSlot = slots.find((slot) => slot.at > firstDrySlot.at && isPrecipitating(slot));
  return { kind: 'stops', type, at: firstDrySlot.at, resumesAt: nextWetSlot?.at ?? null };
}
