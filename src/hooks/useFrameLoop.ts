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
  /** The last loop that loaded, which is shown while no listed frame is loaded. */
  savedFrames: CloudFrame[];
  isComplete: boolean;
}

interface ImageRequest {
  product: CloudProduct;
  list: CloudFrame[];
  canDownload: boolean;
  signal: AbortSignal;
}

const NO_IMAGE_ERROR = new Error('No image of the frame list loaded.');

/** Loads the images of `list`. Once it has one, the list replaces the saved loop, whose other images are deleted. */
async function loadImages(
  { dataCache, services: { frameCache } }: Runtime,
  { product, list, canDownload, signal }: ImageRequest,
  onProgress: (progress: ImageProgress) => void,
): Promise<void> {
  const cacheKey = `frameLoop/${product}`;
  const savedList = dataCache.readEntry(cacheKey, frameListSchema) ?? [];
  const cachedFrames = await attachCachedImages(frameCache, list);
  const savedFrames = cachedFrames.some(isFrameLoaded)
    ? []
    : (await attachCachedImages(frameCache, savedList)).filter(isFrameLoaded);

  function reportProgress(listedFrames: CloudFrame[], isComplete = false): void {
    if (!signal.aborted) onProgress({ product, listedFrames, savedFrames, isComplete });
  }

  reportProgress(cachedFrames);
  if (!canDownload) return;
  const loadedFrames = await downloadMissingImages(frameCache, cachedFrames, signal, reportProgress);
  reportProgress(loadedFrames, true);
  if (signal.aborted || loadedFrames.length === 0) return;

  dataCache.writeEntry(cacheKey, list);
  for (const { imageUri } of savedList) {
    if (!list.some((frame) => frame.imageUri === imageUri)) frameCache.deleteFrame(imageUri);
  }
}

function selectShownFrames(progress: ImageProgress | null): CloudFrame[] {
  if (!progress) return [];
  return progress.listedFrames.some(isFrameLoaded) ? progress.listedFrames : progress.savedFrames;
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

  const hasNoImage = progress !== null && progress.isComplete && progress.listedFrames.length === 0;
  return {
    frames: selectShownFrames(progress),
    isLoading: isFetching || !progress?.isComplete,
    error: error ?? (hasNoImage ? NO_IMAGE_ERROR : null),
    retry: () => void refetch(),
    discardFrame,
  };
}
