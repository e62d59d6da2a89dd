import { fetchAirReadings } from '@/api/airkorea/readings';
import { FAILURE_DELAY_MS } from '@/api/airkorea/request';
import { type AirReading, airReadingsSchema, getReadingsExpiry } from '@/domain/air/readings';

import { type Resource, type ResourceState, useResource } from './resource';

const airReadingsResource: Resource<AirReading[]> = {
  name: 'airReadings',
  id: 'nationwide',
  schema: airReadingsSchema,
  fetchData: fetchAirReadings,
  getExpiry: (_readings, fetchedAt) => getReadingsExpiry(fetchedAt),
  failureDelayMs: FAILURE_DELAY_MS,
};

/** The readings of every station. One request an hour serves all screens. */
export function useAirReadings(): ResourceState<AirReading[]> {
  return useResource(airReadingsResource);
}
