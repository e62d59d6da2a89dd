/** Joins the phrases that are present. */
export function joinPhrases(
  phrases: (string | null | undefined | false)[],
  separator: string = ', ',
): string {
  return phrases.filter(Boolean).join(separator);
}
