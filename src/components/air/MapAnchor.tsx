import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { MapPoint } from '@/domain/air/mapGeometry';

/** Room for an island's name. */
const ANCHOR_SIZE = 96;

interface MapAnchorProps {
  point: MapPoint;
  /** Of the map before zooming. */
  pointsPerKm: number;
  zoomScale: SharedValue<number>;
}

/** Centres `children` on a map point, and cancels the zoom on the UI thread so that they keep their size. */
export function MapAnchor({
  point,
  pointsPerKm,
  zoomScale,
  children,
}: PropsWithChildren<MapAnchorProps>): ReactElement {
  // A translation places the anchor, because layout rounds to pixels and the zoom would magnify the error.
  const translateX = point.x * pointsPerKm;
  const translateY = point.y * pointsPerKm;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX }, { translateY }, { scale: 1 / zoomScale.get() }],
  }));
  return <Animated.View style={[styles.anchor, animatedStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    top: -ANCHOR_SIZE / 2,
    left: -ANCHOR_SIZE / 2,
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
