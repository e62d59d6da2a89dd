import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Placeholder } from '@/components/ui/Placeholder';
import { Text } from '@/components/ui/Text';
import type { Condition } from '@/domain/condition';
import { formatTemperature } from '@/domain/temperature';
import { useSettings } from '@/stores/settings';
import { temperatureFontFamilies } from '@/theme/fonts';
import { spacing, typeScale } from '@/theme/tokens';

import { ConditionIcon } from './ConditionIcon';

interface CurrentTemperatureProps {
  /** Undefined shows a placeholder, and null a dash. */
  tempC: number | null | undefined;
  condition: Condition | null;
  isNight: boolean;
}

const ICON_SIZE = 66;
/** The narrowest window in which the icon and "−18°" fit at full size in every font. */
const FULL_SIZE_WIDTH = 390;

/** The icon keeps its space while the sky is unknown, so a late forecast does not move the temperature. */
export function CurrentTemperature({ tempC, condition, isNight }: CurrentTemperatureProps): ReactElement {
  const fontFamily = temperatureFontFamilies[useSettings((settings) => settings.tempFont)];
  const scale = Math.min(useWindowDimensions().width / FULL_SIZE_WIDTH, 1);
  const fontSize = typeScale.temperature.fontSize * scale;
  const lineHeight = typeScale.temperature.lineHeight * scale;
  return (
    <View style={[styles.row, { height: lineHeight }]}>
      {tempC === undefined ? (
        <Placeholder width={2.3 * fontSize} height={0.75 * fontSize} />
      ) : (
        <>
          <ConditionIcon condition={condition} isNight={isNight} size={ICON_SIZE * scale} />
          <Text
            testID="current-temperature"
            variant="temperature"
            style={{ fontFamily, fontSize, lineHeight }}
          >
            {formatTemperature(tempC)}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginHorizontal: -spacing.margin,
  },
});
