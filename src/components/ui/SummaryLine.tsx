import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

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
  const style = [styles.line, { borderColor: colors.divider }];
  const content = (
    <>
      <View style={styles.icon}>{icon}</View>
      <Text style={styles.text}>{children}</Text>
      {onPress && <Icon name="chevron-right" size={20} color="secondaryText" />}
    </>
  );
  return onPress ? (
    <Touchable label={label} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={style}>
      {content}
    </View>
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
