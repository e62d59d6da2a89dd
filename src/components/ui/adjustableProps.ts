import type { AccessibilityProps } from 'react-native';

/** Makes a view adjustable by a screen reader's up and down swipes, which call `onAdjust` with 1 or −1. */
export function createAdjustableProps(onAdjust: (step: 1 | -1) => void): AccessibilityProps {
  return {
    accessible: true,
    // iOS does not give `role="slider"` the adjustable trait.
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
