import fullMoons from '@/data/fullMoons.json';

import { getLunarDate } from './lunarCalendar';
import { DAY_MS, getKstDate } from './time';

const MOON_PHASE_NAMES = [
  'new',
  'waxingCrescent',
  'firstQuarter',
  'waxingGibbous',
  'full',
  'waningGibbous',
  'lastQuarter',
  'waningCrescent',
] as const;

export type MoonPhaseName = (typeof MOON_PHASE_NAMES)[number];

/** The four lunar fields are null outside 1900–2100. */
export interface MoonInfo {
  /** The KST date, `YYYY-MM-DD`. */
  date: string;
  /** The elapsed part of the synodic month: 0 at new moon and 0.5 at full moon. */
  phaseFraction: number;
  /** The lit part of the disc, from 0 to 1. */
  illumination: number;
  phaseName: MoonPhaseName;
  lunarYear: number | null;
  lunarMonth: number | null;
  lunarDay: number | null;
  isLeapMonth: boolean | null;
}

const SYNODIC_MONTH_MS = 29.530588 * DAY_MS;
const REFERENCE_NEW_MOON_MS = Date.parse('2000-01-06T14:20:00Z');
const MISSING_LUNAR_DATE = { lunarYear: null, lunarMonth: null, lunarDay: null, isLeapMonth: null };

/** Space-separated `MM-DD` dates in KST, by year. */
const FULL_MOONS_BY_YEAR: Record<string, string> = fullMoons;

/** Each name covers the eighth of the month that is centred on its phase, so the last sixteenth is "new" again. */
function getPhaseName(phaseFraction: number): MoonPhaseName {
  return MOON_PHASE_NAMES[Math.round(phaseFraction * MOON_PHASE_NAMES.length)] ?? 'new';
}

/** Returns the mean phase of the moon at `instant`, and the lunar date of its KST day. */
export function getMoonInfo(instant: Date): MoonInfo {
  const date = getKstDate(instant);
  const monthCount = (instant.getTime() - REFERENCE_NEW_MOON_MS) / SYNODIC_MONTH_MS;
  const phaseFraction = monthCount - Math.floor(monthCount);
  return {
    date,
    phaseFraction,
    illumination: (1 - Math.cos(2 * Math.PI * phaseFraction)) / 2,
    phaseName: getPhaseName(phaseFraction),
    ...(getLunarDate(date) ?? MISSING_LUNAR_DATE),
  };
}

function getFullMoonDates(year: number): string[] {
  return FULL_MOONS_BY_YEAR[year]?.split(' ').map((monthAndDay) => `${year}-${monthAndDay}`) ?? [];
}

/** Returns the KST date of the first true full moon on or after the day of `instant`, or null outside 1900–2100. */
export function getNextFullMoonDate(instant: Date): string | null {
  const today = getKstDate(instant);
  const year = Number(today.slice(0, 4));
  if (!(year in FULL_MOONS_BY_YEAR)) return null;
  return [year, year + 1].flatMap(getFullMoonDates).find((date) => date >= today) ?? null;
}
