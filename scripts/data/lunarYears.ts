import { type AstroTime, MakeTime } from 'astronomy-engine';

import {
  findMoonPhases,
  findSolarTerms,
  FIRST_YEAR,
  getLocalDate,
  getRange,
  KST_OFFSET_HOURS,
  LAST_YEAR,
} from './astronomy';

interface Lunation {
  startDate: string;
  endDate: string;
  dayCount: number;
}

interface LunarMonth extends Lunation {
  year: number;
  month: number;
  isLeap: boolean;
}

const NEW_MOON_PHASE_DEG = 0;
const MONTHS_PER_YEAR = 12;
const SOLSTICE_MONTH = 11;

/** Korea's calendar followed Beijing time until 1911. */
const FIRST_KST_YEAR = 1912;
const BEIJING_OFFSET_HOURS = 8;

function getCalendarDate(time: AstroTime): string {
  return getLocalDate(
    time,
    time.date.getUTCFullYear() < FIRST_KST_YEAR ? BEIJING_OFFSET_HOURS : KST_OFFSET_HOURS,
  );
}

/** A lunation runs from the date of a new moon to the day before the next. */
function findLunations(firstYear: number, lastYear: number): Lunation[] {
  const starts = findMoonPhases(NEW_MOON_PHASE_DEG, firstYear, lastYear).map((time) =>
    MakeTime(new Date(getCalendarDate(time))),
  );
  return starts.flatMap((start, index) => {
    const nextStart = starts[index + 1];
    if (!nextStart) return [];
    return {
      startDate: getLocalDate(start, 0),
      endDate: getLocalDate(nextStart.AddDays(-1), 0),
      dayCount: nextStart.ut - start.ut,
    };
  });
}

function findPrincipalTermDates(year: number): string[] {
  return findSolarTerms(year)
    .filter((_, index) => index % 2 === 1)
    .map(getCalendarDate);
}

function containsDate({ startDate, endDate }: Lunation, date: string): boolean {
  return startDate <= date && date <= endDate;
}

/**
 * Numbers the lunations from the one with the winter solstice before `year`, which is month 11, up to the next such
 * lunation. When there are 13, the first without a principal term is a leap month.
 */
function numberMonths(year: number, lunations: Lunation[]): LunarMonth[] {
  const termDates = [...findPrincipalTermDates(year - 1).slice(-1), ...findPrincipalTermDates(year)];
  const findLunationIndex = (date = '') => lunations.findIndex((lunation) => containsDate(lunation, date));
  const cycle = lunations.slice(findLunationIndex(termDates[0]), findLunationIndex(termDates.at(-1)));
  const leapIndex =
    cycle.length > MONTHS_PER_YEAR
      ? cycle.findIndex((lunation) => !termDates.some((date) => containsDate(lunation, date)))
      : Infinity;

  return cycle.map((lunation, index) => {
    const monthCount = SOLSTICE_MONTH + (index >= leapIndex ? index - 1 : index);
    const isAfterNewYear = monthCount > MONTHS_PER_YEAR;
    return {
      ...lunation,
      year: isAfterNewYear ? year : year - 1,
      month: isAfterNewYear ? monthCount - MONTHS_PER_YEAR : monthCount,
      isLeap: index === leapIndex,
    };
  });
}

/** The table starts a year early, because January 1900 is in lunar year 1899. */
export function buildLunarYears(): object {
  const lunations = findLunations(FIRST_YEAR - 2, LAST_YEAR + 2);
  const allMonths = getRange(FIRST_YEAR - 1, LAST_YEAR + 1).flatMap((year) => numberMonths(year, lunations));
  return getRange(FIRST_YEAR - 1, LAST_YEAR).map((year) => {
    const months = allMonths.filter((month) => month.year === year);
    return {
      year,
      startDate: months[0]?.startDate,
      endDate: months.at(-1)?.endDate,
      leapMonth: months.find(({ isLeap }) => isLeap)?.month ?? null,
      monthLengths: months.map(({ dayCount }) => dayCount),
    };
  });
}
