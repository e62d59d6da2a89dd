import type { Area } from '@/domain/area';
import { getKstDate } from '@/domain/time';
import { compareWithYesterday, findYesterdayTemperature, type YesterdayComparison } from '@/domain/yesterday';

import { useResource } from './resource';
import { createYesterdayTemperaturesResource } from './shortForecasts';
import type { CurrentWeather } from './useCurrentWeather';
import { useNow } from './useNow';

/** Requests yesterday's forecast only when the device has no observation of that hour. */
export function useYesterdayComparison(area: Area, weather: CurrentWeather): YesterdayComparison | null {
  const now = useNow();
  const observation = weather.observation.data;
  const observedAt = observation?.observedAt ?? now.toISOString();
  const needsForecast =
    !!observation &&
    observation.tempC !== null &&
    !weather.isStale &&
    !weather.observation.isFetching &&
    findYesterdayTemperature(observation.history, observedAt) === null;
  const forecast = useResource(createYesterdayTemperaturesResource(area, observedAt), needsForecast);

  // For an old observation of an earlier date, "yesterday" would name the wrong day.
  if (!observation || (weather.isStale && getKstDate(observedAt) !== getKstDate(now))) return null;
  return compareWithYesterday(observation, forecast.data ?? []);
}
