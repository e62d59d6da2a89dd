import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Placeholder } from '@/components/ui/Placeholder';
import { SectionFailure } from '@/components/ui/SectionFailure';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StaleContent } from '@/components/ui/StaleContent';
import type { AreaKey } from '@/domain/area';
import { createTemperatureScale } from '@/domain/forecast/temperatureScale';
import { formatTemperature } from '@/domain/temperature';
import { getKstDate } from '@/domain/time';
import { isFirstLoad } from '@/hooks/resource';
import type { DailyForecast } from '@/hooks/useDailyForecast';
import { useNow } from '@/hooks/useNow';
import type { Timeline } from '@/hooks/useTimeline';
import { useUpdatedNote } from '@/hooks/useUpdatedNote';
import { useMessages } from '@/i18n/language';
import { weatherMessages } from '@/i18n/messages/weather';
import { spacing } from '@/theme/tokens';

import { DAY_ROW_HEIGHT, DayRow } from './DayRow';
import { RangeBar } from './RangeBar';

const EXPECTED_DAY_COUNT = 10;
const CHARACTER_WIDTH = 11;

interface DaySectionProps {
  areaKey: AreaKey;
  forecast: DailyForecast;
  timeline: Timeline;
  onRetry: () => void;
}

export function DaySection({ areaKey, forecast, timeline, onRetry }: DaySectionProps): ReactElement {
  const today = getKstDate(useNow());
  const messages = useMessages(weatherMessages);
  const { midForecasts, staleMidIssuedAt } = forecast;
  const staleNote = useUpdatedNote(staleMidIssuedAt);

  // The mid-range days alone would sit at the top, and move down when the first days arrive.
  const days = isFirstLoad(timeline.shortForecast) ? [] : forecast.days;
  const isLoading = [timeline.shortForecast, ...midForecasts].some(isFirstLoad);
  const placeholderCount = isLoading ? Math.max(EXPECTED_DAY_COUNT - days.length, 0) : 0;
  const isMidRangeMissing = midForecasts.some(({ data, error }) => error && (!data || days.length === 0));

  const temperatures = days.flatMap(({ minC, maxC }) => [minC, maxC]);
  const scaleTemperature = createTemperatureScale(temperatures);
  const labelWidth =
    CHARACTER_WIDTH * Math.max(3, ...temperatures.map((tempC) => formatTemperature(tempC).length));

  return (
    <View>
      <StaleContent isStale={timeline.isStale}>
        <SectionTitle
          title={messages.daysTitle}
          note={staleNote ?? `${messages.morning} · ${messages.afternoon}`}
        />
      </StaleContent>
      {days.map((day) => (
        <StaleContent
          key={day.date}
          isStale={day.hasHours ? timeline.isStale : staleMidIssuedAt !== undefined}
        >
          <DayRow areaKey={areaKey} day={day} isToday={day.date === today}>
            <RangeBar extremes={day} scaleTemperature={scaleTemperature} labelWidth={labelWidth} />
          </DayRow>
        </StaleContent>
      ))}
      {Array.from({ length: placeholderCount }, (_, index) => (
        <Placeholder
          key={index}
          width="100%"
          height={DAY_ROW_HEIGHT - 2 * spacing.md}
          style={styles.placeholder}
        />
      ))}
      {isMidRangeMissing && <SectionFailure message={messages.daysUnavailable} onRetry={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { marginVertical: spacing.md },
});
