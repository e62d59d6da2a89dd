import type { IncomingMessage, ServerResponse } from 'node:http';

import { createTextResponse } from './responses';
import {
  CLOSE_CONNECTION,
  createNotFoundResponse,
  type MockResult,
  parseMockRequest,
  type RoutedRequest,
  routeMockRequest,
} from './router';

type Route = (request: RoutedRequest) => MockResult | Promise<MockResult>;

async function getResult(requestUrl: string, route: Route): Promise<MockResult> {
  try {
    const request = parseMockRequest(requestUrl);
    return request ? await route(request) : createNotFoundResponse();
  } catch (error) {
    console.error('The mock server failed to handle a request:', error);
    return createTextResponse(500, 'Unexpected errors');
  }
}

/** Answers the request for `requestUrl` with the result of `route`. */
export async function serveMockUrl(
  requestUrl: string,
  response: ServerResponse,
  route: Route,
): Promise<void> {
  const result = await getResult(requestUrl, route);
  if (result === CLOSE_CONNECTION) {
    response.destroy();
    return;
  }
  response.writeHead(result.status, {
    'Content-Type': result.contentType,
    'Cache-Control': 'no-store',
    'Access-Control-Allow-Origin': '*',
  });
  response.end(result.body);
}

/** The node:http listener for URLs under `MOCK_PATH_PREFIX`. */
export function handleMockRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
  return serveMockUrl(request.url ?? '', response, routeMockRequest);
}
