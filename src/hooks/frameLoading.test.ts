import { buildRadarFrames } from '@/api/kma/radarFrames';
import { DownloadTimeoutError, type FrameCacheService } from '@/services/frameCache';

import { downloadMissingImages } from './frameLoading';

const frames = buildRadarFrames('2027-01-13T14:45+09:00', 12);
const image = { uri: 'file:///frame.png', size: { width: 1, height: 1 } };

function createFrameCache() {
  return {
    findFrame: jest.fn(),
    downloadFrame: jest.fn(async (_url: string) => image),
    deleteFrame: jest.fn(),
  } satisfies FrameCacheService;
}

test('frames download from new to old', async () => {
  const frameCache = createFrameCache();

  await downloadMissingImages(frameCache, frames, new AbortController().signal, () => {});

  expect(frameCache.downloadFrame.mock.calls.flat()).toEqual(
    frames.map(({ imageUri }) => imageUri).reverse(),
  );
});

test('one timeout skips only that frame', async () => {
  const frameCache = createFrameCache();
  frameCache.downloadFrame.mockRejectedValueOnce(new DownloadTimeoutError());

  expect(
    await downloadMissingImages(frameCache, frames, new AbortController().signal, () => {}),
  ).toHaveLength(11);
});

test('a stalled host costs two rounds of timeouts', async () => {
  const frameCache = createFrameCache();
  frameCache.downloadFrame.mockRejectedValue(new DownloadTimeoutError());

  await downloadMissingImages(frameCache, frames, new AbortController().signal, () => {});

  expect(frameCache.downloadFrame).toHaveBeenCalledTimes(4);
});

test('no download starts after an abort', async () => {
  const frameCache = createFrameCache();
  const controller = new AbortController();

  await downloadMissingImages(frameCache, frames, controller.signal, () => controller.abort());

  expect(frameCache.downloadFrame).toHaveBeenCalledTimes(1);
});
