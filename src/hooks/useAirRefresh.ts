import { useState } from 'react';

import type { ResourceName } from './resource';
import { useRuntime } from './runtime';

const AIR_RESOURCE_NAMES: ResourceName[] = ['airReadings', 'airStations', 'airHistory', 'dustForecast'];

/** `refresh` requests only the air data in use that has failed or expired, because all users share one quota. */
export function useAirRefresh(): { isRefreshing: boolean; refresh: () => Promise<void> } {
  const { queryClient } = useRuntime();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await queryClient.refetchQueries(
      {
        type: 'active',
        predicate: (query) =>
          AIR_RESOURCE_NAMES.some((name) => name === query.queryKey[0]) &&
          (query.state.status === 'error' || query.isStale()),
      },
      { cancelRefetch: false },
    );
    setIsRefreshing(false);
  }

  return { isRefreshing, refresh };
}
