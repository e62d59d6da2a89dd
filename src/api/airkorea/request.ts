import { HOUR_MS } from '@/domain/time';

import type { ApiClient, ApiRequest } from '../client';
import { isProviderError, ProviderError } from '../providerError';

export const POLLUTION_SERVICE = 'B552584/ArpltnInforInqireSvc';
export const STATION_SERVICE = 'B552584/MsrstnInfoInqireSvc';

/** All users share 500 requests a day, so a failed operation is not repeated automatically within this time. */
export const FAILURE_DELAY_MS = HOUR_MS;

/** The response version that has PM2.5 and each station's network. */
export const READINGS_VERSION = '1.3';

/** For the operations that return at most 30 rows. */
const SMALL_PAGE_SIZE = 100;
/** For the operations that return a row for each of about 670 stations. */
const NATIONWIDE_PAGE_SIZE = 1000;
const MAX_PAGE_COUNT = 3;

type BodyParser<Item> = (body: string) => Item[];

/** Requests the first page unless `request.params` has `pageNo`. Result code 03 gives an empty array. */
export async function fetchPage<Item>(
  client: ApiClient,
  request: ApiRequest,
  parseBody: BodyParser<Item>,
): Promise<Item[]> {
  const params = { returnType: 'json', numOfRows: SMALL_PAGE_SIZE, pageNo: 1, ...request.params };
  try {
    return await client.request({ ...request, params }, parseBody);
  } catch (error) {
    if (isProviderError(error, 'noData')) return [];
    throw error;
  }
}

/** Requests pages until one is not full, because `totalCount` can be wrong. `parseBody` returns one item a row. */
export async function fetchAllPages<Item>(
  client: ApiClient,
  request: ApiRequest,
  parseBody: BodyParser<Item>,
): Promise<Item[]> {
  const items: Item[] = [];
  for (let pageNo = 1; pageNo <= MAX_PAGE_COUNT; pageNo++) {
    const params = { ...request.params, numOfRows: NATIONWIDE_PAGE_SIZE, pageNo };
    const page = await fetchPage(client, { ...request, params }, parseBody);
    items.push(...page);
    if (page.length < NATIONWIDE_PAGE_SIZE) return items;
  }
  throw new ProviderError(
    'oversized',
    `${request.operation} fills ${MAX_PAGE_COUNT} pages of ${NATIONWIDE_PAGE_SIZE} rows.`,
  );
}
