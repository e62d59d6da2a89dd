import { FAILURE_DELAY_MS } from '@/api/airkorea/request';
import { fetchAirStations } from '@/api/airkorea/stations';
import { type AirStation, airStationsSchema } from '@/domain/air/stations';
import { addMilliseconds, DAY_MS } from '@/domain/time';

import { type Resource, type ResourceState, useResource } from './resource';

const LIFETIME_MS = 7 * DAY_MS;

const airStationsResource: Resource<AirStation[]> = {
  name: 'airStations',
  id: 'nationwide',
  schema: airStationsSchema,
  fetchData: fetchAirStations,
  getExpiry: (_stations, fetchedAt) => addMilliseconds(fetchedAt, LIFETIME_MS),
  failureDelayMs: FAILURE_DELAY_MS,
};

export function useAirStations(): ResourceState<AirStation[]> {
  return useResource(airStationsResource);
}
