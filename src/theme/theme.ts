import { createContext, use } from 'react';

import { type Colors, type ColorScheme, palettes } from './tokens';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  /** The system text size, from 1 for the default to at most 2. Layouts with fixed columns grow by it. */
  fontScale: number;
}

export const ThemeContext = createContext<Theme>({
  colorScheme: 'dark',
  colors: palettes.dark,
  fontScale: 1,
});

export function useTheme(): Theme {
  return use(ThemeContext);
}
