import axios from 'axios';

import { createFrameCache, type FrameCacheService } from '@/services/frameCache';

import { createFakeFrameStorage, type FakeFrameStorage } from './fakeFrameStorage';

export type FakeFrameCacheService = FrameCacheService & Pick<FakeFrameStorage, 'files'>;

/** The real cache over files in memory. It requests only the file name of an agency URL, from `apiBaseUrl`. */
export function createFakeFrameCacheService(apiBaseUrl: string): FakeFrameCacheService {
  const storage = createFakeFrameStorage(async (url, signal) => {
    const standInUrl = `${apiBaseUrl}/images/${url.split('/').pop()}`;
    const { data } = await axios.get<ArrayBuffer>(standInUrl, { responseType: 'arraybuffer', signal });
    return new Uint8Array(data);
  });
  return { ...createFrameCache(storage), files: storage.files };
}
