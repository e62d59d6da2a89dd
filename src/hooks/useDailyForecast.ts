import { useMemo } from 'react';

import type { Area } from '@/domain/area';
import { buildForecastDays, findExtremes, type ForecastDay } from '@/domain/forecast/days';
import { getMidExpiry } from '@/domain/issueTimes';
import { isForecastStale } from '@/domain/staleness';
import { getKstDate } from '@/domain/time';

import { createMidLandForecastResource, createMidTemperatureForecastResource } from './midForecasts';
import { type ResourceState, useResource } from './resource';
import { createTodayExtremesResource } from './shortForecasts';
import { useNow } from './useNow';
import type { Timeline } from './useTimeline';

export interface DailyForecast {
  days: ForecastDay[];
  /** The land and the temperature forecast. */
  midForecasts: ResourceState<{ issuedAt: string }>[];
  /** The issue time of a mid-range forecast that is stale, if there is one. */
  staleMidIssuedAt: string | undefined;
}

export function useDailyForecast(area: Area, { slots, shortForecast }: Timeline): DailyForecast {
  const now = useNow();
  const midLand = useResource(createMidLandForecastResource(area));
  const midTemperature = useResource(createMidTemperatureForecastResource(area));

  // Without an early issue of today on the device, today's extremes need a request of their own.
  const shortExtremes = shortForecast.data?.extremes;
  const { minC, maxC } = findExtremes(shortExtremes ?? [], getKstDate(now));
  const needsTodayExtremes = !!shortExtremes && (minC === null || maxC === null);
  const todayExtremes = useResource(createTodayExtremesResource(area), needsTodayExtremes).data;

  const days = useMemo(() => {
    const extremes = [shortExtremes ?? [], todayExtremes ?? [], midTemperature.data?.days ?? []].flat();
    return buildForecastDays({ timeline: slots, extremes, midLandDays: midLand.data?.days ?? [] }, now);
  }, [slots, shortExtremes, todayExtremes, midTemperature.data, midLand.data, now]);

  const midForecasts = [midLand, midTemperature];
  const staleMidIssuedAt = midForecasts
    .flatMap(({ data }) => data?.issuedAt ?? [])
    .find((issuedAt) => isForecastStale(getMidExpiry(issuedAt), now));
  return { days, midForecasts, staleMidIssuedAt };
}
