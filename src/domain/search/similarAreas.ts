import { convertQwertyToHangul } from 'es-hangul';
import Fuse from 'fuse.js';

import type { Area } from '../area';
import { isRomanised, splitWords } from './queryText';
import { searchAreas } from './searchAreas';
import { loadSearchIndex } from './searchIndex';

const MAX_WORD_COUNT = 4;
const MAX_CORRECTION_COUNT = 6;
const MAX_LENGTH_DIFFERENCE = 1;
const FUSE_OPTIONS = { threshold: 0.34, includeScore: true, getFn: toJamo, keys: ['jamo'] };

function toJamo(text: string): string {
  return text.normalize('NFD');
}

/** One typo leaves the length within a character, and the first or the second character intact. */
function isCandidate(key: string, word: string): boolean {
  return (
    (key[0] === word[0] || key[1] === word[1]) && Math.abs(key.length - word.length) <= MAX_LENGTH_DIFFERENCE
  );
}

/** Returns the names most like `word`. fuse.js sees only the candidates: all names would take it 200 ms. */
function findCorrections(word: string): string[] {
  const { districts, districtsByKey } = loadSearchIndex();
  const script = isRomanised(word) ? 'romanisedNames' : 'koreanNames';
  const keys = [
    ...districtsByKey.keys(),
    ...districts.flatMap((district) => district[script].map(({ key }) => key)),
  ];
  const candidates = new Set(keys.filter((key) => isCandidate(key, word)));
  return new Fuse([...candidates], FUSE_OPTIONS)
    .search(toJamo(word), { limit: MAX_CORRECTION_COUNT })
    .map(({ item }) => item);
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
  return [...new Set([convertQwertyToHangul(words.join(' ')), ...correctedQueries].flatMap(searchAreas))];
}
