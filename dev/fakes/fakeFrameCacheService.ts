import type { FrameCacheService } from '@/services/frameCacheService';

/** Maps agency image URLs to the stand-in server at `apiBaseUrl`. */
export function createFakeFrameCacheService(apiBaseUrl: string): FrameCacheService {
  return { downloadFrame: async (url) => `${apiBaseUrl}/images/${url.split('/').pop()}` };
}
