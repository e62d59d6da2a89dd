import type { CloudFrame } from '@/domain/cloudFrames';
import type { ImageSize } from '@/domain/imageSize';
import { type CachedImage, DownloadTimeoutError, type FrameCacheService } from '@/services/frameCache';

export interface LoadedFrame extends CloudFrame {
  cachedPath: string;
  imageSize: ImageSize;
}

const CONCURRENT_DOWNLOAD_COUNT = 3;
/** After this many timeouts no further download starts, so a stalled host does not cost 12 timeouts. */
const MAX_TIMEOUT_COUNT = 2;

export function isFrameLoaded(frame: CloudFrame): frame is LoadedFrame {
  return 'imageSize' in frame;
}

function attachImage(frame: CloudFrame, { uri, size }: CachedImage): LoadedFrame {
  return { ...frame, cachedPath: uri, imageSize: size };
}

/** Returns `frames`, with a LoadedFrame in place of each one that is cached. It sends no request. */
export function attachCachedImages(
  frameCache: FrameCacheService,
  frames: CloudFrame[],
): Promise<CloudFrame[]> {
  return Promise.all(
    frames.map(async (frame) => {
      if (isFrameLoaded(frame)) return frame;
      const image = await frameCache.findFrame(frame.imageUri);
      return image ? attachImage(frame, image) : frame;
    }),
  );
}

/**
 * Downloads the `frames` that are not loaded: the newest alone, then the rest from new to old. After each result,
 * `onProgress` receives the loaded and the pending frames. Resolves to the loaded frames.
 */
export async function downloadMissingImages(
  frameCache: FrameCacheService,
  frames: CloudFrame[],
  signal: AbortSignal,
  onProgress: (frames: CloudFrame[]) => void,
): Promise<LoadedFrame[]> {
  const queue = frames.filter((frame) => !isFrameLoaded(frame));
  let currentFrames = frames;
  let timeoutCount = 0;

  async function downloadNextImage(): Promise<void> {
    const frame = queue.pop();
    if (!frame || signal.aborted || timeoutCount >= MAX_TIMEOUT_COUNT) return;
    try {
      const loadedFrame = attachImage(frame, await frameCache.downloadFrame(frame.imageUri));
      currentFrames = currentFrames.map((other) => (other === frame ? loadedFrame : other));
    } catch (error) {
      if (error instanceof DownloadTimeoutError) timeoutCount++;
      currentFrames = currentFrames.filter((other) => other !== frame);
    }
    onProgress(currentFrames);
  }

  async function drainQueue(): Promise<void> {
    while (queue.length > 0) await downloadNextImage();
  }

  await downloadNextImage();
  await Promise.all(Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, drainQueue));
  return currentFrames.filter(isFrameLoaded);
}
