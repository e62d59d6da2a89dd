import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getGrade, GRADES, getScalePosition, type Pollutant } from '@/domain/air/grades';
import { useTheme } from '@/theme/theme';

import { getGradeColor } from './gradeColors';

const TICK_WIDTH = 3;

/** A bar with a quarter for each grade. The quarter of `value` has its colour, and a tick marks the value. */
export function GradeScale({
  pollutant,
  value,
}: {
  pollutant: Pollutant;
  value: number | null;
}): ReactElement {
  const { colors } = useTheme();
  const valueGrade = getGrade(pollutant, value);
  return (
    <View style={styles.scale}>
      {GRADES.map((grade) => (
        <View
          key={grade}
          style={[
            styles.band,
            { backgroundColor: colors[grade === valueGrade ? getGradeColor(grade) : 'divider'] },
          ]}
        />
      ))}
      {value !== null && (
        <View
          style={[
            styles.tick,
            { left: `${getScalePosition(pollutant, value) * 100}%`, backgroundColor: colors.text },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 11 },
  band: { flex: 1, height: 3 },
  tick: { position: 'absolute', top: 0, bottom: 0, width: TICK_WIDTH, marginLeft: -TICK_WIDTH / 2 },
});
