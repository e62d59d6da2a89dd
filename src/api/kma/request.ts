import type { ApiClient, ApiRequest } from '@/api/client';
import { type Envelope, parseEnvelope } from '@/api/envelope';
import { isProviderError, ProviderError } from '@/api/providerError';
import { readText, type Row } from '@/api/rowFields';
import type { GridCell } from '@/domain/area';
import { formatKst } from '@/domain/time';

const GRID_SERVICE = '1360000/VilageFcstInfoService_2.0';
const GRID_WIDTH = 149;
const GRID_HEIGHT = 253;

/** One page normally holds an issue. More are needed only if the service lowers the page size. */
export const MAX_PAGE_COUNT = 5;

/** One issue of an observation or forecast for one grid cell. */
export interface GridQuery {
  operation: string;
  cell: GridCell;
  issueTime: Date;
  pageSize: number;
}

/** Creates a request to a KMA service, for the first page in JSON unless `params` says otherwise. */
export function createKmaRequest(
  service: string,
  operation: string,
  params: ApiRequest['params'],
): ApiRequest {
  return { service, operation, params: { dataType: 'JSON', pageNo: 1, ...params } };
}

/** Calls `fetchIssue` with each of `issueTimes` in order, until one does not fail with `noData`. */
export async function fetchFirstPublishedIssue<T>(
  issueTimes: readonly Date[],
  fetchIssue: (issueTime: Date) => Promise<T>,
): Promise<T> {
  for (const issueTime of issueTimes) {
    try {
      return await fetchIssue(issueTime);
    } catch (error) {
      if (!isProviderError(error, 'noData')) throw error;
    }
  }
  throw new ProviderError('noData', `None of the ${issueTimes.length} requested issues is published.`);
}

function isGridIndex(index: number, size: number): boolean {
  return Number.isInteger(index) && index >= 1 && index <= size;
}

export async function fetchGridPage(client: ApiClient, query: GridQuery, pageNo = 1): Promise<Envelope> {
  const { gridX, gridY } = query.cell;
  if (!isGridIndex(gridX, GRID_WIDTH) || !isGridIndex(gridY, GRID_HEIGHT)) {
    throw new ProviderError('rejected', `The cell (${gridX}, ${gridY}) is outside the forecast grid.`);
  }
  const request = createKmaRequest(GRID_SERVICE, query.operation, {
    pageNo,
    numOfRows: query.pageSize,
    base_date: formatKst(query.issueTime, 'YYYYMMDD'),
    base_time: formatKst(query.issueTime, 'HHmm'),
    nx: gridX,
    ny: gridY,
  });
  return client.request(request, parseEnvelope);
}

function countDistinctRows(rows: Row[]): number {
  const keys = rows.map(
    (row) => `${readText(row.category)} ${readText(row.fcstDate)} ${readText(row.fcstTime)}`,
  );
  return new Set(keys).size;
}

/** Fetches every row of an issue. Throws `malformed` rather than return fewer rows than `totalCount`. */
export async function fetchAllGridRows(client: ApiClient, query: GridQuery): Promise<Row[]> {
  const { rows, totalCount } = await fetchGridPage(client, query);
  if (rows.length === 0 || rows.length >= totalCount) return rows;

  // With the size of the page that arrived, the next page starts directly after it.
  const nextPageQuery = { ...query, pageSize: rows.length };
  const pageCount = Math.ceil(totalCount / rows.length);
  if (pageCount > MAX_PAGE_COUNT) {
    throw new ProviderError('malformed', `totalCount ${totalCount} needs over ${MAX_PAGE_COUNT} pages.`);
  }
  for (let pageNo = 2; pageNo <= pageCount; pageNo++) {
    rows.push(...(await fetchGridPage(client, nextPageQuery, pageNo)).rows);
  }

  const rowCount = countDistinctRows(rows);
  if (rowCount < totalCount) {
    throw new ProviderError('malformed', `Only ${rowCount} of totalCount ${totalCount} rows arrived.`);
  }
  return rows;
}
