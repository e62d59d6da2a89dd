import { collectGraphemes } from 'unicode-segmenter/grapheme';

/** Counted in grapheme clusters, the characters that a reader sees. */
export const MAX_SHARE_LENGTH = 280;

export function countCharacters(text: string): number {
  return collectGraphemes(text).length;
}

/** Returns the first `MAX_SHARE_LENGTH` characters of `text`, without splitting one. */
export function truncateShareText(text: string): string {
  return collectGraphemes(text).slice(0, MAX_SHARE_LENGTH).join('');
}

/** Returns the link that opens the X app's composer. Throws URIError when `text` has an unpaired surrogate. */
export function buildComposerUrl(text: string): string {
  return `twitter://post?message=${encodeURIComponent(text)}`;
}
