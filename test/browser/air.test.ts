import type { Page } from 'playwright-core';

import { openApp } from '../utils/browser';
import { moveFingers } from '../utils/touch';

interface DevToolsWindow {
  __REACT_DEVTOOLS_GLOBAL_HOOK__: { onCommitFiberRoot(): void };
  commitCount: number;
}

async function openMap(): Promise<Page> {
  const page = await openApp({ path: '/air', params: { clock: '2026-10-13T14:52' } });
  await page.getByRole('tab', { name: '지도' }).click();
  await page.getByTestId('markers-2').first().waitFor();
  return page;
}

/** Spreads two fingers from the centre of the map, and returns the function that lifts them. */
async function startPinch(page: Page): Promise<() => Promise<unknown>> {
  const { x, y, width, height } = (await page.getByRole('slider').boundingBox())!;
  return moveFingers(page, (progress) =>
    [-1, 1].map((side) => ({ x: x + width / 2 + side * (20 + 100 * progress), y: y + height / 2 })),
  );
}

/** Returns the diameter of a marker on the screen, in points. */
function getMarkerDiameter(page: Page): Promise<number> {
  return page
    .getByTestId('markers-2')
    .last()
    .evaluate((path: SVGPathElement) => Number(path.getAttribute('stroke-width')) * path.getScreenCTM()!.a);
}

test('a pinch causes no React render until it ends', async () => {
  const page = await openMap();
  await page.evaluate(() => {
    const target = window as unknown as DevToolsWindow;
    target.commitCount = 0;
    target.__REACT_DEVTOOLS_GLOBAL_HOOK__.onCommitFiberRoot = () => target.commitCount++;
  });

  const endPinch = await startPinch(page);
  expect(await page.evaluate('commitCount')).toBe(0);

  await endPinch();
  await page.waitForFunction('commitCount > 0');
});

test('markers shrink again when a pinch ends', async () => {
  const page = await openMap();
  const endPinch = await startPinch(page);
  const magnifiedDiameter = await getMarkerDiameter(page);
  const initialWidth = await page.getByTestId('markers-2').first().getAttribute('stroke-width');

  await endPinch();
  await page.locator(`[data-testid="markers-2"]:not([stroke-width="${initialWidth}"])`).first().waitFor();

  expect(await getMarkerDiameter(page)).toBeLessThan(Math.min(12.01, magnifiedDiameter));
});

test("a tap on the map shows a station's summary", async () => {
  const page = await openMap();

  await page.getByRole('slider').tap();

  await page.getByRole('button', { name: /14:00 측정$/ }).waitFor();
});
