import KoreanLunarCalendar from 'korean-lunar-calendar';

import { getLunarDate } from './lunarCalendar';
import { addDays } from './time';

function formatLunarDate(date: string): string | null {
  const lunarDate = getLunarDate(date);
  return (
    lunarDate &&
    [lunarDate.lunarYear, lunarDate.lunarMonth, lunarDate.lunarDay, lunarDate.isLeapMonth].join(' ')
  );
}

function getDates(firstDate: string, lastDate: string): string[] {
  const dates: string[] = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) dates.push(date);
  return dates;
}

describe('getLunarDate', () => {
  test('equals korean-lunar-calendar on every day from 1900 to 2050', () => {
    const calendar = new KoreanLunarCalendar();
    const dates = getDates('1900-01-01', '2050-12-31');

    const mismatchedDates = dates.filter((date) => {
      calendar.setSolarDate(Number(date.slice(0, 4)), Number(date.slice(5, 7)), Number(date.slice(8)));
      const { year, month, day, intercalation } = calendar.getLunarCalendar();
      return formatLunarDate(date) !== [year, month, day, intercalation].join(' ');
    });

    expect(dates).toHaveLength(55_152);
    expect(mismatchedDates).toEqual([]);
  });

  test('covers every day from 2051 to 2100', () => {
    expect(getDates('2051-01-01', '2100-12-31').filter((date) => getLunarDate(date) === null)).toEqual([]);
  });

  test.each([
    ['2023-05-27', 4, 8],
    ['2027-02-06', 12, 30],
    ['2027-02-07', 1, 1],
    ['2028-01-27', 1, 1],
  ])('follows Korea on %s, when the Chinese calendar is a day ahead', (date, lunarMonth, lunarDay) => {
    expect(getLunarDate(date)).toMatchObject({ lunarMonth, lunarDay });
  });

  test.each([
    ['2028-06-23', 5],
    ['2033-12-22', 11],
  ])('flags the leap month that starts on %s', (date, lunarMonth) => {
    expect(getLunarDate(date)).toMatchObject({ lunarMonth, lunarDay: 1, isLeapMonth: true });
  });

  test.each(['1899-12-31', '2101-01-01'])('returns null on %s', (date) => {
    expect(getLunarDate(date)).toBeNull();
  });
});
