import { type ReactElement, useDeferredValue } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DustLine } from '@/components/air/DustLine';
import { LocationHint } from '@/components/areas/LocationHint';
import { Credit } from '@/components/ui/Credit';
import { StaleContent } from '@/components/ui/StaleContent';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { WarningLines } from '@/components/warnings/WarningLines';
import { type Area, type AreaKey, CURRENT_LOCATION } from '@/domain/area';
import { findExtremes } from '@/domain/forecast/days';
import { getKstDate } from '@/domain/time';
import { hasFailedWithoutData } from '@/hooks/resource';
import { useCurrentWeather } from '@/hooks/useCurrentWeather';
import { useDailyForecast } from '@/hooks/useDailyForecast';
import { useNow } from '@/hooks/useNow';
import { useWeatherRefresh } from '@/hooks/useWeatherRefresh';
import { spacing } from '@/theme/tokens';

import { CurrentConditions } from './CurrentConditions';
import { DaySection } from './DaySection';
import { LastKnownLocationLine } from './LocationStatus';
import { MoonSection } from './MoonSection';
import { PrecipitationLine } from './PrecipitationLine';
import { StepSection } from './StepSection';
import { WeatherBanner } from './WeatherBanner';
import { WeatherUnavailable } from './WeatherUnavailable';

/** Two lines of text. */
const BANNER_HEIGHT = 40;

/** The scrolling content of one Weather page. */
export function AreaWeather({ areaKey, area }: { areaKey: AreaKey; area: Area }): ReactElement {
  const today = getKstDate(useNow());
  const weather = useCurrentWeather(area);
  const { observation, timeline, precipitationTiming } = weather;
  const dailyForecast = useDailyForecast(area, timeline);
  const { refresh, retry } = useWeatherRefresh(areaKey, area);
  const scrollProps = useScrollProps(refresh);
  // The first frame has only the current conditions, so the temperature does not wait for the rest to render.
  const isFirstFrame = useDeferredValue(false, true);

  const resources = [
    observation,
    timeline.shortForecast,
    timeline.ultraShortForecast,
    ...dailyForecast.midForecasts,
  ];
  const isUnavailable = resources.every(hasFailedWithoutData);

  return (
    <ScrollView testID={`page-${areaKey}`} {...scrollProps}>
      <View style={styles.bannerSlot}>
        <WeatherBanner resources={resources} />
      </View>
      {isUnavailable ? (
        <WeatherUnavailable onRetry={retry} />
      ) : (
        <CurrentConditions
          area={area}
          weather={weather}
          todayExtremes={findExtremes(dailyForecast.days, today)}
        />
      )}
      {!isFirstFrame && (
        <>
          <View style={styles.lines}>
            <WarningLines area={area} areaKey={areaKey} />
            {precipitationTiming && (
              <StaleContent isStale={timeline.isStale}>
                <PrecipitationLine timing={precipitationTiming} />
              </StaleContent>
            )}
            <DustLine area={area} />
            {areaKey === CURRENT_LOCATION && <LastKnownLocationLine />}
          </View>
          <View style={styles.sections}>
            {!isUnavailable && <StepSection area={area} timeline={timeline} onRetry={retry} />}
            {!isUnavailable && (
              <DaySection areaKey={areaKey} forecast={dailyForecast} timeline={timeline} onRetry={retry} />
            )}
            <MoonSection area={area} />
            <View>
              <Credit agency="kma" />
              <Credit agency="airKorea" />
              <LocationHint />
            </View>
          </View>
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The banner's space is always there, so a late failure does not move the temperature.
  bannerSlot: {
    minHeight: BANNER_HEIGHT,
    marginBottom: -spacing.sm,
    marginHorizontal: -spacing.margin,
  },
  lines: { marginVertical: spacing.lg },
  sections: { gap: spacing.section },
});
