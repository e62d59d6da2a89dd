import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { type Concentrations, getGrade, POLLUTANTS } from '@/domain/air/grades';
import { formatConcentration } from '@/i18n/airFormats';
import { useMessages } from '@/i18n/language';
import { airMessages } from '@/i18n/messages/air';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { getGradeColor } from './gradeColors';

/** Proportional to the widest text of each column, so that all six fit a 320 pt screen. */
const COLUMN_WEIGHTS = { pm10: 42, pm25: 47, o3Ppm: 50, no2Ppm: 50, coPpm: 33, so2Ppm: 42 };

/** The six values under their names, each in its grade's colour. Enlarged text takes two lines of three. */
export function ConcentrationGrid({ concentrations }: { concentrations: Concentrations }): ReactElement {
  const { shortNames } = useMessages(airMessages);
  const isLargeText = useTheme().fontScale > 1;
  return (
    <View style={styles.grid}>
      {POLLUTANTS.map((pollutant) => (
        <View key={pollutant} style={isLargeText ? styles.third : { flex: COLUMN_WEIGHTS[pollutant] }}>
          <Text variant="caption" color="secondaryText">
            {shortNames[pollutant]}
          </Text>
          <Text variant="secondary" color={getGradeColor(getGrade(pollutant, concentrations[pollutant]))}>
            {formatConcentration(pollutant, concentrations[pollutant])}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  third: { width: '33%' },
});
