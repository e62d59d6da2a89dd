import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { LoadedFrame } from '@/hooks/frameLoading';

export const FRAME_DURATION_MS = 250;
export const NEWEST_FRAME_DURATION_MS = 1500;

export interface Playback {
  currentFrame: LoadedFrame;
  isPlaying: boolean;
  togglePlayback(): void;
  /** Pauses on `frame`. */
  seekFrame(frame: LoadedFrame): void;
}

/** Loops over `frames`, which must not be empty, while `isVisible`. It starts on the newest. */
export function usePlayback(frames: LoadedFrame[], isVisible: boolean): Playback {
  const [isPlaying, setIsPlaying] = useState(!useReducedMotion());
  // Null stands for the newest frame, so a player that rests there follows each new frame.
  const [selectedTime, setSelectedTime] = useState<string | null>(null);

  const newestFrame = frames.at(-1)!;
  const currentFrame = frames.find(({ validAt }) => validAt === selectedTime) ?? newestFrame;
  const nextFrame = frames[(frames.indexOf(currentFrame) + 1) % frames.length]!;
  const getSelection = (frame: LoadedFrame): string | null => (frame === newestFrame ? null : frame.validAt);

  const isAdvancing = isPlaying && isVisible && frames.length > 1;
  const nextSelection = getSelection(nextFrame);
  const durationMs = currentFrame === newestFrame ? NEWEST_FRAME_DURATION_MS : FRAME_DURATION_MS;

  useEffect(() => {
    if (!isAdvancing) return;
    const timer = setTimeout(() => setSelectedTime(nextSelection), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, isAdvancing, nextSelection]);

  return {
    currentFrame,
    isPlaying,
    togglePlayback() {
      // Play responds at once, even on the newest frame.
      if (!isPlaying) setSelectedTime(nextSelection);
      setIsPlaying(!isPlaying);
    },
    seekFrame(frame) {
      setIsPlaying(false);
      setSelectedTime(getSelection(frame));
    },
  };
}
