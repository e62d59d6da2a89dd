import type { Page } from 'playwright-core';

import { getDistrictAreas } from '@/domain/catalogue';

import type { Shot, ShotContext } from './shot';
import { AEWOL_EUP, SEOGYO_DONG, U_DONG } from '../../test/utils/userData';

const THREE_AREAS = [SEOGYO_DONG, U_DONG, AEWOL_EUP];
const TWENTY_AREAS = getDistrictAreas('48125')
  .slice(0, 20)
  .map(({ code }) => code);
const RETIRED_CODE = '4159012900';

function typeQuery(queries: { ko: string; en: string }): (context: ShotContext) => Promise<void> {
  return ({ page, language }) => page.getByRole('textbox').fill(queries[language]);
}

async function pressSeogyoDong(context: ShotContext): Promise<void> {
  await typeQuery({ ko: '서교', en: 'seogyo' })(context);
  await context.page
    .getByRole('button', { name: /^(서교동|Seogyo-dong)/ })
    .first()
    .click();
}

/** Moves the second row to the left by `distance` and keeps the pointer down. */
async function holdSwipe(page: Page, distance: number): Promise<void> {
  const { y } = (await page.getByTestId('drag-handle').nth(1).boundingBox())!;
  await page.mouse.move(200, y);
  await page.mouse.down();
  await page.mouse.move(200 - distance, y, { steps: 10 });
}

export const areasShots: Shot[] = [
  { name: 'search-empty', path: '/search', params: { location: 'undetermined' } },
  { name: 'search-denied', path: '/search', params: { location: 'denied' } },
  {
    name: 'search-results',
    path: '/search',
    prepare: typeQuery({ ko: '중앙ㄷ', en: 'jungang' }),
  },
  { name: 'search-alias', path: '/search', prepare: typeQuery({ ko: '위례', en: 'wirye' }) },
  { name: 'search-similar', path: '/search', prepare: typeQuery({ ko: '서고동', en: 'seogyp' }) },
  {
    name: 'search-address',
    path: '/search',
    prepare: typeQuery({ ko: '양평군 양서면 양수리', en: 'Mapo-gu Yanghwa-ro 45' }),
  },
  { name: 'search-no-match', path: '/search', prepare: typeQuery({ ko: '뉴욕', en: 'tokyo' }) },
  { name: 'search-duplicate', path: '/search', areaCodes: THREE_AREAS, prepare: pressSeogyoDong },
  { name: 'search-limit', path: '/search', areaCodes: TWENTY_AREAS, prepare: pressSeogyoDong },
  { name: 'browse-districts', path: '/browse?code=12' },
  { name: 'browse-neighbourhoods', path: '/browse?code=48125', areaCodes: TWENTY_AREAS },
  {
    name: 'manage-loaded',
    params: { location: 'granted', notifications: 'granted' },
    areaCodes: THREE_AREAS,
    settings: { badgeEnabled: true, badgeSource: SEOGYO_DONG },
    prepare: ({ relaunch }) => relaunch({ path: '/areas' }),
  },
  { name: 'manage-empty', path: '/areas' },
  { name: 'manage-full', path: '/areas', areaCodes: [RETIRED_CODE, ...TWENTY_AREAS.slice(1)] },
  {
    name: 'manage-swipe',
    path: '/areas',
    areaCodes: THREE_AREAS,
    prepare: ({ page }) => holdSwipe(page, 140),
  },
  {
    name: 'manage-undo',
    path: '/areas',
    areaCodes: THREE_AREAS,
    async prepare({ page }) {
      await holdSwipe(page, 180);
      await page.mouse.up();
      await page.getByText('2 / 20').waitFor();
    },
  },
];
