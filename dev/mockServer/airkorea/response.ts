import { createDocumentResponse, isJsonRequested, selectPage } from '../responses';
import type { MockRequest, MockResponse } from '../types';

/** Creates AirKorea's success envelope with the requested page of `rows`. In JSON, `items` is the array itself. */
export function createAirKoreaResponse(
  params: MockRequest['params'],
  rows: object[],
  totalCount: number = rows.length,
): MockResponse {
  const { pageRows, pageNo, numOfRows } = selectPage(params, rows);
  const items = isJsonRequested(params) ? pageRows : { item: pageRows };
  return createDocumentResponse(params, {
    response: {
      body: { totalCount, items, pageNo, numOfRows },
      header: { resultMsg: 'NORMAL_CODE', resultCode: '00' },
    },
  });
}
