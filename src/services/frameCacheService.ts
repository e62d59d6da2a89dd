import { Directory, File, Paths } from 'expo-file-system';

import { createFrameCache, type FrameCacheService } from './frameCache';

export type { FrameCacheService };

export function createDeviceFrameCacheService(): FrameCacheService {
  const directory = new Directory(Paths.cache, 'frames');
  const getFile = (name: string): File => new File(directory, name);

  return createFrameCache({
    async downloadFile(url, name, signal) {
      directory.create({ idempotent: true, intermediates: true });
      await File.downloadFileAsync(url, getFile(name), { idempotent: true, signal });
    },
    readFile: (name) => getFile(name).bytes(),
    renameFile: (name, newName) => getFile(name).rename(newName),
    deleteFile: (name) => getFile(name).delete(),
    listFiles: () =>
      directory
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => ({ name: file.name, byteCount: file.size, modifiedAt: file.lastModified ?? 0 })),
    getUri: (name) => getFile(name).uri,
  });
}
