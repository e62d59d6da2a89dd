import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import type { Area } from '@/domain/area';
import { getMoonInfo, getNextFullMoonDate } from '@/domain/moon';
import { getSolarTerm } from '@/domain/solarTerms';
import { getSunTimes } from '@/domain/sun';
import { addMilliseconds, formatKst, MINUTE_MS } from '@/domain/time';
import { useNow } from '@/hooks/useNow';
import { formatDate, formatRelativeDay } from '@/i18n/dates';
import { useLanguage, useMessages } from '@/i18n/language';
import { formatPercent } from '@/i18n/measurements';
import { astronomyMessages, moonPhaseNames, solarTermNames } from '@/i18n/messages/astronomy';
import { spacing } from '@/theme/tokens';

import { Figure, FigureRow } from './Figures';
import { MoonDisc } from './MoonDisc';

function formatNearestMinute(instant: Date): string {
  return formatKst(addMilliseconds(instant, MINUTE_MS / 2), 'HH:mm');
}

/** The moon's phase, the lunar date and solar term, sunrise and sunset. It needs no network. */
export const MoonSection = memo(function MoonSection({ area }: { area: Area }): ReactElement {
  const now = useNow();
  const language = useLanguage();
  const messages = useMessages(astronomyMessages);
  const { date, phaseFraction, phaseName, illumination, lunarMonth, lunarDay, isLeapMonth } =
    getMoonInfo(now);
  const { sunrise, sunset } = getSunTimes(date, area);
  const solarTerm = getSolarTerm(date);
  const fullMoonDate = getNextFullMoonDate(now);

  return (
    <View>
      <SectionTitle title={messages.title} note={messages.illumination(formatPercent(100 * illumination))} />
      <View accessible style={styles.moon}>
        <MoonDisc phaseFraction={phaseFraction} />
        <View style={styles.texts}>
          <Text variant="row">{moonPhaseNames[phaseName][language]}</Text>
          {lunarMonth !== null && lunarDay !== null && (
            <Text variant="secondary" color="secondaryText">
              {messages.lunarDate(lunarMonth, lunarDay, isLeapMonth === true)}
            </Text>
          )}
          {solarTerm && (
            <Text variant="secondary">{messages.solarTerm(solarTermNames[solarTerm][language])}</Text>
          )}
        </View>
      </View>
      <FigureRow>
        <Figure label={messages.sunrise} value={formatNearestMinute(sunrise)} />
        <Figure label={messages.sunset} value={formatNearestMinute(sunset)} />
        {fullMoonDate && (
          <Figure
            label={messages.nextFullMoon}
            value={formatRelativeDay(fullMoonDate, now, language) ?? formatDate(fullMoonDate, language)}
          />
        )}
      </FigureRow>
    </View>
  );
});

const styles = StyleSheet.create({
  moon: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginTop: spacing.sm,
    marginBottom: spacing.lg + 4,
  },
  texts: { flex: 1, gap: 2 },
});
