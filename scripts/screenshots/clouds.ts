import { cloudMessages } from '@/i18n/messages/clouds';

import type { Shot, ShotContext } from './shot';
import { SEOGYO_DONG } from '../../test/utils/userData';

const baseShot = { path: '/clouds', areaCodes: [SEOGYO_DONG] };
const radarShot = { ...baseShot, settings: { cloudProduct: 'radar' } } as const;

/** Pauses on the frame at about three quarters of the loop. */
async function seekFrame({ page }: ShotContext): Promise<void> {
  const slider = page.getByRole('slider');
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({ position: { x: width * 0.73, y: height / 2 } });
}

/** Loads the loop, then blocks the network and moves the clock on by `duration` (`hh:mm:ss`). */
async function loseConnection(context: ShotContext, duration: string): Promise<void> {
  const { page, relaunch, waitForRequests } = context;
  await page.clock.install();
  await relaunch({});
  await waitForRequests();
  await seekFrame(context);
  await page.route('**/mock-api/**', (route) => route.abort());
  await page.clock.fastForward(duration);
  await page.getByRole('alert').waitFor();
}

export const cloudsShots: Shot[] = [
  { ...baseShot, name: 'infrared', prepare: seekFrame },
  { ...baseShot, name: 'vapour', settings: { cloudProduct: 'wv' }, prepare: seekFrame },
  { ...radarShot, name: 'radar', prepare: seekFrame },
  {
    ...baseShot,
    name: 'visible-night',
    settings: { cloudProduct: 'vis' },
    params: { clock: '2026-10-14T05:10' },
    prepare: seekFrame,
  },
  {
    ...baseShot,
    name: 'full-screen',
    async prepare(context) {
      await seekFrame(context);
      await context.page
        .getByRole('button', { name: cloudMessages[context.language].enterFullScreen })
        .click();
    },
  },
  { ...baseShot, name: 'loading', params: { scenario: 'slow' }, isLoading: true },
  {
    ...radarShot,
    name: 'progress',
    params: { scenario: 'delayed' },
    isLoading: true,
    prepare: ({ page, language }) => page.getByText(cloudMessages[language].progress(4, 12)).waitFor(),
  },
  {
    ...radarShot,
    name: 'still',
    async prepare({ page, relaunch }) {
      await page.route(/\/images\/(?!.*1445\.png)/, (route) => route.abort());
      await relaunch({});
    },
  },
  { ...radarShot, name: 'unavailable', params: { scenario: 'offline' } },
  { ...baseShot, name: 'quota', params: { scenario: 'quota' } },
  { ...radarShot, name: 'cached', prepare: (context) => loseConnection(context, '00:20:00') },
  { ...baseShot, name: 'stale', prepare: (context) => loseConnection(context, '14:00:00') },
];
