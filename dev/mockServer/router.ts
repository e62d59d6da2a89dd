import { addMilliseconds, SECOND_MS } from '@/domain/time';

import { airKoreaHandlers, airKoreaReplayHandlers } from './airkorea';
import { imageryHandlers, imageryReplayHandlers } from './imagery';
import { forecastHandlers, forecastReplayHandlers } from './kma/forecasts';
import { parseMockPath } from './mockUrl';
import { createGatewayError, createServiceError, createTextResponse } from './responses';
import type { ScenarioName } from './scenarios';
import type { MockRequest, MockResponse } from './types';
import { warningHandlers, warningReplayHandlers } from './warnings';

export interface RoutedRequest extends MockRequest {
  /** Null for an image, which does not pass through the gateway. */
  service: string | null;
  operation: string;
}

/** The result that closes the connection without a response. */
export const CLOSE_CONNECTION = 'closeConnection';

export type MockResult = MockResponse | typeof CLOSE_CONNECTION;

const IMAGES_OPERATION = 'images';
const MID_RANGE_SERVICE = '1360000/MidFcstInfoService';
const STATION_SERVICE = 'B552584/MsrstnInfoInqireSvc';
const SERVICES = [
  '1360000/VilageFcstInfoService_2.0',
  MID_RANGE_SERVICE,
  '1360000/WthrWrnInfoService',
  '1360000/SatlitImgInfoService',
  '1360000/RadarImgInfoService',
  'B552584/ArpltnInforInqireSvc',
  STATION_SERVICE,
];

const DELAYS_MS: Partial<Record<ScenarioName, number>> = { slow: 12 * SECOND_MS, delayed: 3 * SECOND_MS };

const handlers = new Map(
  Object.entries({ ...forecastHandlers, ...warningHandlers, ...airKoreaHandlers, ...imageryHandlers }),
);
const replayHandlers = new Map(
  Object.entries({
    ...forecastReplayHandlers,
    ...warningReplayHandlers,
    ...airKoreaReplayHandlers,
    ...imageryReplayHandlers,
  }),
);

/** Parses `<base>/<service>/<operation>?<query>` or `<base>/images/<file name>`. Returns null for any other URL. */
export function parseMockRequest(requestUrl: string): RoutedRequest | null {
  const url = new URL(requestUrl, 'http://localhost');
  const path = parseMockPath(url.pathname);
  if (!path) return null;

  const context = { scenario: path.scenario, now: addMilliseconds(Date.now(), path.clockOffsetMs) };
  const directory = path.segments.slice(0, -1).join('/');
  const name = path.segments.at(-1) ?? '';
  if (directory === IMAGES_OPERATION) {
    return { ...context, service: null, operation: IMAGES_OPERATION, params: { fileName: name } };
  }
  if (!SERVICES.includes(directory)) return null;
  return { ...context, service: directory, operation: name, params: Object.fromEntries(url.searchParams) };
}

function findGatewayRefusal({ service, params, scenario }: RoutedRequest): MockResponse | null {
  if (service === null) return null;
  if (!params.serviceKey) return createTextResponse(401, 'Unauthorized');
  if (scenario === 'quota') return createGatewayError(params, '22');
  const isDown = scenario === 'serviceDown' && [MID_RANGE_SERVICE, STATION_SERVICE].includes(service);
  return isDown || scenario === 'badKey' ? createGatewayError(params, '30') : null;
}

export function createNotFoundResponse(): MockResponse {
  return createTextResponse(404, 'API not found');
}

/** Applies the scenario's fault, if any, and otherwise calls the operation's handler. */
export async function routeMockRequest(request: RoutedRequest): Promise<MockResult> {
  const { service, operation, params, scenario } = request;
  if (scenario === 'offline') return CLOSE_CONNECTION;

  const delayMs = DELAYS_MS[scenario];
  // A pending delay must not keep the process alive after the server has closed.
  if (delayMs)
    await new Promise((resolve) => (setTimeout(resolve, delayMs) as unknown as NodeJS.Timeout).unref());

  const refusal = findGatewayRefusal(request);
  if (refusal) return refusal;

  const handler = (scenario === 'replay' ? replayHandlers : handlers).get(operation);
  if (handler) return handler(request);
  const hasNoRecording = service !== null && handlers.has(operation);
  return hasNoRecording ? createServiceError(params, '03') : createNotFoundResponse();
}
