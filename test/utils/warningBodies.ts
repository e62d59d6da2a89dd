import { parseWarningStatus } from '@/api/kma/warningStatus';
import type { Row } from '@/api/rowFields';
import type { WarningStatus } from '@/domain/warnings/warningStatus';

import type { OverrideHandler } from './mockServer';
import { createKmaResponse } from '../../dev/mockServer/responses';

const EMPTY_STATUS_ROW = { t6: 'o 없 음', t7: 'o 없음', tmEf: '202701131400', tmFc: 202701131400, tmSeq: 1 };

/** Creates a body of `getPwnStatus` in which `fields` replace those of a status without warnings. */
export function createWarningBody(fields: Row, dataType: 'JSON' | 'XML' = 'JSON'): string {
  return String(createKmaResponse({ dataType }, [{ ...EMPTY_STATUS_ROW, ...fields }]).body);
}

export function createWarningStatus(...warningLines: string[]): WarningStatus {
  return parseWarningStatus(createWarningBody({ t6: warningLines.join('\r\n') }));
}

/** Creates a handler of `getPwnStatus` that serves `fields` as `createWarningBody` does. */
export function respondWithWarnings(fields: Row): OverrideHandler {
  return ({ params }) => createKmaResponse(params, [{ ...EMPTY_STATUS_ROW, ...fields }]);
}
