import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isProviderError } from '@/api/providerError';
import { Placeholder } from '@/components/ui/Placeholder';
import { SectionFailure } from '@/components/ui/SectionFailure';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StaleContent } from '@/components/ui/StaleContent';
import { Text } from '@/components/ui/Text';
import { PARTICULATES } from '@/domain/air/grades';
import { fillHistoryHours } from '@/domain/air/history';
import { isReadingStale } from '@/domain/air/readings';
import { useAirHistory } from '@/hooks/useAirHistory';
import { getUnit } from '@/i18n/airFormats';
import { useMessages } from '@/i18n/language';
import { airMessages } from '@/i18n/messages/air';
import { spacing } from '@/theme/tokens';

import { HistoryChart } from './HistoryChart';

/** A chart with its captions, at the default text size. */
const CHART_BLOCK_HEIGHT = 121;

interface StationHistoryProps {
  stationName: string;
  now: Date;
}

function HistoryContent({ stationName, now }: StationHistoryProps): ReactElement {
  const { data: history, error, refetch } = useAirHistory(stationName);
  const messages = useMessages(airMessages);

  if (!history && isProviderError(error, 'noData')) {
    return (
      <Text variant="secondary" color="secondaryText">
        {messages.noHistory}
      </Text>
    );
  }
  if (!history && error) return <SectionFailure message={messages.historyUnavailable} onRetry={refetch} />;

  const hours = history && fillHistoryHours(history);
  return (
    <StaleContent isStale={isReadingStale(hours?.at(-1)?.measuredAt ?? null, now)}>
      <View style={styles.charts}>
        {PARTICULATES.map((pollutant) =>
          hours ? (
            <HistoryChart key={pollutant} pollutant={pollutant} hours={hours} now={now} />
          ) : (
            <Placeholder key={pollutant} width="100%" height={CHART_BLOCK_HEIGHT} />
          ),
        )}
      </View>
    </StaleContent>
  );
}

/** The last 24 hours of PM10 and PM2.5, requested when this mounts. */
export function StationHistory(props: StationHistoryProps): ReactElement {
  return (
    <View>
      <SectionTitle title={useMessages(airMessages).last24Hours} note={getUnit('pm10')} />
      <HistoryContent {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  charts: { gap: spacing.lg },
});
