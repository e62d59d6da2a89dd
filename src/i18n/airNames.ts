import { romanize } from 'es-hangul';

import type { Language } from './language';

/** Names that the suffix rule would split, and the forecast regions that have an English name. */
const ENGLISH_NAMES = new Map([
  ['대구', 'Daegu'],
  ['전남광주', 'Jeonnam-Gwangju'],
  ['경기북부', 'Northern Gyeonggi'],
  ['경기남부', 'Southern Gyeonggi'],
  ['영동', 'Yeongdong'],
]);

/** An administrative or road suffix. The short names 종로 and 포항 are single words. */
const SUFFIX_PATTERN = /^(?:(.*)([구동읍면])|(..+?)(대로|[로길리시군항]))$/;

/** Before these syllables es-hangul inserts an n, which place names do not have: 안양 is Anyang. */
const Y_SYLLABLE_BOUNDARY = /(?=[야약양여역연열영예요용유육윤율])/;

function romanizeCapitalized(word: string): string {
  const romanized = word.split(Y_SYLLABLE_BOUNDARY).map(romanize).join('');
  return romanized.charAt(0).toUpperCase() + romanized.slice(1);
}

function romanizeWord(word: string): string {
  const [stem, suffix] = SUFFIX_PATTERN.exec(word)
    ?.slice(1)
    .filter((group) => group !== undefined) ?? [word];
  return romanizeCapitalized(stem ?? '') + (suffix ? `-${romanize(suffix)}` : '');
}

/** Returns a station, province or forecast region name in `language`: `남산1동` is `Namsan 1-dong` in English. */
export function formatAirName(name: string, language: Language): string {
  if (language === 'ko') return name;
  return name
    .replace(/([가-힣])([\d(])/g, '$1 $2')
    .replace(/(\d)([가-힣]{2})/g, '$1 $2')
    .replace(/[가-힣]+/g, (word) => ENGLISH_NAMES.get(word) ?? romanizeWord(word));
}
