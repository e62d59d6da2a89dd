import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '@/components/ui/TextButton';
import { CURRENT_LOCATION } from '@/domain/area';
import { useServices } from '@/hooks/runtime';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useArea } from '@/hooks/useArea';
import { useBadgeHiddenReason } from '@/hooks/useBadgeHiddenReason';
import { useBadgeToggle } from '@/hooks/useBadgeToggle';
import { formatAreaName } from '@/i18n/areaNames';
import { useLanguage, useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { settingsMessages } from '@/i18n/messages/settings';
import { useSettings } from '@/stores/settings';

import { Note } from './Note';
import { SettingRow } from './SettingRow';
import { Toggle } from './Toggle';

/** The badge toggle with its explanation, the badge source and the negative display. */
export function BadgeSettings(): ReactElement {
  const language = useLanguage();
  const messages = useMessages(settingsMessages);
  const common = useMessages(commonMessages);
  const { openSystemSettings } = useServices();
  const { badgeSource, negativeBadge } = useSettings();
  const { isOn, disabledReason, setEnabled } = useBadgeToggle();
  const sourceArea = useArea(badgeSource);
  const hiddenReason = useBadgeHiddenReason(sourceArea);
  const [hasToggled, setHasToggled] = useState(false);
  const isCurrentLocation = badgeSource === CURRENT_LOCATION;

  function getNote(): string | null {
    if (disabledReason) return messages.badgeNotes[disabledReason];
    if (!isOn) return null;
    if (sourceArea) return messages.badgeNotes[hiddenReason ?? 'schedule'];
    return isCurrentLocation ? messages.badgeNotes.noLocation : messages.badgeNotes.unknownArea;
  }

  function toggleBadge(isEnabled: boolean): Promise<void> {
    setHasToggled(true);
    return setEnabled(isEnabled);
  }

  const note = getNote();
  // The note is announced as the result of the toggle, and not when Settings opens.
  useAnnouncement(hasToggled ? note : null);
  const areaName = sourceArea ? formatAreaName(sourceArea, language) : messages.unknownArea;
  return (
    <>
      <View>
        <Toggle
          label={messages.badge}
          isOn={isOn}
          disabled={disabledReason !== null}
          onChange={toggleBadge}
        />
        {note !== null && <Note>{note}</Note>}
        {disabledReason === 'denied' && (
          <View style={styles.link}>
            <TextButton label={common.openSystemSettings} onPress={openSystemSettings} />
          </View>
        )}
      </View>
      <SettingRow
        label={messages.badgeSource}
        value={isCurrentLocation ? common.currentLocation : areaName}
        href="/settings/badge-source"
      />
      <SettingRow
        label={messages.negativeBadge}
        value={messages.negativeBadgeModes[negativeBadge]}
        href="/settings/negative-badge"
      />
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start' },
});
