import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LocationHint } from '@/components/areas/LocationHint';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StaleContent } from '@/components/ui/StaleContent';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { computeProvinceAverages, PROVINCE_ORDER } from '@/domain/air/provinces';
import { type AirReading, getPrevailingHour, isReadingStale } from '@/domain/air/readings';
import { useAirRefresh } from '@/hooks/useAirRefresh';
import { useAirStations } from '@/hooks/useAirStations';
import { useNow } from '@/hooks/useNow';
import { usePrimaryArea } from '@/hooks/usePrimaryArea';
import { formatTime } from '@/i18n/dates';
import { useLanguage, useMessages } from '@/i18n/language';
import { airMessages } from '@/i18n/messages/air';
import { spacing } from '@/theme/tokens';

import { AirFooter } from './AirFooter';
import { DustForecastSection } from './DustForecastSection';
import { NearestStation } from './NearestStation';
import { PlaceholderRows } from './PlaceholderRows';
import { PROVINCE_ROW_HEIGHT, ProvinceRow } from './ProvinceRow';

function ProvinceAverages({ readings }: { readings: AirReading[] | undefined }): ReactElement {
  const stations = useAirStations().data;
  const averages = useMemo(
    () => computeProvinceAverages(readings ?? [], stations ?? []),
    [readings, stations],
  );
  const hour = useMemo(() => getPrevailingHour(readings ?? []), [readings]);
  const now = useNow();
  const language = useLanguage();
  const { provinceAverages, separator, shortNames } = useMessages(airMessages);
  return (
    <View>
      <SectionTitle
        title={hour ? `${provinceAverages}${separator}${formatTime(hour, now, language)}` : provinceAverages}
        note={`${shortNames.pm10} · ${shortNames.pm25}`}
      />
      {!readings && <PlaceholderRows rowCount={PROVINCE_ORDER.length} rowHeight={PROVINCE_ROW_HEIGHT} />}
      {averages.map((average) => (
        <StaleContent key={average.province} isStale={isReadingStale(average.measuredAt, now)}>
          <ProvinceRow average={average} />
        </StaleContent>
      ))}
    </View>
  );
}

/** The nearest station, the dust forecast and the provinces. `readings` is undefined during the first load. */
export function AirList({ readings }: { readings: AirReading[] | undefined }): ReactElement {
  const primaryArea = usePrimaryArea();
  return (
    <ScrollView testID="air-list" {...useScrollProps(useAirRefresh())}>
      <View style={styles.sections}>
        {primaryArea ? (
          <>
            <NearestStation {...primaryArea} />
            <DustForecastSection area={primaryArea.area} />
          </>
        ) : (
          <LocationHint />
        )}
        <ProvinceAverages readings={readings} />
      </View>
      <AirFooter />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.margin, paddingTop: spacing.md },
});
