import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionFailure } from '@/components/ui/SectionFailure';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StaleContent } from '@/components/ui/StaleContent';
import { Text } from '@/components/ui/Text';
import {
  type DustForecast,
  findForecastGrade,
  getDustRegion,
  getLatestIssueTime,
  getNextIssueDueTime,
} from '@/domain/air/dustForecast';
import { PARTICULATES } from '@/domain/air/grades';
import type { Area } from '@/domain/area';
import { isForecastStale } from '@/domain/staleness';
import { addDays, getKstDate } from '@/domain/time';
import { useDustForecast } from '@/hooks/useDustForecast';
import { useNow } from '@/hooks/useNow';
import { formatDustGrade } from '@/i18n/airFormats';
import { formatAirName } from '@/i18n/airNames';
import { formatRelativeDay, formatTime } from '@/i18n/dates';
import { useLanguage, useMessages } from '@/i18n/language';
import { airMessages } from '@/i18n/messages/air';
import { joinPhrases } from '@/i18n/phrases';
import { spacing } from '@/theme/tokens';

import { GradeDot } from './GradeDot';
import { PlaceholderRows } from './PlaceholderRows';

/** At the default text size. */
const LINE_HEIGHT = 24;

const DAY_OFFSETS = [0, 1];

interface ForecastDayProps {
  forecasts: DustForecast[];
  region: string;
  date: string;
  now: Date;
}

function ForecastDay({ forecasts, region, date, now }: ForecastDayProps): ReactElement {
  const language = useLanguage();
  const dayText = formatRelativeDay(date, now, language);
  const lines = PARTICULATES.map((pollutant) => {
    const grade = findForecastGrade(forecasts, region, date, pollutant);
    return { pollutant, grade, text: formatDustGrade(pollutant, grade, language) };
  });
  return (
    <View accessible aria-label={joinPhrases([dayText, ...lines.map(({ text }) => text)])} style={styles.day}>
      <Text variant="secondary" color="secondaryText" style={styles.dayName}>
        {dayText}
      </Text>
      {lines.map(({ pollutant, grade, text }) => (
        <View key={pollutant} style={styles.line}>
          <GradeDot grade={grade} />
          <Text variant="secondary" style={styles.grade}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Today's and tomorrow's dust forecast for the region of `area`. It is requested only while the tab is visible. */
export function DustForecastSection({ area }: { area: Area }): ReactElement {
  const { data: forecasts, error, refetch } = useDustForecast(useIsFocused());
  const now = useNow();
  const language = useLanguage();
  const messages = useMessages(airMessages);
  const region = getDustRegion(area);
  const title = `${messages.dustForecast}${messages.separator}${formatAirName(region, language)}`;

  if (!forecasts) {
    return (
      <View>
        <SectionTitle title={title} />
        {error ? (
          <SectionFailure message={messages.forecastUnavailable} onRetry={refetch} />
        ) : (
          <PlaceholderRows rowCount={1 + PARTICULATES.length} rowHeight={LINE_HEIGHT} />
        )}
      </View>
    );
  }
  return (
    <View>
      <SectionTitle
        title={title}
        note={messages.issuedAt(formatTime(getLatestIssueTime(forecasts), now, language))}
      />
      <StaleContent isStale={isForecastStale(getNextIssueDueTime(forecasts), now)}>
        <View style={styles.days}>
          {DAY_OFFSETS.map((offset) => (
            <ForecastDay
              key={offset}
              forecasts={forecasts}
              region={region}
              date={addDays(getKstDate(now), offset)}
              now={now}
            />
          ))}
        </View>
      </StaleContent>
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.sm },
  // Two columns while both fit, and one under the other when they do not.
  day: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
  dayName: { minHeight: LINE_HEIGHT },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: LINE_HEIGHT },
  grade: { flexShrink: 1 },
});
