import { type Area, CURRENT_LOCATION } from '@/domain/area';
import { getAreaByCode } from '@/domain/catalogue';
import { useSavedAreas } from '@/stores/savedAreas';
import { useSelectedPage } from '@/stores/selectedPage';

import { useArea } from './useArea';

export interface PrimaryArea {
  area: Area;
  isCurrentLocation: boolean;
}

/** Returns the area that Air and Clouds are about: the current location, or else the selected or first saved area. */
export function usePrimaryArea(): PrimaryArea | null {
  const currentArea = useArea(CURRENT_LOCATION);
  const selectedKey = useSelectedPage((state) => state.areaKey);
  const savedAreas = useSavedAreas((state) => state.savedAreas);
  if (currentArea) return { area: currentArea, isCurrentLocation: true };

  const areas = savedAreas.flatMap(({ areaCode }) => getAreaByCode(areaCode) ?? []);
  const area = areas.find(({ code }) => code === selectedKey) ?? areas[0];
  return area ? { area, isCurrentLocation: false } : null;
}
