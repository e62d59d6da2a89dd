import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SavedAreaList } from '@/components/areas/SavedAreaList';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { STATUS_ICON_SIZE, StatusMessage } from '@/components/ui/StatusMessage';
import { useMessages } from '@/i18n/language';
import { areaMessages } from '@/i18n/messages/areas';
import { weatherMessages } from '@/i18n/messages/weather';
import { useSavedAreas } from '@/stores/savedAreas';

export { ErrorBoundary } from '@/components/ui/ErrorBoundary';

function openAreaSearch(): void {
  router.push('/search');
}

export default function ManageAreasScreen(): ReactElement {
  const messages = useMessages(areaMessages);
  const addAreaLabel = useMessages(weatherMessages).addArea;
  const savedAreas = useSavedAreas((state) => state.savedAreas);
  return (
    <Screen>
      <Header
        title={messages.manageAreas}
        right={<IconButton icon="add" label={addAreaLabel} onPress={openAreaSearch} />}
      />
      {savedAreas.length > 0 ? (
        <SavedAreaList savedAreas={savedAreas} />
      ) : (
        <StatusMessage
          icon={<Icon name="location-on" size={STATUS_ICON_SIZE} color="inactiveIcon" />}
          title={messages.noSavedAreas}
          hint={messages.noSavedAreasHint}
          action={{ label: addAreaLabel, onPress: openAreaSearch }}
        />
      )}
    </Screen>
  );
}
