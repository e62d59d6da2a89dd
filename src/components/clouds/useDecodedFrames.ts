import { useCallback, useState } from 'react';

import type { LoadedFrame } from '@/hooks/frameLoading';

interface DecodedFrames {
  /** The frames that need an image view. */
  mountedFrames: LoadedFrame[];
  /** Never empty. */
  playableFrames: LoadedFrame[];
  /** True while a frame of the previous loop is shown, because no frame of the current loop is decoded. */
  isReplacingLoop: boolean;
  updateDecodeState(imageUri: string, isDecoded: boolean): void;
}

/** Admits each of `loadedFrames` to the playback once its view has decoded it, so that no step shows a blank image. */
export function useDecodedFrames(loadedFrames: LoadedFrame[]): DecodedFrames {
  const [decodedUris, setDecodedUris] = useState<string[]>([]);
  const updateDecodeState = useCallback((imageUri: string, isDecoded: boolean) => {
    setDecodedUris((uris) => [...uris.filter((uri) => uri !== imageUri), ...(isDecoded ? [imageUri] : [])]);
  }, []);
  const decodedFrames = loadedFrames.filter(({ imageUri }) => decodedUris.includes(imageUri));

  const [retainedFrame, setRetainedFrame] = useState<LoadedFrame>();
  const newestDecodedFrame = decodedFrames.at(-1);
  if (newestDecodedFrame && newestDecodedFrame !== retainedFrame) setRetainedFrame(newestDecodedFrame);

  if (!newestDecodedFrame && retainedFrame) {
    const mountedFrames = [retainedFrame, ...loadedFrames];
    return { mountedFrames, playableFrames: [retainedFrame], isReplacingLoop: true, updateDecodeState };
  }
  const playableFrames = newestDecodedFrame ? decodedFrames : loadedFrames.slice(-1);
  return { mountedFrames: loadedFrames, playableFrames, isReplacingLoop: false, updateDecodeState };
}
