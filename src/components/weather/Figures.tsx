import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Placeholder } from '@/components/ui/Placeholder';
import { Text } from '@/components/ui/Text';
import { joinPhrases } from '@/i18n/phrases';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

interface FigureProps {
  label: string;
  /** Null shows a placeholder. */
  value: string | null;
  unit?: string;
  icon?: ReactNode;
}

const MIN_FIGURE_WIDTH = 84;

/** A small label over its value. */
export function Figure({ label, value, unit, icon }: FigureProps): ReactElement {
  const { fontScale } = useTheme();
  return (
    <View
      accessible
      aria-label={joinPhrases([label, value, unit], ' ')}
      style={[styles.figure, { flexBasis: MIN_FIGURE_WIDTH * fontScale }]}
    >
      <Text variant="caption" color="secondaryText" align="center">
        {label}
      </Text>
      <View style={styles.value}>
        {value === null ? (
          <Placeholder width={52} height={18} style={styles.placeholder} />
        ) : (
          <Text variant="title">
            {value}
            {unit && <Text variant="caption"> {unit}</Text>}
          </Text>
        )}
        {icon}
      </View>
    </View>
  );
}

/** Lays figures out in equal columns, which wrap at large text sizes. */
export function FigureRow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginHorizontal: -spacing.md },
  figure: { flexGrow: 1, alignItems: 'center', gap: 2 },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  placeholder: { marginVertical: spacing.xs },
});
