import { fetchMidLandForecast, fetchMidTemperatureForecast } from '@/api/kma/midForecast';
import type { Area } from '@/domain/area';
import { getForecastRegions } from '@/domain/forecastRegions';
import { getMidExpiry } from '@/domain/issueTimes';
import {
  type MidLandForecast,
  midLandForecastSchema,
  type MidTemperatureForecast,
  midTemperatureForecastSchema,
} from '@/domain/weather';

import type { Resource } from './resource';

export function createMidLandForecastResource(area: Area): Resource<MidLandForecast> {
  const { landRegionId } = getForecastRegions(area);
  return {
    name: 'midLandForecast',
    id: landRegionId,
    schema: midLandForecastSchema,
    fetchData: (client, now) => fetchMidLandForecast(client, landRegionId, now),
    getExpiry: ({ issuedAt }) => getMidExpiry(issuedAt),
  };
}

export function createMidTemperatureForecastResource(area: Area): Resource<MidTemperatureForecast> {
  const { temperatureRegionId } = getForecastRegions(area);
  return {
    name: 'midTemperatureForecast',
    id: temperatureRegionId,
    schema: midTemperatureForecastSchema,
    fetchData: (client, now) => fetchMidTemperatureForecast(client, temperatureRegionId, now),
    getExpiry: ({ issuedAt }) => getMidExpiry(issuedAt),
  };
}
