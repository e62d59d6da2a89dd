import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { ZoomView } from '@/components/ui/ZoomView';
import { MIN_SCALE, type Point, type Size, type ZoomTransform } from '@/components/ui/zoomGeometry';
import { getMapPoint, MAP_HEIGHT_KM, MAP_WIDTH_KM, type MapPoint } from '@/domain/air/mapGeometry';
import { useMessages } from '@/i18n/language';
import { airMessages } from '@/i18n/messages/air';
import { useTheme } from '@/theme/theme';

import { MapAnchor } from './MapAnchor';
import { MapDetail } from './MapDetail';
import { MapDrawing, type MarkerGroup } from './MapDrawing';
import { PositionMarker } from './PositionMarker';

/** Separates stations that are 1 km apart by more than a marker's diameter. */
const MAX_SCALE = 32;
/** The whole-map bitmap keeps its unzoomed resolution, at which the strokes for a higher zoom would vanish. */
const MAX_BASE_LAYER_SCALE = 4;
const WHOLE_MAP = { x: 0, y: 0, width: MAP_WIDTH_KM, height: MAP_HEIGHT_KM };
const ULLEUNGDO = getMapPoint({ lat: 37.5, lon: 130.87 });
/** Too small for the outlines, so it is a dot of fixed size. */
const DOKDO = getMapPoint({ lat: 37.24, lon: 131.87 });

interface MapCanvasProps {
  viewport: Size;
  markerGroups: MarkerGroup[];
  userPoint: MapPoint | null;
  selectedPoint: MapPoint | null;
  onTap: (point: MapPoint) => void;
}

/** The zoomable map. Markers are drawn again at their screen size when a gesture ends. */
export function MapCanvas({
  viewport,
  markerGroups,
  userPoint,
  selectedPoint,
  onTap,
}: MapCanvasProps): ReactElement {
  const { colors } = useTheme();
  const { islands } = useMessages(airMessages);
  const zoomScale = useSharedValue(MIN_SCALE);
  const [transform, setTransform] = useState<ZoomTransform>({ scale: MIN_SCALE, x: 0, y: 0 });
  const pointsPerKm = Math.min(viewport.width / MAP_WIDTH_KM, viewport.height / MAP_HEIGHT_KM);
  const handleTap = useCallback(
    ({ x, y }: Point) => onTap({ x: x / pointsPerKm, y: y / pointsPerKm }),
    [onTap, pointsPerKm],
  );
  const baseLayerScale = Math.min(transform.scale, MAX_BASE_LAYER_SCALE);
  const anchorProps = { pointsPerKm, zoomScale };

  return (
    <ZoomView
      contentWidth={MAP_WIDTH_KM * pointsPerKm}
      contentHeight={MAP_HEIGHT_KM * pointsPerKm}
      maxScale={MAX_SCALE}
      scale={zoomScale}
      onTap={handleTap}
      onSettle={setTransform}
    >
      <MapDrawing
        region={WHOLE_MAP}
        width={MAP_WIDTH_KM * pointsPerKm}
        markerGroups={markerGroups}
        zoomScale={baseLayerScale}
        kmPerPoint={1 / (pointsPerKm * baseLayerScale)}
      />
      {transform.scale > MIN_SCALE && (
        <MapDetail
          viewport={viewport}
          transform={transform}
          pointsPerKm={pointsPerKm}
          markerGroups={markerGroups}
        />
      )}
      <MapAnchor point={ULLEUNGDO} {...anchorProps}>
        <Text variant="caption" color="secondaryText" maxScale={1} style={styles.labelAbove}>
          {islands.ulleungdo}
        </Text>
      </MapAnchor>
      <MapAnchor point={DOKDO} {...anchorProps}>
        <View style={[styles.islet, { backgroundColor: colors.secondaryText }]} />
        <Text variant="caption" color="secondaryText" maxScale={1} style={styles.labelBelow}>
          {islands.dokdo}
        </Text>
      </MapAnchor>
      {userPoint && (
        <MapAnchor point={userPoint} {...anchorProps}>
          <PositionMarker />
        </MapAnchor>
      )}
      {selectedPoint && (
        <MapAnchor point={selectedPoint} {...anchorProps}>
          <View style={[styles.selection, { borderColor: colors.text }]} />
        </MapAnchor>
      )}
    </ZoomView>
  );
}

const styles = StyleSheet.create({
  labelAbove: { position: 'absolute', bottom: '58%' },
  labelBelow: { position: 'absolute', top: '54%', right: '44%' },
  islet: { width: 3, height: 3 },
  selection: { width: 22, height: 22, borderRadius: 11, borderWidth: 2 },
});
