import type { Area } from '../area';
import { getDistrictCode } from '../catalogue';
import { compilePrefixPattern } from './hangul';
import { neighbourhoodAliases } from './neighbourhoodAliases';
import { detachLastConsonant, splitWords, toSearchKey } from './queryText';

/** Returns how many leading characters of the displayed `name` match `query`. */
export function getMatchLength(name: string, query: string): number {
  const key = toSearchKey(name);
  const words = splitWords(query);
  if (words.join('').includes(key)) return name.length;

  const terms = [...words, ...(detachLastConsonant(words) ?? [])];
  const matchingTerms = terms.filter((term) => compilePrefixPattern(term).test(key));
  const letterCount = Math.max(0, ...matchingTerms.map((term) => term.length));
  return new RegExp(`^(?:[- ]?.){${letterCount}}`).exec(name)?.[0].length ?? 0;
}

/** Returns the alias of `area` that explains why `query` found it, such as 위례동 for 장지동, or null. */
export function findMatchingAlias(area: Area, query: string): string | null {
  if (getMatchLength(area.neighbourhood, query) > 0) return null;
  const aliases = Object.entries(neighbourhoodAliases[getDistrictCode(area.code)] ?? {});
  const match = aliases.find(
    ([alias, names]) => names.split(' ').includes(area.neighbourhood) && getMatchLength(alias, query) > 0,
  );
  return match?.[0] ?? null;
}
