import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { AreaKey } from '@/domain/area';
import { useMessages } from '@/i18n/language';
import { areaMessages } from '@/i18n/messages/areas';
import { joinPhrases } from '@/i18n/phrases';
import { updateSettings, useSettings } from '@/stores/settings';

/** Chooses `areaKey` as the badge source. */
export function BadgeRadio({ areaKey, name }: { areaKey: AreaKey; name: string }): ReactElement {
  const messages = useMessages(areaMessages);
  const isChecked = useSettings((state) => state.badgeSource === areaKey);
  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      label={joinPhrases([messages.showOnBadge, name])}
      onPress={() => updateSettings({ badgeSource: areaKey })}
      style={styles.radio}
    >
      <Icon
        name={isChecked ? 'radio-button-checked' : 'radio-button-unchecked'}
        size={22}
        color={isChecked ? 'text' : 'secondaryText'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  radio: { alignItems: 'center' },
});
