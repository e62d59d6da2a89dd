import type { PropsWithChildren, ReactElement } from 'react';

import type { Area } from '@/domain/area';
import { isMeasurementStale } from '@/domain/staleness';
import { createObservationResource } from '@/hooks/observation';
import { useResource } from '@/hooks/resource';
import { useNow } from '@/hooks/useNow';

import { ManagedRow, type ManagedRowProps } from './ManagedRow';

/** A row with the cached temperature of `area`, unless that is stale. It sends no request. */
export function TemperatureRow({
  area,
  ...rowProps
}: PropsWithChildren<ManagedRowProps & { area: Area }>): ReactElement {
  const { data: observation } = useResource(createObservationResource(area), false);
  const now = useNow();
  const isCurrent = observation && !isMeasurementStale(observation.observedAt, now);
  return <ManagedRow {...rowProps} tempC={isCurrent ? observation.tempC : null} />;
}
