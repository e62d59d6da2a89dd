import { useMemo } from 'react';

import { type Area, type AreaKey, CURRENT_LOCATION } from '@/domain/area';
import { resolveArea, useLastLocation } from '@/stores/lastLocation';

/** Returns null for a code that is not in the catalogue, and for the current location while it is unknown. */
export function useArea(areaKey: AreaKey): Area | null {
  const lastLocation = useLastLocation((state) => (areaKey === CURRENT_LOCATION ? state.lastLocation : null));
  return useMemo(() => resolveArea(areaKey, lastLocation), [areaKey, lastLocation]);
}
