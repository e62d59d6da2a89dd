import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme';

/** The user's position: a diamond, so that its shape tells it from the stations. */
export function PositionMarker(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.marker, { backgroundColor: colors.text, borderColor: colors.background }]} />;
}

const styles = StyleSheet.create({
  marker: { width: 11, height: 11, borderWidth: 1.5, transform: [{ rotate: '45deg' }] },
});
