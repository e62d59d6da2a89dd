import type { Page, Request } from 'playwright-core';

import { MOCK_PATH_PREFIX } from '../dev/mockServer/mockUrl';

export interface RequestTracker {
  /** How many requests the page has sent to the stand-in server. */
  requestCount: number;
  /** Resolves once no such request has been in flight for `idleDurationMs`, counted from this call. */
  waitForIdle(idleDurationMs: number): Promise<void>;
}

const POLL_INTERVAL_MS = 50;

export function trackRequests(page: Page): RequestTracker {
  const pendingRequests = new Set<Request>();
  let lastActivityAt = 0;

  const tracker: RequestTracker = {
    requestCount: 0,
    async waitForIdle(idleDurationMs) {
      lastActivityAt = Date.now();
      while (pendingRequests.size > 0 || Date.now() - lastActivityAt < idleDurationMs) {
        await page.waitForTimeout(POLL_INTERVAL_MS);
      }
    },
  };

  function startRequest(request: Request): void {
    if (!request.url().includes(MOCK_PATH_PREFIX)) return;
    pendingRequests.add(request);
    tracker.requestCount++;
  }

  function finishRequest(request: Request): void {
    if (pendingRequests.delete(request)) lastActivityAt = Date.now();
  }

  page.on('request', startRequest).on('requestfinished', finishRequest).on('requestfailed', finishRequest);
  return tracker;
}
