import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { StaleContent } from '@/components/ui/StaleContent';
import { Text } from '@/components/ui/Text';
import { createAdjustableProps } from '@/components/ui/adjustableProps';
import type { Size } from '@/components/ui/zoomGeometry';
import { GRADES } from '@/domain/air/grades';
import {
  createDotPath,
  createMarkers,
  getMapPoint,
  type MapPoint,
  sortMarkersByDistance,
  type StationMarker,
} from '@/domain/air/mapGeometry';
import { type AirReading, getPrevailingHour, isReadingStale } from '@/domain/air/readings';
import { useAirStations } from '@/hooks/useAirStations';
import { useNow } from '@/hooks/useNow';
import { usePrimaryArea } from '@/hooks/usePrimaryArea';
import { formatGrade, formatMeasuredAt } from '@/i18n/airFormats';
import { formatAirName } from '@/i18n/airNames';
import { useLanguage, useMessages } from '@/i18n/language';
import { airMessages } from '@/i18n/messages/air';
import { commonMessages } from '@/i18n/messages/common';
import { joinPhrases } from '@/i18n/phrases';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { AirFooter } from './AirFooter';
import { LoadFailure } from './LoadFailure';
import { MapCanvas } from './MapCanvas';
import type { MarkerGroup } from './MapDrawing';
import { MapLegend } from './MapLegend';
import { READING_SUMMARY_HEIGHT } from './ReadingSummary';
import { StationRow } from './StationRow';

/** The summary and a footer of three lines. It is fixed, so that a selection does not resize the map. */
const PANEL_HEIGHT = READING_SUMMARY_HEIGHT + 60;
const SEOUL_CITY_HALL = { lat: 37.566, lon: 126.978 };

/** The worst grade comes last, so that it is drawn on top. */
function groupMarkers(markers: StationMarker[]): MarkerGroup[] {
  return [null, ...GRADES].flatMap((grade) => {
    const group = markers.filter((marker) => marker.grade === grade);
    return group.length > 0 ? { grade, count: group.length, path: createDotPath(group) } : [];
  });
}

/** The map, its legend and the selected station. `readings` is undefined during the first load. */
export function StationMap({ readings }: { readings: AirReading[] | undefined }): ReactElement {
  const stations = useAirStations();
  const primaryArea = usePrimaryArea();
  const now = useNow();
  const language = useLanguage();
  const messages = useMessages(airMessages);
  const common = useMessages(commonMessages);
  const { fontScale } = useTheme();
  const [viewport, setViewport] = useState<Size | null>(null);
  const [selectedName, setSelectedName] = useState<string>();

  const markers = useMemo(
    () => createMarkers(readings ?? [], stations.data ?? []),
    [readings, stations.data],
  );
  const markerGroups = useMemo(() => groupMarkers(markers), [markers]);
  const hour = useMemo(() => getPrevailingHour(readings ?? []), [readings]);
  const selectNearestMarker = useCallback(
    (point: MapPoint) => setSelectedName(sortMarkersByDistance(markers, point)[0]?.reading.stationName),
    [markers],
  );
  if (!stations.data && stations.error)
    return <LoadFailure title={messages.mapUnavailable} resource={stations} />;

  const selected = markers.find(({ reading }) => reading.stationName === selectedName);
  const areaPoint = getMapPoint(primaryArea?.area ?? SEOUL_CITY_HALL);
  const userPoint = primaryArea?.isCurrentLocation ? areaPoint : null;
  const timeText = formatMeasuredAt(hour, now, language);
  const gradeCounts = markerGroups
    .map(({ grade, count }) => `${formatGrade(grade, language)} ${count}`)
    .reverse();
  const selectionText =
    selected &&
    joinPhrases([
      formatAirName(selected.reading.stationName, language),
      formatGrade(selected.grade, language),
    ]);

  /** A screen reader's swipes step through the stations by their distance from the user's area. */
  function stepSelection(step: number): void {
    const sortedMarkers = sortMarkersByDistance(markers, areaPoint);
    const index = sortedMarkers.findIndex((marker) => marker === selected) + step;
    setSelectedName((sortedMarkers[index] ?? selected)?.reading.stationName);
  }

  return (
    <>
      <StaleContent isStale={hour !== null && isReadingStale(hour, now)}>
        <View
          {...createAdjustableProps(stepSelection)}
          aria-label={joinPhrases([messages.mapLabel, ...gradeCounts, timeText])}
          aria-valuetext={selectionText}
          accessibilityHint={messages.mapStepHint}
          onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
          style={styles.map}
        >
          {viewport && viewport.height > 0 && (
            <MapCanvas
              viewport={viewport}
              markerGroups={markerGroups}
              userPoint={userPoint}
              selectedPoint={selected ?? null}
              onTap={selectNearestMarker}
            />
          )}
        </View>
        <MapLegend hasUserPosition={userPoint !== null} />
      </StaleContent>
      <ScrollView
        style={[styles.panel, { height: PANEL_HEIGHT * fontScale }]}
        contentContainerStyle={styles.panelContent}
      >
        <View aria-live="polite" style={styles.summary}>
          {selected ? (
            <StationRow reading={selected.reading} now={now} />
          ) : (
            <>
              <Text align="center">{readings && stations.data ? timeText : common.loading}</Text>
              <Text variant="secondary" color="secondaryText" align="center">
                {messages.mapHint}
              </Text>
            </>
          )}
        </View>
        <AirFooter style={styles.footer} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  // Large text scrolls here instead of squeezing the map.
  panel: { flexGrow: 0, maxHeight: '28%' },
  panelContent: { flexGrow: 1, paddingHorizontal: spacing.margin },
  summary: { flexGrow: 1, justifyContent: 'center' },
  footer: { marginTop: 0 },
});
