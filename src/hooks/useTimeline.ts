import { useMemo } from 'react';

import type { Area } from '@/domain/area';
import { buildTimeline } from '@/domain/forecast/timeline';
import { getShortExpiry } from '@/domain/issueTimes';
import { isForecastStale } from '@/domain/staleness';
import type { ForecastSlot, ShortForecast, UltraShortForecast } from '@/domain/weather';

import { type ResourceState, useResource } from './resource';
import { createShortForecastResource, createUltraShortForecastResource } from './shortForecasts';
import { useNow } from './useNow';

export interface Timeline {
  /** From the current hour on. */
  slots: ForecastSlot[];
  isStale: boolean;
  shortForecast: ResourceState<ShortForecast>;
  ultraShortForecast: ResourceState<UltraShortForecast>;
}

export function useTimeline(area: Area): Timeline {
  const now = useNow();
  const ultraShortForecast = useResource(createUltraShortForecastResource(area));
  const shortForecast = useResource(createShortForecastResource(area));
  const slots = useMemo(
    () => buildTimeline(shortForecast.data, ultraShortForecast.data, now),
    [shortForecast.data, ultraShortForecast.data, now],
  );
  const isStale = !!shortForecast.data && isForecastStale(getShortExpiry(shortForecast.data.issuedAt), now);
  return { slots, isStale, shortForecast, ultraShortForecast };
}
