import { getFirstRow } from '@/api/envelope';
import { ProviderError } from '@/api/providerError';
import { readText, type Row } from '@/api/rowFields';
import { parseCompactTimestamp } from '@/domain/time';

/** The raw field of each category, such as `TMP`, at one time. */
export type CategoryValues = Map<string, unknown>;

export interface SlotValues {
  at: Date;
  values: CategoryValues;
}

const MIN_YEAR = 2000;

function joinTimestamp(dateField: unknown, timeField: unknown): string {
  return `${readText(dateField)}${readText(timeField)}`;
}

function parseTimestamp(timestamp: string, fieldNames: string): Date {
  const instant = parseCompactTimestamp(timestamp);
  if (!instant || instant.getUTCFullYear() < MIN_YEAR) {
    throw new ProviderError('malformed', `A row has no valid ${fieldNames}.`);
  }
  return instant;
}

export function readCategory(row: Row): string {
  const category = readText(row.category);
  if (category === null) throw new ProviderError('malformed', 'A row has no category.');
  return category;
}

/** Returns the issue time that the rows state. Throws `noData` when there are none. */
export function readBaseTime(rows: readonly Row[]): Date {
  const { baseDate, baseTime } = getFirstRow(rows);
  return parseTimestamp(joinTimestamp(baseDate, baseTime), 'baseDate and baseTime');
}

/** Groups forecast rows, in any order, into one entry per forecast time, earliest first. */
export function groupRowsBySlot(rows: readonly Row[]): SlotValues[] {
  const slots = new Map<string, SlotValues>();
  for (const row of rows) {
    const timestamp = joinTimestamp(row.fcstDate, row.fcstTime);
    let slot = slots.get(timestamp);
    if (!slot) {
      slot = { at: parseTimestamp(timestamp, 'fcstDate and fcstTime'), values: new Map() };
      slots.set(timestamp, slot);
    }
    slot.values.set(readCategory(row), row.fcstValue);
  }
  return [...slots.values()].sort((first, second) => first.at.getTime() - second.at.getTime());
}

/** Throws `malformed` when no row has `fieldName`, so that a response without any value cannot replace cached data. */
export function assertHasField(rows: readonly Row[], fieldName: string): void {
  if (!rows.some((row) => readText(row[fieldName]) !== null)) {
    throw new ProviderError('malformed', `No row has a value in ${fieldName}.`);
  }
}
