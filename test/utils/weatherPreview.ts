import type { Page } from 'playwright-core';

/** Scrolls the Weather pager to the page at `index`, as a swipe does. */
export async function scrollToPage(page: Page, index: number): Promise<void> {
  await page
    .getByTestId('weather-pager')
    .evaluate((pager, pageIndex) => (pager.scrollLeft = pageIndex * pager.clientWidth), index);
}

/** Waits until the page of `areaKey` fills the viewport. */
export async function waitForVisiblePage(page: Page, areaKey: string): Promise<void> {
  await page.waitForFunction((testId) => {
    const bounds = document.querySelector(`[data-testid="${testId}"]`)?.getBoundingClientRect();
    return bounds?.left === 0 && bounds.width > 0;
  }, `page-${areaKey}`);
}
