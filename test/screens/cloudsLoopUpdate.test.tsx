import { screen, waitFor } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';

import { decodeFrames, getFrameImages, getFrameTime, openClouds } from '../utils/cloudsScreen';
import { closeConnection } from '../utils/mockServer';
import { advanceTime, mockServer, pressControl, setClock, waitForRequests } from '../utils/renderApp';

describe('when the list works and the image host fails', () => {
  async function relaunchWithoutImages(kstTimes: string[]): ReturnType<typeof openClouds> {
    let app = await openClouds('radar');
    mockServer.setOverride('images', closeConnection);
    for (const kstTime of kstTimes) {
      setClock(kstTime);
      app = await openClouds('radar', { services: app.services });
    }
    return app;
  }

  test('repeated failures delete no frame of the saved loop', async () => {
    const { services } = await relaunchWithoutImages([
      '2027-01-13T14:58',
      '2027-01-13T15:22',
      '2027-01-13T15:47',
    ]);

    expect(services.frameCache.files.size).toBe(12);
    expect(getFrameImages()).toHaveLength(12);
  });

  test('one missing newest frame is skipped without a message', async () => {
    await relaunchWithoutImages(['2027-01-13T14:58']);

    expect(getFrameTime()).toBe('14:45');
    expect(screen.queryByText('Imagery unavailable')).toBeNull();
  });
});

test('gaps that fail again in an up-to-date loop show no message', async () => {
  mockServer.setScenario('missingValues');
  const { services } = await openClouds('radar');

  await openClouds('radar', { services });

  expect(screen.getByText('10 / 10')).toBeVisible();
  expect(screen.queryByText('Imagery unavailable')).toBeNull();
});

describe('when a loop without overlap replaces the saved one', () => {
  /** Resolves to the view of the previous loop's newest frame, once the 12 new frames are mounted. */
  async function replaceLoop(): Promise<ReturnType<typeof getFrameImages>[number]> {
    await openClouds('radar');
    await decodeFrames();
    const previousImage = getFrameImages().at(-1)!;
    await pressControl('Weather', 'tab');
    await advanceTime(90 * MINUTE_MS);
    await pressControl('Clouds', 'tab');
    await waitForRequests();
    await waitFor(() => expect(getFrameImages().length).toBe(13), { timeout: 60_000, interval: 200 });
    return previousImage;
  }

  test('the last decoded frame stays, with its time, while no new frame is decoded', async () => {
    const previousImage = await replaceLoop();

    expect(previousImage).toBeVisible();
    expect(getFrameTime()).toBe('14:45');
  });

  test('the first decoded frame of the new loop replaces it', async () => {
    const previousImage = await replaceLoop();

    await decodeFrames(getFrameImages().slice(-1));

    expect(previousImage).not.toBeOnTheScreen();
    expect(getFrameTime()).toBe('16:15');
  });
});
