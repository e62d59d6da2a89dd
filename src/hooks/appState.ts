import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { refreshLocation } from '@/stores/currentLocation';
import { retryFailedWrites } from '@/stores/persistedStore';

import { useRuntime } from './runtime';

/** Connects the queries, the location and the stores to the app's lifecycle. The root layout mounts it once. */
export function useAppLifecycle(): void {
  const { queryClient, services } = useRuntime();

  useEffect(() => {
    queryClient.mount();
    const unsubscribeFromNetwork = services.network.subscribe((isOnline) =>
      onlineManager.setOnline(isOnline),
    );
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      retryFailedWrites();
      // A suspended request would end as a timeout on return. Cancelled, it is sent again then.
      if (appState === 'background') void queryClient.cancelQueries({ type: 'active' });
      if (appState === 'active') void refreshLocation(services.location);
    });
    focusManager.setFocused(true);
    void refreshLocation(services.location);

    return () => {
      subscription.remove();
      unsubscribeFromNetwork();
      queryClient.unmount();
    };
  }, [queryClient, services]);
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** False while iOS has launched the app only to run its background task. */
export function useHasEnteredForeground(): boolean {
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  const [hasEntered, setHasEntered] = useState(!isInBackground);
  if (!isInBackground && !hasEntered) setHasEntered(true);
  return hasEntered;
}

export function useIsAppActive(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
