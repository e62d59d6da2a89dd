import { fetchObservation } from '@/api/kma/observation';
import { getCellId, type GridCell } from '@/domain/area';
import { getObservationExpiry } from '@/domain/issueTimes';
import { attachHistory, type ObservationWithHistory, observationWithHistorySchema } from '@/domain/yesterday';

import type { Resource } from './resource';

export function createObservationResource(cell: GridCell): Resource<ObservationWithHistory> {
  return {
    name: 'observation',
    id: getCellId(cell),
    schema: observationWithHistorySchema,
    fetchData: async (client, now, previous) =>
      attachHistory(await fetchObservation(client, cell, now), previous),
    getExpiry: ({ observedAt }) => getObservationExpiry(observedAt),
  };
}
