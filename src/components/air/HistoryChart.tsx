import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getGrade, GRADE_SCALES, type Particulate } from '@/domain/air/grades';
import type { HourlyDust } from '@/domain/air/history';
import { formatConcentration, formatGrade } from '@/i18n/airFormats';
import { formatTime } from '@/i18n/dates';
import { useLanguage, useMessages } from '@/i18n/language';
import { airMessages } from '@/i18n/messages/air';
import { joinPhrases } from '@/i18n/phrases';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { getGradeColor } from './gradeColors';

const CHART_HEIGHT = 72;
/** The height of a value of 0, and of the grey mark of a missing hour. */
const MIN_BAR_HEIGHT = 2;

interface HistoryChartProps {
  pollutant: Particulate;
  /** Consecutive hours, oldest first. */
  hours: HourlyDust[];
  now: Date;
}

/** A bar for each hour in its grade's colour, with the range above and the first, middle and last hours below. */
export function HistoryChart({ pollutant, hours, now }: HistoryChartProps): ReactElement {
  const language = useLanguage();
  const messages = useMessages(airMessages);
  const { colors } = useTheme();
  const values = hours.map((hour) => hour[pollutant]).filter((value) => value !== null);
  const latestHour = hours.filter((hour) => hour[pollutant] !== null).at(-1);
  // Good values stay low instead of filling the chart.
  const axisMax = Math.max(GRADE_SCALES[pollutant].upperBounds[1], ...values);
  const axisLabels = [
    { align: 'left', hour: hours[0] },
    { align: 'center', hour: hours[Math.floor(hours.length / 2)] },
    { align: 'right', hour: hours.at(-1) },
  ] as const;

  const summary = latestHour
    ? messages.historyRange(Math.min(...values), Math.max(...values))
    : messages.noGrade;
  const latestText = latestHour
    ? messages.historyLatest(
        `${formatConcentration(pollutant, latestHour[pollutant])} ${formatGrade(getGrade(pollutant, latestHour[pollutant]), language)}`,
        formatTime(latestHour.measuredAt, now, language),
      )
    : null;
  const label = joinPhrases([messages.names[pollutant], messages.last24Hours, summary, latestText]);

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.captions}>
        <Text>{messages.names[pollutant]}</Text>
        <Text variant="caption" color="secondaryText">
          {summary}
        </Text>
      </View>
      <View style={styles.bars}>
        {hours.map(({ measuredAt, [pollutant]: value }) => (
          <View
            key={measuredAt}
            style={{
              flex: 1,
              height: Math.max(MIN_BAR_HEIGHT, ((value ?? 0) / axisMax) * CHART_HEIGHT),
              backgroundColor: colors[value === null ? 'divider' : getGradeColor(getGrade(pollutant, value))],
            }}
          />
        ))}
      </View>
      <View style={styles.axis}>
        {axisLabels.map(({ align, hour }) => (
          <Text
            key={align}
            variant="caption"
            color="secondaryText"
            align={align}
            maxScale={1.3}
            style={align !== 'center' && styles.outerAxisLabel}
          >
            {hour && formatTime(hour.measuredAt, now, language)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, height: CHART_HEIGHT },
  axis: { flexDirection: 'row' },
  outerAxisLabel: { flex: 1 },
});
