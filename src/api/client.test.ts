import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { inspect } from 'node:util';

import { type ApiClient, createApiClient, MAX_RESPONSE_BYTES, REQUEST_TIMEOUT_MS } from './client';
import { parseEnvelope } from './envelope';
import {
  createGatewayError,
  createLegacyGatewayError,
  createTextResponse,
} from '../../dev/mockServer/responses';
import type { MockResponse } from '../../dev/mockServer/types';
import { closeConnection, neverRespond } from '../../test/utils/mockServer';
import {
  createKmaBody,
  matchErrorKind,
  parseKst,
  setClock,
  setUpProvider,
} from '../../test/utils/providerTesting';

const SERVICE = '1360000/MidFcstInfoService';
const OPERATION = 'getMidTa';
const SUCCESS = createTextResponse(200, createKmaBody([{ id: 'a' }]));

const provider = setUpProvider();

function respondWith(response: MockResponse): void {
  provider.server.setOverride(OPERATION, () => response);
}

function sendRequest(client: ApiClient = provider.client, params = {}): Promise<unknown> {
  return client.request({ service: SERVICE, operation: OPERATION, params }, parseEnvelope);
}

function createClient(options: object): ApiClient {
  return createApiClient({ baseUrl: provider.server.baseUrl, serviceKey: 'test-key', ...options });
}

describe('the request', () => {
  beforeEach(() => respondWith(SUCCESS));

  test('resolves with the parsed body', async () => {
    await expect(sendRequest()).resolves.toEqual({ rows: [{ id: 'a' }], totalCount: 1 });
  });

  test.each(['ab%2Bcd%2F%3D', 'ab+cd/=', ' ab+cd/=\n'])(
    'encodes the key %j exactly once',
    async (serviceKey) => {
      await sendRequest(createClient({ serviceKey }));
      expect(provider.server.requests[0].params.serviceKey).toBe('ab+cd/=');
    },
  );

  test('keeps reserved characters in a parameter as text', async () => {
    const stationName = '중구 &serviceKey=x#?+%41';
    await sendRequest(provider.client, { stationName });
    expect(provider.server.requests[0].params).toEqual({ stationName, serviceKey: 'test-key' });
  });

  test.each([null, ' '])('is not sent with the key %j', async (serviceKey) => {
    await expect(sendRequest(createClient({ serviceKey }))).rejects.toThrow(matchErrorKind('serviceKey'));
    expect(provider.server.requests).toEqual([]);
  });
});

describe('a failure', () => {
  test.each([
    ['an XML quota refusal with status 200', createLegacyGatewayError('22'), 'quota'],
    ['an XML key refusal with status 200', createLegacyGatewayError('30'), 'serviceKey'],
    ['a JSON key refusal with status 403', createGatewayError({ dataType: 'JSON' }, '30'), 'serviceKey'],
    ['a per-second limit with status 429', createGatewayError({}, '23'), 'unavailable'],
    [
      'a plain-text rate limit with status 429',
      createTextResponse(429, 'API rate limit exceeded'),
      'unavailable',
    ],
    ['an empty 429', createTextResponse(429, ''), 'quota'],
    ['an empty 401', createTextResponse(401, ''), 'serviceKey'],
    ['an empty 404', createTextResponse(404, ''), 'rejected'],
    ['HTML with status 502', createTextResponse(502, '<html></html>'), 'unavailable'],
    ['HTML with status 200', createTextResponse(200, '<html></html>'), 'malformed'],
  ])('by %s is classified and not retried', async (_, response, kind) => {
    respondWith(response);
    await expect(sendRequest()).rejects.toThrow(matchErrorKind(kind));
    expect(provider.server.requests).toHaveLength(1);
  });

  test('by a closed connection is a network error', async () => {
    provider.server.setOverride(OPERATION, closeConnection);
    await expect(sendRequest()).rejects.toThrow(matchErrorKind('network'));
  });

  test('by a body over the limit in bytes, though not in characters, is oversized', async () => {
    respondWith(createTextResponse(200, createKmaBody([{ id: '가'.repeat(MAX_RESPONSE_BYTES / 2) }])));
    await expect(sendRequest()).rejects.toThrow(matchErrorKind('oversized'));
  });

  test('inside parseBody is a malformed response', async () => {
    respondWith(createTextResponse(200, '{'));
    const result = provider.client.request(
      { service: SERVICE, operation: OPERATION, params: {} },
      JSON.parse,
    );
    await expect(result).rejects.toThrow(matchErrorKind('malformed'));
  });

  test.each([
    ['a closed connection', closeConnection],
    ['a body that echoes the key', () => createTextResponse(401, 'Unauthorized: test-key')],
  ])('by %s holds neither the key nor the URL', async (_, handler) => {
    provider.server.setOverride(OPERATION, handler);
    const error = await sendRequest().catch((reason) => reason);
    expect(inspect(error, { showHidden: true, depth: null })).not.toMatch(/test-key|127\.0\.0\.1/);
  });
});

describe('the timeout', () => {
  beforeEach(() => jest.useFakeTimers());

  test('ends a request that gets no response', async () => {
    provider.server.setOverride(OPERATION, (...args) => {
      jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
      return neverRespond(...args);
    });
    await expect(sendRequest()).rejects.toThrow(matchErrorKind('timeout'));
  });

  test('allows a response just before the limit', async () => {
    provider.server.setOverride(OPERATION, () => {
      jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
      return SUCCESS;
    });
    await expect(sendRequest()).resolves.toBeDefined();
  });

  test('ends a response whose body keeps arriving', async () => {
    const writeEndlessBody: RequestListener = (request, response) => {
      response.write(' ', () => {
        jest.advanceTimersByTime(REQUEST_TIMEOUT_MS / 10);
        if (!response.destroyed && jest.getTimerCount() > 0) writeEndlessBody(request, response);
      });
    };
    const server = createServer(writeEndlessBody);
    await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
    const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    const result = sendRequest(createClient({ baseUrl })).finally(() => server.close().closeAllConnections());
    await expect(result).rejects.toThrow(matchErrorKind('timeout'));
  });
});

describe('a daily-quota refusal', () => {
  async function exhaustQuota(client = provider.client): Promise<void> {
    setClock('2027-01-10 14:00');
    respondWith(createGatewayError({}, '22'));
    await sendRequest(client).catch(() => {});
    respondWith(SUCCESS);
  }

  test('suspends requests until midnight KST', async () => {
    await exhaustQuota();
    setClock('2027-01-10 23:59');
    await expect(sendRequest()).rejects.toThrow(matchErrorKind('quota'));
    expect(provider.server.requests).toHaveLength(1);
  });

  test('ends at midnight KST', async () => {
    await exhaustQuota();
    setClock('2027-01-11 00:00');
    await expect(sendRequest()).resolves.toBeDefined();
  });

  test('ends when the clock is set back to an earlier day', async () => {
    await exhaustQuota();
    setClock('2027-01-03 14:00');
    await expect(sendRequest()).resolves.toBeDefined();
  });

  test('does not suspend another operation', async () => {
    await exhaustQuota();
    provider.server.setOverride('getMidLandFcst', () => SUCCESS);
    const result = provider.client.request(
      { service: SERVICE, operation: 'getMidLandFcst', params: {} },
      parseEnvelope,
    );
    await expect(result).resolves.toBeDefined();
  });

  test('is recorded in the given store', async () => {
    const quotaStore = { getSuspendedUntil: jest.fn(), setSuspendedUntil: jest.fn() };
    await exhaustQuota(createClient({ quotaStore }));
    expect(quotaStore.setSuspendedUntil.mock.calls).toEqual([
      [`${SERVICE}/${OPERATION}`, parseKst('2027-01-11 00:00').getTime()],
    ]);
  });

  test('that arrives after midnight does not suspend the new day', async () => {
    setClock('2027-01-10 23:59');
    provider.server.setOverride(OPERATION, () => {
      setClock('2027-01-11 00:00');
      return createGatewayError({}, '22');
    });
    await sendRequest().catch(() => {});
    respondWith(SUCCESS);
    await expect(sendRequest()).resolves.toBeDefined();
  });
});
