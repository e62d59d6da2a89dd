import type { QueryClient } from '@tanstack/react-query';

import { type Area, type AreaKey, CURRENT_LOCATION, getCellId } from '@/domain/area';
import { getForecastRegions } from '@/domain/forecastRegions';
import { MINUTE_MS } from '@/domain/time';
import { useMessages } from '@/i18n/language';
import { weatherMessages } from '@/i18n/messages/weather';
import { refreshLocation } from '@/stores/currentLocation';
import { showToast } from '@/stores/toast';

import { refetchDueResources, type ResourceKey } from './resource';
import { useRuntime } from './runtime';

const THROTTLE_MS = MINUTE_MS;

function listPageResourceKeys(area: Area): ResourceKey[] {
  const cellId = getCellId(area);
  const { landRegionId, temperatureRegionId } = getForecastRegions(area);
  return [
    ['observation', cellId],
    ['ultraShortForecast', cellId],
    ['shortForecast', cellId],
    ['todayExtremes', cellId],
    ['yesterdayTemperatures', cellId],
    ['midLandForecast', landRegionId],
    ['midTemperatureForecast', temperatureRegionId],
    ['warnings'],
    ['airReadings'],
    ['airStations'],
  ];
}

/** Records a manual refresh of `areaKey` and returns true, unless the last one was within `THROTTLE_MS`. */
function acquireRefresh(queryClient: QueryClient, areaKey: AreaKey): boolean {
  const queryKey = ['manualRefresh', areaKey];
  const lastRefreshAt = queryClient.getQueryData<number>(queryKey) ?? 0;
  if (Math.abs(Date.now() - lastRefreshAt) < THROTTLE_MS) return false;
  queryClient.setQueryData(queryKey, Date.now());
  return true;
}

interface WeatherRefresh {
  /** Pull to refresh: requests the observation and whatever else is due, at most once a minute for each area. */
  refresh(): Promise<void>;
  /** Requests only what has failed or is out of date. */
  retry(): Promise<void>;
}

export function useWeatherRefresh(areaKey: AreaKey, area: Area): WeatherRefresh {
  const { queryClient, services } = useRuntime();
  const messages = useMessages(weatherMessages);
  const retry = (): Promise<void> => refetchDueResources(queryClient, listPageResourceKeys(area));

  async function refreshPage(): Promise<void> {
    if (!acquireRefresh(queryClient, areaKey)) return showToast({ message: messages.refreshThrottled });
    if (areaKey === CURRENT_LOCATION) void refreshLocation(services.location);
    await queryClient.invalidateQueries({ queryKey: ['observation', getCellId(area)], refetchType: 'none' });
    await retry();
  }

  return { refresh: refreshPage, retry };
}
