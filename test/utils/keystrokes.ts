import { assemble, disassemble } from 'es-hangul';

/** Returns the text of a field after each keystroke of `text` on the standard Korean keyboard. */
export function listKeystrokeStates(text: string): string[] {
  const keys = [...disassemble(text)];
  return keys.map((_, index) => assemble(keys.slice(0, index + 1)));
}
