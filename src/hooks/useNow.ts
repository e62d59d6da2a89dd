import { focusManager } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import { floorToKstInterval, MINUTE_MS } from '@/domain/time';

function getCurrentMinute(): number {
  return floorToKstInterval(Date.now(), MINUTE_MS).getTime();
}

function subscribeToMinutes(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        listener();
        scheduleTick();
      },
      getCurrentMinute() + MINUTE_MS - Date.now(),
    );
  }
  scheduleTick();
  // Timers do not run in the background.
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  return () => {
    clearTimeout(timer);
    unsubscribeFromFocus();
  };
}

/** Returns the current minute, and renders again when it changes or the app returns to the foreground. */
export function useNow(): Date {
  const minute = useSyncExternalStore(subscribeToMinutes, getCurrentMinute);
  return useMemo(() => new Date(minute), [minute]);
}
