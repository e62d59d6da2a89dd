import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Placeholder } from '@/components/ui/Placeholder';
import { Text } from '@/components/ui/Text';
import { findWorstPollutant } from '@/domain/air/grades';
import type { AirReading } from '@/domain/air/readings';
import { formatGrade } from '@/i18n/airFormats';
import { type Language, useLanguage } from '@/i18n/language';
import { airMessages } from '@/i18n/messages/air';
import { joinPhrases } from '@/i18n/phrases';
import { spacing } from '@/theme/tokens';

import { getGradeColor } from './gradeColors';

/** "Very unhealthy" is twice as wide as 매우 나쁨. */
const DISPLAY_SCALES = { ko: 1, en: 0.72 };

function formatCause(reading: AirReading, language: Language): string {
  const messages = airMessages[language];
  const worst = findWorstPollutant(reading);
  if (worst === null) return messages.notReporting;
  if (reading.grade === 1) return messages.allGood;
  return (reading.grade === 2 ? messages.moderateCause : messages.highCause)(messages.names[worst.pollutant]);
}

export function OverallGradePlaceholder(): ReactElement {
  return (
    <View style={styles.block}>
      <Placeholder width={140} height={56} style={styles.wordPlaceholder} />
      <Placeholder width={170} height={14} />
    </View>
  );
}

/** A station's overall grade in large type, over the pollutant that causes it. */
export function OverallGrade({ reading }: { reading: AirReading }): ReactElement {
  const language = useLanguage();
  const gradeText = formatGrade(reading.grade, language);
  const cause = formatCause(reading, language);
  return (
    <View
      accessible
      aria-label={joinPhrases([airMessages[language].overallGrade, gradeText, cause])}
      style={styles.block}
    >
      <Text
        variant="display"
        maxScale={DISPLAY_SCALES[language]}
        color={getGradeColor(reading.grade)}
        align="center"
      >
        {gradeText}
      </Text>
      <Text variant="secondary" color="secondaryText" align="center">
        {cause}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'center', justifyContent: 'center', minHeight: 124, paddingVertical: spacing.md },
  wordPlaceholder: { marginBottom: spacing.md },
});
