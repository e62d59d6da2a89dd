import * as fc from 'fast-check';

import { ProviderError } from '@/api/providerError';

const SCALAR_PATTERN = /"(?:[^"\\]|\\.)*"|-?\d+(?:\.\d+)?|null|(?<=>)[^<>]+(?=<\/)/g;
const FIELD_PATTERN = /"[\w-]+":(?:"(?:[^"\\]|\\.)*"|-?\d+(?:\.\d+)?|null),|<([\w-]+)>[^<]*<\/\1>/g;
const ROW_PATTERN = /\{[^{}]*\},|<item>.*?<\/item>/g;

const edgeValues = fc.constantFrom<unknown>(
  ...[null, true, [], {}, 0, -1, 1e308],
  ...['', ' ', '-', '-0', '-50', '-999', '-998.9', '900', '1e9', 'NaN', 'Infinity', '9'.repeat(400)],
  ...['2400', '9999', '00000101', '99991231', '20270231', '50.0~30.0mm', '__proto__', 'constructor'],
);

const replacementValues = fc.oneof({ arbitrary: edgeValues, weight: 3 }, fc.jsonValue({ maxDepth: 1 }));

function replaceMatch(
  body: string,
  pattern: RegExp,
  seed: number,
  replace: (text: string) => string,
): string {
  const matches = [...body.matchAll(pattern)];
  const match = matches[seed % matches.length];
  if (!match) return body;
  return body.slice(0, match.index) + replace(match[0]) + body.slice(match.index + match[0].length);
}

/** Replaces the value of every field that has the same name as a randomly selected one. */
function replaceColumn(body: string, seed: number, value: unknown): string {
  const fields = body.match(FIELD_PATTERN) ?? [];
  const name = fields[seed % fields.length]?.match(/[\w-]+/)?.[0];
  return body.replace(FIELD_PATTERN, (field) => {
    if (field.startsWith(`"${name}":`)) return `"${name}":${JSON.stringify(value)},`;
    return field.startsWith(`<${name}>`) ? `<${name}>${serializeValue(body, value)}</${name}>` : field;
  });
}

function serializeValue(body: string, value: unknown): string {
  return body.startsWith('<') && typeof value === 'string' ? value : JSON.stringify(value);
}

const mutations: fc.Arbitrary<(body: string) => string> = fc
  .tuple(fc.noBias(fc.nat()), replacementValues, fc.string())
  .chain(([seed, value, text]) =>
    fc.constantFrom<(body: string) => string>(
      (body) => replaceMatch(body, SCALAR_PATTERN, seed, () => serializeValue(body, value)),
      (body) => replaceColumn(body, seed, value),
      (body) => replaceMatch(body, FIELD_PATTERN, seed, () => ''),
      (body) => replaceMatch(body, ROW_PATTERN, seed, () => ''),
      (body) => replaceMatch(body, ROW_PATTERN, seed, (row) => row + row),
      (body) => body.slice(0, seed % body.length),
      (body) => body.slice(0, seed % body.length) + text + body.slice((seed % body.length) + 1),
    ),
  );

/**
 * Generates copies of `validBody`, compact JSON or XML, with one to three mutations: a replaced value or column,
 * a removed field, a removed or repeated row, a truncation, or inserted text.
 */
function generateMutatedBodies(validBody: string): fc.Arbitrary<string> {
  return fc
    .array(mutations, { minLength: 1, maxLength: 3 })
    .map((steps) => steps.reduce((body, mutate) => mutate(body), validBody));
}

/** Asserts that, for mutations of `validBody`, `parseBody` returns data that passes `isValid` or throws ProviderError. */
export function assertValidOrProviderError<T>(
  validBody: string,
  parseBody: (body: string) => T,
  isValid: (data: T) => boolean,
): void {
  fc.assert(
    fc.property(generateMutatedBodies(validBody), (body) => {
      try {
        return isValid(parseBody(body));
      } catch (error) {
        if (error instanceof ProviderError) return true;
        throw error;
      }
    }),
  );
}
