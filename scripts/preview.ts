import type { Browser, Page } from 'playwright-core';

import type { PreviewParams } from '../dev/previewParams';
import { createUserDataEntries, type UserData } from '../test/utils/userData';

export interface PreviewOptions extends UserData {
  path?: string;
  params?: PreviewParams;
  /** The device's language. */
  language?: 'ko' | 'en';
  width?: 320 | 390 | 430;
  timeZone?: string;
  reducedMotion?: boolean;
}

/** The height and safe-area insets of a phone of each width. */
const phones = {
  320: { height: 568, insets: { top: 20, bottom: 0 } },
  390: { height: 844, insets: { top: 47, bottom: 34 } },
  430: { height: 932, insets: { top: 59, bottom: 34 } },
};

/** The first request builds the bundle. */
const BUNDLE_TIMEOUT_MS = 170_000;
const ACTION_TIMEOUT_MS = 20_000;

/** Chromium reports each failed request, and Reanimated that reduced motion is on. */
const EXPECTED_NOTICE_PATTERN = /^(Failed to load resource|\[Reanimated\] Reduced motion setting)/;

/** Loads the app again in `page`, which keeps its storage, as a relaunch does. */
export async function launchPreview(page: Page, serverUrl: string, options: PreviewOptions): Promise<void> {
  const url = new URL(options.path ?? '/', serverUrl);
  for (const [name, value] of Object.entries(options.params ?? {})) url.searchParams.set(name, value);
  await page.goto(url.href, { timeout: BUNDLE_TIMEOUT_MS });
  await page.getByRole('heading').first().waitFor();
}

/** Creates a blank page that acts as a phone with the user data of `options`. Requests to other hosts are blocked. */
export async function createPreviewPage(
  browser: Browser,
  serverUrl: string,
  options: PreviewOptions,
): Promise<Page> {
  const { width = 390, language = 'ko', timeZone = 'Asia/Seoul' } = options;
  const { height, insets } = phones[width];
  const localStorage = createUserDataEntries(options).map(([name, value]) => ({ name, value }));
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: language === 'ko' ? 'ko-KR' : 'en-GB',
    timezoneId: timeZone,
    reducedMotion: options.reducedMotion ? 'reduce' : 'no-preference',
    storageState: { cookies: [], origins: [{ origin: serverUrl, localStorage }] },
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.route(
    (url) => url.origin !== serverUrl,
    (route) => route.abort(),
  );
  // Fast Refresh would reload the page in the middle of a test.
  await page.routeWebSocket(/.*/, () => {});
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  return page;
}

export async function openPreview(
  browser: Browser,
  serverUrl: string,
  options: PreviewOptions,
): Promise<Page> {
  const page = await createPreviewPage(browser, serverUrl, options);
  await launchPreview(page, serverUrl, options);
  return page;
}

/** Lists the page's uncaught errors and console warnings. */
export async function listConsoleProblems(page: Page): Promise<string[]> {
  const texts = (await page.consoleMessages())
    .filter((message) => ['warning', 'error'].includes(message.type()))
    .map((message) => message.text())
    .filter((text) => !EXPECTED_NOTICE_PATTERN.test(text));
  return [...texts, ...(await page.pageErrors()).map(({ message }) => message)];
}
