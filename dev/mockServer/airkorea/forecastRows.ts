import { getDustRegion } from '@/domain/air/dustForecast';
import { getGrade, type Particulate, PARTICULATES } from '@/domain/air/grades';
import { addDays, addMilliseconds, HOUR_MS, MINUTE_MS, parseKstDate } from '@/domain/time';

import { type AirContext, PM10_TO_PM25_RATIO, simulateRegionalPm25 } from './airModel';
import { BACKGROUND_NETWORK, getSyntheticStations } from './stations';

/** Newest first. */
const ISSUES = [
  { hour: 23, dayCount: 3 },
  { hour: 17, dayCount: 3 },
  { hour: 11, dayCount: 2 },
  { hour: 5, dayCount: 2 },
];
const ISSUE_DELAY_MS = 10 * MINUTE_MS;
const GRADE_LABELS = ['예보없음', '좋음', '보통', '나쁨', '매우나쁨'];

function formatRegionGrades(pollutant: Particulate, date: string, context: AirContext): string {
  const mainlandStations = getSyntheticStations().filter(({ network }) => network !== BACKGROUND_NETWORK);
  const areasByRegion = new Map(mainlandStations.map(({ area }) => [getDustRegion(area), area]));
  const noon = addMilliseconds(parseKstDate(date), 12 * HOUR_MS);
  const hasForecast = context.scenario !== 'missingValues' || pollutant === 'pm10';
  return [...areasByRegion]
    .map(([region, area]) => {
      const value =
        simulateRegionalPm25(noon, area, context) * (pollutant === 'pm10' ? PM10_TO_PM25_RATIO : 1);
      return `${region} : ${GRADE_LABELS[getGrade(pollutant, hasForecast ? value : null) ?? 0]}`;
    })
    .join(',');
}

/** Returns a row for each particulate and target date of the issues of `issueDate` that are published. */
export function createForecastRows(issueDate: string, context: AirContext): object[] {
  const elapsedMs = context.now.getTime() - parseKstDate(issueDate).getTime();
  return ISSUES.filter(({ hour }) => elapsedMs >= hour * HOUR_MS + ISSUE_DELAY_MS).flatMap(
    ({ hour, dayCount }) =>
      PARTICULATES.flatMap((pollutant) =>
        Array.from({ length: dayCount }, (_, dayIndex) => ({
          dataTime: `${issueDate} ${String(hour).padStart(2, '0')}시 발표`,
          informCode: pollutant.toUpperCase(),
          informData: addDays(issueDate, dayIndex),
          informGrade: formatRegionGrades(pollutant, addDays(issueDate, dayIndex), context),
          informOverall: '○ 개발용 모의 예보입니다.',
          informCause: '○ 개발용 모의 예보입니다.',
          actionKnack: null,
        })),
      ),
  );
}
