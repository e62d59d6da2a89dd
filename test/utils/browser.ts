import type { Browser, Page } from 'playwright-core';

import { launchChromium } from '../../scripts/chromium';
import { launchPreview, listConsoleProblems, openPreview, type PreviewOptions } from '../../scripts/preview';

const serverUrl = process.env.PREVIEW_URL!;
let browser: Browser;

beforeAll(async () => {
  browser = await launchChromium();
});
// Every test also fails on a warning or an error in the console.
afterEach(async () => {
  const contexts = browser.contexts();
  const problems = await Promise.all(contexts.flatMap((context) => context.pages()).map(listConsoleProblems));
  await Promise.all(contexts.map((context) => context.close()));
  expect(problems.flat()).toEqual([]);
});
afterAll(() => browser.close());

export function openApp(options: PreviewOptions = {}): Promise<Page> {
  return openPreview(browser, serverUrl, options);
}

export function relaunchApp(page: Page, options: PreviewOptions = {}): Promise<void> {
  return launchPreview(page, serverUrl, options);
}
