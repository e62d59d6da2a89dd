import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { Icon } from './Icon';
import { LabelledRow } from './LabelledRow';
import { Text } from './Text';

interface SummaryLineProps {
  icon: ReactNode;
  /** What a screen reader says. */
  label: string;
  onPress?: () => void;
}

/** One sentence of the Weather page's first viewport, under a thin rule. `children` is its text. */
export function SummaryLine({
  icon,
  label,
  onPress,
  children,
}: PropsWithChildren<SummaryLineProps>): ReactElement {
  const { colors } = useTheme();
  return (
    <LabelledRow label={label} onPress={onPress} style={[styles.line, { borderColor: colors.divider }]}>
      <View style={styles.icon}>{icon}</View>
      <Text style={styles.text}>{children}</Text>
      {onPress && <Icon name="chevron-right" size={20} color="secondaryText" />}
    </LabelledRow>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 46,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    // Adjacent lines share one rule.
    marginTop: -1,
  },
  icon: { width: 24, alignItems: 'center' },
  text: { flex: 1 },
});
