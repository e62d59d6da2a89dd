import table from '@/data/lunarYears.json';

import { DAY_MS } from './time';

export interface LunarDate {
  lunarYear: number;
  lunarMonth: number;
  lunarDay: number;
  isLeapMonth: boolean;
}

const FIRST_DATE = '1900-01-01';
const LAST_DATE = '2100-12-31';

/** Converts a `YYYY-MM-DD` date to the Korean lunisolar calendar. Returns null outside 1900–2100. */
export function getLunarDate(date: string): LunarDate | null {
  if (date < FIRST_DATE || date > LAST_DATE) return null;
  const year = table.find(({ endDate }) => date <= endDate);
  if (!year) return null;

  let dayIndex = (Date.parse(date) - Date.parse(year.startDate)) / DAY_MS;
  for (const [monthIndex, dayCount] of year.monthLengths.entries()) {
    if (dayIndex < dayCount) {
      // A leap month repeats the number of the month before it.
      const isFromLeapMonth = year.leapMonth !== null && monthIndex >= year.leapMonth;
      return {
        lunarYear: year.year,
        lunarMonth: isFromLeapMonth ? monthIndex : monthIndex + 1,
        lunarDay: dayIndex + 1,
        isLeapMonth: monthIndex === year.leapMonth,
      };
    }
    dayIndex -= dayCount;
  }
  return null;
}
