export type ColorScheme = 'dark' | 'light';

export interface Colors {
  background: string;
  text: string;
  secondaryText: string;
  inactiveIcon: string;
  divider: string;
  good: string;
  moderate: string;
  unhealthy: string;
  veryUnhealthy: string;
}

export const palettes: Record<ColorScheme, Colors> = {
  dark: {
    background: '#000000',
    text: '#FFFFFF',
    secondaryText: '#9A9A9A',
    inactiveIcon: '#6E6E6E',
    divider: '#2A2A2A',
    good: '#4DA3FF',
    moderate: '#3DCB7A',
    unhealthy: '#FFB020',
    veryUnhealthy: '#FF5A4F',
  },
  light: {
    background: '#FFFFFF',
    text: '#000000',
    secondaryText: '#666666',
    inactiveIcon: '#949494',
    divider: '#E2E2E2',
    good: '#0B66D0',
    moderate: '#0B7F43',
    unhealthy: '#A66300',
    veryUnhealthy: '#D1281E',
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 20, margin: 28, section: 32 } as const;

export const MIN_TOUCH_SIZE = 44;

/** `maxScale` limits the system text size for type that is already large. */
export const typeScale = {
  temperature: { fontSize: 104, lineHeight: 116, maxScale: 1 },
  display: { fontSize: 64, lineHeight: 76, maxScale: 1 },
  figure: { fontSize: 34, lineHeight: 42, maxScale: 1.3 },
  row: { fontSize: 24, lineHeight: 31, maxScale: 1.6 },
  title: { fontSize: 20, lineHeight: 26, maxScale: 1.8 },
  body: { fontSize: 17, lineHeight: 23, maxScale: 2 },
  secondary: { fontSize: 15, lineHeight: 20, maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, maxScale: 2 },
} as const;

export type TextVariant = keyof typeof typeScale;
