import type { ReactElement } from 'react';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';

import { useTheme } from '@/theme/theme';

interface PlaceholderProps {
  width: DimensionValue;
  height: number;
  style?: StyleProp<ViewStyle>;
}

/** A grey block that holds the space of content during its first load. */
export function Placeholder({ width, height, style }: PlaceholderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      testID="placeholder"
      style={[{ width, height, backgroundColor: colors.divider, opacity: 0.6 }, style]}
    />
  );
}
