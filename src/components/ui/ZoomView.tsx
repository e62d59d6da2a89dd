import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clampTransform,
  getCentroid,
  getContentPoint,
  getMaxOffset,
  MIN_SCALE,
  type Point,
  scaleAroundPoint,
  type Size,
  type ZoomTransform,
} from './zoomGeometry';

interface ZoomViewProps {
  /** The size of `children` at scale 1, in points. */
  contentWidth: number;
  contentHeight: number;
  maxScale: number;
  children: ReactNode;
  /** `point` is in unscaled content coordinates. A tap beside the content gives a point outside its size. */
  onTap?: (point: Point, scale: number) => void;
  /** Called when a pinch ends, and when a pan comes to rest. */
  onSettle?: (transform: ZoomTransform) => void;
  /** The shared value that holds the scale, for an overlay that keeps its size. Its initial value must be 1. */
  scale?: SharedValue<number>;
}

const MAX_TAP_DISTANCE = 10;

/** Fills its parent and centres `children`, which the user can pinch and pan. Gestures cause no React render. */
export function ZoomView(props: ZoomViewProps): ReactElement {
  const { contentWidth, contentHeight, maxScale, children, onTap, onSettle } = props;
  const content = useMemo(
    () => ({ width: contentWidth, height: contentHeight }),
    [contentWidth, contentHeight],
  );
  const viewport = useSharedValue<Size>({ width: 0, height: 0 });
  const ownScale = useSharedValue(MIN_SCALE);
  const scale = props.scale ?? ownScale;
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const focus = useSharedValue<Point>({ x: 0, y: 0 });

  // The offset is clamped whenever it is read, so the bounds also hold after either size changes.
  const animatedStyle = useAnimatedStyle(() => {
    const transform = { scale: scale.get(), x: offsetX.get(), y: offsetY.get() };
    const { x, y } = clampTransform(transform, content, viewport.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: transform.scale }] };
  });

  const gesture = useMemo(() => {
    function getTransform(): ZoomTransform {
      'worklet';
      return clampTransform(
        { scale: scale.get(), x: offsetX.get(), y: offsetY.get() },
        content,
        viewport.get(),
      );
    }

    function setTransform(transform: ZoomTransform): void {
      'worklet';
      scale.set(transform.scale);
      offsetX.set(transform.x);
      offsetY.set(transform.y);
    }

    function reportTransform(isFinished: boolean = true): void {
      'worklet';
      if (onSettle && isFinished) scheduleOnRN(onSettle, getTransform());
    }

    const pinch = Gesture.Pinch()
      .withTestId('zoom-pinch')
      // The touches are relative to the view on every platform, which the pinch's own focal point is not.
      .onTouchesDown(({ allTouches }) => focus.set(getCentroid(allTouches)))
      .onTouchesMove(({ allTouches }) => focus.set(getCentroid(allTouches)))
      .onChange(({ scaleChange }) => {
        setTransform(scaleAroundPoint(getTransform(), scaleChange, focus.get(), viewport.get(), maxScale));
      })
      .onEnd(() => reportTransform());

    const pan = Gesture.Pan()
      .withTestId('zoom-pan')
      .averageTouches(true)
      // Assigning the offset stops the deceleration of the previous pan.
      .onBegin(() => setTransform(getTransform()))
      .onChange(({ changeX, changeY }) => {
        const { x, y } = getTransform();
        setTransform({ scale: scale.get(), x: x + changeX, y: y + changeY });
      })
      .onEnd(({ velocityX, velocityY }) => {
        setTransform(getTransform());
        const { x, y } = getMaxOffset(scale.get(), content, viewport.get());
        offsetX.set(withDecay({ velocity: velocityX, clamp: [-x, x] }, reportTransform));
        offsetY.set(withDecay({ velocity: velocityY, clamp: [-y, y] }, reportTransform));
      })
      // A touch that stops the deceleration without panning also leaves the content at rest.
      .onFinalize((_event, hasPanned) => reportTransform(!hasPanned));

    const tap = Gesture.Tap()
      .withTestId('zoom-tap')
      .maxDistance(MAX_TAP_DISTANCE)
      .onEnd(({ x, y }, isSuccess) => {
        if (!onTap || !isSuccess) return;
        scheduleOnRN(onTap, getContentPoint({ x, y }, getTransform(), content, viewport.get()), scale.get());
      });

    return Gesture.Race(Gesture.Simultaneous(pinch, pan), tap);
  }, [content, focus, maxScale, offsetX, offsetY, onTap, onSettle, scale, viewport]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          viewport.set({ width: layout.width, height: layout.height })
        }
        style={styles.viewport}
      >
        <Animated.View testID="zoom-content" style={[styles.content, content, animatedStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  // Out of the flow, so that the content's size never changes the viewport's.
  content: { position: 'absolute' },
});
