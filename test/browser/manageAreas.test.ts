import type { Page } from 'playwright-core';

import { getDistrictAreas } from '@/domain/catalogue';

import { openApp, relaunchApp } from '../utils/browser';
import { moveFingers, type Point } from '../utils/touch';
import { AEWOL_EUP, SEOGYO_DONG, U_DONG } from '../utils/userData';

/** Longer than the animation that follows a released drag or swipe. */
const ANIMATION_DURATION_MS = 1000;

function openManageAreas(areaCodes: string[] = [SEOGYO_DONG, U_DONG, AEWOL_EUP]): Promise<Page> {
  return openApp({ path: '/areas', areaCodes });
}

async function getHandleCentre(page: Page, rowIndex: number): Promise<Point> {
  const { x, y, width, height } = (await page.getByTestId('drag-handle').nth(rowIndex).boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Moves a finger from `start` to `end`, and lifts it once `waitBeforeRelease` resolves. */
async function dragFinger(
  page: Page,
  start: Point,
  end: Point,
  waitBeforeRelease?: () => Promise<unknown>,
): Promise<void> {
  const liftFinger = await moveFingers(page, (progress) => [
    { x: start.x + (end.x - start.x) * progress, y: start.y + (end.y - start.y) * progress },
  ]);
  await waitBeforeRelease?.();
  await liftFinger();
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

async function swipeRowLeft(page: Page, rowIndex: number, distance: number): Promise<void> {
  const { y } = await getHandleCentre(page, rowIndex);
  await dragFinger(page, { x: 260, y }, { x: 260 - distance, y });
}

/** Returns the names of the saved areas, from the labels of their radio buttons. */
async function getRowNames(page: Page): Promise<string[]> {
  const labels = await page
    .getByRole('radio')
    .evaluateAll((radios) => radios.map((radio) => radio.ariaLabel ?? ''));
  return labels.slice(1).map((label) => label.split(', ')[1] ?? '');
}

test('dragging a handle reorders the areas, also after a relaunch', async () => {
  const page = await openManageAreas();

  await dragFinger(page, await getHandleCentre(page, 0), await getHandleCentre(page, 2));
  await relaunchApp(page, { path: '/areas' });

  expect(await getRowNames(page)).toEqual(['우동', '애월읍', '서교동']);
});

test('holding a row at the bottom edge scrolls it to the end of 20 rows', async () => {
  const areas = getDistrictAreas('11110').slice(0, 20);
  const page = await openManageAreas(areas.map(({ code }) => code));
  const start = await getHandleCentre(page, 0);

  await dragFinger(page, start, { x: start.x, y: 835 }, () => page.waitForTimeout(4000));

  expect((await getRowNames(page)).at(-1)).toBe(areas[0]?.neighbourhood);
});

test('a swipe deletes a row, and Undo restores it', async () => {
  const page = await openManageAreas();

  await swipeRowLeft(page, 1, 200);
  await page.getByText('2 / 20').waitFor();
  expect(await getRowNames(page)).toEqual(['서교동', '애월읍']);

  await page.getByRole('button', { name: '되돌리기' }).tap();
  await page.getByText('3 / 20').waitFor();
  expect(await getRowNames(page)).toEqual(['서교동', '우동', '애월읍']);
});

test('a short swipe deletes nothing', async () => {
  const page = await openManageAreas();

  await swipeRowLeft(page, 1, 50);

  expect(await getRowNames(page)).toEqual(['서교동', '우동', '애월읍']);
});
