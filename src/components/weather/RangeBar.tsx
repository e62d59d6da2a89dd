import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatTemperature } from '@/domain/temperature';
import type { DailyExtremes } from '@/domain/weather';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

const MIN_TRACK_WIDTH = 16;

interface RangeBarProps {
  extremes: DailyExtremes;
  /** The scale that all days share, from `createTemperatureScale`. */
  scaleTemperature: (tempC: number) => number;
  /** The width of each temperature at the default text size. */
  labelWidth: number;
}

export function RangeBar({
  extremes: { minC, maxC },
  scaleTemperature,
  labelWidth,
}: RangeBarProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const labelStyle = { width: labelWidth * fontScale };
  return (
    <View style={[styles.row, { minWidth: 2 * labelStyle.width + 2 * spacing.sm + MIN_TRACK_WIDTH }]}>
      <Text color="secondaryText" align="right" style={labelStyle}>
        {formatTemperature(minC)}
      </Text>
      <View style={[styles.track, { backgroundColor: colors.divider }]}>
        {minC !== null && maxC !== null && (
          <View
            style={[
              styles.range,
              {
                backgroundColor: colors.text,
                left: `${100 * scaleTemperature(minC)}%`,
                right: `${100 * (1 - scaleTemperature(maxC))}%`,
              },
            ]}
          />
        )}
      </View>
      <Text align="right" style={labelStyle}>
        {formatTemperature(maxC)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { flex: 1, height: 1 },
  range: { position: 'absolute', top: -1.5, height: 4, minWidth: 4 },
});
