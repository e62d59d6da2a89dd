import { useLocales } from 'expo-localization';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { LanguageContext, selectLanguage } from '@/i18n/language';
import { useSettings } from '@/stores/settings';
import { type Theme, ThemeContext } from '@/theme/theme';
import { palettes } from '@/theme/tokens';

const MAX_FONT_SCALE = 2;

/** Provides the theme and the language from the settings and the device, and colours the system bars. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const themeSetting = useSettings((settings) => settings.theme);
  const languageSetting = useSettings((settings) => settings.language);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const systemLanguage = selectLanguage(useLocales().map((locale) => locale.languageCode));
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  const colorScheme = themeSetting === 'system' ? systemScheme : themeSetting;
  const theme = useMemo<Theme>(
    () => ({ colorScheme, colors: palettes[colorScheme], fontScale }),
    [colorScheme, fontScale],
  );
  const barStyle = colorScheme === 'dark' ? 'light' : 'dark';

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme.colors.background]);

  return (
    <ThemeContext value={theme}>
      <LanguageContext value={languageSetting === 'system' ? systemLanguage : languageSetting}>
        <StatusBar style={barStyle} />
        <NavigationBar style={barStyle} />
        {children}
      </LanguageContext>
    </ThemeContext>
  );
}
