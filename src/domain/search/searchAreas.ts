import type { Area } from '../area';
import { type Interpretation, listInterpretations } from './interpretations';
import { createNameMatcher, matchRanks } from './nameMatcher';
import { detachLastConsonant, isRomanised, splitWords } from './queryText';
import { loadSearchIndex } from './searchIndex';

type MatchListener = (areaIndex: number, rank: number, isAlias: boolean) => void;

/** Each of these ranks a match below the others of its kind: an alias, and an unfinished province or district. */
const SCORES_PER_RANK = 3;
const NO_MATCH = 255;

function findMatches(interpretation: Interpretation, onMatch: MatchListener): void {
  const { districts, nameTerm, isNameComplete, hasPartialDivisionTerm } = interpretation;
  if (nameTerm === null) {
    const rank = hasPartialDivisionTerm ? matchRanks.partialDivision : matchRanks.exactDivision;
    for (const { koreanNames } of districts) {
      for (const { areaIndex } of koreanNames) onMatch(areaIndex, rank, false);
    }
    return;
  }

  const { candidatePattern, getRank } = createNameMatcher(nameTerm, isNameComplete);
  const script = isRomanised(nameTerm) ? 'romanisedNames' : 'koreanNames';
  for (const district of districts) {
    for (const entry of district[script]) {
      const rank = candidatePattern.test(entry.key) ? getRank(entry.key) : null;
      if (rank !== null) onMatch(entry.areaIndex, rank, entry.isAlias);
    }
  }
}

/** A bucket sort, which keeps areas of equal score in code order. */
function sortByScore(areas: Area[], scores: Uint8Array): Area[] {
  const buckets: Area[][] = [];
  areas.forEach((area, areaIndex) => {
    const score = scores[areaIndex] ?? NO_MATCH;
    if (score !== NO_MATCH) (buckets[score] ??= []).push(area);
  });
  return buckets.flat();
}

/** Returns every area that `query` names or starts to name, best match first. It corrects no typos. */
export function searchAreas(query: string): Area[] {
  const words = splitWords(query);
  if (words.length === 0) return [];

  const index = loadSearchIndex();
  // An input method shows 서굗 on the way to 서교동, so the last consonant may belong to the next syllable.
  const interpretations = [words, detachLastConsonant(words)].flatMap((reading) =>
    reading ? listInterpretations(reading, index) : [],
  );

  const scores = new Uint8Array(index.areas.length).fill(NO_MATCH);
  for (const interpretation of interpretations) {
    findMatches(interpretation, (areaIndex, rank, isAlias) => {
      const score = rank * SCORES_PER_RANK + Number(isAlias) + Number(interpretation.hasPartialDivisionTerm);
      scores[areaIndex] = Math.min(score, scores[areaIndex] ?? NO_MATCH);
    });
  }
  return sortByScore(index.areas, scores);
}
