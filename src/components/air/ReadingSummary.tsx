import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { LabelledRow } from '@/components/ui/LabelledRow';
import { StaleContent } from '@/components/ui/StaleContent';
import { Text } from '@/components/ui/Text';
import { POLLUTANTS } from '@/domain/air/grades';
import { type AirMeasurement, isReadingStale } from '@/domain/air/readings';
import { describeConcentrations, formatGrade, formatMeasuredAt } from '@/i18n/airFormats';
import { formatTime } from '@/i18n/dates';
import { useLanguage } from '@/i18n/language';
import { joinPhrases } from '@/i18n/phrases';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { ConcentrationGrid } from './ConcentrationGrid';
import { GradeLabel } from './GradeLabel';

/** At the default text size, with a title of one line. */
export const READING_SUMMARY_HEIGHT = 97;

interface ReadingSummaryProps {
  title: string;
  measurement: AirMeasurement;
  now: Date;
  onPress?: () => void;
}

/** A row with the hour, the overall grade and the six values of a station or a province. */
export function ReadingSummary({ title, measurement, now, onPress }: ReadingSummaryProps): ReactElement {
  const language = useLanguage();
  const isLargeText = useTheme().fontScale > 1;
  const { grade, measuredAt } = measurement;
  const label = joinPhrases([
    title,
    formatGrade(grade, language),
    grade === null ? null : describeConcentrations(measurement, POLLUTANTS, language),
    formatMeasuredAt(measuredAt, now, language),
  ]);
  return (
    <LabelledRow label={label} onPress={onPress} style={styles.row}>
      <StaleContent isStale={isReadingStale(measuredAt, now)}>
        <View style={[styles.heading, isLargeText && styles.stackedHeading]}>
          <View style={styles.titles}>
            <Text variant={language === 'ko' ? 'row' : 'title'} style={styles.title}>
              {title}
            </Text>
            {measuredAt && (
              <Text variant="caption" color="secondaryText">
                {formatTime(measuredAt, now, language)}
              </Text>
            )}
          </View>
          <View style={[styles.grade, !isLargeText && styles.gradeColumn]}>
            <GradeLabel grade={grade} />
            {onPress && <Icon name="chevron-right" size={20} color="secondaryText" />}
          </View>
        </View>
        <ConcentrationGrid concentrations={measurement} />
      </StaleContent>
    </LabelledRow>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: 31,
  },
  stackedHeading: { flexWrap: 'wrap' },
  grade: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  gradeColumn: { maxWidth: '44%' },
  titles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
