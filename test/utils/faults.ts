import type { ProviderErrorKind } from '@/api/providerError';

import { closeConnection, neverRespond, type OverrideHandler } from './mockServer';
import {
  createKmaResponse,
  createLegacyGatewayError,
  createServiceError,
  createTextResponse,
} from '../../dev/mockServer/responses';
import type { MockResponse } from '../../dev/mockServer/types';

export interface Fault {
  name: string;
  kind: ProviderErrorKind;
  handler: OverrideHandler;
}

const truncateBody: OverrideHandler = async (_, getDefaultResult) =>
  createTextResponse(200, String(((await getDefaultResult()) as MockResponse).body).slice(0, -40));

/** The ways in which any provider operation can fail. */
export const FAULTS: Fault[] = [
  { name: 'a timeout', kind: 'timeout', handler: neverRespond },
  { name: 'a closed connection', kind: 'network', handler: closeConnection },
  { name: 'status 503', kind: 'unavailable', handler: () => createTextResponse(503, '') },
  {
    name: 'HTML with status 200',
    kind: 'malformed',
    handler: () => createTextResponse(200, '<html><body>점검 중</body></html>'),
  },
  { name: 'a truncated body', kind: 'malformed', handler: truncateBody },
  { name: 'the daily quota', kind: 'quota', handler: () => createLegacyGatewayError('22') },
  { name: 'a bad key', kind: 'serviceKey', handler: () => createLegacyGatewayError('30') },
  { name: 'no data', kind: 'noData', handler: ({ params }) => createServiceError(params, '03') },
  {
    name: 'a row without fields',
    kind: 'malformed',
    handler: ({ params }) => createKmaResponse(params, [{}]),
  },
];
