import { ProviderError, type ProviderErrorKind } from './providerError';

// No message here quotes the body, because a gateway can echo the request and with it the service key.

/** The result codes of data.go.kr. Any other code is a rejection. */
const KIND_BY_CODE = new Map<number, ProviderErrorKind>([
  [1, 'unavailable'], // Application error
  [2, 'unavailable'], // Database error
  [3, 'noData'],
  [4, 'unavailable'], // HTTP error
  [5, 'unavailable'], // Upstream timeout
  [20, 'serviceKey'], // Access denied
  [21, 'serviceKey'], // Temporarily disabled key
  [22, 'quota'],
  [23, 'unavailable'], // Per-second limit
  [30, 'serviceKey'], // Key not registered for this service
  [31, 'serviceKey'], // Expired key
]);

/** The gateway's plain-text bodies, and the error names of an envelope that has no code. */
const KIND_BY_TEXT: [RegExp, ProviderErrorKind][] = [
  [/^(API rate limit exceeded|LIMITED_NUMBER_OF_SERVICE_REQUESTS_PER_SECOND_EXCEEDS_ERROR)/i, 'unavailable'],
  [/^(API token quota exceeded|LIMITED_NUMBER_OF_SERVICE_REQUESTS_EXCEEDS_ERROR)/i, 'quota'],
  [/^(Unauthorized|Forbidden|SERVICE_KEY_IS_NOT_REGISTERED|SERVICE_ACCESS_DENIED)/i, 'serviceKey'],
  [/^DEADLINE_HAS_EXPIRED/i, 'serviceKey'],
  [/^API not found/i, 'rejected'],
  [/^Unexpected errors/i, 'unavailable'],
];

export function createCodeError(resultCode: number): ProviderError {
  const kind = KIND_BY_CODE.get(resultCode) ?? 'rejected';
  return new ProviderError(kind, `The service answered with result code ${resultCode} (${kind}).`);
}

/** Returns null when `text` is not a known gateway message. */
export function findTextError(text: string): ProviderError | null {
  const kind = KIND_BY_TEXT.find(([pattern]) => pattern.test(text))?.[1];
  return kind ? new ProviderError(kind, `The gateway answered with an error message (${kind}).`) : null;
}

function getStatusKind(status: number): ProviderErrorKind {
  if (status === 401 || status === 403) return 'serviceKey';
  if (status === 429) return 'quota';
  if (status === 408 || status >= 500) return 'unavailable';
  return 'rejected';
}

export function createStatusError(status: number): ProviderError {
  const kind = getStatusKind(status);
  return new ProviderError(kind, `The service answered with HTTP status ${status} (${kind}).`);
}
