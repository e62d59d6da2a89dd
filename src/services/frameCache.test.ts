import { createFrameCache, DOWNLOAD_TIMEOUT_MS, DownloadTimeoutError, MAX_CACHE_BYTES } from './frameCache';
import { createFakeFrameStorage } from '../../dev/fakes/fakeFrameStorage';
import { createPng } from '../../test/utils/frames';

const FRAME_URL = 'https://images.example/frame.png';
const IMAGE = createPng(30, 20);

function createCache(bytes: Uint8Array = IMAGE) {
  const fetchBytes = jest.fn(async (_url: string, _signal: AbortSignal) => bytes);
  const storage = { ...createFakeFrameStorage(fetchBytes), getUri: (name: string) => `file:///${name}` };
  return { cache: createFrameCache(storage), storage, fetchBytes };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a download gives the local URI and the pixel size', async () => {
  expect(await createCache().cache.downloadFrame(FRAME_URL)).toEqual({
    uri: expect.stringMatching(/^file:.*frame\.png$/),
    size: { width: 30, height: 20 },
  });
});

test('findFrame sends no request', async () => {
  const { cache, fetchBytes } = createCache();

  expect(await cache.findFrame(FRAME_URL)).toBeNull();
  expect(fetchBytes).not.toHaveBeenCalled();
});

test('a frame of an earlier launch is not downloaded again', async () => {
  const { cache, storage, fetchBytes } = createCache();
  await cache.downloadFrame(FRAME_URL);

  await createFrameCache(storage).downloadFrame(FRAME_URL);

  expect(fetchBytes).toHaveBeenCalledTimes(1);
});

test('concurrent requests for a URL share one download', async () => {
  const { cache, fetchBytes } = createCache();

  await Promise.all([cache.downloadFrame(FRAME_URL), cache.downloadFrame(FRAME_URL)]);

  expect(fetchBytes).toHaveBeenCalledTimes(1);
});

test.each([
  ['an HTML page', Buffer.from('<html></html>'), /not a complete/],
  ['a truncated image', IMAGE.subarray(0, 100), /not a complete/],
  ['an oversized image', createPng(800, 800), /exceeds 2000000 bytes/],
])('%s is refused and leaves no file', async (_description, bytes, expectedMessage) => {
  const { cache, storage } = createCache(bytes);

  await expect(cache.downloadFrame(FRAME_URL)).rejects.toThrow(expectedMessage);
  expect(storage.listFiles()).toEqual([]);
});

test('a stalled download is aborted at the timeout and leaves no file', async () => {
  const { cache, storage, fetchBytes } = createCache();
  fetchBytes.mockImplementation(
    (_url, signal) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  const result = cache.downloadFrame(FRAME_URL).catch((error: unknown) => error);

  await jest.advanceTimersByTimeAsync(DOWNLOAD_TIMEOUT_MS);

  expect(await result).toBeInstanceOf(DownloadTimeoutError);
  expect(storage.listFiles()).toEqual([]);
});

test('a failed download can be repeated', async () => {
  const { cache, fetchBytes } = createCache();
  fetchBytes.mockRejectedValueOnce(new Error('The connection closed.'));
  await expect(cache.downloadFrame(FRAME_URL)).rejects.toThrow();

  await expect(cache.downloadFrame(FRAME_URL)).resolves.toBeDefined();
});

test('a frame that the system deleted is downloaded again', async () => {
  const { cache, storage, fetchBytes } = createCache();
  await cache.downloadFrame(FRAME_URL);
  storage.files.clear();

  await cache.downloadFrame(FRAME_URL);

  expect(fetchBytes).toHaveBeenCalledTimes(2);
});

test('a corrupt file is replaced', async () => {
  const { cache, storage } = createCache();
  await cache.downloadFrame(FRAME_URL);
  for (const file of storage.files.values()) file.bytes = new Uint8Array(10);

  await cache.downloadFrame(FRAME_URL);

  expect(storage.listFiles()).toMatchObject([{ byteCount: IMAGE.length }]);
});

test('the partial file of an interrupted launch is deleted', async () => {
  const { cache, storage } = createCache();
  storage.files.set('other.png.part', { bytes: IMAGE, modifiedAt: 0 });

  await cache.downloadFrame(FRAME_URL);

  expect(storage.files.has('other.png.part')).toBe(false);
});

describe('beyond the size budget', () => {
  const largeImage = createPng(700, 700);
  const urls = Array.from({ length: 20 }, (_, index) => `https://images.example/${index}.png`);

  async function fillCache(clockStepMs: number) {
    const result = createCache(largeImage);
    for (const url of urls) {
      jest.setSystemTime(Date.now() + clockStepMs);
      await result.cache.downloadFrame(url);
    }
    return result;
  }

  test('the oldest frames are evicted until the rest fit', async () => {
    const { cache } = await fillCache(1000);
    const images = await Promise.all(urls.map(cache.findFrame));

    expect(urls.filter((_, index) => images[index])).toEqual(
      urls.slice(-Math.floor(MAX_CACHE_BYTES / largeImage.length)),
    );
  });

  test('the new frame stays when the clock has been set backwards', async () => {
    const { cache } = await fillCache(-1000);

    expect(await cache.findFrame(urls.at(-1)!)).not.toBeNull();
  });
});
