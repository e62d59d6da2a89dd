import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Grade } from '@/domain/air/grades';
import { formatGrade } from '@/i18n/airFormats';
import { useLanguage } from '@/i18n/language';
import { spacing } from '@/theme/tokens';

import { GradeDot } from './GradeDot';

/** A grade's word and dot, for the right end of a row. */
export function GradeLabel({ grade }: { grade: Grade | null }): ReactElement {
  return (
    <View style={styles.label}>
      <Text
        variant="secondary"
        color={grade === null ? 'secondaryText' : 'text'}
        align="right"
        style={styles.word}
      >
        {formatGrade(grade, useLanguage())}
      </Text>
      <GradeDot grade={grade} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  word: { flexShrink: 1 },
});
