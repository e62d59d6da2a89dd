import { type AstroTime, MakeTime, SearchMoonPhase, SearchSunLongitude } from 'astronomy-engine';

export const FIRST_YEAR = 1900;
export const LAST_YEAR = 2100;
export const KST_OFFSET_HOURS = 9;

const HOURS_PER_DAY = 24;
const SOLAR_TERM_COUNT = 24;
const FIRST_SOLAR_TERM_LONGITUDE = 285;
const SEARCH_LIMIT_DAYS = 40;

/** Returns the integers from `first` to `last`, inclusive. */
export function getRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Returns the `YYYY-MM-DD` date of `time` in the zone that is `offsetHours` ahead of UTC. */
export function getLocalDate(time: AstroTime, offsetHours: number): string {
  return time
    .AddDays(offsetHours / HOURS_PER_DAY)
    .date.toISOString()
    .slice(0, 10);
}

/** Returns each time from the start of `firstYear` to the end of `lastYear` (UTC) at which the moon has `phaseDeg`. */
export function findMoonPhases(phaseDeg: number, firstYear: number, lastYear: number): AstroTime[] {
  const times: AstroTime[] = [];
  let time = SearchMoonPhase(phaseDeg, MakeTime(new Date(Date.UTC(firstYear, 0))), SEARCH_LIMIT_DAYS);
  while (time && time.date.getUTCFullYear() <= lastYear) {
    times.push(time);
    time = SearchMoonPhase(phaseDeg, time.AddDays(1), SEARCH_LIMIT_DAYS);
  }
  return times;
}

/** Returns the 24 solar terms of `year`, from 소한 to 동지. Those at odd indexes are the principal terms. */
export function findSolarTerms(year: number): AstroTime[] {
  return getRange(0, SOLAR_TERM_COUNT - 1).map((index) => {
    const longitude = (FIRST_SOLAR_TERM_LONGITUDE + (index * 360) / SOLAR_TERM_COUNT) % 360;
    const monthStart = new Date(Date.UTC(year, Math.floor(index / 2)));
    const time = SearchSunLongitude(longitude, monthStart, SEARCH_LIMIT_DAYS);
    if (!time) throw new Error(`The sun does not reach longitude ${longitude} in year ${year}.`);
    return time;
  });
}
