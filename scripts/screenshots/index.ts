// Usage: npm run screenshots -- [feature] [shot name prefix] [--quick]
// Writes each variant to screenshots/<feature>/, and a contact sheet of each shot to screenshots/.

import { mkdirSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';

import { launchChromium } from '../chromium';
import { PRODUCTION_ARGUMENTS, startDevServer } from '../devServer';
import { captureShot, type Variant } from './captureShot';
import type { Shot } from './shot';

const OUTPUT_DIRECTORY = 'screenshots';
const CONCURRENT_PAGE_COUNT = 5;
const FEATURES = ['weather', 'warnings', 'areas', 'settings', 'clouds', 'air'];

const LARGE_TEXT: Variant = { theme: 'dark', language: 'en', width: 390, fontScale: 2 };
const ALL_VARIANTS: Variant[] = [
  ...([390, 320] as const).flatMap((width) =>
    (['dark', 'light'] as const).flatMap((theme) =>
      (['ko', 'en'] as const).map((language): Variant => ({ theme, language, width, fontScale: 1 })),
    ),
  ),
  LARGE_TEXT,
];
const QUICK_VARIANTS: Variant[] = [
  { theme: 'dark', language: 'ko', width: 390, fontScale: 1 },
  { theme: 'light', language: 'en', width: 390, fontScale: 1 },
  { theme: 'dark', language: 'en', width: 320, fontScale: 1 },
  LARGE_TEXT,
];

async function mapConcurrently<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index += CONCURRENT_PAGE_COUNT) {
    results.push(...(await Promise.all(items.slice(index, index + CONCURRENT_PAGE_COUNT).map(mapItem))));
  }
  return results;
}

async function writeContactSheet(browser: Browser, images: Buffer[], path: string): Promise<void> {
  const page = await browser.newPage();
  const tags = images.map((image) => `<img srcset="data:image/png;base64,${image.toString('base64')} 2x">`);
  await page.setContent(
    `<main style="display:inline-grid;grid-template-columns:repeat(5,auto);gap:12px;padding:12px;
      align-items:start;background:#555">${tags.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path });
  await page.close();
}

async function captureScreenshots(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { quick: { type: 'boolean' } },
  });
  const [selectedFeature, namePrefix = ''] = positionals;
  const server = await startDevServer(PRODUCTION_ARGUMENTS);
  const browser = await launchChromium();
  try {
    for (const feature of selectedFeature ? [selectedFeature] : FEATURES) {
      const shots: Shot[] = (await import(`./${feature}.ts`))[`${feature}Shots`];
      mkdirSync(`${OUTPUT_DIRECTORY}/${feature}`, { recursive: true });
      for (const shot of shots.filter(({ name }) => name.startsWith(namePrefix))) {
        const variants = values.quick ? QUICK_VARIANTS : ALL_VARIANTS;
        const images = await mapConcurrently(variants, async (variant) => {
          const image = await captureShot(browser, server.url, shot, variant);
          const fileName = `${shot.name}-${Object.values(variant).join('-')}.png`;
          writeFileSync(`${OUTPUT_DIRECTORY}/${feature}/${fileName}`, image);
          return image;
        });
        const sheetPath = `${OUTPUT_DIRECTORY}/${feature}-${shot.name}.png`;
        await writeContactSheet(browser, images, sheetPath);
        console.log(sheetPath);
      }
    }
  } finally {
    await browser.close();
    await server.stop();
  }
}

void captureScreenshots();
