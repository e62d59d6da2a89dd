import { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import * as v from 'valibot';

import { type ApiClient, createApiClient } from '@/api/client';
import type { Services } from '@/services/services';
import { createDataCache, type DataCache } from '@/stores/dataCache';
import { useLastLocation } from '@/stores/lastLocation';
import { useSavedAreas } from '@/stores/savedAreas';
import { useSettings } from '@/stores/settings';

/** What one process shares between its screens and the background task. */
export interface Runtime {
  services: Services;
  apiClient: ApiClient;
  queryClient: QueryClient;
  dataCache: DataCache;
  /** Reads the user's data and the cache once. After a rejection, the next call reads again. */
  loadStorage(): Promise<void>;
}

export function createRuntime(services: Services): Runtime {
  const dataCache = createDataCache();
  const apiClient = createApiClient({
    baseUrl: services.apiBaseUrl,
    serviceKey: services.serviceKey,
    quotaStore: {
      getSuspendedUntil: (key) => dataCache.readEntry(`quota/${key}`, v.number()),
      setSuspendedUntil: (key, epochMs) => dataCache.writeEntry(`quota/${key}`, epochMs),
    },
  });
  let storageLoad: Promise<void> | null = null;

  async function readStorage(): Promise<void> {
    try {
      await Promise.all([useSettings.load(), useSavedAreas.load(), useLastLocation.load(), dataCache.load()]);
    } catch (error) {
      storageLoad = null;
      throw error;
    }
  }

  return {
    services,
    apiClient,
    queryClient: new QueryClient(),
    dataCache,
    loadStorage: () => (storageLoad ??= readStorage()),
  };
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}
