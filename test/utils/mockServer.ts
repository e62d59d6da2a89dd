import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { serveMockUrl } from '../../dev/mockServer';
import { buildMockBaseUrl } from '../../dev/mockServer/mockUrl';
import { CLOSE_CONNECTION, type MockResult, routeMockRequest } from '../../dev/mockServer/router';
import type { ScenarioName } from '../../dev/mockServer/scenarios';
import type { MockRequest } from '../../dev/mockServer/types';

/**
 * Replaces an operation's handler and the scenario's fault. `getDefaultResult` returns what the server would
 * answer without the override, with `params` merged into the request's parameters.
 */
export type OverrideHandler = (
  request: MockRequest,
  getDefaultResult: (params?: MockRequest['params']) => Promise<MockResult>,
) => MockResult | Promise<MockResult>;

export const closeConnection: OverrideHandler = () => CLOSE_CONNECTION;

export const neverRespond: OverrideHandler = () => new Promise(() => {});

export interface MockServer {
  /** The API client's `baseUrl`. It stays the same when the scenario changes. */
  baseUrl: string;
  /** Every request so far, in order of arrival. */
  requests: { operation: string; params: MockRequest['params'] }[];
  setScenario(name: ScenarioName): void;
  setOverride(operation: string, handler: OverrideHandler | null): void;
  /** Stops the server and ends its open connections. */
  close(): Promise<void>;
}

/** Starts the mock server on a free loopback port. Its clock is the test's `Date.now()`. */
export async function startMockServer(): Promise<MockServer> {
  const requests: MockServer['requests'] = [];
  const overrides = new Map<string, OverrideHandler | null>();
  let scenario: ScenarioName = 'default';

  const server = createServer(({ url }, response) =>
    serveMockUrl(`${buildMockBaseUrl('', { scenario, clockOffsetMs: 0 })}${url}`, response, (request) => {
      requests.push({ operation: request.operation, params: request.params });
      const getDefaultResult = (params = {}): Promise<MockResult> =>
        routeMockRequest({ ...request, params: { ...request.params, ...params } });
      const override = overrides.get(request.operation);
      return override ? override(request, getDefaultResult) : getDefaultResult();
    }),
  );
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    setScenario: (name) => {
      scenario = name;
    },
    setOverride: (operation, handler) => {
      overrides.set(operation, handler);
    },
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
