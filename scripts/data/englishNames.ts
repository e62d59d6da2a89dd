import { romanize } from 'es-hangul';

import { ENGLISH_NAME_OVERRIDES } from './corrections';

function romanizeNeighbourhood(name: string): string {
  const stem = romanize(name.slice(0, -1));
  return `${stem.charAt(0).toUpperCase()}${stem.slice(1)}-${romanize(name.slice(-1))}`;
}

/**
 * Returns a name such as "Seogyo-dong" or "Jongno 1-ga". `sourceName` is preferred, because es-hangul applies
 * sound changes that official names omit: 안양 becomes "annyang".
 */
export function getNeighbourhoodEnglishName(name: string, sourceName: string | null): string {
  const englishName = ENGLISH_NAME_OVERRIDES[name] ?? sourceName ?? romanizeNeighbourhood(name);
  return englishName
    .replace(/\(\w+\)/, '') // "1(il)-ga"
    .replace(/\s*-\s*/g, '-') // "Yeji -dong"
    .replace(/\s*(\d+)/, ' $1') // "Geumho-dong1-ga"
    .replace(/-(?!(dong|eup|myeon|ga)( \d+-ga)?$)/g, ''); // "Sin-gal-dong"
}

/** Turns "Jangan-gu, Suwon-si" into "Suwon-si Jangan-gu", the order of the Korean name. */
export function getDistrictEnglishName(sourceName: string): string {
  return sourceName.split(', ').reverse().join(' ');
}
