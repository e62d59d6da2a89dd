import type { ReactElement } from 'react';

import { isFrameLoaded } from '@/hooks/frameLoading';
import type { FrameLoop } from '@/hooks/useFrameLoop';

import { FrameViewer } from './FrameViewer';
import { PlayerControls } from './PlayerControls';
import { useDecodedFrames } from './useDecodedFrames';
import type { FullScreen } from './useFullScreen';
import { usePlayback } from './usePlayback';

interface PlayerProps extends FullScreen {
  /** It must have a loaded frame. */
  loop: FrameLoop;
  isVisible: boolean;
}

/** Holds the playback state, so that advancing a frame renders nothing outside it. */
export function Player({ loop, isVisible, isFullScreen, toggleFullScreen }: PlayerProps): ReactElement {
  const loadedFrames = loop.frames.filter(isFrameLoaded);
  const { mountedFrames, playableFrames, isReplacingLoop, updateDecodeState } =
    useDecodedFrames(loadedFrames);
  const playback = usePlayback(playableFrames, isVisible);

  return (
    <>
      <FrameViewer
        frames={mountedFrames}
        currentFrame={playback.currentFrame}
        onTap={toggleFullScreen}
        onDecodeChange={updateDecodeState}
        onDecodeError={loop.discardFrame}
      />
      <PlayerControls
        frames={loop.frames}
        playableFrames={playableFrames}
        isLoading={loop.isLoading || isReplacingLoop}
        playback={playback}
        onExitFullScreen={isFullScreen ? toggleFullScreen : undefined}
      />
    </>
  );
}
