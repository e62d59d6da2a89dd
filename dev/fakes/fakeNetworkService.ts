import type { NetworkService } from '@/services/networkService';

export interface FakeNetworkService extends NetworkService {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkService(isInitiallyOnline: boolean = true): FakeNetworkService {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = isInitiallyOnline;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      for (const listener of listeners) listener(isOnline);
    },
  };
}
