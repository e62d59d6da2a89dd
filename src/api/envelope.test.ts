import { parseEnvelope } from './envelope';
import { isRow } from './rowFields';
import { assertValidOrProviderError } from '../../test/utils/bodyMutations';
import { createKmaBody, matchErrorKind } from '../../test/utils/providerTesting';

const createJsonBody = (body: unknown): string =>
  JSON.stringify({ response: { header: { resultCode: '00' }, body } });
const createXmlBody = (items: string): string =>
  `<response><header><resultCode>00</resultCode></header><body>${items}</body></response>`;
const createGatewayBody = (cmmMsgHeader: object): string =>
  JSON.stringify({ OpenAPI_ServiceResponse: { cmmMsgHeader } });

test.each([
  ['an array in items.item', createJsonBody({ items: { item: [{ id: 'a' }] } })],
  ['an object in items.item', createJsonBody({ items: { item: { id: 'a' } } })],
  ['an array in items', createJsonBody({ items: [{ id: 'a' }] })],
  ['a single XML item', createXmlBody('<items><item><id>a</id></item></items>')],
  ['a body with a byte order mark', `\uFEFF${createJsonBody({ items: [{ id: 'a' }] })}`],
])('reads the row of %s', (_, body) => {
  expect(parseEnvelope(body)).toEqual({ rows: [{ id: 'a' }], totalCount: 1 });
});

test.each([
  createJsonBody({ items: '' }),
  createJsonBody({ items: [] }),
  createJsonBody({ items: { item: [] } }),
  createJsonBody({}),
  createJsonBody(undefined),
  createXmlBody('<items/>'),
])('reads no rows from %s', (body) => {
  expect(parseEnvelope(body).rows).toEqual([]);
});

test('reads the count over all pages', () => {
  expect(parseEnvelope(createXmlBody('<totalCount>1016</totalCount>')).totalCount).toBe(1016);
});

test('keeps XML values that look like numbers as text', () => {
  const row = { regId: '11E00101', baseTime: '0600' };
  expect(parseEnvelope(createKmaBody([row], 'XML')).rows).toEqual([row]);
});

test('decodes XML character references', () => {
  const body = createXmlBody('<items><item><text>a&#xD;\nb &amp; c</text></item></items>');
  expect(parseEnvelope(body).rows).toEqual([{ text: 'a\r\nb & c' }]);
});

test.each([
  ['01', 'unavailable'],
  ['03', 'noData'],
  ['05', 'unavailable'],
  ['10', 'rejected'],
  ['20', 'serviceKey'],
  ['22', 'quota'],
  ['23', 'unavailable'],
  ['31', 'serviceKey'],
  ['32', 'rejected'],
  ['99', 'rejected'],
])('classifies result code %s as %s', (resultCode, kind) => {
  expect(() => parseEnvelope(JSON.stringify({ response: { header: { resultCode } } }))).toThrow(
    matchErrorKind(kind),
  );
});

test.each([
  [createGatewayBody({ errMsg: 'Unauthorized', returnReasonCode: '22' }), 'quota'],
  [createGatewayBody({ errMsg: 'SERVICE_KEY_IS_NOT_REGISTERED_ERROR' }), 'serviceKey'],
  [createGatewayBody({ returnAuthMsg: 'LIMITED_NUMBER_OF_SERVICE_REQUESTS_EXCEEDS_ERROR' }), 'quota'],
  ['Unauthorized\n', 'serviceKey'],
  ['Forbidden', 'serviceKey'],
  ['API token quota exceeded', 'quota'],
  ['API rate limit exceeded', 'unavailable'],
  ['API not found', 'rejected'],
  ['Unexpected errors', 'unavailable'],
])('classifies the gateway body %j as %s', (body, kind) => {
  expect(() => parseEnvelope(body)).toThrow(matchErrorKind(kind));
});

test.each([
  ['an empty body', ''],
  ['HTML', '<html><body>Forbidden</body></html>'],
  ['JSON without a header', '{"response":{}}'],
  ['truncated JSON', createKmaBody([{ id: 'a' }]).slice(0, -5)],
  ['XML truncated after a row', createKmaBody([{ id: 'a' }, { id: 'b' }], 'XML').split('<item><id>b')[0]],
  ['a row that is not an object', createJsonBody({ items: [1] })],
])('refuses %s as malformed', (_, body) => {
  expect(() => parseEnvelope(body)).toThrow(matchErrorKind('malformed'));
});

test.each(['JSON', 'XML'])('returns rows or throws ProviderError for a mutated %s body', (dataType) => {
  const body = createKmaBody(
    [
      { id: 'a', value: 1 },
      { id: 'b', value: 2 },
    ],
    dataType,
  );
  assertValidOrProviderError(
    body,
    parseEnvelope,
    ({ rows, totalCount }) => rows.every(isRow) && totalCount >= 0,
  );
});
