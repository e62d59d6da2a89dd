import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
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
      if (appState === 'active') void refreshLocation(services.location);
    });
    focusManager.setFocused(AppState.currentState !== 'background');
    void refreshLocation(services.location);

    return () => {
      subscription.remove();
      unsubscribeFromNetwork();
      queryClient.unmount();
    };
  }, [queryClient, services]);
}

export function useIsAppActive(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
