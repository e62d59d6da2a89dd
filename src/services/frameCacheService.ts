import { File, Paths } from 'expo-file-system';

export interface FrameCacheService {
  /** Resolves to the local URI of the image at an agency `url`. */
  downloadFrame(url: string): Promise<string>;
}

export function createDeviceFrameCacheService(): FrameCacheService {
  return { downloadFrame: async (url) => (await File.downloadFileAsync(url, Paths.cache)).uri };
}
