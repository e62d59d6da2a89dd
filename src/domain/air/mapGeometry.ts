import type { Position } from '../area';
import { projectPosition } from '../grid';
import { getProvinceOutlines } from '../provinceOutlines';
import type { Grade } from './grades';
import { type AirReading, selectCurrentReadings } from './readings';
import { type AirStation, locateReadings } from './stations';

/** Kilometres right of and below the map's top left corner. */
export interface MapPoint {
  x: number;
  y: number;
}

export interface StationMarker extends MapPoint {
  reading: AirReading;
  /** Null for a reading that is not current, whatever its own grade. */
  grade: Grade | null;
}

// The edges on the projection plane leave a margin around 백령도, 독도, 고성군 and 마라도.
const WEST_EDGE_KM = -140;
const NORTH_EDGE_KM = 80;
export const MAP_WIDTH_KM = 680;
export const MAP_HEIGHT_KM = 630;

export function getMapPoint(position: Position): MapPoint {
  const { eastKm, northKm } = projectPosition(position);
  return { x: eastKm - WEST_EDGE_KM, y: NORTH_EDGE_KM - northKm };
}

function formatPoint({ x, y }: MapPoint): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

let outlinePath: string | undefined;

/** Returns the SVG path of every province, to be filled by the even-odd rule. */
export function getOutlinePath(): string {
  outlinePath ??= getProvinceOutlines()
    .flatMap(({ rings }) => rings)
    .map((ring) => `M${ring.map((position) => formatPoint(getMapPoint(position))).join('L')}Z`)
    .join('');
  return outlinePath;
}

/** Returns one SVG path of very short lines. With round caps each is a dot whose diameter is the stroke width. */
export function createDotPath(points: MapPoint[]): string {
  return points.map((point) => `M${formatPoint(point)}h.01`).join('');
}

export function createMarkers(readings: AirReading[], stations: AirStation[]): StationMarker[] {
  const currentReadings = new Set(selectCurrentReadings(readings));
  return locateReadings(readings, stations).map(({ reading, position }) => ({
    ...getMapPoint(position),
    reading,
    grade: currentReadings.has(reading) ? reading.grade : null,
  }));
}

/** Returns a copy of `markers`, nearest to `origin` first. */
export function sortMarkersByDistance(markers: StationMarker[], origin: MapPoint): StationMarker[] {
  return markers
    .map((marker) => ({ marker, distanceKm: Math.hypot(marker.x - origin.x, marker.y - origin.y) }))
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .map(({ marker }) => marker);
}
