import { assemble, disassemble } from 'es-hangul';

/** Returns the text of a field after each keystroke of `text` on the standard Korean keyboard. */
export function listKeystrokeStates(text: string): string[] {
  const keys = [...disassemble(text)];
  return keys.map((_, index) => assemble(keys.slice(0, index + 1)));
}

/** The jamo that a Cheonjiin keypad shows before each jamo. Its dots, which the search ignores, are left out. */
const CHEONJIIN_INTERMEDIATE_JAMO: Record<string, string> = {
  ㅋ: 'ㄱ',
  ㄲ: 'ㄱㅋ',
  ㄹ: 'ㄴ',
  ㅌ: 'ㄷ',
  ㄸ: 'ㄷㅌ',
  ㅍ: 'ㅂ',
  ㅃ: 'ㅂㅍ',
  ㅎ: 'ㅅ',
  ㅆ: 'ㅅㅎ',
  ㅊ: 'ㅈ',
  ㅉ: 'ㅈㅊ',
  ㅁ: 'ㅇ',
  ㅏ: 'ㅣ',
  ㅐ: 'ㅣㅏ',
  ㅑ: 'ㅣㅏ',
  ㅒ: 'ㅣㅏㅑ',
  ㅔ: 'ㅓ',
  ㅖ: 'ㅕ',
  ㅜ: 'ㅡ',
  ㅠ: 'ㅡㅜ',
};

/** Returns the text of a field after each keystroke of `text` on a Cheonjiin (10-key) keypad. */
export function listCheonjiinStates(text: string): string[] {
  const keys = [...disassemble(text)];
  return keys.flatMap((key, index) => {
    const previousKeys = keys.slice(0, index);
    // ㅝ is ㅠ followed by ㅣ.
    if (key === 'ㅓ' && previousKeys.at(-1) === 'ㅜ') {
      return [assemble([...previousKeys.slice(0, -1), 'ㅠ']), assemble([...previousKeys, key])];
    }
    return [...(CHEONJIIN_INTERMEDIATE_JAMO[key] ?? ''), key].map((jamo) =>
      assemble([...previousKeys, jamo]),
    );
  });
}
