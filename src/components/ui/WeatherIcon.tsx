import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { fontFamilies } from '@/theme/fonts';
import { useTheme } from '@/theme/theme';
import type { Colors } from '@/theme/tokens';

/** Code points of the Weather Icons font. */
const glyphs = {
  clearDay: '\uf00d',
  clearNight: '\uf02e',
  cloudyDay: '\uf002',
  cloudyNight: '\uf086',
  overcast: '\uf013',
  rain: '\uf019',
  sleet: '\uf017',
  snow: '\uf01b',
  showerDay: '\uf009',
  showerNight: '\uf029',
  drizzle: '\uf01c',
  snowflake: '\uf076',
  umbrella: '\uf084',
} as const;

export type WeatherIconName = keyof typeof glyphs;

interface WeatherIconProps {
  /** Null leaves the space empty. */
  name: WeatherIconName | null;
  size: number;
  color?: keyof Colors;
}

/** The glyphs overflow their em square by up to this factor, and Android clips text to its box. */
const GLYPH_BOX_RATIO = 1.45;

export function WeatherIcon({ name, size, color = 'text' }: WeatherIconProps): ReactElement {
  const { colors } = useTheme();
  const boxSize = Math.round(size * GLYPH_BOX_RATIO);
  return (
    <View aria-hidden testID={name ? `icon-${name}` : undefined} style={{ width: boxSize, height: boxSize }}>
      <Text
        allowFontScaling={false}
        style={[styles.glyph, { fontSize: size, lineHeight: boxSize, color: colors[color] }]}
      >
        {name && glyphs[name]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: fontFamilies.weatherIcons, textAlign: 'center', includeFontPadding: false },
});
