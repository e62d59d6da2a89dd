import { XMLParser } from 'fast-xml-parser';

import { createCodeError, findTextError } from './errorClassification';
import { ProviderError } from './providerError';
import { isRow, readInteger, readText, type Row } from './rowFields';

export interface Envelope {
  rows: Row[];
  /** The service's count over all pages, or the length of `rows` when the body states none. */
  totalCount: number;
}

const SUCCESS_CODE = 0;
const CODE_RANGE = { min: 0, max: 999 };
const COUNT_RANGE = { min: 0, max: Number.MAX_SAFE_INTEGER };

const xmlParser = new XMLParser({
  parseTagValue: false, // Otherwise `0600` becomes 600 and the region `11E00101` becomes 1.1e+102.
  htmlEntities: true, // Decodes numeric character references, such as the `&#xD;` of a line break.
});

/** Returns null when `text` is not a well-formed JSON or XML document. */
function parseDocument(text: string): unknown {
  try {
    return text.startsWith('<') ? xmlParser.parse(text, true) : JSON.parse(text);
  } catch {
    return null;
  }
}

function getChild(parent: unknown, name: string): Row | null {
  const child = isRow(parent) ? parent[name] : null;
  return isRow(child) ? child : null;
}

function readResultCode(document: unknown): number | null {
  return readInteger(getChild(getChild(document, 'response'), 'header')?.resultCode, CODE_RANGE);
}

function findGatewayError(header: Row): ProviderError | null {
  const reasonCode = readInteger(header.returnReasonCode, CODE_RANGE);
  if (reasonCode !== null) return createCodeError(reasonCode);
  // The error name is in errMsg in the current gateway and in returnAuthMsg in the older one.
  return findTextError(readText(header.errMsg) ?? '') ?? findTextError(readText(header.returnAuthMsg) ?? '');
}

function findDocumentError(document: unknown, text: string): ProviderError | null {
  const gatewayHeader = getChild(getChild(document, 'OpenAPI_ServiceResponse'), 'cmmMsgHeader');
  if (gatewayHeader) return findGatewayError(gatewayHeader);
  const resultCode = readResultCode(document);
  if (resultCode === null) return findTextError(text);
  return resultCode === SUCCESS_CODE ? null : createCodeError(resultCode);
}

/** Returns the error that `body` states as a service error, a gateway envelope or plain text, or else null. */
export function findBodyError(body: string): ProviderError | null {
  const text = body.trim();
  return findDocumentError(parseDocument(text), text);
}

/** AirKorea's JSON has the rows in `items`. KMA's JSON and all XML have one row or an array in `items.item`. */
function readRows(items: unknown): Row[] {
  const content = isRow(items) ? items.item : items;
  if (content === undefined || content === null || content === '') return [];
  const rows: unknown[] = Array.isArray(content) ? content : [content];
  if (!rows.every(isRow)) throw new ProviderError('malformed', 'An element of items is not an object.');
  return rows;
}

/** Parses a JSON or XML body of data.go.kr. `rows` can be empty. Throws ProviderError for any other body. */
export function parseEnvelope(body: string): Envelope {
  const text = body.trim();
  const document = parseDocument(text);
  const error = findDocumentError(document, text);
  if (error) throw error;
  if (readResultCode(document) === null) {
    throw new ProviderError(
      'malformed',
      'The body is not a complete JSON or XML response with a resultCode.',
    );
  }

  const content = getChild(getChild(document, 'response'), 'body');
  const rows = readRows(content?.items);
  return { rows, totalCount: readInteger(content?.totalCount, COUNT_RANGE) ?? rows.length };
}

/** Returns the first row. A successful response without rows means the same as result code 03. */
export function getFirstRow(rows: readonly Row[]): Row {
  const [row] = rows;
  if (!row) throw new ProviderError('noData', 'The response has no rows.');
  return row;
}
