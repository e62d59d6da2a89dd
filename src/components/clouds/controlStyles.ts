import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

/** The layout that the player's controls share with their placeholder. */
export const controlStyles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.margin, paddingTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
});
