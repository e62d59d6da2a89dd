import { getCondition } from '../condition';
import { addDays, addMilliseconds, DAY_MS, getKstDate, HOUR_MS, type Instant, parseKstDate } from '../time';
import type { DailyExtremes, ForecastSlot, MidLandForecast, MidOutlook, ShortForecast } from '../weather';
import { type Outlook, sliceTimeline, summarizeSlots } from './timeline';

const LAST_DAY_OFFSET = 10;

export interface DayOutlook extends Outlook {
  /** KMA's wording, shown when `condition` is null because the wording is unknown. */
  text?: string | null;
}

export interface ForecastDay extends DailyExtremes {
  /** Null for a half of the day that has passed or has no forecast. */
  am: DayOutlook | null;
  pm: DayOutlook | null;
  /** True when one outlook covers the day. `am` and `pm` are then equal. */
  isWholeDay: boolean;
  /** True when the outlook comes from the slots, so that the day has hours to show. */
  hasHours: boolean;
}

export interface DaySources {
  timeline: ForecastSlot[];
  /** Each of the minimum and the maximum comes from the first entry for its date that has it. */
  extremes: DailyExtremes[];
  midLandDays: MidLandForecast['days'];
}

export function getDaySlots(timeline: ForecastSlot[], date: string): ForecastSlot[] {
  const midnight = parseKstDate(date);
  return sliceTimeline(timeline, midnight, addMilliseconds(midnight, DAY_MS));
}

export function findExtremes(extremes: DailyExtremes[], date: string): DailyExtremes {
  const candidates = extremes.filter((candidate) => candidate.date === date);
  return {
    date,
    minC: candidates.find(({ minC }) => minC !== null)?.minC ?? null,
    maxC: candidates.find(({ maxC }) => maxC !== null)?.maxC ?? null,
  };
}

/** Returns null unless the slots reach the last 3 hours, because a few early hours do not describe the rest. */
function summarizeHalfDay(timeline: ForecastSlot[], start: Date): DayOutlook | null {
  const end = addMilliseconds(start, DAY_MS / 2);
  const isCovered = sliceTimeline(timeline, addMilliseconds(end, -3 * HOUR_MS), end).length > 0;
  return isCovered ? summarizeSlots(sliceTimeline(timeline, start, end)) : null;
}

/** Issues from 05:00 on drop today's minimum, and from 14:00 on the maximum. This keeps them from `previous`. */
export function carryOverExtremes(
  forecast: ShortForecast,
  previous: ShortForecast | undefined,
): ShortForecast {
  const date = getKstDate(forecast.issuedAt);
  if (!previous || getKstDate(previous.issuedAt) !== date) return forecast;
  const issueDayExtremes = findExtremes([...forecast.extremes, ...previous.extremes], date);
  return {
    ...forecast,
    extremes: [issueDayExtremes, ...forecast.extremes.filter((other) => other.date !== date)],
  };
}

function convertMidOutlook(outlook: MidOutlook | null | undefined): DayOutlook | null {
  return outlook ? { condition: getCondition(outlook), popPct: outlook.popPct, text: outlook.text } : null;
}

function buildDay({ timeline, extremes, midLandDays }: DaySources, date: string): ForecastDay {
  const midnight = parseKstDate(date);
  const temperatures = findExtremes(extremes, date);
  const pm = summarizeHalfDay(timeline, addMilliseconds(midnight, DAY_MS / 2));
  // The slots cover a day only if they reach its afternoon: an issue's last date has just the 00:00 slot.
  if (pm)
    return {
      ...temperatures,
      am: summarizeHalfDay(timeline, midnight),
      pm,
      isWholeDay: false,
      hasHours: true,
    };

  const midDay = midLandDays.find((day) => day.date === date);
  return {
    ...temperatures,
    am: convertMidOutlook(midDay?.am),
    pm: convertMidOutlook(midDay?.pm),
    isWholeDay: midDay?.isWholeDay ?? false,
    hasHours: false,
  };
}

function hasForecast({ am, pm, minC, maxC }: ForecastDay): boolean {
  return [am, pm, minC, maxC].some((value) => value !== null);
}

/** Merges the forecasts into consecutive days, from the first to the last that has one within 10 days of today. */
export function buildForecastDays(sources: DaySources, now: Instant): ForecastDay[] {
  const today = getKstDate(now);
  const days = Array.from({ length: LAST_DAY_OFFSET + 1 }, (_, offset) =>
    buildDay(sources, addDays(today, offset)),
  );
  const forecastFlags = days.map(hasForecast);
  return days.slice(forecastFlags.indexOf(true), forecastFlags.lastIndexOf(true) + 1);
}
