export type ProviderErrorKind =
  /** The request got no response: no connection, or the connection closed. */
  | 'network'
  /** The response did not arrive within the timeout. */
  | 'timeout'
  /** The daily request quota is used up. */
  | 'quota'
  /** The service key is missing, unknown, expired, or not approved for this dataset. */
  | 'serviceKey'
  /** The service has nothing for the request, usually because the issue is not published yet. */
  | 'noData'
  /** The service rejected the request, and would reject it again. */
  | 'rejected'
  /** The service or its gateway failed, and may succeed on a retry. */
  | 'unavailable'
  /** The body is not a complete response of the expected format. */
  | 'malformed'
  /** The body exceeds the size limit. */
  | 'oversized';

/** The only error that the client and the parsers throw. It never holds a request URL or the service key. */
export class ProviderError extends Error {
  readonly kind: ProviderErrorKind;

  constructor(kind: ProviderErrorKind, message: string) {
    super(message);
    this.name = 'ProviderError';
    this.kind = kind;
  }
}

export function isProviderError(error: unknown, ...kinds: ProviderErrorKind[]): boolean {
  return error instanceof ProviderError && kinds.includes(error.kind);
}
