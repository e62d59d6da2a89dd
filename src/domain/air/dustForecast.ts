import * as v from 'valibot';

import type { Area } from '../area';
import { addMilliseconds, getEpochMs, getKstDate, HOUR_MS, type Instant } from '../time';
import { type Grade, GRADES, type Particulate, PARTICULATES } from './grades';
import { getAirProvince } from './provinces';
import { getReadingsExpiry, PUBLICATION_DELAY_MS } from './readings';
import { dateSchema, instantSchema } from '../timeSchemas';

/** The forecast of one particulate's daily average on one date. */
const dustForecastSchema = v.object({
  date: dateSchema,
  pollutant: v.picklist(PARTICULATES),
  issuedAt: instantSchema,
  gradesByRegion: v.record(v.string(), v.picklist(GRADES)),
});

export const dustForecastsSchema = v.array(dustForecastSchema);
export type DustForecast = v.InferOutput<typeof dustForecastSchema>;

// Issues are at 05, 11, 17 and 23 h.
const FIRST_ISSUE_OFFSET_MS = 5 * HOUR_MS;
const ISSUE_INTERVAL_MS = 6 * HOUR_MS;

/** The provinces that the forecast splits in two: `cities` are in `region`, and the others in `otherRegion`. */
const SPLIT_PROVINCES = new Map([
  [
    '경기',
    {
      region: '경기북부',
      otherRegion: '경기남부',
      cities: '가평군 고양시 구리시 김포시 남양주시 동두천시 양주시 연천군 의정부시 파주시 포천시',
    },
  ],
  [
    '강원',
    { region: '영동', otherRegion: '영서', cities: '강릉시 고성군 동해시 삼척시 속초시 양양군 태백시' },
  ],
  ['전남광주', { region: '광주', otherRegion: '전남', cities: '광산구 남구 동구 북구 서구' }],
]);

/** Returns the name that the dust forecast uses for the region of `area`. */
export function getDustRegion(area: Area): string {
  const province = getAirProvince(area);
  const split = SPLIT_PROVINCES.get(province);
  if (!split) return province;
  const [city = ''] = area.district.split(' ');
  return split.cities.split(' ').includes(city) ? split.region : split.otherRegion;
}

export function findForecastGrade(
  forecasts: DustForecast[],
  region: string,
  date: string,
  pollutant: Particulate,
): Grade | null {
  const forecast = forecasts.find(
    (candidate) => candidate.date === date && candidate.pollutant === pollutant,
  );
  return forecast?.gradesByRegion[region] ?? null;
}

/** Returns the date of the latest issue that is published at `now`. */
export function getLatestIssueDate(now: Instant): string {
  return getKstDate(addMilliseconds(now, -FIRST_ISSUE_OFFSET_MS - PUBLICATION_DELAY_MS));
}

export function getLatestIssueTime(forecasts: DustForecast[]): Date {
  return new Date(Math.max(0, ...forecasts.map(({ issuedAt }) => getEpochMs(issuedAt))));
}

export function getNextIssueDueTime(forecasts: DustForecast[]): Date {
  return addMilliseconds(getLatestIssueTime(forecasts), ISSUE_INTERVAL_MS + PUBLICATION_DELAY_MS);
}

/** An overdue issue is requested only once an hour, to save quota. */
export function getDustForecastExpiry(forecasts: DustForecast[], fetchedAt: Instant): Date {
  return new Date(Math.max(getNextIssueDueTime(forecasts).getTime(), getReadingsExpiry(fetchedAt).getTime()));
}
