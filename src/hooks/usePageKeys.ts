import { useMemo } from 'react';

import { type AreaKey, CURRENT_LOCATION } from '@/domain/area';
import { getAreaByCode } from '@/domain/catalogue';
import { useCurrentLocation } from '@/stores/currentLocation';
import { useSavedAreas } from '@/stores/savedAreas';

/** Lists the Weather pages: the current location while it is permitted, then the saved areas in the catalogue. */
export function usePageKeys(): AreaKey[] {
  const isLocationGranted = useCurrentLocation((state) => state.permission === 'granted');
  const savedAreas = useSavedAreas((state) => state.savedAreas);
  return useMemo(() => {
    const areaCodes = savedAreas.map(({ areaCode }) => areaCode).filter(getAreaByCode);
    return isLocationGranted ? [CURRENT_LOCATION, ...areaCodes] : areaCodes;
  }, [isLocationGranted, savedAreas]);
}
