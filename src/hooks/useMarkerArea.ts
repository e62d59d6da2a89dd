import { type Area, CURRENT_LOCATION } from '@/domain/area';
import { useSavedAreas } from '@/stores/savedAreas';
import { useSelectedPage } from '@/stores/selectedPage';

import { useArea } from './useArea';

/** Returns the area to mark on an image: the current location, or else the selected or the first saved area. */
export function useMarkerArea(): Area | null {
  const selectedKey = useSelectedPage((state) => state.areaKey);
  const savedAreas = useSavedAreas((state) => state.savedAreas);
  const savedArea = savedAreas.find(({ areaCode }) => areaCode === selectedKey) ?? savedAreas[0];
  const currentArea = useArea(CURRENT_LOCATION);
  const fallbackArea = useArea(savedArea?.areaCode ?? CURRENT_LOCATION);
  return currentArea ?? fallbackArea;
}
