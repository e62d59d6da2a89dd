import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Resolves a path inside the directory of recorded responses and agency tables, which is not in this repository. */
export function getReferencePath(relativePath: string): string {
  return path.resolve(process.env.SHARED_DIRECTORY ?? '../shared', relativePath);
}

export function readReferenceText(relativePath: string): string {
  return readFileSync(getReferencePath(relativePath), 'utf8');
}

/** Reads a CSV file that has one header row and no quoted fields. Lines starting with `#` are comments. */
export function readReferenceTable(relativePath: string): Record<string, string>[] {
  const [columns = [], ...rows] = readReferenceText(relativePath)
    .split(/\r?\n/)
    .filter((line) => line !== '' && !line.startsWith('#'))
    .map((line) => line.split(','));
  return rows.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index] ?? ''])));
}
