import { fetchDustForecast } from '@/api/airkorea/dustForecast';
import { type DustForecast, dustForecastsSchema, getDustForecastExpiry } from '@/domain/air/dustForecast';

import { type Resource, type ResourceState, useResource } from './resource';

const dustForecastResource: Resource<DustForecast[]> = {
  name: 'dustForecast',
  id: 'nationwide',
  schema: dustForecastsSchema,
  fetchData: fetchDustForecast,
  getExpiry: getDustForecastExpiry,
};

export function useDustForecast(enabled: boolean): ResourceState<DustForecast[]> {
  return useResource(dustForecastResource, enabled);
}
