import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import type { AreaKey } from '@/domain/area';
import { useMessages } from '@/i18n/language';
import { areaMessages } from '@/i18n/messages/areas';
import { deleteSavedArea, MAX_SAVED_AREA_COUNT, saveArea, type SavedArea } from '@/stores/savedAreas';
import { selectPage } from '@/stores/selectedPage';
import { hideToast, showToast } from '@/stores/toast';

/** Returns to the Weather tab, at the page of `areaKey`. */
export function showWeatherPage(areaKey: AreaKey): void {
  Keyboard.dismiss();
  selectPage(areaKey);
  router.dismissTo('/');
}

function openManageAreas(): void {
  Keyboard.dismiss();
  router.push('/areas');
}

/** Returns a function that saves an area and shows its weather, or says why it cannot be saved. */
export function useAddArea(): (areaCode: string) => void {
  const messages = useMessages(areaMessages);
  return (areaCode) => {
    // An earlier refusal or Undo no longer applies.
    hideToast();
    switch (saveArea(areaCode)) {
      case 'saved':
        return showWeatherPage(areaCode);
      case 'duplicate':
        return showToast({ message: messages.alreadySaved });
      case 'full':
        return showToast({
          message: messages.limitReached(MAX_SAVED_AREA_COUNT),
          action: { label: messages.manage, onPress: openManageAreas },
        });
    }
  };
}

/** Returns a function that deletes a saved area and offers Undo in a toast that shows its `name`. */
export function useDeleteArea(): (savedArea: SavedArea, name: string) => void {
  const messages = useMessages(areaMessages);
  return (savedArea, name) => {
    const undoDeletion = deleteSavedArea(savedArea);
    showToast({ message: messages.deleted(name), action: { label: messages.undo, onPress: undoDeletion } });
  };
}
