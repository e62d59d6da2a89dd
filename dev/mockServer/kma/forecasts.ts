import { addDays, DAY_MS, getKstDate, HOUR_MS, MINUTE_MS, parseCompactTimestamp } from '@/domain/time';

import { createKmaResponse, createServiceError } from '../responses';
import type { HandlerTable, OperationHandler } from '../types';
import { createGridReplayHandler, createMidReplayHandler } from './forecastReplay';
import { createObservationRows, createShortRows, createUltraShortRows, type GridIssue } from './gridRows';
import { createMidLandRow, createMidTemperatureRow, type MidIssue } from './midRows';

// The schedules are stated here and not taken from src/domain, so that tests compare two implementations.
interface GridOperation {
  baseTimePattern: RegExp;
  publicationDelayMs: number;
  isTooOld: (issueTime: Date, now: Date) => boolean;
  createRows: (issue: GridIssue) => object[];
}

const PUBLICATION_DELAY_MS = 10 * MINUTE_MS;
const MID_NO_DATA_AGE_MS = 30 * HOUR_MS;
const MID_OUT_OF_RANGE_AGE_MS = 2 * DAY_MS;
const LAST_MID_MORNING_ISSUE = '202611260600';

function getAgeMs(issueTime: Date, now: Date): number {
  return now.getTime() - issueTime.getTime();
}

function isOverOneDayOld(issueTime: Date, now: Date): boolean {
  return getAgeMs(issueTime, now) > DAY_MS;
}

function createGridHandler(operation: GridOperation): OperationHandler {
  return ({ params, now, scenario }) => {
    const { base_date: baseDate, base_time: baseTime = '', nx, ny } = params;
    const issueTime = parseCompactTimestamp(`${baseDate}${baseTime}`);
    if (!issueTime || !operation.baseTimePattern.test(baseTime) || !nx || !ny)
      return createServiceError(params, '03');

    const cell = { gridX: Number(nx), gridY: Number(ny) };
    const isInGrid = cell.gridX >= 1 && cell.gridX <= 149 && cell.gridY >= 1 && cell.gridY <= 253;
    if (!isInGrid || operation.isTooOld(issueTime, now)) return createServiceError(params, '10');
    if (getAgeMs(issueTime, now) < operation.publicationDelayMs) return createServiceError(params, '03');
    return createKmaResponse(params, operation.createRows({ issueTime, cell, now, scenario }));
  };
}

function createMidHandler(createRow: (issue: MidIssue) => object | null): OperationHandler {
  return ({ params, now, scenario }) => {
    const { tmFc = '', regId: regionId = '' } = params;
    const issueTime = parseCompactTimestamp(tmFc);
    const isScheduled = tmFc.endsWith('1800') || (tmFc.endsWith('0600') && tmFc <= LAST_MID_MORNING_ISSUE);
    if (!issueTime || !isScheduled) return createServiceError(params, '03');

    const ageMs = getAgeMs(issueTime, now);
    if (ageMs >= MID_OUT_OF_RANGE_AGE_MS) return createServiceError(params, '99');
    const isServed = ageMs >= PUBLICATION_DELAY_MS && ageMs < MID_NO_DATA_AGE_MS;
    const row = isServed && createRow({ issueTime, regionId, now, scenario });
    return row ? createKmaResponse(params, [row]) : createServiceError(params, '03');
  };
}

export const forecastHandlers: HandlerTable = {
  getUltraSrtNcst: createGridHandler({
    baseTimePattern: /^\d\d00$/,
    publicationDelayMs: PUBLICATION_DELAY_MS,
    isTooOld: isOverOneDayOld,
    createRows: createObservationRows,
  }),
  getUltraSrtFcst: createGridHandler({
    baseTimePattern: /^\d\d30$/,
    publicationDelayMs: 15 * MINUTE_MS,
    isTooOld: isOverOneDayOld,
    createRows: createUltraShortRows,
  }),
  getVilageFcst: createGridHandler({
    baseTimePattern: /^(02|05|08|11|14|17|20|23)00$/,
    publicationDelayMs: PUBLICATION_DELAY_MS,
    isTooOld: (issueTime, now) => getKstDate(issueTime) <= addDays(getKstDate(now), -3),
    createRows: createShortRows,
  }),
  getMidLandFcst: createMidHandler(createMidLandRow),
  getMidTa: createMidHandler(createMidTemperatureRow),
};

export const forecastReplayHandlers: HandlerTable = {
  getUltraSrtNcst: createGridReplayHandler((row) => 'obsrValue' in row),
  getUltraSrtFcst: createGridReplayHandler((row) => row.category === 'LGT'),
  getVilageFcst: createGridReplayHandler((row) => row.category === 'TMP'),
  getMidLandFcst: createMidReplayHandler('wf10'),
  getMidTa: createMidReplayHandler('taMax10'),
};
