import type { Area } from '@/domain/area';
import { isMeasurementStale } from '@/domain/staleness';
import { roundTemperature } from '@/domain/temperature';
import { useBadgeState } from '@/stores/badge';
import { useSettings } from '@/stores/settings';

import { createObservationResource } from './observation';
import { useNow } from './useNow';

/** Returns why the current temperature of `sourceArea` cannot be on the badge, or null if it can or is unknown. */
export function useBadgeHiddenReason(sourceArea: Area | null): 'zero' | 'belowZero' | null {
  const reading = useBadgeState((state) => state.reading);
  const negativeBadge = useSettings((settings) => settings.negativeBadge);
  const now = useNow();

  if (!sourceArea || reading?.sourceId !== createObservationResource(sourceArea).id) return null;
  if (reading.lastBadgeTemp === null || isMeasurementStale(reading.observedAt, now)) return null;
  const roundedTemp = roundTemperature(reading.lastBadgeTemp);
  if (roundedTemp === 0) return 'zero';
  return roundedTemp < 0 && negativeBadge === 'hide' ? 'belowZero' : null;
}
