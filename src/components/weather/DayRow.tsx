import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LabelledRow } from '@/components/ui/LabelledRow';
import { Text } from '@/components/ui/Text';
import type { AreaKey } from '@/domain/area';
import type { DayOutlook, ForecastDay } from '@/domain/forecast/days';
import { formatTemperature, MISSING_VALUE } from '@/domain/temperature';
import { formatCondition } from '@/i18n/conditions';
import { formatFullDate, formatShortDate, formatToday, formatWeekday } from '@/i18n/dates';
import { type Language, useLanguage } from '@/i18n/language';
import { formatPercent } from '@/i18n/measurements';
import { weatherMessages } from '@/i18n/messages/weather';
import { joinPhrases } from '@/i18n/phrases';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { ConditionIcon } from './ConditionIcon';
import { getChanceColor } from './chanceColor';

export const DAY_ROW_HEIGHT = 62;
const DATE_WIDTH = 62;
const OUTLOOK_WIDTH = 40;

function describeDay(day: ForecastDay, isToday: boolean, language: Language): string {
  const messages = weatherMessages[language];
  function describeOutlook(period: string | null, outlook: DayOutlook | null): string | null {
    if (!outlook) return null;
    const sky = outlook.condition ? formatCondition(outlook.condition, language) : outlook.text;
    return joinPhrases([
      joinPhrases([period, sky], ' '),
      `${messages.rainChance} ${formatPercent(outlook.popPct)}`,
    ]);
  }
  return joinPhrases([
    isToday ? formatToday(language) : formatFullDate(day.date, language),
    messages.spokenExtremes(formatTemperature(day.minC), formatTemperature(day.maxC)),
    describeOutlook(day.isWholeDay ? null : messages.spokenMorning, day.am),
    !day.isWholeDay && describeOutlook(messages.spokenAfternoon, day.pm),
  ]);
}

function OutlookCell({ outlook }: { outlook: DayOutlook | null }): ReactElement {
  return (
    <View style={styles.outlook}>
      {outlook?.condition ? (
        <ConditionIcon condition={outlook.condition} size={21} />
      ) : (
        <Text variant="caption" color="secondaryText" align="center">
          {outlook?.text ?? MISSING_VALUE}
        </Text>
      )}
      {outlook && (
        <Text variant="caption" color={getChanceColor(outlook.popPct)}>
          {formatPercent(outlook.popPct)}
        </Text>
      )}
    </View>
  );
}

interface DayRowProps {
  areaKey: AreaKey;
  day: ForecastDay;
  isToday: boolean;
}

/** One day of the list. `children` is its range bar, which wraps to a second line at large text sizes. */
export function DayRow({ areaKey, day, isToday, children }: PropsWithChildren<DayRowProps>): ReactElement {
  const language = useLanguage();
  const { fontScale } = useTheme();
  const openDay = (): void => router.push({ pathname: '/day', params: { areaKey, date: day.date } });
  return (
    <LabelledRow
      label={describeDay(day, isToday, language)}
      onPress={day.hasHours ? openDay : undefined}
      style={styles.row}
    >
      <View style={{ width: DATE_WIDTH * fontScale }}>
        <Text variant="title">{isToday ? formatToday(language) : formatWeekday(day.date, language)}</Text>
        <Text variant="caption" color="secondaryText">
          {formatShortDate(day.date, language)}
        </Text>
      </View>
      <View style={[styles.outlooks, { width: 2 * OUTLOOK_WIDTH * fontScale }]}>
        <OutlookCell outlook={day.am} />
        {!day.isWholeDay && <OutlookCell outlook={day.pm} />}
      </View>
      {children}
    </LabelledRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: DAY_ROW_HEIGHT,
    paddingVertical: spacing.xs,
  },
  outlooks: { flexDirection: 'row', alignItems: 'center' },
  outlook: { flex: 1, alignItems: 'center' },
});
