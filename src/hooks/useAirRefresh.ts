import { refetchDueResources, type ResourceKey } from './resource';
import { useRuntime } from './runtime';

const AIR_RESOURCE_KEYS: ResourceKey[] = [['airReadings'], ['airStations'], ['airHistory'], ['dustForecast']];

/** Returns a function that requests only the air data that has failed or expired, because all users share one quota. */
export function useAirRefresh(): () => Promise<void> {
  const { queryClient } = useRuntime();
  return () => refetchDueResources(queryClient, AIR_RESOURCE_KEYS);
}
