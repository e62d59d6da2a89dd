import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Placeholder } from '@/components/ui/Placeholder';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { useTheme } from '@/theme/theme';

interface PlaceholderRowsProps {
  rowCount: number;
  /** The height of a loaded row at the default text size. */
  rowHeight: number;
}

/** Holds the space of rows that have a name at the left and a grade at the right. */
export function PlaceholderRows({ rowCount, rowHeight }: PlaceholderRowsProps): ReactElement {
  const height = rowHeight * useTheme().fontScale;
  return (
    <View accessible role="progressbar" aria-label={useMessages(commonMessages).loading}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, { height }]}>
          <Placeholder width="32%" height={Math.min(20, height / 2)} />
          <Placeholder width="22%" height={12} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
