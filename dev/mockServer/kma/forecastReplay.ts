import type { Row } from '@/api/rowFields';

import { createRecordedResponse, listRecordings, type Recording } from '../recordings';
import { createServiceError } from '../responses';
import type { MockRequest, OperationHandler } from '../types';

type Params = MockRequest['params'];

/** A reduced or truncated recording cannot stand for a request that expects more rows than it has. */
function fillsRequestedPage({ rows, totalCount }: Recording, params: Params): boolean {
  return (
    Number(params.pageNo ?? 1) === 1 && rows.length >= Math.min(Number(params.numOfRows ?? 0), totalCount)
  );
}

/** Serves the longest matching recording whole, even for a smaller page, or result code 03 when there is none. */
function createReplayHandler(isMatch: (recording: Recording, params: Params) => boolean): OperationHandler {
  return ({ params }) => {
    const [recording] = listRecordings()
      .filter((candidate) => isMatch(candidate, params) && fillsRequestedPage(candidate, params))
      .sort((first, second) => second.rows.length - first.rows.length);
    return recording ? createRecordedResponse(recording) : createServiceError(params, '03');
  };
}

/** Compares only the hour of the issue time, because KMA echoes the ultra-short forecast's HH30 as HH00. */
function isSameIssueAndCell(row: Row, params: Params): boolean {
  return (
    row.baseDate === params.base_date &&
    String(row.baseTime).slice(0, 2) === params.base_time?.slice(0, 2) &&
    String(row.nx) === params.nx &&
    String(row.ny) === params.ny
  );
}

/** `isOperationRow` matches a row that only this operation returns. */
export function createGridReplayHandler(isOperationRow: (row: Row) => boolean): OperationHandler {
  return createReplayHandler(({ rows }, params) =>
    rows.some((row) => isOperationRow(row) && isSameIssueAndCell(row, params)),
  );
}

/**
 * `fieldName` is a field that only this operation returns. A mid-range body does not state its issue time,
 * so the file name must, as `YYYYMMDD-HHmm`.
 */
export function createMidReplayHandler(fieldName: string): OperationHandler {
  return createReplayHandler(
    ({ rows, fileName }, params) =>
      /(\d{8})-(\d{4})/.exec(fileName)?.slice(1).join('') === params.tmFc &&
      rows.some((row) => fieldName in row && row.regId === params.regId),
  );
}
