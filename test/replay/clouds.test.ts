import { openApp } from '../utils/browser';
import { SOGONG_DONG } from '../utils/userData';

test.each([
  ['radar', '2024-12-27T03:05', '02:55', '12 / 12'],
  ['ir', '2022-10-01T09:50', '09:40', '5 / 5'],
] as const)(
  'the recorded %s loop loads with its KST times and the marker',
  async (cloudProduct, clock, time, counter) => {
    const page = await openApp({
      path: '/clouds',
      areaCodes: [SOGONG_DONG],
      settings: { cloudProduct },
      params: { scenario: 'replay', clock },
      reducedMotion: true,
    });

    await page.getByText(counter).waitFor();

    expect(await page.getByTestId('frame-time').textContent()).toBe(time);
    expect(await page.getByTestId('area-marker').isVisible()).toBe(true);
  },
);
