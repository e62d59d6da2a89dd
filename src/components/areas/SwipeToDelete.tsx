import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Text } from '@/components/ui/Text';
import { playPressHaptic } from '@/components/ui/haptics';
import { useMessages } from '@/i18n/language';
import { areaMessages } from '@/i18n/messages/areas';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

/** A shorter swipe springs back. */
const DELETE_DISTANCE = 110;
/** A swipe to the right never activates, which leaves it to the system's back gesture. */
const UNREACHABLE_OFFSET = 10_000;

function DeletePanel(): ReactElement {
  const { colors } = useTheme();
  const messages = useMessages(areaMessages);
  return (
    <View aria-hidden style={[styles.panel, { backgroundColor: colors.text }]}>
      <Text color="background">{messages.delete}</Text>
    </View>
  );
}

/** Calls `onDelete` when a swipe to the left is released beyond `DELETE_DISTANCE`. */
export function SwipeToDelete({
  onDelete,
  children,
}: PropsWithChildren<{ onDelete: () => void }>): ReactElement {
  return (
    <ReanimatedSwipeable
      rightThreshold={DELETE_DISTANCE}
      dragOffsetFromLeftEdge={UNREACHABLE_OFFSET}
      overshootRight={false}
      renderRightActions={() => <DeletePanel />}
      onSwipeableWillOpen={() => {
        playPressHaptic();
        onDelete();
      }}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', paddingHorizontal: spacing.margin },
});
