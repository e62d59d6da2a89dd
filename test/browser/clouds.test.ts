import type { Page } from 'playwright-core';

import type { PreviewOptions } from '../../scripts/preview';
import { openApp } from '../utils/browser';
import { moveFingers, type Point } from '../utils/touch';
import { SEOGYO_DONG } from '../utils/userData';

const options: PreviewOptions = {
  path: '/clouds',
  language: 'en',
  areaCodes: [SEOGYO_DONG],
  params: { clock: '2027-01-13T14:52:05' },
  reducedMotion: true,
};

async function openPausedLoop(): Promise<Page> {
  const page = await openApp(options);
  await page.getByText('12 / 12').waitFor();
  return page;
}

async function getBox(page: Page, testId: string) {
  return (await page.getByTestId(testId).boundingBox())!;
}

async function getMarkerCentre(page: Page): Promise<Point> {
  const { x, y, width, height } = await getBox(page, 'area-marker');
  return { x: x + width / 2, y: y + height / 2 };
}

async function performGesture(page: Page, getTouchPoints: (progress: number) => Point[]): Promise<void> {
  const liftFingers = await moveFingers(page, getTouchPoints);
  // Fingers that rest before lifting start no deceleration.
  await page.waitForTimeout(300);
  await liftFingers();
}

function pinchOpen(page: Page, { x, y }: Point): Promise<void> {
  return performGesture(page, (progress) =>
    [-1, 1].map((side) => ({ x: x + side * (30 + 90 * progress), y })),
  );
}

test('selecting radar and pressing play advances the frames with their times', async () => {
  const page = await openPausedLoop();
  await page.getByRole('tab', { name: 'Radar' }).click();
  await page.getByText('14:45').waitFor();
  await page.getByText('12 / 12').waitFor();

  await page.getByRole('button', { name: 'Play' }).click();

  await page.getByText(/^(13:5\d|14:[01]\d)$/).waitFor();
  await page.getByText('14:45').waitFor();
});

test('with the network blocked, "Imagery unavailable" and Retry appear', async () => {
  const page = await openPausedLoop();
  await page.route('**/mock-api/**', (route) => route.abort());

  await page.getByRole('tab', { name: 'Radar' }).click();

  await page.getByText('Imagery unavailable').waitFor();
  expect(await page.getByRole('button', { name: 'Retry' }).isVisible()).toBe(true);
});

test('playback does not start by itself under reduced motion', async () => {
  const page = await openPausedLoop();

  expect(await page.getByRole('button', { name: 'Play' }).isVisible()).toBe(true);
});

test('a pinch zooms around the fingers, and the marker keeps its size', async () => {
  const page = await openPausedLoop();
  const centre = await getMarkerCentre(page);
  const { width: markerWidth } = await getBox(page, 'area-marker');

  await pinchOpen(page, centre);

  const zoomedCentre = await getMarkerCentre(page);
  expect((await getBox(page, 'zoom-content')).width).toBeGreaterThan(2 * 390);
  expect(Math.hypot(zoomedCentre.x - centre.x, zoomedCentre.y - centre.y)).toBeLessThan(15);
  expect((await getBox(page, 'area-marker')).width).toBeCloseTo(markerWidth, 0);
});

test('the zoom stays while frames advance', async () => {
  const page = await openPausedLoop();
  await pinchOpen(page, await getMarkerCentre(page));
  const { width } = await getBox(page, 'zoom-content');

  await page.getByRole('button', { name: 'Play' }).click();
  await page.getByText(/^[2-9] \/ 12$/).waitFor();

  expect((await getBox(page, 'zoom-content')).width).toBeCloseTo(width, 0);
});

test('a pan stops at the edge of the image', async () => {
  const page = await openPausedLoop();
  await pinchOpen(page, { x: 130, y: 400 });

  for (let count = 0; count < 2; count++) {
    await performGesture(page, (progress) => [{ x: 20 + 350 * progress, y: 400 }]);
  }

  expect((await getBox(page, 'zoom-content')).x).toBeCloseTo(0, 0);
});

test('a tap on the image hides the tab bar', async () => {
  const page = await openPausedLoop();

  await page.touchscreen.tap(100, 400);

  await page.getByRole('button', { name: 'Exit full screen' }).waitFor();
  expect(await page.getByRole('tab', { name: 'Weather' }).isVisible()).toBe(false);
});
