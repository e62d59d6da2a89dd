import { getDustRegion } from '@/domain/air/dustForecast';

import { createServiceError } from '../responses';
import type { HandlerTable, MockRequest, MockResponse } from '../types';
import { createForecastRows } from './forecastRows';
import { createHistoryRows, createReadingRow } from './readingRows';
import { createAirKoreaResponse } from './response';
import { createStationRows, getSyntheticStations } from './stations';

export { airKoreaReplayHandlers } from './replay';

/** The two provinces that merged into 전남광주. */
const FORMER_PROVINCES = ['광주', '전남'];

function serveReadings(request: MockRequest): MockResponse {
  const { params } = request;
  const { sidoName, ver } = params;
  if (!sidoName) return createServiceError(params, '11');

  if (FORMER_PROVINCES.includes(sidoName)) {
    const rows = getSyntheticStations()
      .filter(({ area }) => getDustRegion(area) === sidoName)
      .map((station) => ({ ...createReadingRow(station, ver, request), sidoName }));
    return createAirKoreaResponse(params, rows, 0); // The real service reports a totalCount of 0 for them.
  }
  const rows = getSyntheticStations()
    .filter(({ province }) => sidoName === '전국' || sidoName === province)
    .map((station) => createReadingRow(station, ver, request));
  return createAirKoreaResponse(params, rows);
}

function serveHistory(request: MockRequest): MockResponse {
  const { params } = request;
  if (!params.stationName || !params.dataTerm) return createServiceError(params, '11');
  const station = getSyntheticStations().find(({ name }) => name === params.stationName);
  return createAirKoreaResponse(params, station ? createHistoryRows(station, params.ver, request) : []);
}

export const airKoreaHandlers: HandlerTable = {
  getCtprvnRltmMesureDnsty: serveReadings,
  getMsrstnList: ({ params }) => createAirKoreaResponse(params, createStationRows(params.ver)),
  getMsrstnAcctoRltmMesureDnsty: serveHistory,
  getMinuDustFrcstDspth: (request) =>
    createAirKoreaResponse(request.params, createForecastRows(request.params.searchDate ?? '', request)),
};
