import type { Row } from '@/api/rowFields';
import { addDays, getKstDate } from '@/domain/time';

import { createRecordedResponse, listRecordings } from '../recordings';
import { createServiceError } from '../responses';
import type { HandlerTable, MockRequest, OperationHandler } from '../types';

/** Serves the longest recording that has a row for which `isMatch` is true, or result code 03 when there is none. */
function createReplayHandler(isMatch: (row: Row, request: MockRequest) => boolean): OperationHandler {
  return (request) => {
    const [recording] = listRecordings()
      .filter(({ rows }) => rows.some((row) => isMatch(row, request)))
      .sort((first, second) => second.rows.length - first.rows.length);
    return recording ? createRecordedResponse(recording) : createServiceError(request.params, '03');
  };
}

function hasDate(row: Row, date: string | undefined): boolean {
  return date !== undefined && String(row.dataTime).startsWith(date);
}

function isFromLastTwoDates(row: Row, now: Date): boolean {
  return hasDate(row, getKstDate(now)) || hasDate(row, addDays(getKstDate(now), -1));
}

export const airKoreaReplayHandlers: HandlerTable = {
  getCtprvnRltmMesureDnsty: createReplayHandler(
    (row, { now }) => 'sidoName' in row && isFromLastTwoDates(row, now),
  ),
  getMsrstnList: createReplayHandler((row) => 'dmX' in row),
  // A history does not name its station, so it serves for any.
  getMsrstnAcctoRltmMesureDnsty: createReplayHandler(
    (row, { now }) => 'pm10Value' in row && !('sidoName' in row) && isFromLastTwoDates(row, now),
  ),
  getMinuDustFrcstDspth: createReplayHandler(
    (row, { params }) => 'informCode' in row && hasDate(row, params.searchDate),
  ),
};
