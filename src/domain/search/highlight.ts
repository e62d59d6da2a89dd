import type { Area } from '../area';
import { getDistrictCode, getEnglishNames } from '../catalogue';
import { compilePrefixPattern } from './hangul';
import { neighbourhoodAliases } from './neighbourhoodAliases';
import { detachLastConsonant, splitWords, toSearchKey } from './queryText';
import { romanisedAliases } from './romanisedAliases';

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
  const isMatch = (name: string): boolean => getMatchLength(name, query) > 0;
  if ([area.neighbourhood, getEnglishNames(area).neighbourhood].some(isMatch)) return null;
  const aliases = Object.entries(neighbourhoodAliases[getDistrictCode(area.code)] ?? {})
    .filter(([, names]) => names.split(' ').includes(area.neighbourhood))
    .flatMap(([alias]) => [alias, romanisedAliases[alias] ?? alias]);
  return aliases.find(isMatch) ?? null;
}
