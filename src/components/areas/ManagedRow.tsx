import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { AreaKey } from '@/domain/area';
import { formatTemperature } from '@/domain/temperature';
import { useBadgeToggle } from '@/hooks/useBadgeToggle';
import { preventSuffixBreaks } from '@/i18n/areaNames';
import { useMessages } from '@/i18n/language';
import { areaMessages } from '@/i18n/messages/areas';
import { joinPhrases } from '@/i18n/phrases';
import { useSettings } from '@/stores/settings';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

/** What a screen reader offers in place of a gesture. */
export interface RowAction {
  name: string;
  label: string;
  run: () => void;
}

export interface ManagedRowProps {
  areaKey: AreaKey;
  name: string;
  detail: string;
  tempC?: number | null;
  actions?: RowAction[];
}

/** A row of Manage Areas. `children` are its controls, at the right. */
export function ManagedRow(props: PropsWithChildren<ManagedRowProps>): ReactElement {
  const { areaKey, name, detail, tempC = null, actions = [], children } = props;
  const { colors } = useTheme();
  const messages = useMessages(areaMessages);
  const isBadgeOn = useBadgeToggle().isOn;
  const isBadgeSource = useSettings(({ badgeSource }) => badgeSource === areaKey);
  const badgeNote = isBadgeOn && isBadgeSource && messages.onBadge;
  const temperature = tempC === null ? null : formatTemperature(tempC);

  return (
    <View style={[styles.row, { backgroundColor: colors.background }]}>
      <View
        accessible
        aria-label={joinPhrases([name, temperature, detail.replace(' ›', ''), badgeNote])}
        accessibilityActions={actions.map((action) => ({ name: action.name, label: action.label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find((action) => action.name === nativeEvent.actionName)?.run()
        }
        style={styles.texts}
      >
        <View style={styles.line}>
          <Text variant="row">{preventSuffixBreaks(name)}</Text>
          {temperature && <Text color="secondaryText">{temperature}</Text>}
        </View>
        <View style={styles.line}>
          <Text variant="secondary" color="secondaryText">
            {preventSuffixBreaks(detail)}
          </Text>
          {badgeNote && <Text variant="secondary">{badgeNote}</Text>}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingLeft: spacing.margin,
    // The last control's icon, which is centred in its touch target, lines up with the margin.
    paddingRight: spacing.margin - 10,
  },
  texts: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
