import { compilePrefixPattern } from './hangul';

/** The kinds of match, best first. */
export const matchRanks = {
  exactName: 0,
  /** The name starts with that of its own province or district: 양평 for 양평읍 in 양평군. */
  namedAfterDivision: 1,
  /** The query names only a province or a district. */
  exactDivision: 2,
  /** 서교 for 서교동, or 성수2가1동 for 성수동2가. */
  sameStemAndNumber: 3,
  /** 역삼1동 for 역삼동, or 당산동 for 당산동2가. */
  sameStem: 4,
  prefix: 5,
  /** Initial consonants or an unfinished syllable account for the whole name: ㅅㄱㄷ for 서교동. */
  partialName: 6,
  partialPrefix: 7,
  partialDivision: 8,
  /** 대신동 for 동대신동1가. */
  substring: 9,
} as const;

export interface NameMatcher {
  /** Text that every key with a rank contains. It can be empty. */
  requiredText: string;
  /** Matches every key that has a rank, so that one test rejects nearly all keys. */
  candidatePattern: RegExp;
  getRank(key: string): number | null;
}

/** A stem and the numbering of an administrative name, which may be unfinished: 역삼1동, 성수1가제2동, 목1ㄷ. */
const NUMBERED_NAME_PATTERN = /^([가-힣]+|[a-z]+)\d[\d가제도동ㄱㄷㅈgadon]*$/;
const SUFFIXED_NAME_PATTERN = /^(?:(..+)본동|(.+)[동읍면]|(.+)(?:dong|eup|myeon))$/;
const URBAN_SUFFIX_SOURCE = '(?:본?동|로|dong)?(?:\\d(?:가|ga))?';
const RURAL_SUFFIX_SOURCE = '[읍면]|eup|myeon';

/** Returns the pattern source of the stem of `term`. 제 is part of the stem in 홍제1동 but not in 목제1동. */
function getStemSource(term: string): string {
  const numberedStem = NUMBERED_NAME_PATTERN.exec(term)?.[1];
  if (numberedStem) return numberedStem.replace(/(.)제$/, '$1제?');
  return term.replace(SUFFIXED_NAME_PATTERN, '$1$2$3');
}

/** A 면 can be promoted to an 읍, but neither is another name of a 동. A bare stem takes any suffix. */
function getSuffixSource(term: string): string {
  if (/.(?:[읍면]|eup|myeon)$/.test(term)) return RURAL_SUFFIX_SOURCE;
  if (/\d|.(?:동|dong)$/.test(term)) return URBAN_SUFFIX_SOURCE;
  return `${URBAN_SUFFIX_SOURCE}|${RURAL_SUFFIX_SOURCE}`;
}

/** Returns whether the street number of `key` (the 2 of 성수동2가) is among those of `term`, or neither has one. */
function hasSameStreetNumber(term: string, key: string): boolean {
  const keyNumber = /\d/.exec(key)?.[0];
  const termNumbers = /\d+/.exec(term)?.[0] ?? '';
  return keyNumber === undefined ? termNumbers === '' : termNumbers.includes(keyNumber);
}

/** Returns the start of `term` that is both in its stem and safe from further keystrokes. */
function getRequiredText(term: string, stemSource: string): string {
  const finishedText = term.replace(/(?:[ㄱ-ㅎ].*|.)$/, '');
  return finishedText.slice(0, stemSource.replace('제?', '').length);
}

/** `term` holds only letters and digits. With `isComplete`, it does not match as a part of a name. */
export function createNameMatcher(term: string, isComplete: boolean): NameMatcher {
  const stemSource = getStemSource(term);
  const stemPattern = new RegExp(`^${stemSource}(?:${getSuffixSource(term)})$`);
  const prefixPattern = compilePrefixPattern(term);
  const canBeSubstring = /^[가-힣]{2}/.test(term);

  function getRank(key: string): number | null {
    if (key === term) return matchRanks.exactName;
    if (stemPattern.test(key)) {
      return hasSameStreetNumber(term, key) ? matchRanks.sameStemAndNumber : matchRanks.sameStem;
    }
    if (isComplete) return null;
    if (key.startsWith(term)) return matchRanks.prefix;
    if (!prefixPattern.test(key)) return matchRanks.substring;
    return key.length === term.length ? matchRanks.partialName : matchRanks.partialPrefix;
  }

  const anchoredSource = `${prefixPattern.source}|${stemPattern.source}`;
  return {
    requiredText: getRequiredText(term, stemSource),
    candidatePattern: new RegExp(canBeSubstring ? `${anchoredSource}|${term}` : anchoredSource),
    getRank,
  };
}
