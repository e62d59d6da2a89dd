import axios, { type AxiosResponse } from 'axios';

import { DAY_MS, floorToKstInterval, SECOND_MS } from '@/domain/time';

import { findBodyError } from './envelope';
import { createStatusError } from './errorClassification';
import { isProviderError, ProviderError } from './providerError';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** The largest regular response, AirKorea's nationwide readings, is about 0.4 MB. */
export const MAX_RESPONSE_BYTES = 5_000_000;

export interface ApiRequest {
  /** Such as `1360000/VilageFcstInfoService_2.0`. */
  service: string;
  operation: string;
  /** Every query parameter except `serviceKey`, not percent-encoded. */
  params: Record<string, string | number>;
}

export interface ApiClient {
  /** Sends one request, without retries, and returns `parseBody(body)`. Rejects only with ProviderError. */
  request<T>(request: ApiRequest, parseBody: (body: string) => T): Promise<T>;
}

/** Holds the end of each quota suspension in epoch milliseconds, by `<service>/<operation>`. */
export interface QuotaStore {
  getSuspendedUntil(key: string): number | undefined;
  setSuspendedUntil(key: string, epochMs: number): void;
}

export interface ApiClientOptions {
  /** Such as `https://apis.data.go.kr`. */
  baseUrl: string;
  /** The portal's "Encoding" or "Decoding" key. */
  serviceKey: string | null;
  quotaStore?: QuotaStore;
}

function createMemoryQuotaStore(): QuotaStore {
  const suspensions = new Map<string, number>();
  return {
    getSuspendedUntil: (key) => suspensions.get(key),
    setSuspendedUntil: (key, epochMs) => suspensions.set(key, epochMs),
  };
}

/** A suspension that ends more than a day from `nowMs` was recorded before the clock was set backwards. */
function isSuspended(suspendedUntilMs: number | undefined, nowMs: number): boolean {
  return suspendedUntilMs !== undefined && suspendedUntilMs > nowMs && suspendedUntilMs - nowMs <= DAY_MS;
}

/** Returns the "Decoding" form, which axios then encodes once. A key is Base64, so `%` only starts an escape. */
function decodeServiceKey(serviceKey: string): string {
  return serviceKey.trim().replace(/%[0-7][0-9a-f]/gi, decodeURIComponent);
}

async function fetchText(url: string, params: ApiRequest['params']): Promise<AxiosResponse<string>> {
  // In Node, axios's own timeout restarts whenever a part of the body arrives.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await axios.get<string>(url, {
      params,
      responseType: 'text',
      validateStatus: null,
      signal: controller.signal,
    });
  } catch {
    // The axios error holds the URL and the service key, so it is not kept as a cause.
    throw controller.signal.aborted
      ? new ProviderError('timeout', `No complete response arrived within ${REQUEST_TIMEOUT_MS} ms.`)
      : new ProviderError('network', 'The connection failed or closed before the response was complete.');
  } finally {
    clearTimeout(timer);
  }
}

function parseResponse<T>({ status, data: body }: AxiosResponse<string>, parseBody: (body: string) => T): T {
  // The XHR adapter, which React Native uses, ignores axios's maxContentLength.
  if (new TextEncoder().encode(body).length > MAX_RESPONSE_BYTES) {
    throw new ProviderError('oversized', `The body exceeds the limit of ${MAX_RESPONSE_BYTES} bytes.`);
  }
  if (status < 200 || status > 299) throw findBodyError(body) ?? createStatusError(status);
  try {
    return parseBody(body);
  } catch (error) {
    throw error instanceof ProviderError ? error : new ProviderError('malformed', 'parseBody failed.');
  }
}

/** Creates a client for data.go.kr. A daily-quota refusal suspends that operation until midnight KST. */
export function createApiClient({
  baseUrl,
  serviceKey,
  quotaStore = createMemoryQuotaStore(),
}: ApiClientOptions): ApiClient {
  const decodedKey = decodeServiceKey(serviceKey ?? '');

  return {
    async request({ service, operation, params }, parseBody) {
      if (decodedKey === '') throw new ProviderError('serviceKey', 'No service key is configured.');

      const operationPath = `${service}/${operation}`;
      const requestedAtMs = Date.now();
      if (isSuspended(quotaStore.getSuspendedUntil(operationPath), requestedAtMs)) {
        throw new ProviderError('quota', `${operation} is suspended until midnight KST by the daily quota.`);
      }

      const response = await fetchText(`${baseUrl}/${operationPath}`, { ...params, serviceKey: decodedKey });
      try {
        return parseResponse(response, parseBody);
      } catch (error) {
        if (isProviderError(error, 'quota')) {
          // Counted from the request, so that a refusal that arrives after midnight does not cost the new day.
          const midnightMs = floorToKstInterval(requestedAtMs, DAY_MS).getTime() + DAY_MS;
          quotaStore.setSuspendedUntil(operationPath, midnightMs);
        }
        throw error;
      }
    },
  };
}
