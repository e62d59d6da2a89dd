import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size, ZoomTransform } from '@/components/ui/zoomGeometry';
import { MAP_HEIGHT_KM, MAP_WIDTH_KM } from '@/domain/air/mapGeometry';
import { useTheme } from '@/theme/theme';

import { MapDrawing, type MarkerGroup } from './MapDrawing';

/** The surface is this many viewports wide and high, so that a short pan stays sharp. */
const OVERSCAN = 1.5;

interface MapDetailProps {
  viewport: Size;
  /** The zoom at the end of the last gesture. */
  transform: ZoomTransform;
  /** Of the map before zooming. */
  pointsPerKm: number;
  markerGroups: MarkerGroup[];
}

/**
 * Covers the visible part of the zoomed map with a drawing at screen resolution, because a phone scales an SVG
 * view as a bitmap. Its own scale cancels the zoom, so its surface has the same size at every zoom. It is opaque,
 * so that the larger markers of the whole-map layer do not show through.
 */
export const MapDetail = memo(function MapDetail(props: MapDetailProps): ReactElement {
  const { viewport, transform, pointsPerKm, markerGroups } = props;
  const { colors } = useTheme();
  const kmPerPoint = 1 / (pointsPerKm * transform.scale);
  const width = Math.round(viewport.width * OVERSCAN);
  const height = Math.round(viewport.height * OVERSCAN);
  const region = {
    x: MAP_WIDTH_KM / 2 - (transform.x + width / 2) * kmPerPoint,
    y: MAP_HEIGHT_KM / 2 - (transform.y + height / 2) * kmPerPoint,
    width: width * kmPerPoint,
    height: height * kmPerPoint,
  };
  // A translation places the surface, because layout rounds to pixels and the zoom would magnify the error.
  const placement = [
    { translateX: region.x * pointsPerKm },
    { translateY: region.y * pointsPerKm },
    { scale: 1 / transform.scale },
  ];
  return (
    <View
      testID="map-detail"
      style={[styles.surface, { width, height, backgroundColor: colors.background, transform: placement }]}
    >
      <MapDrawing
        region={region}
        width={width}
        markerGroups={markerGroups}
        zoomScale={transform.scale}
        kmPerPoint={kmPerPoint}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  surface: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
});
