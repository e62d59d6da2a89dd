import { type PropsWithChildren, type ReactElement, useMemo } from 'react';

import { type Theme, ThemeContext, useTheme } from '@/theme/theme';

function createStaleTheme(theme: Theme): Theme {
  const grey = theme.colors.secondaryText;
  return {
    ...theme,
    colors: { ...theme.colors, text: grey, good: grey, moderate: grey, unhealthy: grey, veryUnhealthy: grey },
  };
}

/** Greys the text, icons and grade colours of its children while `isStale`. */
export function StaleContent({ isStale, children }: PropsWithChildren<{ isStale: boolean }>): ReactElement {
  const theme = useTheme();
  const value = useMemo(() => (isStale ? createStaleTheme(theme) : theme), [isStale, theme]);
  return <ThemeContext value={value}>{children}</ThemeContext>;
}
