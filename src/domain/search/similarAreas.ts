import { convertQwertyToHangul } from 'es-hangul';
import Fuse from 'fuse.js';

import type { Area } from '../area';
import { isRomanised, splitWords } from './queryText';
import { searchWords } from './searchAreas';
import { loadSearchIndex } from './searchIndex';

const MAX_CORRECTED_WORD_COUNT = 4;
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

/** Returns the results of `words` with one word at a time replaced by a similar name. */
function searchCorrectedWords(words: string[]): Area[] {
  if (words.length > MAX_CORRECTED_WORD_COUNT) return [];
  return words.flatMap((word, wordIndex) =>
    findCorrections(word).flatMap((correction) =>
      searchWords(words.map((original, index) => (index === wordIndex ? correction : original))),
    ),
  );
}

/** Returns the results of the most leading words that have any: 양서면 for 양평군 양서면 양수리. */
function searchLeadingWords(words: string[]): Area[] {
  for (let wordCount = words.length - 1; wordCount > 0; wordCount--) {
    const areas = searchWords(words.slice(0, wordCount));
    if (areas.length > 0) return areas;
  }
  return [];
}

/**
 * Returns the areas that `query` would find with the keyboard set to Korean or without a typo in one word.
 * If there are none, it ignores trailing words, such as the street and number of an address.
 */
export function searchSimilarAreas(query: string): Area[] {
  const words = splitWords(query);
  if (words.length === 0) return [];

  // A capital letter is Shift in Tkdansehd (쌍문동), but not in Tjryehd (서교동).
  const convertedQueries = [query, query.toLowerCase()].map(convertKeyboardLayout);
  const areas = new Set([
    ...convertedQueries.map(splitWords).flatMap(searchWords),
    ...searchCorrectedWords(words),
  ]);
  return areas.size > 0 ? [...areas] : searchLeadingWords(words);
}
