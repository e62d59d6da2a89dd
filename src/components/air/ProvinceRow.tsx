import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { findCausingGas, PARTICULATES } from '@/domain/air/grades';
import type { ProvinceAverage } from '@/domain/air/provinces';
import { describeConcentrations, formatConcentration, formatGrade } from '@/i18n/airFormats';
import { formatAirName } from '@/i18n/airNames';
import { useLanguage, useMessages } from '@/i18n/language';
import { airMessages } from '@/i18n/messages/air';
import { joinPhrases } from '@/i18n/phrases';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { GradeLabel } from './GradeLabel';
import { openProvince } from './navigation';

export const PROVINCE_ROW_HEIGHT = 48;

/** The widest grade word with its dot, and the narrowest window that fits three columns, at the default text size. */
const GRADE_COLUMN_WIDTHS = { ko: 84, en: 96 };
const MIN_SINGLE_LINE_WIDTHS = { ko: 320, en: 375 };

export function ProvinceRow({ average }: { average: ProvinceAverage }): ReactElement {
  const language = useLanguage();
  const messages = useMessages(airMessages);
  const { fontScale } = useTheme();
  const isSingleLine = useWindowDimensions().width >= MIN_SINGLE_LINE_WIDTHS[language] * fontScale;
  const name = formatAirName(average.province, language);
  const gas = findCausingGas(average);
  const label = joinPhrases([
    name,
    formatGrade(average.grade, language),
    gas && messages.dueTo(messages.names[gas]),
    describeConcentrations(average, PARTICULATES, language),
  ]);

  return (
    <Touchable
      label={label}
      onPress={() => openProvince(average.province)}
      style={[styles.row, isSingleLine && styles.line]}
    >
      <Text variant="row" style={isSingleLine && styles.name}>
        {name}
      </Text>
      <View style={styles.line}>
        <Text variant="secondary" color="secondaryText">
          {PARTICULATES.map((pollutant) => formatConcentration(pollutant, average[pollutant])).join(' · ')}
        </Text>
        <View style={isSingleLine ? { width: GRADE_COLUMN_WIDTHS[language] * fontScale } : styles.grade}>
          <GradeLabel grade={average.grade} />
          {gas && (
            <Text variant="caption" color="secondaryText" align="right">
              {messages.dueTo(messages.shortNames[gas])}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: PROVINCE_ROW_HEIGHT, paddingVertical: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  grade: { flex: 1 },
});
