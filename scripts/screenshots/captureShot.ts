import type { Browser } from 'playwright-core';

import type { Language } from '@/i18n/language';
import type { ColorScheme } from '@/theme/tokens';

import { createPreviewPage, launchPreview, listConsoleProblems, type PreviewOptions } from '../preview';
import { trackRequests } from '../requestTracker';
import type { Shot } from './shot';

export interface Variant {
  theme: ColorScheme;
  language: Language;
  width: 320 | 390;
  fontScale: 1 | 2;
}

const DEFAULT_CLOCK = '2026-10-13T14:52';
/** Longer than the delay between retries and than any transition. */
const IDLE_DURATION_MS = 1200;

/** Returns the PNG of `shot` in `variant`, and prints the console's warnings. */
export async function captureShot(
  browser: Browser,
  serverUrl: string,
  shot: Shot,
  variant: Variant,
): Promise<Buffer> {
  const { theme, language, width, fontScale } = variant;
  const page = await createPreviewPage(browser, serverUrl, {
    areaCodes: shot.areaCodes,
    settings: { theme, ...shot.settings },
    language,
    width,
  });
  const tracker = trackRequests(page);
  const waitForRequests = (): Promise<void> => tracker.waitForIdle(IDLE_DURATION_MS);
  const launch = ({ path = shot.path, params = shot.params }: PreviewOptions): Promise<void> =>
    launchPreview(page, serverUrl, {
      path,
      params: { clock: DEFAULT_CLOCK, fontScale: String(fontScale), ...params },
    });

  try {
    await launch({});
    if (!shot.isLoading) await waitForRequests();
    await shot.prepare?.({ page, language, waitForRequests, relaunch: launch });
    await (shot.isLoading ? page.waitForTimeout(IDLE_DURATION_MS) : waitForRequests());
    const image = await page.screenshot();
    for (const problem of await listConsoleProblems(page)) console.warn(`${shot.name}: ${problem}`);
    return image;
  } finally {
    await page.context().close();
  }
}
