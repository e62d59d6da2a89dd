import { removeLastCharacter } from 'es-hangul';

import { detachFinalConsonant, normaliseHangul } from './hangul';

/** The longest full name has about 50 letters, and 9 words when its hyphens are typed as spaces. */
const MAX_LETTER_COUNT = 80;
const MAX_WORD_COUNT = 12;

/** Hyphens, apostrophes, and the dots that a Cheonjiin keypad shows before a vowel is complete. */
const IGNORED_PATTERN = /[-\u2010-\u2015'’\u119e\u11a2]/g;
const WORD_PATTERN = /[a-z0-9ㄱ-ㅎ가-힣]+/g;

/** Returns the lower-case words of `query`, or none when it is too long to be an area's name. */
export function splitWords(query: string): string[] {
  const words = normaliseHangul(query).toLowerCase().replace(IGNORED_PATTERN, '').match(WORD_PATTERN) ?? [];
  return words.length > MAX_WORD_COUNT || words.join('').length > MAX_LETTER_COUNT ? [] : words;
}

/** Returns `words` with the last consonant read as the start of the next syllable, or null if it cannot be. */
export function detachLastConsonant(words: string[]): string[] | null {
  const lastWord = detachFinalConsonant(words.at(-1) ?? '');
  return lastWord === null ? null : [...words.slice(0, -1), lastWord];
}

/** Returns `words` without their last jamo (강ㄴ for 강니, 강나 for 강낭), or no words if they do not end in Hangul. */
export function removeLastJamo(words: string[]): string[] {
  const lastWord = words.at(-1) ?? '';
  if (!/[ㄱ-ㅎ가-힣]$/.test(lastWord)) return [];
  return [...words.slice(0, -1), removeLastCharacter(lastWord)].filter(Boolean);
}

/** Returns a catalogue name in the form that terms are compared with: `Jongno 1-ga` gives `jongno1ga`. */
export function toSearchKey(name: string): string {
  return name.toLowerCase().replace(/[- ]/g, '');
}

export function isRomanised(term: string): boolean {
  return /^[a-z]/.test(term);
}
