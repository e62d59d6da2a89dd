import type { Area } from '@/domain/area';
import type { Condition } from '@/domain/condition';
import { findPrecipitationTiming, type PrecipitationTiming } from '@/domain/forecast/precipitationTiming';
import { findNearestSlot, getCurrentCondition } from '@/domain/forecast/timeline';
import { isMeasurementStale } from '@/domain/staleness';
import type { ObservationWithHistory } from '@/domain/yesterday';

import { createObservationResource } from './observation';
import { type ResourceState, useResource } from './resource';
import { useNow } from './useNow';
import { type Timeline, useTimeline } from './useTimeline';

export interface CurrentWeather {
  observation: ResourceState<ObservationWithHistory>;
  /** True when there is an observation and it is too old to be called current. */
  isStale: boolean;
  condition: Condition | null;
  /** The rain chance of the forecast slot nearest to now. */
  popPct: number | null;
  precipitationTiming: PrecipitationTiming | null;
  timeline: Timeline;
}

export function useCurrentWeather(area: Area): CurrentWeather {
  const now = useNow();
  const observation = useResource(createObservationResource(area));
  const timeline = useTimeline(area);
  const isStale = !!observation.data && isMeasurementStale(observation.data.observedAt, now);
  const currentObservation = isStale ? undefined : observation.data;
  return {
    observation,
    isStale,
    condition: getCurrentCondition(currentObservation, timeline.slots, now),
    popPct: findNearestSlot(timeline.slots, now)?.popPct ?? null,
    precipitationTiming: findPrecipitationTiming(currentObservation, timeline.slots, now),
    timeline,
  };
}
