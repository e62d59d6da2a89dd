import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { palettes } from '@/theme/tokens';

interface AreaMarkerProps {
  /** The centre, in the coordinates of the zoomed content. */
  x: number;
  y: number;
  zoomScale: SharedValue<number>;
}

const MARKER_SIZE = 14;
const DOT_SIZE = 4;

/** A white and black target, which shows on the dark satellite image and on the white radar image in either theme. */
export function AreaMarker({ x, y, zoomScale }: AreaMarkerProps): ReactElement {
  const inverseScale = useAnimatedStyle(() => ({ transform: [{ scale: 1 / zoomScale.get() }] }));
  return (
    <Animated.View
      testID="area-marker"
      style={[styles.ring, { left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE / 2 }, inverseScale]}
    >
      <View style={styles.dot} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: palettes.dark.text,
    backgroundColor: palettes.dark.background,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2, backgroundColor: palettes.dark.text },
});
