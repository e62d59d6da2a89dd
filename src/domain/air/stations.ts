import * as v from 'valibot';

import type { Position } from '../area';
import { getDistanceKm } from '../distance';
import { type AirReading, selectCurrentReadings } from './readings';

/** The station list has no province. Take it from the reading of the same name. */
const airStationSchema = v.object({
  name: v.string(),
  address: v.nullable(v.string()),
  /** Both coordinates are null when the service's are not in Korea. */
  lat: v.nullable(v.number()),
  lon: v.nullable(v.number()),
  isUrban: v.nullable(v.boolean()),
});

export const airStationsSchema = v.array(airStationSchema);
export type AirStation = v.InferOutput<typeof airStationSchema>;

export interface LocatedReading {
  reading: AirReading;
  position: Position;
}

export interface NearbyReading {
  reading: AirReading;
  distanceKm: number;
}

/** Joins by station name, and omits a reading whose station is unlisted or has no position. */
export function locateReadings(readings: AirReading[], stations: AirStation[]): LocatedReading[] {
  const positions = new Map<string, Position>();
  for (const { name, lat, lon } of stations) {
    if (lat !== null && lon !== null) positions.set(name, { lat, lon });
  }
  return readings.flatMap((reading) => {
    const position = positions.get(reading.stationName);
    return position ? { reading, position } : [];
  });
}

/** Returns the reading nearest to `origin` that is current and has PM10 or PM2.5. */
export function findNearestReading(
  readings: AirReading[],
  stations: AirStation[],
  origin: Position,
): NearbyReading | null {
  const candidates = selectCurrentReadings(readings).filter(
    ({ pm10, pm25 }) => pm10 !== null || pm25 !== null,
  );
  let nearest: NearbyReading | null = null;
  for (const { reading, position } of locateReadings(candidates, stations)) {
    const distanceKm = getDistanceKm(origin, position);
    if (nearest === null || distanceKm < nearest.distanceKm) nearest = { reading, distanceKm };
  }
  return nearest;
}
