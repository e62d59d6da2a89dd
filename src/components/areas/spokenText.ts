/** Joins the parts that are present into one sentence for a screen reader. */
export function joinSpokenParts(parts: (string | false | null | undefined)[]): string {
  return parts.flatMap((part) => (part ? part.trim() : [])).join(', ');
}
