import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Grade } from '@/domain/air/grades';
import { useTheme } from '@/theme/theme';

import { getGradeColor } from './gradeColors';

const DOT_SIZE = 9;

/** A dot in the colour of `grade`, or grey without one. It always stands beside the grade's word. */
export function GradeDot({ grade }: { grade: Grade | null }): ReactElement {
  const backgroundColor = useTheme().colors[getGradeColor(grade)];
  return <View testID="grade-dot" style={[styles.dot, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
