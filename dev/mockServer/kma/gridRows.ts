import type { GridCell } from '@/domain/area';
import {
  addMilliseconds,
  DAY_MS,
  floorToKstInterval,
  formatKst,
  getKstDate,
  getKstHour,
  HOUR_MS,
} from '@/domain/time';

import { simulateExtremes, simulateWeather, type WeatherContext } from '../weatherModel';
import {
  type AmountFormat,
  type CategoryFields,
  formatObservationFields,
  formatShortFields,
  formatUltraShortFields,
  markFieldsMissing,
} from './gridValues';

export interface GridIssue extends WeatherContext {
  issueTime: Date;
  cell: GridCell;
}

interface ForecastRow {
  category: string;
  [fieldName: string]: string | number;
}

const ULTRA_SHORT_SLOT_HOURS = [1, 2, 3, 4, 5, 6];
const TMN_SLOT_HOUR = 6;
const TMX_SLOT_HOUR = 15;
const LAST_ISSUE_HOUR_WITH_TMN = 2;
const LAST_ISSUE_HOUR_WITH_TMX = 11;
const FIRST_EVENING_ISSUE_HOUR = 17;

/** In the scenario `missingValues`, the slots at these hours have no values. They include the one with TMN. */
const MISSING_SLOT_HOURS = [6, 18];

/** `baseTime` is always a whole hour, because KMA echoes the ultra-short forecast's HH30 as HH00. */
function createBaseFields({ issueTime, cell }: GridIssue): Record<string, string | number> {
  const baseDate = formatKst(issueTime, 'YYYYMMDD');
  return { baseDate, baseTime: formatKst(issueTime, 'HH00'), nx: cell.gridX, ny: cell.gridY };
}

function createSlotRows(issue: GridIssue, at: Date, fields: CategoryFields): ForecastRow[] {
  const isMissing = issue.scenario === 'missingValues' && MISSING_SLOT_HOURS.includes(getKstHour(at));
  const slotFields = {
    ...createBaseFields(issue),
    fcstDate: formatKst(at, 'YYYYMMDD'),
    fcstTime: formatKst(at, 'HHmm'),
  };
  return Object.entries(isMissing ? markFieldsMissing(fields) : fields).map(([category, fcstValue]) => ({
    ...slotFields,
    category,
    fcstValue,
  }));
}

function sortByCategory<T extends { category: string }>(rows: T[]): T[] {
  return rows.sort((first, second) => first.category.localeCompare(second.category));
}

export function createObservationRows(issue: GridIssue): object[] {
  const fields = formatObservationFields(simulateWeather(issue.issueTime, issue.cell, issue));
  const entries = Object.entries(issue.scenario === 'missingValues' ? markFieldsMissing(fields) : fields);
  return sortByCategory(
    entries.map(([category, obsrValue]) => ({ ...createBaseFields(issue), category, obsrValue })),
  );
}

export function createUltraShortRows(issue: GridIssue): object[] {
  const rows = ULTRA_SHORT_SLOT_HOURS.flatMap((hour) => {
    const at = addMilliseconds(floorToKstInterval(issue.issueTime, HOUR_MS), hour * HOUR_MS);
    return createSlotRows(issue, at, formatUltraShortFields(simulateWeather(at, issue.cell, issue)));
  });
  return sortByCategory(rows);
}

/** Lists an issue's slots: three days of text, a day of bare numbers in an evening issue, and a coded 3-hourly day. */
function listShortSlots(issueTime: Date): { at: Date; format: AmountFormat }[] {
  const issueHour = getKstHour(issueTime);
  const lastTextHour = 3 * 24; // Hours are counted from 00:00 of the issue date.
  const lastHourlyHour = issueHour >= FIRST_EVENING_ISSUE_HOUR ? lastTextHour + 24 : lastTextHour;
  const slots: { at: Date; format: AmountFormat }[] = [];
  for (let hour = issueHour + 1; hour <= lastHourlyHour + 24; hour += hour < lastHourlyHour ? 1 : 3) {
    const at = addMilliseconds(floorToKstInterval(issueTime, DAY_MS), hour * HOUR_MS);
    if (hour <= lastTextHour) slots.push({ at, format: 'text' });
    else slots.push({ at, format: hour <= lastHourlyHour ? 'number' : 'code' });
  }
  return slots;
}

function formatExtremeFields(issue: GridIssue, at: Date): CategoryFields {
  const isLaterDate = getKstDate(at) !== getKstDate(issue.issueTime);
  const issueHour = getKstHour(issue.issueTime);
  if (getKstHour(at) === TMN_SLOT_HOUR && (isLaterDate || issueHour <= LAST_ISSUE_HOUR_WITH_TMN)) {
    return { TMN: simulateExtremes(at, issue.cell, issue).minC.toFixed(1) };
  }
  if (getKstHour(at) === TMX_SLOT_HOUR && (isLaterDate || issueHour <= LAST_ISSUE_HOUR_WITH_TMX)) {
    return { TMX: simulateExtremes(at, issue.cell, issue).maxC.toFixed(1) };
  }
  return {};
}

export function createShortRows(issue: GridIssue): object[] {
  return listShortSlots(issue.issueTime).flatMap(({ at, format }) => {
    const fields = formatShortFields(simulateWeather(at, issue.cell, issue), format);
    return createSlotRows(issue, at, { ...fields, ...formatExtremeFields(issue, at) });
  });
}
