import { addMilliseconds, DAY_MS, MINUTE_MS, parseCompactTimestamp } from '@/domain/time';

import { createRecordedResponse, listRecordedFiles } from '../recordings';
import { createKmaResponse, createServiceError, isJsonRequested } from '../responses';
import type { HandlerTable, MockRequest, MockResponse } from '../types';
import { drawFrame } from './drawFrame';
import {
  formatFileName,
  type FrameFile,
  type FrameSeries,
  isPublished,
  parseFileName,
  RADAR_SERIES,
  SATELLITE_SERIES,
} from './frameFiles';

/** KMA's hosts can answer a missing image with a page and status 200. */
export const MISSING_IMAGE_RESPONSE: MockResponse = {
  status: 200,
  contentType: 'text/html; charset=utf-8',
  body: '<!DOCTYPE html><html lang="ko"><body>페이지를 찾을 수 없습니다.</body></html>',
};

/** In the `missingValues` scenario, the images at multiples of this interval are listed but missing. */
const MISSING_IMAGE_INTERVAL_MS = 30 * MINUTE_MS;
const MAX_REMEMBERED_IMAGE_COUNT = 100;

const imagesByFileName = new Map<string, Buffer>();

function listDateFiles(series: FrameSeries, dateStart: Date): FrameFile[] {
  return Array.from({ length: DAY_MS / series.intervalMs }, (_, index) => ({
    series,
    time: addMilliseconds(dateStart, index * series.intervalMs),
  }));
}

/** Answers a list request with the published files of its date for which `isAvailable` is true. */
function createListResponse(
  { params, now }: MockRequest,
  operationSeries: FrameSeries[],
  isAvailable: (fileName: string) => boolean,
): MockResponse {
  if (!params.data || !params.time) return createServiceError(params, '11');
  const series = operationSeries.find(({ channel }) => channel === params.data);
  const dateStart = series && parseCompactTimestamp(`${params.time}0000`, series.utcOffsetMs);
  if (!series || !dateStart) return createServiceError(params, '10');
  if (dateStart > now) return createServiceError(params, '01');

  const urls = listDateFiles(series, dateStart)
    .filter((file) => isPublished(file, now))
    .map(formatFileName)
    .filter(isAvailable)
    .map((fileName) => series.directoryUrl + fileName);
  if (urls.length === 0) return createServiceError(params, '03');
  // Either service can send either JSON shape. Here the satellite sends the array and the radar the string.
  if (series !== RADAR_SERIES) return createKmaResponse(params, [{ 'satImgC-file': urls }]);
  return createKmaResponse(params, [
    { 'rdr-img-file': isJsonRequested(params) ? `[${urls.join(', ')}]` : urls },
  ]);
}

function createImageResponse({ params: { fileName = '' }, now, scenario }: MockRequest): MockResponse {
  const file = parseFileName(fileName);
  if (!file || !isPublished(file, now)) return MISSING_IMAGE_RESPONSE;
  if (scenario === 'missingValues' && file.time.getTime() % MISSING_IMAGE_INTERVAL_MS === 0) {
    return MISSING_IMAGE_RESPONSE;
  }
  if (imagesByFileName.size >= MAX_REMEMBERED_IMAGE_COUNT) imagesByFileName.clear();
  const body = imagesByFileName.get(fileName) ?? drawFrame(file.series.product, file.time);
  imagesByFileName.set(fileName, body);
  return { status: 200, contentType: 'image/png', body };
}

function createRecordedListResponse(request: MockRequest, operationSeries: FrameSeries[]): MockResponse {
  const fileNames = new Set(listRecordedFiles().map(({ fileName }) => fileName));
  return createListResponse(request, operationSeries, (fileName) => fileNames.has(fileName));
}

export const imageryHandlers: HandlerTable = {
  getInsightSatlit: (request) => createListResponse(request, SATELLITE_SERIES, () => true),
  getCmpImg: (request) => createListResponse(request, [RADAR_SERIES], () => true),
  images: createImageResponse,
};

/** Lists and serves the recorded images whose file names have the requested date. */
export const imageryReplayHandlers: HandlerTable = {
  getInsightSatlit: (request) => createRecordedListResponse(request, SATELLITE_SERIES),
  getCmpImg: (request) => createRecordedListResponse(request, [RADAR_SERIES]),
  images({ params }) {
    const file = listRecordedFiles().find(({ fileName }) => fileName === params.fileName);
    return file ? createRecordedResponse(file) : MISSING_IMAGE_RESPONSE;
  },
};
