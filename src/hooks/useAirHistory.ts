import { fetchAirHistory } from '@/api/airkorea/history';
import { FAILURE_DELAY_MS } from '@/api/airkorea/request';
import { airHistorySchema, type HourlyDust } from '@/domain/air/history';
import { getReadingsExpiry } from '@/domain/air/readings';

import { type ResourceState, useResource } from './resource';

export function useAirHistory(stationName: string): ResourceState<HourlyDust[]> {
  return useResource({
    name: 'airHistory',
    id: stationName,
    schema: airHistorySchema,
    fetchData: (client) => fetchAirHistory(client, stationName),
    getExpiry: (_history, fetchedAt) => getReadingsExpiry(fetchedAt),
    failureDelayMs: FAILURE_DELAY_MS,
  });
}
