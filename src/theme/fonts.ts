import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { PublicSans_200ExtraLight } from '@expo-google-fonts/public-sans/200ExtraLight';
import { PublicSans_400Regular } from '@expo-google-fonts/public-sans/400Regular';

import type { TempFont } from '@/domain/settings';

export const fontFamilies = {
  latin: 'PublicSans',
  korean: 'Pretendard',
  weatherIcons: 'WeatherIcons',
} as const;

export const temperatureFontFamilies = {
  system: 'System',
  rounded: 'Nunito',
  thin: 'PublicSansExtraLight',
  mono: 'IBMPlexMono',
} as const satisfies Record<TempFont, string>;

export const fontSources = {
  ...MaterialIcons.font,
  [fontFamilies.latin]: PublicSans_400Regular,
  [fontFamilies.korean]: require('pretendard/dist/public/static/Pretendard-Regular.otf'),
  [fontFamilies.weatherIcons]: require('weathericons/font/weathericons-regular-webfont.ttf'),
  [temperatureFontFamilies.rounded]: Nunito_400Regular,
  [temperatureFontFamilies.thin]: PublicSans_200ExtraLight,
  [temperatureFontFamilies.mono]: IBMPlexMono_400Regular,
};
