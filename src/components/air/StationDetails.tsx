import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { StaleContent } from '@/components/ui/StaleContent';
import { Text } from '@/components/ui/Text';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { POLLUTANTS } from '@/domain/air/grades';
import { type AirReading, isReadingStale } from '@/domain/air/readings';
import { useAirRefresh } from '@/hooks/useAirRefresh';
import { useAirStations } from '@/hooks/useAirStations';
import { useMessages } from '@/i18n/language';
import { airMessages } from '@/i18n/messages/air';
import { spacing } from '@/theme/tokens';

import { AirFooter } from './AirFooter';
import { OverallGrade, OverallGradePlaceholder } from './OverallGrade';
import { PlaceholderRows } from './PlaceholderRows';
import { POLLUTANT_ROW_HEIGHT, PollutantRow } from './PollutantRow';
import { StationHistory } from './StationHistory';

function StationAddress({ stationName }: { stationName: string }): ReactElement | null {
  const address = useAirStations().data?.find(({ name }) => name === stationName)?.address;
  const messages = useMessages(airMessages);
  if (!address) return null;
  return (
    <View>
      <SectionTitle title={messages.address} />
      <Text selectable>{address}</Text>
    </View>
  );
}

/** `reading` is undefined during the first load. */
export function StationDetails({
  reading,
  now,
}: {
  reading: AirReading | undefined;
  now: Date;
}): ReactElement {
  return (
    <ScrollView {...useScrollProps(useAirRefresh())}>
      {reading ? (
        <>
          <StaleContent isStale={isReadingStale(reading.measuredAt, now)}>
            <OverallGrade reading={reading} />
            {POLLUTANTS.map((pollutant) => (
              <PollutantRow key={pollutant} reading={reading} pollutant={pollutant} />
            ))}
          </StaleContent>
          <View style={styles.sections}>
            <StationHistory stationName={reading.stationName} now={now} />
            <StationAddress stationName={reading.stationName} />
          </View>
          <AirFooter />
        </>
      ) : (
        <>
          <OverallGradePlaceholder />
          <PlaceholderRows rowCount={POLLUTANTS.length} rowHeight={POLLUTANT_ROW_HEIGHT} />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.section, marginTop: spacing.lg },
});
