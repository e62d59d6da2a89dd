import type { Page } from 'playwright-core';

export interface Point {
  x: number;
  y: number;
}

const STEP_COUNT = 16;
const STEP_DURATION_MS = 30;

/**
 * Moves fingers through the positions that `getTouchPoints` returns for a progress from 0 to 1.
 * Resolves to the function that lifts them.
 */
export async function moveFingers(
  page: Page,
  getTouchPoints: (progress: number) => Point[],
): Promise<() => Promise<unknown>> {
  const devTools = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    if (step > 0) await page.waitForTimeout(STEP_DURATION_MS);
    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: getTouchPoints(step / STEP_COUNT).map((point, id) => ({ ...point, id })),
    });
  }
  return () => devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
