import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';

interface FailureBannerProps {
  /** From `useFailureCause`. Null hides the banner. */
  cause: string | null;
  /** What the screen shows instead, such as "Showing saved weather." */
  consequence?: string;
}

/** The inverted strip under a header that names why data could not be updated. */
export function FailureBanner({ cause, consequence }: FailureBannerProps): ReactElement | null {
  const { colors } = useTheme();
  if (cause === null) return null;
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors.text }]}
    >
      <Icon name="cloud-off" size={16} color="background" />
      <Text variant="caption" color="background" maxScale={1.5} style={styles.text}>
        {consequence ? `${cause} ${consequence}` : cause}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 2,
    minHeight: 32,
  },
  text: { flexShrink: 1 },
});
