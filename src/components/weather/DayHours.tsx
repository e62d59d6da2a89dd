import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Credit } from '@/components/ui/Credit';
import { Placeholder } from '@/components/ui/Placeholder';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StaleContent } from '@/components/ui/StaleContent';
import { useScrollProps } from '@/components/ui/useScrollProps';
import type { Area } from '@/domain/area';
import { getDaySlots } from '@/domain/forecast/days';
import { isFirstLoad } from '@/hooks/resource';
import { useTimeline } from '@/hooks/useTimeline';
import { useUpdatedNote } from '@/hooks/useUpdatedNote';
import { useMessages } from '@/i18n/language';
import { weatherMessages } from '@/i18n/messages/weather';
import { spacing } from '@/theme/tokens';

import { HourRow } from './HourRow';
import { NoHoursMessage } from './NoHoursMessage';
import { WeatherBanner } from './WeatherBanner';

const PLACEHOLDER_COUNT = 8;

/** The remaining hours of one `date` in `area`. */
export function DayHours({ area, date }: { area: Area; date: string }): ReactElement {
  const messages = useMessages(weatherMessages);
  const scrollProps = useScrollProps();
  const { slots, isStale, shortForecast } = useTimeline(area);
  const note = useUpdatedNote(isStale ? shortForecast.data?.issuedAt : undefined);
  const daySlots = getDaySlots(slots, date);
  const isLoading = isFirstLoad(shortForecast);

  return (
    <>
      <WeatherBanner resources={[shortForecast]} />
      {daySlots.length === 0 && !isLoading ? (
        <NoHoursMessage />
      ) : (
        <ScrollView {...scrollProps} style={styles.list}>
          <StaleContent isStale={isStale}>
            <SectionTitle title={messages.hoursTitle} note={note} />
            {isLoading
              ? Array.from({ length: PLACEHOLDER_COUNT }, (_, index) => (
                  <Placeholder key={index} width="100%" height={64} style={styles.placeholder} />
                ))
              : daySlots.map((slot) => <HourRow key={slot.at} area={area} slot={slot} />)}
          </StaleContent>
          <View style={styles.credit}>
            <Credit agency="kma" />
          </View>
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: spacing.md },
  placeholder: { marginVertical: spacing.md },
  credit: { marginTop: spacing.lg },
});
