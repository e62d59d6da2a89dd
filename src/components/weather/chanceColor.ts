const LIKELY_CHANCE_PCT = 60;

/** A likely rain chance stands out in the text colour; a lower one is grey. */
export function getChanceColor(popPct: number | null): 'text' | 'secondaryText' {
  return popPct !== null && popPct >= LIKELY_CHANCE_PCT ? 'text' : 'secondaryText';
}
