import type { Area } from '../area';
import { type Interpretation, listInterpretations } from './interpretations';
import { createNameMatcher, matchRanks } from './nameMatcher';
import { detachLastConsonant, isRomanised, removeLastJamo, splitWords } from './queryText';
import { loadSearchIndex, type SearchIndex } from './searchIndex';

type MatchListener = (areaIndex: number, rank: number, isAlias: boolean) => void;

/** Within a rank, an alias, an unfinished division term and a split word each add 1. Lower is better. */
const SCORES_PER_RANK = 4;

function findMatches(interpretation: Interpretation, index: SearchIndex, onMatch: MatchListener): void {
  const { districts, nameTerm, isNameComplete, hasPartialDivisionTerm } = interpretation;
  if (nameTerm === null) {
    const rank = hasPartialDivisionTerm ? matchRanks.partialDivision : matchRanks.exactDivision;
    for (const { koreanNames } of districts) {
      for (const { areaIndex } of koreanNames.entries) onMatch(areaIndex, rank, false);
    }
    return;
  }

  const { requiredText, candidatePattern, getRank } = createNameMatcher(nameTerm, isNameComplete);
  const script = isRomanised(nameTerm) ? 'romanisedNames' : 'koreanNames';
  const districtsNamedByTerm = index.districtsByKey.get(nameTerm);
  for (const district of districts) {
    const { entries, keyLines } = district[script];
    if (!keyLines.includes(requiredText)) continue;
    for (const entry of entries) {
      const rank = candidatePattern.test(entry.key) ? getRank(entry.key) : null;
      if (rank === null) continue;
      const isNamedAfterDivision = districtsNamedByTerm?.has(district) && entry.key.startsWith(nameTerm);
      const bestRank = isNamedAfterDivision ? Math.min(rank, matchRanks.namedAfterDivision) : rank;
      onMatch(entry.areaIndex, bestRank, entry.isAlias);
    }
  }
}

/** Returns every area that the normalised `words` name or start to name, best match first. */
export function searchWords(words: string[]): Area[] {
  if (words.length === 0) return [];

  const index = loadSearchIndex();
  // An input method shows 서굗 on the way to 서교동, so the last consonant may belong to the next syllable.
  const interpretations = [words, detachLastConsonant(words)].flatMap((reading) =>
    reading ? listInterpretations(reading, index) : [],
  );

  // One number holds a match's score and area index, so that a native sort orders by score and then by code.
  const { areas } = index;
  const sortKeys: number[] = [];
  for (const interpretation of interpretations) {
    const divisionPenalty = Number(interpretation.hasPartialDivisionTerm) + Number(interpretation.splitsWord);
    findMatches(interpretation, index, (areaIndex, rank, isAlias) => {
      const score = rank * SCORES_PER_RANK + Number(isAlias) + divisionPenalty;
      sortKeys.push(score * areas.length + areaIndex);
    });
  }
  const results = new Set<Area>();
  new Uint32Array(sortKeys).sort().forEach((sortKey) => results.add(areas[sortKey % areas.length]!));
  return [...results];
}

/** Returns every area that `query` names or starts to name, best match first. Only its last jamo may be wrong. */
export function searchAreas(query: string): Area[] {
  const words = splitWords(query);
  const areas = searchWords(words);
  // A Cheonjiin keypad reaches a jamo through other jamo, so it shows 강니 and 강낭 on the way to 강남.
  return areas.length > 0 ? areas : searchWords(removeLastJamo(words));
}
