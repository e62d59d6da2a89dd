import { fetchDustForecast } from '@/api/airkorea/dustForecast';
import { FAILURE_DELAY_MS } from '@/api/airkorea/request';
import { type DustForecast, dustForecastsSchema, getDustForecastExpiry } from '@/domain/air/dustForecast';

import { type Resource, type ResourceState, useResource } from './resource';

const dustForecastResource: Resource<DustForecast[]> = {
  name: 'dustForecast',
  id: 'nationwide',
  schema: dustForecastsSchema,
  fetchData: fetchDustForecast,
  getExpiry: getDustForecastExpiry,
  failureDelayMs: FAILURE_DELAY_MS,
};

export function useDustForecast(enabled: boolean): ResourceState<DustForecast[]> {
  return useResource(dustForecastResource, enabled);
}
