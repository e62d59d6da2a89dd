import {
  focusManager,
  onlineManager,
  type Query,
  type QueryClient,
  queryOptions,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import type * as v from 'valibot';

import type { ApiClient } from '@/api/client';
import { isProviderError } from '@/api/providerError';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import { type Runtime, useRuntime } from './runtime';

export type ResourceName =
  | 'observation'
  | 'ultraShortForecast'
  | 'shortForecast'
  | 'todayExtremes'
  | 'yesterdayTemperatures'
  | 'midLandForecast'
  | 'midTemperatureForecast'
  | 'warnings'
  | 'frameList'
  | 'airReadings'
  | 'airStations'
  | 'airHistory'
  | 'dustForecast';

/** Without an id, the key matches every resource of that name. */
export type ResourceKey = [name: ResourceName, id?: string];

/** One piece of provider data that loads, fails and ages by itself. */
export interface Resource<Data> {
  name: ResourceName;
  /** The grid cell, region, product or station. Never an issue time, so that old data outlives its issue offline. */
  id: string;
  schema: v.GenericSchema<unknown, Data>;
  fetchData(client: ApiClient, now: Date, previousData: Data | undefined): Promise<Data>;
  /** Returns when newer data is due. Nothing is requested before then. */
  getExpiry(data: Data, fetchedAt: Date): Date;
  /** For a small quota: the time without an automatic request after the service has failed. */
  failureDelayMs?: number;
}

export interface ResourceState<Data> {
  /** The last data received, in this launch or an earlier one. A failure does not remove it. */
  data: Data | undefined;
  /** The failure of the last request, or null. */
  error: Error | null;
  fetchedAt: number | null;
  isFetching: boolean;
  /** Requests the data now, whatever its expiry. */
  refetch(): Promise<unknown>;
}

/** True until a resource with no cached data has either data or an error. */
export function isFirstLoad({ data, error }: ResourceState<unknown>): boolean {
  return data === undefined && error === null;
}

export function hasFailedWithoutData({ data, error }: ResourceState<unknown>): boolean {
  return data === undefined && error !== null;
}

/** The delay before the next automatic request after a failure, or after receiving an overdue issue. */
const POLL_INTERVAL_MS = 10 * MINUTE_MS;
/** Mounting a screen or returning to the app does not repeat a request that failed within this time. */
const FAILURE_COOLDOWN_MS = MINUTE_MS;
const MAX_RETRY_COUNT = 2;
const RETRY_DELAY_MS = SECOND_MS;

/** A timeout is not retried, so that the banner appears after 10 s and not 30. */
function shouldRetry(failureCount: number, error: Error): boolean {
  const isTransient =
    isProviderError(error, 'unavailable', 'malformed') ||
    (isProviderError(error, 'network') && onlineManager.isOnline());
  return isTransient && failureCount < MAX_RETRY_COUNT;
}

/** A request without a connection costs no quota, so the resource's own delay does not apply to it. */
function getFailureDelay<Data>(resource: Resource<Data>, { state }: Query<Data>): number | undefined {
  return isProviderError(state.error, 'network') ? undefined : resource.failureDelayMs;
}

function hasCooledDown<Data>(resource: Resource<Data>, query: Query<Data>): boolean {
  const { status, errorUpdatedAt } = query.state;
  const cooldownMs = getFailureDelay(resource, query) ?? FAILURE_COOLDOWN_MS;
  return status !== 'error' || Math.abs(Date.now() - errorUpdatedAt) >= cooldownMs;
}

function getStaleTime<Data>(resource: Resource<Data>, { state }: Query<Data>): number {
  if (state.data === undefined) return 0;
  // The clock was set backwards, so the data's age is unknown.
  if (state.dataUpdatedAt > Date.now()) return -Infinity;
  const lifetimeMs =
    resource.getExpiry(state.data, new Date(state.dataUpdatedAt)).getTime() - state.dataUpdatedAt;
  return lifetimeMs > 0 ? lifetimeMs : POLL_INTERVAL_MS;
}

function getRefetchDelay<Data>(resource: Resource<Data>, query: Query<Data>): number | false {
  const { fetchStatus, status, dataUpdatedAt, errorUpdatedAt } = query.state;
  if (fetchStatus !== 'idle') return false;
  const dueAt =
    status === 'error'
      ? errorUpdatedAt + (getFailureDelay(resource, query) ?? POLL_INTERVAL_MS)
      : dataUpdatedAt + getStaleTime(resource, query);
  return Math.max(dueAt - Date.now(), SECOND_MS);
}

/** Creates the react-query options of `resource`, backed by the data cache. */
export function createResourceQuery<Data>(
  { apiClient, queryClient, dataCache }: Runtime,
  resource: Resource<Data>,
): UseQueryOptions<Data> {
  const queryKey = [resource.name, resource.id];
  const cacheKey = queryKey.join('/');
  const canRepeat = (query: Query<Data>): boolean => hasCooledDown(resource, query);
  return queryOptions<Data>({
    queryKey,
    async queryFn() {
      const data = await resource.fetchData(apiClient, new Date(), queryClient.getQueryData<Data>(queryKey));
      dataCache.writeEntry(cacheKey, data);
      return data;
    },
    initialData: () => dataCache.readEntry(cacheKey, resource.schema),
    initialDataUpdatedAt: () => dataCache.getSaveTime(cacheKey),
    staleTime: (query) => getStaleTime(resource, query),
    refetchInterval: (query) => getRefetchDelay(resource, query),
    refetchOnMount: canRepeat,
    retryOnMount: canRepeat,
    refetchOnWindowFocus: canRepeat,
    // Android also reports network changes in the background.
    refetchOnReconnect: () => focusManager.isFocused(),
    retry: shouldRetry,
    retryDelay: RETRY_DELAY_MS,
    // A request fails instead of pausing while offline, so no screen waits without end.
    networkMode: 'always',
  });
}

/** Returns the cached data of `resource` in the first render, and keeps it current while `enabled`. */
export function useResource<Data>(resource: Resource<Data>, enabled: boolean = true): ResourceState<Data> {
  const runtime = useRuntime();
  const query = useQuery({ ...createResourceQuery(runtime, resource), enabled }, runtime.queryClient);
  return {
    data: query.data,
    error: query.error,
    fetchedAt: query.data === undefined ? null : query.dataUpdatedAt,
    isFetching: query.isFetching,
    refetch: () => query.refetch({ cancelRefetch: false }),
  };
}

/** Requests those of `keys` that are on screen and have failed or expired. Resolves when they have all settled. */
export async function refetchDueResources(queryClient: QueryClient, keys: ResourceKey[]): Promise<void> {
  const isDue = (query: Query): boolean => query.state.status === 'error' || query.isStale();
  await Promise.all(
    keys.map((queryKey) =>
      queryClient.refetchQueries({ queryKey, type: 'active', predicate: isDue }, { cancelRefetch: false }),
    ),
  );
}
