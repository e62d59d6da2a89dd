const OFL = 'SIL OFL 1.1';
const APACHE = 'Apache 2.0';
const MIT = 'MIT';

export const LICENCE_GROUPS = ['fonts', 'icons', 'libraries'] as const;

/** The licence of each bundled font, icon set and main library, by the work's name. */
export const licences: Record<(typeof LICENCE_GROUPS)[number], Record<string, string>> = {
  fonts: { Pretendard: OFL, 'Public Sans': OFL, Nunito: OFL, 'IBM Plex Mono': OFL },
  icons: { 'Weather Icons, Erik Flowers': OFL, 'Material Icons, Google': APACHE },
  libraries: {
    'Astronomy Engine': MIT,
    'Async Storage': MIT,
    Axios: MIT,
    'Day.js': MIT,
    'es-hangul': MIT,
    Expo: MIT,
    'fast-xml-parser': MIT,
    'Fuse.js': APACHE,
    'Gesture Handler': MIT,
    React: MIT,
    'React Native': MIT,
    'React Native Screens': MIT,
    'React Native Sortables': MIT,
    'React Native SVG': MIT,
    Reanimated: MIT,
    'Safe Area Context': MIT,
    SunCalc: 'BSD 2-Clause',
    'TanStack Query': MIT,
    'unicode-segmenter': MIT,
    Valibot: MIT,
    Zustand: MIT,
  },
};
