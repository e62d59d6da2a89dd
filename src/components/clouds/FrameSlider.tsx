import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createAdjustableProps } from '@/components/ui/adjustableProps';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { useTheme } from '@/theme/theme';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

interface FrameSliderProps {
  label: string;
  /** The spoken value of `currentIndex`. */
  valueText: string;
  /** One element a tick: whether its frame can be shown yet. */
  readyFlags: boolean[];
  /** −1 while the shown frame has no tick. */
  currentIndex: number;
  onSeek: (index: number) => void;
}

const TICK_WIDTH = 2;

/** A row of ticks that the user taps or drags along, with a haptic at each step. */
export function FrameSlider({
  label,
  valueText,
  readyFlags,
  currentIndex,
  onSeek,
}: FrameSliderProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const lastIndex = readyFlags.length - 1;

  function seekIndex(index: number): void {
    if (!readyFlags[index]) return;
    if (index !== currentIndex) playSelectionHaptic();
    onSeek(index);
  }

  function seekPosition({ x }: { x: number }): void {
    seekIndex(Math.round(Math.min(Math.max(x / width, 0), 1) * lastIndex));
  }

  function stepIndex(step: number): void {
    seekIndex(
      step > 0
        ? readyFlags.indexOf(true, currentIndex + 1)
        : readyFlags.slice(0, currentIndex).lastIndexOf(true),
    );
  }

  // Each step changes React state, so the callbacks run on the JavaScript thread.
  const drag = Gesture.Pan()
    .withTestId('frame-slider')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(seekPosition)
    .onUpdate(seekPosition);

  function getTickStyle(index: number): StyleProp<ViewStyle> {
    if (index === currentIndex) return [styles.currentTick, { backgroundColor: colors.text }];
    if (!readyFlags[index]) return [styles.pendingTick, { backgroundColor: colors.inactiveIcon }];
    return [styles.tick, { backgroundColor: index < currentIndex ? colors.text : colors.inactiveIcon }];
  }

  return (
    <GestureDetector gesture={drag}>
      <View
        {...createAdjustableProps(stepIndex)}
        aria-label={label}
        aria-valuemin={1}
        aria-valuemax={readyFlags.length}
        aria-valuenow={Math.max(currentIndex + 1, 1)}
        aria-valuetext={valueText}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.track}
      >
        {readyFlags.map((_, index) => (
          <View key={index} style={styles.slot}>
            <View style={getTickStyle(index)} />
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-only',
  },
  slot: { width: 2 * TICK_WIDTH, alignItems: 'center' },
  tick: { width: TICK_WIDTH, height: 12 },
  pendingTick: { width: TICK_WIDTH, height: TICK_WIDTH },
  currentTick: { width: 2 * TICK_WIDTH, height: 28 },
});
