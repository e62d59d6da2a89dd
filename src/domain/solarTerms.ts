import solarTermDays from '@/data/solarTermDays.json';

/** The 24 solar terms (절기) in calendar order. Every month has two. */
export const SOLAR_TERMS = [
  'sohan',
  'daehan',
  'ipchun',
  'usu',
  'gyeongchip',
  'chunbun',
  'cheongmyeong',
  'gogu',
  'ipha',
  'soman',
  'mangjong',
  'haji',
  'soseo',
  'daeseo',
  'ipchu',
  'cheoseo',
  'baengno',
  'chubun',
  'hallo',
  'sanggang',
  'ipdong',
  'soseol',
  'daeseol',
  'dongji',
] as const;

export type SolarTerm = (typeof SOLAR_TERMS)[number];

const TERMS_PER_MONTH = 2;

/** The day of the month of each of `SOLAR_TERMS` in KST, by year. */
const TERM_DAYS_BY_YEAR: Record<string, number[]> = solarTermDays;

/** Returns the solar term that begins on a KST `YYYY-MM-DD` date, or null on other days and outside 1900–2100. */
export function getSolarTerm(date: string): SolarTerm | null {
  const [year, month, day] = date.split('-').map(Number);
  const termDays = TERM_DAYS_BY_YEAR[String(year)];
  const isOnDate = (index: number) =>
    Math.floor(index / TERMS_PER_MONTH) + 1 === month && termDays?.[index] === day;
  return SOLAR_TERMS.find((_, index) => isOnDate(index)) ?? null;
}
