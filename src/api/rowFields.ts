/** One row of a response. XML gives every field as a string; JSON also has numbers, arrays and null. */
export type Row = Record<string, unknown>;

export interface NumberRange {
  min: number;
  max: number;
}

const DECIMAL_PATTERN = /^[+-]?\d+(\.\d+)?$/;

export function isRow(value: unknown): value is Row {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns a string or number field as trimmed text, or null when it is empty or of another type. */
export function readText(field: unknown): string | null {
  if (typeof field === 'number') return String(field);
  return (typeof field === 'string' && field.trim()) || null;
}

/** Returns a decimal field as a number, or null when it is not a decimal or is outside the inclusive `range`. */
export function readNumber(field: unknown, range: NumberRange): number | null {
  const text = readText(field);
  if (text === null || !DECIMAL_PATTERN.test(text)) return null;
  const value = Number(text) || 0; // Replaces -0.
  return value >= range.min && value <= range.max ? value : null;
}

/** Like `readNumber`, and also null for a fraction. */
export function readInteger(field: unknown, range: NumberRange): number | null {
  const value = readNumber(field, range);
  return Number.isInteger(value) ? value : null;
}
