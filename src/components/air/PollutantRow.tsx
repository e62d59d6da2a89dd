import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getGrade, type Pollutant } from '@/domain/air/grades';
import type { AirReading } from '@/domain/air/readings';
import { formatConcentration, formatGrade, getUnit } from '@/i18n/airFormats';
import { useLanguage, useMessages } from '@/i18n/language';
import { airMessages } from '@/i18n/messages/air';
import { joinPhrases } from '@/i18n/phrases';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { GradeScale } from './GradeScale';
import { getGradeColor } from './gradeColors';

export const POLLUTANT_ROW_HEIGHT = 56;

/** At the default text size. */
const UNIT_COLUMN_WIDTH = 40;
const STATUS_COLUMN_WIDTHS = { ko: 64, en: 110 };
/** A narrower window has room only for the short names. */
const MIN_FULL_NAME_WIDTH = 375;

/** One pollutant's value on its grade scale, or the reason why it is missing. */
export function PollutantRow({
  reading,
  pollutant,
}: {
  reading: AirReading;
  pollutant: Pollutant;
}): ReactElement {
  const language = useLanguage();
  const messages = useMessages(airMessages);
  const { fontScale } = useTheme();
  const isLargeText = fontScale > 1;
  const isNarrow = useWindowDimensions().width < MIN_FULL_NAME_WIDTH;
  const value = reading[pollutant];
  const grade = getGrade(pollutant, value);
  const missingReason = reading.missingReasons?.[pollutant];
  const status = missingReason ? messages.missingReasons[missingReason] : formatGrade(grade, language);
  const valueText = formatConcentration(pollutant, value);
  const label = joinPhrases([
    messages.names[pollutant],
    value === null ? null : `${valueText} ${getUnit(pollutant)}`,
    status,
  ]);

  return (
    <View accessible aria-label={label} style={styles.row}>
      <View style={!isLargeText && styles.line}>
        <Text>{(isNarrow && !isLargeText ? messages.shortNames : messages.fullNames)[pollutant]}</Text>
        <View style={styles.figures}>
          <Text variant="title">{valueText}</Text>
          <Text variant="caption" color="secondaryText" style={{ minWidth: UNIT_COLUMN_WIDTH * fontScale }}>
            {getUnit(pollutant)}
          </Text>
          <Text
            variant="secondary"
            color={getGradeColor(grade)}
            align="right"
            style={[isLargeText && styles.wideStatus, { minWidth: STATUS_COLUMN_WIDTHS[language] }]}
          >
            {status}
          </Text>
        </View>
      </View>
      <GradeScale pollutant={pollutant} value={value} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: 2, minHeight: POLLUTANT_ROW_HEIGHT, paddingVertical: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  wideStatus: { flexGrow: 1 },
});
