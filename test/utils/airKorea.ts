import { getOverallGrade } from '@/domain/air/grades';
import type { AirReading } from '@/domain/air/readings';
import type { AirStation } from '@/domain/air/stations';

import type { OverrideHandler } from './mockServer';
import { createAirKoreaResponse } from '../../dev/mockServer/airkorea/response';

export const READINGS_OPERATION = 'getCtprvnRltmMesureDnsty';
export const STATIONS_OPERATION = 'getMsrstnList';
export const HISTORY_OPERATION = 'getMsrstnAcctoRltmMesureDnsty';
export const FORECAST_OPERATION = 'getMinuDustFrcstDspth';

type WireRow = Record<string, string | null>;

/** A row of 2027-01-13 14:00 in which every value is good. */
export function createReadingRow(fields: WireRow = {}): WireRow {
  return {
    stationName: '마포구',
    sidoName: '서울',
    mangName: '도시대기',
    dataTime: '2027-01-13 14:00',
    pm10Value: '20',
    pm25Value: '10',
    o3Value: '0.020',
    no2Value: '0.010',
    coValue: '0.5',
    so2Value: '0.003',
    ...fields,
  };
}

/** A station about 1 km north of the fake device. */
export function createStationRow(fields: WireRow = {}): WireRow {
  return {
    stationName: '마포구',
    addr: '서울 마포구 월드컵로 1',
    dmX: '37.564',
    dmY: '126.92',
    mangName: '도시대기',
    ...fields,
  };
}

export function createAirKoreaBody(rows: object[], totalCount?: number): string {
  return String(createAirKoreaResponse({ returnType: 'json', numOfRows: '1000' }, rows, totalCount).body);
}

export function respondWithRows(rows: object[]): OverrideHandler {
  return ({ params }) => createAirKoreaResponse(params, rows);
}

/** A reading of 2027-01-13 14:00 KST that has only the given values. */
export function createReading(fields: Partial<AirReading> = {}): AirReading {
  const reading = {
    stationName: '마포구',
    province: '서울',
    measuredAt: '2027-01-13T05:00:00.000Z',
    pm10: null,
    pm25: null,
    o3Ppm: null,
    no2Ppm: null,
    coPpm: null,
    so2Ppm: null,
    isUrban: true,
    ...fields,
  };
  return { ...reading, grade: getOverallGrade(reading) };
}

export function createStation(fields: Partial<AirStation> = {}): AirStation {
  return { name: '마포구', address: null, lat: 37.55, lon: 126.92, isUrban: true, ...fields };
}
