import { combineCharacter, disassemble, disassembleCompleteCharacter } from 'es-hangul';

/** The last of the compound vowels that start with a vowel. Unicode sorts them directly after it. */
const LAST_COMPOUND_VOWELS: Record<string, string> = { ㅗ: 'ㅗㅣ', ㅜ: 'ㅜㅣ', ㅡ: 'ㅡㅣ' };

const INITIAL_CONSONANTS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';
const FIRST_CONJOINING_INITIAL = 0x1100;

/**
 * Composes syllables and folds full-width characters. A lone consonant becomes a compatibility jamo, although
 * NFKC makes it a conjoining one. A lone cluster is split, because some keyboards merge ㄱ and ㅅ into ㄳ.
 */
export function normaliseHangul(text: string): string {
  return text
    .replace(/[ㄳㄵㄶㄺ-ㅀㅄ]/g, (cluster) => disassemble(cluster))
    .normalize('NFKC')
    .replace(/[\u1100-\u1112]/g, (initial) =>
      INITIAL_CONSONANTS.charAt(initial.charCodeAt(0) - FIRST_CONJOINING_INITIAL),
    );
}

/** Returns 서교ㄷ for 서굗 and 갈ㅁ for 갊, or null when `text` does not end in a final consonant. */
export function detachFinalConsonant(text: string): string | null {
  const syllable = disassembleCompleteCharacter(text.slice(-1));
  if (!syllable?.jongseong) return null;
  const { choseong, jungseong, jongseong } = syllable;
  return (
    text.slice(0, -1) + combineCharacter(choseong, jungseong, jongseong.slice(0, -1)) + jongseong.slice(-1)
  );
}

/** Returns a character class of the syllables that further keystrokes can turn `character` into. */
function createCompletionClass(character: string): string {
  if (INITIAL_CONSONANTS.includes(character)) {
    return `[${combineCharacter(character, 'ㅏ')}-${combineCharacter(character, 'ㅣ', 'ㅎ')}]`;
  }
  const syllable = disassembleCompleteCharacter(character);
  if (!syllable || syllable.jongseong) return character;
  const { choseong, jungseong } = syllable;
  return `[${character}-${combineCharacter(choseong, LAST_COMPOUND_VOWELS[jungseong] ?? jungseong, 'ㅎ')}]`;
}

/**
 * Compiles the pattern of the names that start with `term`, which holds only letters and digits. A lone
 * consonant stands for any syllable that starts with it, and the last syllable may be unfinished.
 */
export function compilePrefixPattern(term: string): RegExp {
  return new RegExp(`^${term.replace(/[ㄱ-ㅎ]|.$/g, createCompletionClass)}`);
}
