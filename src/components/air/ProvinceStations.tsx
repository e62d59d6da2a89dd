import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { computeProvinceAverages } from '@/domain/air/provinces';
import type { AirReading } from '@/domain/air/readings';
import { sortReadings, STATION_ORDERS, type StationOrder } from '@/domain/air/stationOrder';
import { useAirRefresh } from '@/hooks/useAirRefresh';
import { useAirStations } from '@/hooks/useAirStations';
import { useNow } from '@/hooks/useNow';
import { formatAirName } from '@/i18n/airNames';
import { useLanguage, useMessages } from '@/i18n/language';
import { airMessages } from '@/i18n/messages/air';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { AirFooter } from './AirFooter';
import { PlaceholderRows } from './PlaceholderRows';
import { READING_SUMMARY_HEIGHT, ReadingSummary } from './ReadingSummary';
import { StationRow } from './StationRow';
import { UnlistedMessage } from './UnlistedMessage';

const VISIBLE_ROW_COUNT = 8;

interface ProvinceStationsProps {
  province: string;
  /** The nationwide readings, or undefined during the first load. */
  readings: AirReading[] | undefined;
}

/** A province's averages and its sortable stations. */
export function ProvinceStations({ province, readings }: ProvinceStationsProps): ReactElement {
  const [order, setOrder] = useState<StationOrder>('name');
  const stations = useAirStations().data;
  const scrollProps = useScrollProps(useAirRefresh());
  const now = useNow();
  const language = useLanguage();
  const messages = useMessages(airMessages);
  const { colors } = useTheme();

  const average = useMemo(
    () =>
      computeProvinceAverages(readings ?? [], stations ?? []).find(
        (candidate) => candidate.province === province,
      ),
    [readings, stations, province],
  );
  const sortedReadings = useMemo(() => {
    const provinceReadings = readings?.filter((reading) => reading.province === province) ?? [];
    return sortReadings(provinceReadings, order, (name) => formatAirName(name, language));
  }, [readings, province, order, language]);

  if (readings && !average) return <UnlistedMessage title={messages.unknownProvince} />;
  return (
    <FlatList
      {...scrollProps}
      data={sortedReadings}
      keyExtractor={({ stationName }) => stationName}
      renderItem={({ item }) => <StationRow reading={item} now={now} />}
      initialNumToRender={VISIBLE_ROW_COUNT}
      windowSize={7}
      ListHeaderComponent={
        <>
          {average ? (
            <ReadingSummary title={messages.average} measurement={average} now={now} />
          ) : (
            <PlaceholderRows rowCount={1} rowHeight={READING_SUMMARY_HEIGHT} />
          )}
          <View style={[styles.toolbar, { borderTopColor: colors.divider }]}>
            <Text role="heading" variant="secondary">
              {average ? messages.stationCount(sortedReadings.length) : messages.stations}
            </Text>
            <View style={styles.orders}>
              <SegmentedControl
                values={STATION_ORDERS}
                labels={messages.sortOrders}
                selectedValue={order}
                onSelect={setOrder}
                variant="secondary"
              />
            </View>
          </View>
        </>
      }
      ListEmptyComponent={<PlaceholderRows rowCount={VISIBLE_ROW_COUNT} rowHeight={READING_SUMMARY_HEIGHT} />}
      ListFooterComponent={<AirFooter />}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
  },
  // Cancels the options' own padding, so that their text aligns with the margins.
  orders: { marginHorizontal: 2 - spacing.md, flexShrink: 1 },
});
