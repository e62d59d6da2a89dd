import path from 'node:path';

import { launchChromium } from './chromium';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets');
const VIEW_BOX_SIZE = 1024;

/**
 * The roof line of a hanok around (0, 0), outlined like a brush stroke: the ridge sags, and each hip falls from it
 * and tapers to an upturned eave. The path runs along the upper edge from left to right and returns along the lower.
 */
const EAVE_PATH = [
  'M -404 54',
  'C -296 72 -222 2 -198 -136',
  'C -92 -90 92 -90 198 -136',
  'C 222 2 296 72 404 54',
  'C 304 132 202 76 162 -70',
  'C 62 -44 -62 -44 -162 -70',
  'C -202 76 -304 132 -404 54',
  'Z',
].join(' ');

interface IconSpecification {
  fileName: string;
  sizePx: number;
  eaveScale: number;
  /** An opaque icon has a black background. The App Store refuses one with an alpha channel. */
  isOpaque: boolean;
}

const ICONS: IconSpecification[] = [
  { fileName: 'icon.png', sizePx: 1024, eaveScale: 1, isOpaque: true },
  // Android shows the central 72 of 108 dp, so this scale matches icon.png and stays in the 66 dp safe zone.
  { fileName: 'adaptive-icon.png', sizePx: 1024, eaveScale: 72 / 108, isOpaque: false },
  { fileName: 'splash-icon.png', sizePx: 1024, eaveScale: 1, isOpaque: false },
];

function createSvg({ sizePx, eaveScale, isOpaque }: IconSpecification): string {
  const centre = VIEW_BOX_SIZE / 2;
  const background = isOpaque ? '<rect width="100%" height="100%" />' : '';
  return `
    <svg width="${sizePx}" height="${sizePx}" viewBox="0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}">
      ${background}
      <path d="${EAVE_PATH}" fill="white" transform="translate(${centre} ${centre}) scale(${eaveScale})" />
    </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setContent(createSvg(icon));
      await page
        .locator('svg')
        .screenshot({ path: path.join(OUTPUT_DIRECTORY, icon.fileName), omitBackground: !icon.isOpaque });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
