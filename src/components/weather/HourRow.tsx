import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Area } from '@/domain/area';
import { getCondition } from '@/domain/condition';
import { hasPrecipitation } from '@/domain/precipitation';
import { isDaylight } from '@/domain/sun';
import { formatTemperature, MISSING_VALUE } from '@/domain/temperature';
import type { ForecastSlot } from '@/domain/weather';
import { formatCondition } from '@/i18n/conditions';
import { formatHour } from '@/i18n/dates';
import { useLanguage, useMessages } from '@/i18n/language';
import { formatPercent, formatPrecipitation, formatWindDirection } from '@/i18n/measurements';
import { weatherMessages } from '@/i18n/messages/weather';
import { joinPhrases } from '@/i18n/phrases';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { ConditionIcon } from './ConditionIcon';

const HOUR_WIDTH = 60;

/** A line breaks only between figures. */
function joinFigures(figures: (string | false)[]): string {
  return joinPhrases(
    figures.map((figure) => figure && figure.replaceAll(' ', '\u00a0')),
    ' · ',
  );
}

/** One hour of a day: the sky and the temperature on a large line, and the figures under it. */
export function HourRow({ area, slot }: { area: Area; slot: ForecastSlot }): ReactElement {
  const language = useLanguage();
  const messages = useMessages(weatherMessages);
  const { fontScale } = useTheme();
  const condition = getCondition(slot);
  const hour = formatHour(slot.at, language);
  const sky = condition ? formatCondition(condition, language) : MISSING_VALUE;
  const temperature = formatTemperature(slot.tempC);
  const precipitationFigures = [
    `${messages.rainChance} ${formatPercent(slot.popPct)}`,
    `${messages.rainAmount} ${formatPrecipitation(slot.precipitation, 'mm', language)}`,
    hasPrecipitation(slot.snow) && `${messages.snowDepth} ${formatPrecipitation(slot.snow, 'cm', language)}`,
  ];
  const airFigures = [
    `${messages.humidity} ${formatPercent(slot.humidityPct)}`,
    `${messages.wind(formatWindDirection(slot, language))} ${slot.windMs ?? MISSING_VALUE} m/s`,
  ];

  return (
    <View
      accessible
      aria-label={joinPhrases([hour, sky, temperature, ...precipitationFigures, ...airFigures])}
      style={styles.row}
    >
      <Text variant="title" color="secondaryText" style={[styles.hour, { width: HOUR_WIDTH * fontScale }]}>
        {hour}
      </Text>
      <View style={[styles.details, { flexBasis: 180 * fontScale }]}>
        <View style={styles.headline}>
          <ConditionIcon condition={condition} isNight={!isDaylight(slot.at, area)} size={21} />
          <Text variant="title" style={styles.sky}>
            {sky}
          </Text>
          <Text variant="row">{temperature}</Text>
        </View>
        <Text variant="caption" color={hasPrecipitation(slot.precipitation) ? 'text' : 'secondaryText'}>
          {joinFigures(precipitationFigures)}
        </Text>
        <Text variant="caption" color="secondaryText">
          {joinFigures(airFigures)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, paddingVertical: spacing.md - 2 },
  hour: { paddingTop: 3 },
  details: { flexGrow: 1, flexShrink: 1 },
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: 2 },
  sky: { flex: 1 },
});
