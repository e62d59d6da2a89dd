import { useMemo, useState } from 'react';

import { fetchWarningStatus } from '@/api/kma/warningStatus';
import type { Area } from '@/domain/area';
import { addMilliseconds } from '@/domain/time';
import { type AreaWarning, findAreaWarnings } from '@/domain/warnings/areaWarnings';
import {
  isWarningCheckStale,
  WARNING_REFRESH_INTERVAL_MS,
  type WarningStatus,
  warningStatusSchema,
} from '@/domain/warnings/warningStatus';

import { type Resource, type ResourceState, useResource } from './resource';
import { useNow } from './useNow';

/** The warnings of the whole country. Every area shares this one resource. */
const warningStatusResource: Resource<WarningStatus> = {
  name: 'warnings',
  id: 'nationwide',
  schema: warningStatusSchema,
  fetchData: fetchWarningStatus,
  getExpiry: (_data, fetchedAt) => addMilliseconds(fetchedAt, WARNING_REFRESH_INTERVAL_MS),
};

export interface WarningCheck extends ResourceState<WarningStatus> {
  warnings: AreaWarning[];
  /** No request has succeeded or failed yet. */
  isFirstLoad: boolean;
  isStale: boolean;
  /** The last request succeeded and is not stale. Only then does an empty `warnings` mean that there are none. */
  isCurrent: boolean;
}

/** The warnings for `area`, and how far they can be trusted. */
export function useWarningCheck(area: Area): WarningCheck {
  const state = useResource(warningStatusResource);
  const { data, error, fetchedAt } = state;
  const now = useNow();
  const warnings = useMemo(() => (data ? findAreaWarnings(data, area) : []), [data, area]);

  // A query without data clears its error during the next request, which must not look like a first load.
  const [hasFailed, setHasFailed] = useState(false);
  if (error && !hasFailed) setHasFailed(true);

  const isStale = fetchedAt !== null && isWarningCheckStale(fetchedAt, now);
  return {
    ...state,
    warnings,
    isFirstLoad: !data && !hasFailed,
    isStale,
    isCurrent: data !== undefined && !error && !isStale,
  };
}
