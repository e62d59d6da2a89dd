import * as fc from 'fast-check';

import { buildComposerUrl, countCharacters, MAX_SHARE_LENGTH, truncateShareText } from './shareText';

const multiUnitCharacters = [
  ['a surrogate pair', '😀'],
  ['a joined emoji sequence', '👨‍👩‍👧‍👦'],
  ['a flag', '🇰🇷'],
  ['an emoji with a skin tone', '👍🏽'],
  ['a decomposed Hangul syllable', '동'.normalize('NFD')],
];

test.each(multiUnitCharacters)('%s counts as one character', (_name, character) => {
  expect(countCharacters(character)).toBe(1);
});

test.each(multiUnitCharacters)('%s at the limit stays whole', (_name, character) => {
  const expectedText = 'a'.repeat(MAX_SHARE_LENGTH - 1) + character;

  expect(truncateShareText(expectedText + character)).toBe(expectedText);
});

test('truncation keeps as many leading characters as fit', () => {
  const characters = fc.constantFrom('a', '가', '\n', ...multiUnitCharacters.map(([, text]) => text));
  fc.assert(
    fc.property(fc.array(characters, { maxLength: 400, size: 'max' }), (parts) => {
      expect(truncateShareText(parts.join(''))).toBe(parts.slice(0, MAX_SHARE_LENGTH).join(''));
    }),
  );
});

test('the composer link carries reserved characters and newlines unchanged', () => {
  const text = '비 & 눈 #날씨 100% a+b=c?\n%20';

  expect(new URL(buildComposerUrl(text)).searchParams.get('message')).toBe(text);
});
