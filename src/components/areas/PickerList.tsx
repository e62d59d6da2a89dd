import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';

import { useScrollProps } from '@/components/ui/useScrollProps';
import { spacing } from '@/theme/tokens';

/** Few rows are mounted, because each keystroke renders all of them again. */
const WINDOW_SIZE = 5;
/** One screen of single-line rows. */
const INITIAL_ROW_COUNT = 16;

/** A list of areas or divisions whose rows can be pressed while the keyboard is open. */
export function PickerList<Item extends { code: string }>(props: FlatListProps<Item>): ReactElement {
  const { contentContainerStyle, indicatorStyle } = useScrollProps();
  return (
    <FlatList
      keyExtractor={({ code }) => code}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      contentContainerStyle={[contentContainerStyle, styles.content]}
      indicatorStyle={indicatorStyle}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md },
});
