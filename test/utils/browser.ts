import type { Browser, Page } from 'playwright-core';

import { launchChromium } from '../../scripts/chromium';
import { launchPreview, openPreview, type PreviewOptions } from '../../scripts/preview';

const serverUrl = process.env.PREVIEW_URL!;
let browser: Browser;

beforeAll(async () => {
  browser = await launchChromium();
});
afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
afterAll(() => browser.close());

export function openApp(options: PreviewOptions = {}): Promise<Page> {
  return openPreview(browser, serverUrl, options);
}

export function relaunchApp(page: Page, options: PreviewOptions = {}): Promise<void> {
  return launchPreview(page, serverUrl, options);
}
