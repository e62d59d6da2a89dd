import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Text } from './Text';

/** The small title of an unboxed section, with an optional grey `note` at the right. */
export function SectionTitle({ title, note }: { title: string; note?: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="secondary">
        {title}
      </Text>
      {note ? (
        <Text variant="caption" color="secondaryText">
          {note}
        </Text>
      ) : null}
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
    marginBottom: spacing.sm,
  },
});
