import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { joinPhrases } from '@/i18n/phrases';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

/** Above this text size, every value goes under its name, so that the rows stay alike. */
const MAX_SINGLE_LINE_SCALE = 1.3;

/** A name with a grey value at the right. The value moves to its own line when both do not fit. */
export function DetailRow({ name, value }: { name: string; value: string }): ReactElement {
  const isStacked = useTheme().fontScale > MAX_SINGLE_LINE_SCALE;
  return (
    <View accessible aria-label={joinPhrases([name, value])} style={styles.row}>
      <Text style={[styles.name, isStacked && styles.fullWidth]}>{name}</Text>
      <Text variant="secondary" color="secondaryText">
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.xs + 2,
  },
  name: { flexShrink: 1 },
  fullWidth: { width: '100%' },
});
