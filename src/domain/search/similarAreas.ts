import { convertQwertyToHangul } from 'es-hangul';
import Fuse from 'fuse.js';

import type { Area } from '../area';
import { isRomanised, splitWords } from './queryText';
import { searchAreas } from './searchAreas';
import { loadSearchIndex } from './searchIndex';

const MAX_WORD_COUNT = 4;
const MAX_CORRECTION_COUNT = 6;
const FUSE_THRESHOLD = 0.3;

/** One typo leaves the first or the second character intact, and cannot make `word` much longer than the name. */
function isCandidate(key: string, word: string): boolean {
  return (key[0] === word[0] || key[1] === word[1]) && word.length <= key.length + 1;
}

/** Returns the names most like `word`. fuse.js sees only the candidates: all names would take it 200 ms. */
function findCorrections(word: string): string[] {
  const { districts, districtsByKey } = loadSearchIndex();
  const script = isRomanised(word) ? 'romanisedNames' : 'koreanNames';
  const keys = [
    ...districtsByKey.keys(),
    ...districts.flatMap((district) => district[script].keyLines.split('\n')),
  ];
  const candidates = [...new Set(keys.filter((key) => isCandidate(key, word)))];
  // Decomposed into jamo, a wrong key is one wrong letter and not a wrong syllable.
  const fuse = new Fuse(
    candidates.map((key) => key.normalize('NFD')),
    { threshold: FUSE_THRESHOLD },
  );
  return fuse
    .search(word.normalize('NFD'), { limit: MAX_CORRECTION_COUNT })
    .map(({ item }) => item.normalize());
}

/** Returns 서교동 for tjryehd, or an empty string when the same keys do not form whole syllables. */
function convertKeyboardLayout(text: string): string {
  try {
    const hangul = convertQwertyToHangul(text);
    return /[ㄱ-ㅣ]/.test(hangul) ? '' : hangul;
  } catch {
    // es-hangul throws when a syllable would start with a vowel key.
    return '';
  }
}

/** Returns the areas that `query` would find without a typo in one word, or with the keyboard set to Korean. */
export function searchSimilarAreas(query: string): Area[] {
  const words = splitWords(query);
  if (words.length === 0 || words.length > MAX_WORD_COUNT) return [];

  const correctedQueries = words.flatMap((word, wordIndex) =>
    findCorrections(word).map((correction) =>
      words.map((original, index) => (index === wordIndex ? correction : original)).join(' '),
    ),
  );
  return [...new Set([convertKeyboardLayout(words.join(' ')), ...correctedQueries].flatMap(searchAreas))];
}
