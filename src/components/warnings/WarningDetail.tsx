import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Area } from '@/domain/area';
import type { AreaWarning } from '@/domain/warnings/areaWarnings';
import { useLanguage, useMessages } from '@/i18n/language';
import { warningMessages } from '@/i18n/messages/warnings';
import { formatQualifiers, formatWarningName, formatZoneGroups, getAdvice } from '@/i18n/warningNames';
import { spacing } from '@/theme/tokens';

import { getLevelColor, WarningIcon } from './WarningIcon';

/** One warning in force: its level and name, what to do, and its zones. */
export function WarningDetail({ warning, area }: { warning: AreaWarning; area: Area }): ReactElement {
  const language = useLanguage();
  const messages = useMessages(warningMessages);
  const { level, hazard, qualifiers, zoneGroups } = warning;
  const color = getLevelColor(level);
  const advice = getAdvice(hazard, language);
  return (
    <View style={styles.warning}>
      <View style={styles.group}>
        <View style={styles.level}>
          <WarningIcon level={level} size={20} />
          {level && (
            <Text variant="secondary" color={color} style={styles.levelText}>
              {messages.levelMeanings[level]}
            </Text>
          )}
        </View>
        <Text role="heading" variant="figure" color={color}>
          {formatWarningName(warning, language)}
        </Text>
        {qualifiers.length > 0 && (
          <Text variant="secondary">
            {messages.partialCoverage(formatQualifiers(qualifiers, area, language))}
          </Text>
        )}
      </View>
      {advice && <Text>{advice}</Text>}
      <Text variant="caption" color="secondaryText">
        {messages.zones(formatZoneGroups(zoneGroups))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { gap: spacing.md },
  group: { gap: spacing.xs },
  level: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  levelText: { flex: 1 },
});
