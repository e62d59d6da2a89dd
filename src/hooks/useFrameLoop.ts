import { useCallback, useEffect, useState } from 'react';

import { type CloudFrame, frameListSchema } from '@/domain/cloudFrames';
import type { CloudProduct } from '@/domain/settings';

import { useIsOnline } from './appState';
import { createFrameListResource } from './frameList';
import { attachCachedImages, downloadMissingImages, isFrameLoaded } from './frameLoading';
import { useResource } from './resource';
import { type Runtime, useRuntime } from './runtime';

export interface FrameLoop {
  /** The loaded and the pending frames, oldest first. It is empty until one frame is loaded. */
  frames: CloudFrame[];
  isLoading: boolean;
  /** Why the current loop is unavailable, or null. `frames` then holds the last loop, if it is still cached. */
  error: Error | null;
  retry(): void;
  /** Drops a frame whose file the platform could not decode. */
  discardFrame(imageUri: string): void;
}

interface ImageProgress {
  product: CloudProduct;
  /** The loaded and the pending frames of the list. */
  listedFrames: CloudFrame[];
  /** The last loop that loaded, which is shown until `listedFrames` adds a loaded frame to it. */
  savedFrames: CloudFrame[];
  status: 'loading' | 'complete' | 'failed';
}

interface ImageRequest {
  product: CloudProduct;
  list: CloudFrame[];
  canDownload: boolean;
  signal: AbortSignal;
}

const NO_IMAGE_ERROR = new Error('No new image of the frame list loaded.');

/** The newest listed image is sometimes not published yet. */
const MAX_SKIPPED_NEWEST_COUNT = 1;

function findFrame(frames: CloudFrame[], { imageUri }: CloudFrame): CloudFrame | undefined {
  return frames.find((frame) => frame.imageUri === imageUri);
}

function hasNewImage(listedFrames: CloudFrame[], savedFrames: CloudFrame[]): boolean {
  return listedFrames.some((frame) => isFrameLoaded(frame) && !findFrame(savedFrames, frame));
}

/**
 * Whether no download succeeded and several of the newest frames are missing. Gaps before the newest loaded frame do
 * not count, because every pass requests them again, also when the loop is up to date.
 */
function hasPassFailed(cachedFrames: CloudFrame[], loadedFrames: CloudFrame[]): boolean {
  const downloadedCount = loadedFrames.length - cachedFrames.filter(isFrameLoaded).length;
  const newestLoadedAt = loadedFrames.at(-1)?.validAt ?? '';
  const missingNewestCount = cachedFrames.filter(({ validAt }) => validAt > newestLoadedAt).length;
  return downloadedCount === 0 && missingNewestCount > MAX_SKIPPED_NEWEST_COUNT;
}

/** Loads the images of `list`. Once it has a new one, the list replaces the saved loop, whose other images are deleted. */
async function loadImages(
  { dataCache, services: { frameCache } }: Runtime,
  { product, list, canDownload, signal }: ImageRequest,
  onProgress: (progress: ImageProgress) => void,
): Promise<void> {
  const cacheKey = `frameLoop/${product}`;
  const savedList = dataCache.readEntry(cacheKey, frameListSchema) ?? [];
  const savedFrames = (await attachCachedImages(frameCache, savedList)).filter(isFrameLoaded);
  const cachedFrames = await attachCachedImages(
    frameCache,
    list.map((frame) => findFrame(savedFrames, frame) ?? frame),
  );

  function reportProgress(listedFrames: CloudFrame[], status: ImageProgress['status'] = 'loading'): void {
    if (!signal.aborted) onProgress({ product, listedFrames, savedFrames, status });
  }

  reportProgress(cachedFrames);
  if (!canDownload) return;
  const loadedFrames = await downloadMissingImages(frameCache, cachedFrames, signal, reportProgress);
  const hasFailed = hasPassFailed(cachedFrames, loadedFrames);
  reportProgress(loadedFrames, hasFailed ? 'failed' : 'complete');
  if (signal.aborted || hasFailed || !hasNewImage(loadedFrames, savedFrames)) return;

  dataCache.writeEntry(cacheKey, list);
  for (const frame of savedList) {
    if (!findFrame(list, frame)) frameCache.deleteFrame(frame.imageUri);
  }
}

function selectShownFrames({ listedFrames, savedFrames }: ImageProgress): CloudFrame[] {
  return hasNewImage(listedFrames, savedFrames) ? listedFrames : savedFrames;
}

/** Returns the loop of `product`. Lists and images are requested only while `isEnabled`. */
export function useFrameLoop(product: CloudProduct, isEnabled: boolean): FrameLoop {
  const runtime = useRuntime();
  const { frameCache } = runtime.services;
  const { data, error, isFetching, refetch } = useResource(
    createFrameListResource(product, frameCache),
    isEnabled,
  );
  const isOnline = useIsOnline();
  const [lastProgress, setProgress] = useState<ImageProgress | null>(null);
  const progress = lastProgress?.product === product ? lastProgress : null;

  // Each list request and each reconnection starts a new pass. The images of a list that is being replaced can wait.
  useEffect(() => {
    if (!isEnabled) return;
    const controller = new AbortController();
    const request = { product, list: data ?? [], canDownload: !isFetching, signal: controller.signal };
    void loadImages(runtime, request, setProgress);
    return () => controller.abort();
  }, [data, isEnabled, isFetching, isOnline, product, runtime]);

  const discardFrame = useCallback(
    (imageUri: string) => {
      frameCache.deleteFrame(imageUri);
      const isKept = (frame: CloudFrame): boolean => frame.imageUri !== imageUri;
      setProgress(
        (current) =>
          current && {
            ...current,
            listedFrames: current.listedFrames.filter(isKept),
            savedFrames: current.savedFrames.filter(isKept),
          },
      );
    },
    [frameCache],
  );

  const status = progress?.status ?? 'loading';
  const hasNoImage = status === 'failed' || (status === 'complete' && progress?.listedFrames.length === 0);
  return {
    frames: progress ? selectShownFrames(progress) : [],
    isLoading: isFetching || status === 'loading',
    error: error ?? (hasNoImage ? NO_IMAGE_ERROR : null),
    retry: () => void refetch(),
    discardFrame,
  };
}
