import { type DustForecast, getLatestIssueDate } from '@/domain/air/dustForecast';
import type { Grade, Particulate } from '@/domain/air/grades';
import { addDays, type Instant } from '@/domain/time';

import type { ApiClient } from '../client';
import { parseEnvelope } from '../envelope';
import { ProviderError } from '../providerError';
import { readText, type Row } from '../rowFields';
import { readDataTime } from './fields';
import { fetchPage, POLLUTION_SERVICE } from './request';

const POLLUTANTS_BY_CODE = new Map<unknown, Particulate>([
  ['PM10', 'pm10'],
  ['PM25', 'pm25'],
]);

const GRADES_BY_LABEL = new Map<unknown, Grade>([
  ['좋음', 1],
  ['보통', 2],
  ['나쁨', 3],
  ['매우나쁨', 4],
]);

const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const REGION_GRADE_PATTERN = /([가-힣]+):([가-힣]+)/g;

/** Reads `서울 : 보통,제주 : 좋음`, and omits a region whose label is not a grade, such as `예보없음`. */
function readRegionGrades(field: unknown): [string, Grade][] {
  const text = (readText(field) ?? '').replace(/\s/g, '');
  return [...text.matchAll(REGION_GRADE_PATTERN)].flatMap(([, region, label]): [string, Grade][] => {
    const grade = GRADES_BY_LABEL.get(label);
    return region && grade ? [[region, grade]] : [];
  });
}

function readDustForecast(row: Row): DustForecast | null {
  const date = readText(row.informData) ?? '';
  const pollutant = POLLUTANTS_BY_CODE.get(row.informCode);
  const issuedAt = readDataTime(row);
  const regionGrades = readRegionGrades(row.informGrade);
  if (!DATE_PATTERN.test(date) || !pollutant || !issuedAt || regionGrades.length === 0) return null;
  return { date, pollutant, issuedAt, gradesByRegion: Object.fromEntries(regionGrades) };
}

/** Returns the newest issue for each particulate and date. */
export function parseDustForecast(body: string): DustForecast[] {
  const newestForecasts = new Map<string, DustForecast>();
  for (const forecast of parseEnvelope(body).rows.map(readDustForecast)) {
    if (!forecast) continue;
    const key = `${forecast.pollutant}/${forecast.date}`;
    if (forecast.issuedAt > (newestForecasts.get(key)?.issuedAt ?? '')) newestForecasts.set(key, forecast);
  }
  return [...newestForecasts.values()];
}

/** Requests the latest issue date, and the date before it when that has no forecast yet. */
export async function fetchDustForecast(client: ApiClient, now: Instant): Promise<DustForecast[]> {
  const issueDate = getLatestIssueDate(now);
  for (const searchDate of [issueDate, addDays(issueDate, -1)]) {
    const request = {
      service: POLLUTION_SERVICE,
      operation: 'getMinuDustFrcstDspth',
      params: { searchDate },
    };
    const forecasts = await fetchPage(client, request, parseDustForecast);
    if (forecasts.length > 0) return forecasts;
  }
  throw new ProviderError('noData', `No dust forecast was issued on ${issueDate} or the day before.`);
}
