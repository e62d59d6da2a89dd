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
import { getWorstGrade, type Particulate, PARTICULATES } from '@/domain/air/grades';
import type { Area } from '@/domain/area';
import { isForecastStale } from '@/domain/staleness';
import { addDays, getKstDate } from '@/domain/time';
import { useDustForecast } from '@/hooks/useDustForecast';
import { useNow } from '@/hooks/useNow';
import { formatDustGrades, joinLabelParts } from '@/i18n/airFormats';
import { formatAirName } from '@/i18n/airNames';
import { formatRelativeDay, formatTime } from '@/i18n/dates';
import { useLanguage, useMessages } from '@/i18n/language';
import { airMessages } from '@/i18n/messages/air';
import { spacing } from '@/theme/tokens';

import { GradeDot } from './GradeDot';
import { PlaceholderRows } from './PlaceholderRows';

const ROW_HEIGHT = 32;
const DAY_OFFSETS = [0, 1];

interface ForecastRowProps {
  forecasts: DustForecast[];
  region: string;
  date: string;
  now: Date;
}

function ForecastRow({ forecasts, region, date, now }: ForecastRowProps): ReactElement {
  const language = useLanguage();
  const { noForecast } = useMessages(airMessages);
  const getDustGrade = (pollutant: Particulate) => findForecastGrade(forecasts, region, date, pollutant);
  const grade = getWorstGrade(PARTICULATES.map(getDustGrade));
  const dayText = formatRelativeDay(date, now, language);
  const gradeText = grade === null ? noForecast : formatDustGrades(getDustGrade, language);
  return (
    <View accessible aria-label={joinLabelParts([dayText, gradeText])} style={styles.row}>
      <Text>{dayText}</Text>
      <Text
        variant="secondary"
        color={grade === null ? 'secondaryText' : 'text'}
        align="right"
        style={styles.grades}
      >
        {gradeText}
      </Text>
      <GradeDot grade={grade} />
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
          <PlaceholderRows rowCount={DAY_OFFSETS.length} rowHeight={ROW_HEIGHT} />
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
        {DAY_OFFSETS.map((offset) => (
          <ForecastRow
            key={offset}
            forecasts={forecasts}
            region={region}
            date={addDays(getKstDate(now), offset)}
            now={now}
          />
        ))}
      </StaleContent>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: ROW_HEIGHT,
    paddingVertical: 2,
  },
  grades: { flex: 1 },
});
