import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionFailure } from '@/components/ui/SectionFailure';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StaleContent } from '@/components/ui/StaleContent';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { findCausingGas, PARTICULATES } from '@/domain/air/grades';
import { type AirReading, isReadingStale } from '@/domain/air/readings';
import { useAirStations } from '@/hooks/useAirStations';
import { useNearestReading } from '@/hooks/useNearestReading';
import { useNow } from '@/hooks/useNow';
import type { PrimaryArea } from '@/hooks/usePrimaryArea';
import {
  describeConcentrations,
  formatConcentration,
  formatDistance,
  formatGrade,
  formatMeasuredAt,
} from '@/i18n/airFormats';
import { formatAirName } from '@/i18n/airNames';
import { getAreaNames } from '@/i18n/areaNames';
import { useLanguage, useMessages } from '@/i18n/language';
import { airMessages } from '@/i18n/messages/air';
import { joinPhrases } from '@/i18n/phrases';
import { spacing } from '@/theme/tokens';

import { GradeScale } from './GradeScale';
import { PlaceholderRows } from './PlaceholderRows';
import { getGradeColor } from './gradeColors';
import { openStation } from './navigation';

const CARD_HEIGHT = 96;

interface StationCardProps {
  reading: AirReading;
  distanceText: string;
  timeText: string;
}

function StationCard({ reading, distanceText, timeText }: StationCardProps): ReactElement {
  const language = useLanguage();
  const { dueTo, names, shortNames } = useMessages(airMessages);
  const gas = findCausingGas(reading);
  const name = formatAirName(reading.stationName, language);
  const gradeText = formatGrade(reading.grade, language);
  const values = describeConcentrations(reading, PARTICULATES, language);
  return (
    <Touchable
      label={joinPhrases([name, distanceText, gradeText, gas && dueTo(names[gas]), values, timeText])}
      onPress={() => openStation(reading.stationName)}
      style={styles.card}
    >
      <View style={styles.heading}>
        <View style={styles.name}>
          <Text variant="row">{name}</Text>
          <Text variant="caption" color="secondaryText">
            {distanceText}
          </Text>
        </View>
        <View style={styles.grade}>
          {/* The English words are up to three times as wide as the Korean ones. */}
          <Text variant={language === 'ko' ? 'figure' : 'row'} color={getGradeColor(reading.grade)}>
            {gradeText}
          </Text>
          {gas && (
            <Text variant="caption" color="secondaryText">
              {dueTo(shortNames[gas])}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.particulates}>
        {PARTICULATES.map((pollutant) => (
          <View key={pollutant} style={styles.particulate}>
            <View style={styles.figure}>
              <Text variant="secondary" color="secondaryText">
                {shortNames[pollutant]}
              </Text>
              <Text variant="title">{formatConcentration(pollutant, reading[pollutant])}</Text>
            </View>
            <GradeScale pollutant={pollutant} value={reading[pollutant]} />
          </View>
        ))}
      </View>
    </Touchable>
  );
}

/** The nearest working station to `area`. The distance names the area unless it is the current location. */
export function NearestStation({ area, isCurrentLocation }: PrimaryArea): ReactElement {
  const { nearest, status } = useNearestReading(area);
  const stations = useAirStations();
  const now = useNow();
  const language = useLanguage();
  const messages = useMessages(airMessages);

  if (!nearest) {
    return (
      <View>
        <SectionTitle title={messages.nearestStation} />
        {status === 'loading' && <PlaceholderRows rowCount={2} rowHeight={CARD_HEIGHT / 2} />}
        {status === 'failed' && (
          <SectionFailure message={messages.stationsUnavailable} onRetry={stations.refetch} />
        )}
        {status === 'loaded' && (
          <Text variant="secondary" color="secondaryText">
            {messages.noNearestStation}
          </Text>
        )}
      </View>
    );
  }

  const { reading, distanceKm } = nearest;
  const distance = formatDistance(distanceKm);
  const areaName = getAreaNames(area, language).neighbourhood;
  const timeText = formatMeasuredAt(reading.measuredAt, now, language);
  return (
    <View>
      <SectionTitle title={messages.nearestStation} note={timeText} />
      <StaleContent isStale={isReadingStale(reading.measuredAt, now)}>
        <StationCard
          reading={reading}
          distanceText={isCurrentLocation ? distance : messages.distanceFrom(distance, areaName)}
          timeText={timeText}
        />
      </StaleContent>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: CARD_HEIGHT, gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  name: { flexShrink: 1 },
  grade: { flexGrow: 1, alignItems: 'flex-end' },
  particulates: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.lg },
  particulate: { flex: 1, gap: 2 },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
