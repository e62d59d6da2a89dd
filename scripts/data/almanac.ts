import {
  findMoonPhases,
  findSolarTerms,
  FIRST_YEAR,
  getLocalDate,
  getRange,
  KST_OFFSET_HOURS,
  LAST_YEAR,
} from './astronomy';

const FULL_MOON_PHASE_DEG = 180;

export function buildFullMoons(): object {
  const dates = findMoonPhases(FULL_MOON_PHASE_DEG, FIRST_YEAR - 1, LAST_YEAR).map((time) =>
    getLocalDate(time, KST_OFFSET_HOURS),
  );
  return Object.fromEntries(
    getRange(FIRST_YEAR, LAST_YEAR).map((year) => {
      const monthsAndDays = dates
        .filter((date) => date.startsWith(String(year)))
        .map((date) => date.slice(5));
      return [year, monthsAndDays.join(' ')];
    }),
  );
}

export function buildSolarTermDays(): object {
  return Object.fromEntries(
    getRange(FIRST_YEAR, LAST_YEAR).map((year) => [
      year,
      findSolarTerms(year).map((time) => Number(getLocalDate(time, KST_OFFSET_HOURS).slice(8))),
    ]),
  );
}
