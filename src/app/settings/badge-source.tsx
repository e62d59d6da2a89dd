import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LocationHint } from '@/components/areas/LocationHint';
import { ChoicePage } from '@/components/settings/ChoicePage';
import { Note } from '@/components/settings/Note';
import { TextButton } from '@/components/ui/TextButton';
import { CURRENT_LOCATION } from '@/domain/area';
import { getAreaByCode } from '@/domain/catalogue';
import { useArea } from '@/hooks/useArea';
import { formatAreaName, formatParentNames, getAreaNames } from '@/i18n/areaNames';
import { useLanguage, useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { settingsMessages } from '@/i18n/messages/settings';
import { weatherMessages } from '@/i18n/messages/weather';
import { useSavedAreas } from '@/stores/savedAreas';

export { ErrorBoundary } from '@/components/ui/ErrorBoundary';

export default function BadgeSourceScreen(): ReactElement {
  const language = useLanguage();
  const messages = useMessages(settingsMessages);
  const addAreaLabel = useMessages(weatherMessages).addArea;
  const currentArea = useArea(CURRENT_LOCATION);
  const savedAreas = useSavedAreas((state) => state.savedAreas);

  const currentChoice = {
    value: CURRENT_LOCATION,
    label: useMessages(commonMessages).currentLocation,
    detail: currentArea ? formatAreaName(currentArea, language) : messages.unknownLocation,
  };
  const savedChoices = savedAreas
    .flatMap(({ areaCode }) => getAreaByCode(areaCode) ?? [])
    .map((area) => ({
      value: area.code,
      label: getAreaNames(area, language).neighbourhood,
      detail: formatParentNames(area, language),
    }));

  return (
    <ChoicePage
      title={messages.badgeSource}
      settingName="badgeSource"
      choices={[currentChoice, ...savedChoices]}
    >
      <Note>{messages.badgeSourceNote}</Note>
      <View style={styles.actions}>
        <LocationHint />
        {savedChoices.length === 0 && (
          <TextButton label={addAreaLabel} onPress={() => router.navigate('/search')} />
        )}
      </View>
    </ChoicePage>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'flex-start' },
});
