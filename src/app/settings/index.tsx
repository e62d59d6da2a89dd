import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { BadgeSettings } from '@/components/settings/BadgeSettings';
import { FontPicker } from '@/components/settings/FontPicker';
import { SettingRow } from '@/components/settings/SettingRow';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { MISSING_VALUE } from '@/domain/temperature';
import { useMessages } from '@/i18n/language';
import { areaMessages } from '@/i18n/messages/areas';
import { settingsMessages } from '@/i18n/messages/settings';
import { useSavedAreas } from '@/stores/savedAreas';
import { useSettings } from '@/stores/settings';

export { ErrorBoundary } from '@/components/ui/ErrorBoundary';

export default function SettingsScreen(): ReactElement {
  const messages = useMessages(settingsMessages);
  const manageAreasLabel = useMessages(areaMessages).manageAreas;
  const { theme, language } = useSettings();
  const areaCount = useSavedAreas((state) => state.savedAreas.length);
  return (
    <SettingsPage title={messages.title}>
      <SettingRow
        label={manageAreasLabel}
        value={areaCount > 0 ? messages.areaCount(areaCount) : messages.noAreas}
        href="/areas"
      />
      <FontPicker />
      <BadgeSettings />
      <SettingRow label={messages.theme} value={messages.themes[theme]} href="/settings/theme" />
      <SettingRow label={messages.language} value={messages.languages[language]} href="/settings/language" />
      <SettingRow label={messages.units} value="°C, m/s" />
      <SettingRow value={messages.sources} href="/settings/sources" />
      <SettingRow value={messages.licences} href="/settings/licences" />
      <SettingRow label={messages.version} value={Constants.expoConfig?.version ?? MISSING_VALUE} />
    </SettingsPage>
  );
}
