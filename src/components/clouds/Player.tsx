import { type ReactElement, useCallback, useState } from 'react';

import { isFrameLoaded } from '@/hooks/frameLoading';
import type { FrameLoop } from '@/hooks/useFrameLoop';

import { FrameViewer } from './FrameViewer';
import { PlayerControls } from './PlayerControls';
import type { FullScreen } from './useFullScreen';
import { usePlayback } from './usePlayback';

interface PlayerProps extends FullScreen {
  /** It must have a loaded frame. */
  loop: FrameLoop;
  isVisible: boolean;
}

/** Holds the playback state, so that advancing a frame renders nothing outside it. */
export function Player({ loop, isVisible, isFullScreen, toggleFullScreen }: PlayerProps): ReactElement {
  const [decodedUris, setDecodedUris] = useState<string[]>([]);
  const updateDecodedUris = useCallback((imageUri: string, isDecoded: boolean) => {
    setDecodedUris((uris) => [...uris.filter((uri) => uri !== imageUri), ...(isDecoded ? [imageUri] : [])]);
  }, []);

  // A frame joins the playback once its view has decoded it, so no step shows a blank image.
  const loadedFrames = loop.frames.filter(isFrameLoaded);
  const decodedFrames = loadedFrames.filter(({ imageUri }) => decodedUris.includes(imageUri));
  const playableFrames = decodedFrames.length > 0 ? decodedFrames : loadedFrames.slice(-1);
  const playback = usePlayback(playableFrames, isVisible);

  return (
    <>
      <FrameViewer
        frames={loadedFrames}
        currentFrame={playback.currentFrame}
        onTap={toggleFullScreen}
        onDecodeChange={updateDecodedUris}
        onDecodeError={loop.discardFrame}
      />
      <PlayerControls
        frames={loop.frames}
        playableFrames={playableFrames}
        isLoading={loop.isLoading}
        playback={playback}
        onExitFullScreen={isFullScreen ? toggleFullScreen : undefined}
      />
    </>
  );
}
