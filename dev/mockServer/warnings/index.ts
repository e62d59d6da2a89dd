import { floorToKstInterval, formatKst, HOUR_MS } from '@/domain/time';

import { createRecordedResponse, listRecordings } from '../recordings';
import { createKmaResponse, createServiceError } from '../responses';
import type { HandlerTable, MockRequest, MockResponse } from '../types';
import { createBulletinTexts } from './bulletins';

const BULLETIN_INTERVAL_MS = 2 * HOUR_MS;
const TIMESTAMP_PATTERN = 'YYYYMMDDHHmm';

function serveWarningStatus({ params, now, scenario }: MockRequest): MockResponse {
  const timestamp = formatKst(floorToKstInterval(now, BULLETIN_INTERVAL_MS), TIMESTAMP_PATTERN);
  const texts = createBulletinTexts(scenario, now);
  return createKmaResponse(params, [
    { other: 'o 없음', ...texts, tmEf: timestamp, tmFc: Number(timestamp), tmSeq: 1 },
  ]);
}

/** Serves the last status that was recorded at or before `now`. Only this operation's rows have `tmEf`. */
function replayWarningStatus({ params, now }: MockRequest): MockResponse {
  const currentTimestamp = Number(formatKst(now, TIMESTAMP_PATTERN));
  const [recording] = listRecordings()
    .filter(({ rows: [row] }) => row?.tmEf !== undefined && Number(row.tmFc) <= currentTimestamp)
    .sort((first, second) => Number(second.rows[0]?.tmFc) - Number(first.rows[0]?.tmFc));
  return recording ? createRecordedResponse(recording) : createServiceError(params, '03');
}

export const warningHandlers: HandlerTable = { getPwnStatus: serveWarningStatus };

export const warningReplayHandlers: HandlerTable = { getPwnStatus: replayWarningStatus };
