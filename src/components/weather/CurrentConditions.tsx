import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Placeholder } from '@/components/ui/Placeholder';
import { StaleContent } from '@/components/ui/StaleContent';
import { Text } from '@/components/ui/Text';
import type { Area } from '@/domain/area';
import { getFeelsLike } from '@/domain/feelsLike';
import { isDaylight } from '@/domain/sun';
import { formatTemperature } from '@/domain/temperature';
import type { DailyExtremes } from '@/domain/weather';
import { isFirstLoad } from '@/hooks/resource';
import type { CurrentWeather } from '@/hooks/useCurrentWeather';
import { useNow } from '@/hooks/useNow';
import { useYesterdayComparison } from '@/hooks/useYesterdayComparison';
import { formatTime } from '@/i18n/dates';
import { useLanguage, useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { weatherMessages } from '@/i18n/messages/weather';
import { joinPhrases } from '@/i18n/phrases';
import { formatHeadline } from '@/i18n/sentences';
import { useTheme } from '@/theme/theme';
import { spacing, typeScale } from '@/theme/tokens';

import { CurrentTemperature } from './CurrentTemperature';
import { ObservationFigures } from './ObservationFigures';

interface CurrentConditionsProps {
  area: Area;
  weather: CurrentWeather;
  todayExtremes: DailyExtremes;
}

/** The top of a page: the temperature, the summary lines and the observed figures. */
export function CurrentConditions({ area, weather, todayExtremes }: CurrentConditionsProps): ReactElement {
  const now = useNow();
  const { fontScale } = useTheme();
  const language = useLanguage();
  const messages = useMessages(weatherMessages);
  const common = useMessages(commonMessages);
  const comparison = useYesterdayComparison(area, weather);
  const observation = weather.observation.data;
  const isLoading = isFirstLoad(weather.observation);

  const { minC, maxC } = todayExtremes;
  const feelsLikeC = observation ? getFeelsLike(observation) : null;
  const details = joinPhrases(
    [
      feelsLikeC !== null && messages.feelsLike(formatTemperature(feelsLikeC)),
      (minC !== null || maxC !== null) && messages.extremes(formatTemperature(minC), formatTemperature(maxC)),
    ],
    fontScale > 1 ? '\n' : ' · ',
  );
  const formatCaption = weather.isStale ? common.updatedAt : messages.observedAt;

  return (
    <StaleContent isStale={weather.isStale}>
      <View accessible aria-busy={isLoading} aria-label={isLoading ? common.loading : undefined}>
        <CurrentTemperature
          tempC={isLoading ? undefined : (observation?.tempC ?? null)}
          condition={weather.condition}
          isNight={!isDaylight(now, area)}
        />
        {isLoading ? (
          <View style={styles.summary}>
            <Placeholder width={200} height={20} style={styles.placeholder} />
            <Placeholder width={160} height={14} style={styles.placeholder} />
          </View>
        ) : (
          <View style={styles.summary}>
            <Text variant="title" align="center" style={styles.headline}>
              {formatHeadline(weather.condition, comparison, language)}
            </Text>
            <Text variant="secondary" color="secondaryText" align="center">
              {details}
            </Text>
            <Text variant="caption" color="secondaryText" align="center">
              {observation
                ? formatCaption(formatTime(observation.observedAt, now, language))
                : messages.observationUnavailable}
            </Text>
          </View>
        )}
      </View>
      {(observation || isLoading) && <ObservationFigures observation={observation} />}
    </StaleContent>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: 3,
    minHeight: 70,
    marginBottom: spacing.lg - 2,
    marginHorizontal: -spacing.md,
  },
  headline: { minHeight: typeScale.title.lineHeight },
  placeholder: { marginVertical: 3 },
});
