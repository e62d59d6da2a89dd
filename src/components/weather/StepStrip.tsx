import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import type { Area } from '@/domain/area';
import { buildForecastSteps, type ForecastStep } from '@/domain/forecast/steps';
import { createTemperatureScale } from '@/domain/forecast/temperatureScale';
import { hasPrecipitation } from '@/domain/precipitation';
import { isDaylight } from '@/domain/sun';
import { formatTemperature } from '@/domain/temperature';
import { getKstDate, getKstHour } from '@/domain/time';
import type { ForecastSlot } from '@/domain/weather';
import { useNow } from '@/hooks/useNow';
import { formatCondition } from '@/i18n/conditions';
import { formatFullWeekday, formatHour, formatRelativeDay, formatWeekday } from '@/i18n/dates';
import { type Language, useLanguage } from '@/i18n/language';
import { formatPercent, formatRainOrSnow } from '@/i18n/measurements';
import { weatherMessages } from '@/i18n/messages/weather';
import { joinPhrases } from '@/i18n/phrases';
import { useTheme } from '@/theme/theme';
import { spacing, typeScale } from '@/theme/tokens';

import { ConditionIcon } from './ConditionIcon';
import { getChanceColor } from './chanceColor';
import { buildCurvePath } from './curve';

const COLUMN_WIDTH = 58;
const CURVE_HEIGHT = 34;
const CURVE_PADDING = 6;

function describeStep(step: ForecastStep, now: Date, language: Language): string {
  const date = getKstDate(step.at);
  const day = formatRelativeDay(date, now, language) ?? formatFullWeekday(date, language);
  return joinPhrases([
    `${day} ${formatHour(step.at, language)}`,
    formatTemperature(step.tempC),
    step.condition && formatCondition(step.condition, language),
    `${weatherMessages[language].rainChance} ${formatPercent(step.popPct)}`,
    formatRainOrSnow(step, language),
  ]);
}

/** The 3-hour steps with their temperature curve. */
export const StepStrip = memo(function StepStrip({
  area,
  slots,
}: {
  area: Area;
  slots: ForecastSlot[];
}): ReactElement {
  const now = useNow();
  const language = useLanguage();
  const { colors, fontScale } = useTheme();
  const steps = buildForecastSteps(slots, now);

  const columnWidth = COLUMN_WIDTH * fontScale;
  const labelHeight = typeScale.body.lineHeight * fontScale;
  const plotHeight = CURVE_HEIGHT + 2 * CURVE_PADDING;
  const scaleTemperature = createTemperatureScale(steps.map(({ tempC }) => tempC));
  const points = steps.map(({ tempC }, index) => ({
    x: (index + 0.5) * columnWidth,
    y: tempC === null ? null : CURVE_PADDING + (1 - scaleTemperature(tempC)) * CURVE_HEIGHT,
  }));
  const curvePath = buildCurvePath(points);

  return (
    // With nestedScrollEnabled, Android gives a drag that starts here to the strip and not to the pager.
    <ScrollView
      testID="step-strip"
      horizontal
      nestedScrollEnabled
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {steps.map((step, index) => {
        const { x, y } = points[index]!;
        const date = getKstDate(step.at);
        const isFirstOfDay = index === 0 || getKstHour(step.at) === 0;
        return (
          <View
            key={step.at}
            accessible
            aria-label={describeStep(step, now, language)}
            style={[styles.column, { width: columnWidth }]}
          >
            <Text variant="caption" style={styles.day}>
              {isFirstOfDay
                ? (formatRelativeDay(date, now, language) ?? formatWeekday(date, language))
                : '\u00a0'}
            </Text>
            <Text variant="caption" color="secondaryText">
              {formatHour(step.at, language)}
            </Text>
            <ConditionIcon condition={step.condition} isNight={!isDaylight(step.at, area)} size={24} />
            <View style={{ paddingTop: labelHeight }}>
              <Text align="center" style={[styles.temperature, { top: (y ?? plotHeight / 2) - spacing.xs }]}>
                {formatTemperature(step.tempC)}
              </Text>
              {/* Each column draws its own part, because one wide SVG can exceed Android's bitmap size. */}
              <Svg
                width={columnWidth}
                height={plotHeight}
                viewBox={`${index * columnWidth} 0 ${columnWidth} ${plotHeight}`}
              >
                <Path d={curvePath} stroke={colors.text} strokeWidth={1.25} fill="none" />
                {y !== null && <Circle cx={x} cy={y} r={2.5} fill={colors.text} />}
              </Svg>
            </View>
            <Text variant="caption" color={getChanceColor(step.popPct)}>
              {formatPercent(step.popPct)}
            </Text>
            <Text
              variant="caption"
              align="center"
              color={hasPrecipitation(step.precipitation) ? 'text' : 'secondaryText'}
            >
              {formatRainOrSnow(step, language)}
            </Text>
          </View>
        );
      })}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.margin },
  content: { paddingHorizontal: spacing.margin - spacing.md },
  column: { alignItems: 'center' },
  // "Tomorrow" is wider than its column.
  day: { marginHorizontal: -spacing.md },
  temperature: { position: 'absolute', left: 0, right: 0 },
});
