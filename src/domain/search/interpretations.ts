import { compilePrefixPattern } from './hangul';
import type { IndexedDistrict, SearchIndex } from './searchIndex';

/** One way to divide a query into names of provinces and districts and at most one neighbourhood name. */
export interface Interpretation {
  /** The districts that satisfy every province and district term. */
  districts: IndexedDistrict[];
  divisionTermCount: number;
  hasPartialDivisionTerm: boolean;
  /** A division term ends inside a word, as when 금정구 서동 is read as 금정 and 구서동. */
  splitsWord: boolean;
  nameTerm: string | null;
  /** Another term follows `nameTerm` without a space, so it cannot be an unfinished name. */
  isNameComplete: boolean;
}

/** A province, a city and a district of that city. */
const MAX_DIVISION_TERM_COUNT = 3;
const NAME_SUFFIX_PATTERN = /.(?:[동읍면가로]|dong|eup|myeon|ga)$/;

function getWordEnds(words: string[]): number[] {
  let end = 0;
  return words.map((word) => (end += word.length));
}

/** Returns the districts under a name that starts with `term` and is not `term` itself. */
function findDistrictsByPrefix(term: string, index: SearchIndex): Set<IndexedDistrict> {
  const linePattern = new RegExp(`${compilePrefixPattern(term).source}.*`, 'gm');
  const districts = new Set<IndexedDistrict>();
  for (const key of index.divisionKeyLines.match(linePattern) ?? []) {
    if (key !== term) index.districtsByKey.get(key)?.forEach((district) => districts.add(district));
  }
  return districts;
}

/**
 * Lists the interpretations of `words`. Terms come in any order. A complete name needs no space after it and
 * may contain spaces; an unfinished name ends where a word ends.
 */
export function listInterpretations(words: string[], index: SearchIndex): Interpretation[] {
  const text = words.join('');
  const wordEnds = getWordEnds(words);
  const interpretations: Interpretation[] = [];
  const prefixMatchesByTerm = new Map<string, Set<IndexedDistrict>>();

  function getPrefixMatches(term: string): Set<IndexedDistrict> {
    const matches = prefixMatchesByTerm.get(term) ?? findDistrictsByPrefix(term, index);
    prefixMatchesByTerm.set(term, matches);
    return matches;
  }

  function addDivisionTerm(
    end: number,
    state: Interpretation,
    matches: Set<IndexedDistrict>,
    isPartial: boolean,
  ) {
    const districts = matches.size > 0 ? state.districts.filter((district) => matches.has(district)) : [];
    if (districts.length === 0) return;
    readTerms(end, {
      ...state,
      districts,
      divisionTermCount: state.divisionTermCount + 1,
      hasPartialDivisionTerm: state.hasPartialDivisionTerm || isPartial,
      splitsWord: state.splitsWord || !wordEnds.includes(end),
    });
  }

  function readTerms(start: number, state: Interpretation): void {
    if (start === text.length) interpretations.push(state);
    for (let end = start + 1; end <= text.length; end++) {
      const term = text.slice(start, end);
      const isWordEnd = wordEnds.includes(end);
      if (state.divisionTermCount < MAX_DIVISION_TERM_COUNT) {
        const exactMatches = index.districtsByKey.get(term);
        if (exactMatches) addDivisionTerm(end, state, exactMatches, false);
        if (isWordEnd) addDivisionTerm(end, state, getPrefixMatches(term), true);
      }
      if (state.nameTerm === null && (isWordEnd || NAME_SUFFIX_PATTERN.test(term))) {
        readTerms(end, { ...state, nameTerm: term, isNameComplete: !isWordEnd });
      }
    }
  }

  readTerms(0, {
    districts: index.districts,
    divisionTermCount: 0,
    hasPartialDivisionTerm: false,
    splitsWord: false,
    nameTerm: null,
    isNameComplete: false,
  });
  return interpretations;
}
