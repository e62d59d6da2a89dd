import type { ApiClient } from '@/api/client';
import { getFirstRow, parseEnvelope } from '@/api/envelope';
import { ProviderError } from '@/api/providerError';
import { readText } from '@/api/rowFields';
import { parseCompactTimestamp } from '@/domain/time';
import type { WarningStatus } from '@/domain/warnings/warningStatus';

import { createKmaRequest } from './request';
import { parsePreliminaryText, parseWarningText } from './warningText';

const WARNING_SERVICE = '1360000/WthrWrnInfoService';

function readTimestamp(field: unknown): string | null {
  return parseCompactTimestamp(readText(field) ?? '')?.toISOString() ?? null;
}

/** Parses a body of `getPwnStatus`. An unreadable `t6` throws, because it must not pass for "no warning". */
export function parseWarningStatus(body: string): WarningStatus {
  const row = getFirstRow(parseEnvelope(body).rows);
  const warnings = parseWarningText(readText(row.t6) ?? '');
  if (!warnings) throw new ProviderError('malformed', 't6 is missing or is not a list of warnings.');
  return {
    issuedAt: readTimestamp(row.tmFc),
    effectiveAt: readTimestamp(row.tmEf),
    warnings,
    preliminaryWarnings: parsePreliminaryText(readText(row.t7) ?? ''),
  };
}

/** Fetches the warnings of the whole country in one request. */
export function fetchWarningStatus(client: ApiClient): Promise<WarningStatus> {
  const request = createKmaRequest(WARNING_SERVICE, 'getPwnStatus', { numOfRows: 1 });
  return client.request(request, parseWarningStatus);
}
