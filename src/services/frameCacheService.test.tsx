import { Directory, File, Paths } from 'expo-file-system';

import { createDeviceFrameCacheService } from './frameCacheService';
import { createPng } from '../../test/utils/frames';

const FRAME_URL = 'https://images.example/frame.png';
const directory = new Directory(Paths.cache, 'frames');

/** Replaces the native download. The other file operations run on expo-file-system's own in-memory mock. */
function mockDownload(bytes: Uint8Array) {
  return jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    const file = new File(destination.uri);
    file.write(bytes);
    return file;
  });
}

afterEach(() => {
  jest.restoreAllMocks();
  directory.delete();
});

test('a frame is one file in the cache directory, which a later launch finds', async () => {
  mockDownload(createPng(3, 2));

  const image = await createDeviceFrameCacheService().downloadFrame(FRAME_URL);

  expect(directory.list().map(({ uri }) => uri)).toEqual([image.uri]);
  expect(await createDeviceFrameCacheService().findFrame(FRAME_URL)).toEqual(image);
});

test('an HTML page leaves no file', async () => {
  mockDownload(Buffer.from('<html></html>'));

  await expect(createDeviceFrameCacheService().downloadFrame(FRAME_URL)).rejects.toThrow();
  expect(directory.list()).toEqual([]);
});

test('the directory is created again after the system deletes it', async () => {
  mockDownload(createPng(3, 2));
  const frameCache = createDeviceFrameCacheService();
  await frameCache.downloadFrame(FRAME_URL);
  directory.delete();

  await frameCache.downloadFrame(FRAME_URL);

  expect(directory.list()).toHaveLength(1);
});
