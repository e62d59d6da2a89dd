import type { AirStation } from '@/domain/air/stations';

import type { ApiClient } from '../client';
import { parseEnvelope } from '../envelope';
import { ProviderError } from '../providerError';
import { readNumber, readText, type Row } from '../rowFields';
import { readIsUrban } from './fields';
import { fetchAllPages, STATION_SERVICE } from './request';

const LAT_RANGE = { min: 33, max: 39 };
const LON_RANGE = { min: 124, max: 132 };

function readAirStation(row: Row): AirStation {
  // Which of dmX and dmY is the latitude depends on the response version.
  const lat = readNumber(row.dmX, LAT_RANGE) ?? readNumber(row.dmY, LAT_RANGE);
  const lon = readNumber(row.dmY, LON_RANGE) ?? readNumber(row.dmX, LON_RANGE);
  return {
    name: readText(row.stationName) ?? '',
    address: readText(row.addr),
    ...(lat !== null && lon !== null ? { lat, lon } : { lat: null, lon: null }),
    isUrban: readIsUrban(row),
  };
}

/** Returns one station for each row. */
export function parseAirStations(body: string): AirStation[] {
  return parseEnvelope(body).rows.map(readAirStation);
}

/** Rejects a list without any position, which keeps the cache. */
export async function fetchAirStations(client: ApiClient): Promise<AirStation[]> {
  const request = { service: STATION_SERVICE, operation: 'getMsrstnList', params: {} };
  const stations = (await fetchAllPages(client, request, parseAirStations)).filter(({ name }) => name !== '');
  if (stations.every(({ lat }) => lat === null)) {
    throw new ProviderError('noData', 'No row has a stationName and coordinates in Korea.');
  }
  return stations;
}
