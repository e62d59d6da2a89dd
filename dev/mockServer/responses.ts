import { XMLBuilder } from 'fast-xml-parser';

import type { MockRequest, MockResponse } from './types';

type Params = MockRequest['params'];

const DEFAULT_PAGE_SIZE = 10;

const SERVICE_ERROR_NAMES = {
  '01': 'APPLICATION_ERROR',
  '03': 'NO_DATA',
  '10': 'INVALID_REQUEST_PARAMETER_ERROR',
  '11': 'NO_MANDATORY_REQUEST_PARAMETERS_ERROR',
  '99': 'UNKNOWN_ERROR',
};

const GATEWAY_ERRORS = {
  '22': {
    status: 429,
    name: 'LIMITED_NUMBER_OF_SERVICE_REQUESTS_EXCEEDS_ERROR',
    text: '일일 요청 한도 초과',
  },
  '23': {
    status: 429,
    name: 'LIMITED_NUMBER_OF_SERVICE_REQUESTS_PER_SECOND_EXCEEDS_ERROR',
    text: '초당 요청 한도 초과',
  },
  '30': { status: 403, name: 'SERVICE_KEY_IS_NOT_REGISTERED_ERROR', text: '미등록 서비스키' },
};

const xmlBuilder = new XMLBuilder();

/** KMA's format parameter is `dataType` and AirKorea's is `returnType`. The default is XML. */
export function isJsonRequested(params: Params): boolean {
  return (params.dataType ?? params.returnType)?.toLowerCase() === 'json';
}

export function createTextResponse(status: number, body: string): MockResponse {
  return { status, contentType: 'text/plain; charset=utf-8', body };
}

/** Serializes `document` as JSON or XML, whichever `params` requests. */
export function createDocumentResponse(params: Params, document: object, status = 200): MockResponse {
  if (isJsonRequested(params)) {
    return { status, contentType: 'application/json; charset=utf-8', body: JSON.stringify(document) };
  }
  const body = `<?xml version="1.0" encoding="UTF-8"?>\n${xmlBuilder.build(document)}`;
  return { status, contentType: 'text/xml; charset=utf-8', body };
}

/** Selects the page of `rows` that `pageNo` and `numOfRows` request. */
export function selectPage<T>(
  params: Params,
  rows: T[],
): { pageRows: T[]; pageNo: number; numOfRows: number; totalCount: number } {
  const pageNo = Number(params.pageNo) || 1;
  const numOfRows = Number(params.numOfRows) || DEFAULT_PAGE_SIZE;
  const pageRows = rows.slice((pageNo - 1) * numOfRows, pageNo * numOfRows);
  return { pageRows, pageNo, numOfRows, totalCount: rows.length };
}

/** Creates KMA's success envelope with the requested page of `rows`. */
export function createKmaResponse(params: Params, rows: object[]): MockResponse {
  const { pageRows, ...paging } = selectPage(params, rows);
  return createDocumentResponse(params, {
    response: {
      header: { resultCode: '00', resultMsg: 'NORMAL_SERVICE' },
      body: { dataType: isJsonRequested(params) ? 'JSON' : 'XML', items: { item: pageRows }, ...paging },
    },
  });
}

/** Creates a service's own error, which has HTTP status 200 and no `body` element. */
export function createServiceError(
  params: Params,
  resultCode: keyof typeof SERVICE_ERROR_NAMES,
): MockResponse {
  const header = { resultCode, resultMsg: SERVICE_ERROR_NAMES[resultCode] };
  return createDocumentResponse(params, { response: { header } });
}

/** Creates the gateway's refusal: 22 is the daily quota, 23 the per-second limit and 30 an unregistered key. */
export function createGatewayError(params: Params, reasonCode: keyof typeof GATEWAY_ERRORS): MockResponse {
  const { status, name, text } = GATEWAY_ERRORS[reasonCode];
  const cmmMsgHeader = { errMsg: name, returnAuthMsg: text, returnReasonCode: reasonCode };
  return createDocumentResponse(params, { OpenAPI_ServiceResponse: { cmmMsgHeader } }, status);
}

/** Creates the older gateway's refusal, which is XML with HTTP status 200 whatever the requested format. */
export function createLegacyGatewayError(reasonCode: keyof typeof GATEWAY_ERRORS): MockResponse {
  const returnAuthMsg = GATEWAY_ERRORS[reasonCode].name;
  const cmmMsgHeader = { errMsg: 'SERVICE ERROR', returnAuthMsg, returnReasonCode: reasonCode };
  return createDocumentResponse({}, { OpenAPI_ServiceResponse: { cmmMsgHeader } });
}
