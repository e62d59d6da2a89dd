import type { GridCell, Position } from './area';
import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE } from './distance';

/** Kilometres from 38°N 126°E on the plane of KMA's projection. */
export interface ProjectedPoint {
  eastKm: number;
  northKm: number;
}

const ORIGIN: Position = { lat: 38, lon: 126 };
const ORIGIN_CELL: GridCell = { gridX: 43, gridY: 136 };
const CELL_SIZE_KM = 5;
const SOUTH_PARALLEL_LAT = 30;
const NORTH_PARALLEL_LAT = 60;

const getCosine = (lat: number) => Math.cos(lat * RADIANS_PER_DEGREE);
const getConformalTangent = (lat: number) => Math.tan(Math.PI / 4 + (lat * RADIANS_PER_DEGREE) / 2);

const CONE_CONSTANT =
  Math.log(getCosine(SOUTH_PARALLEL_LAT) / getCosine(NORTH_PARALLEL_LAT)) /
  Math.log(getConformalTangent(NORTH_PARALLEL_LAT) / getConformalTangent(SOUTH_PARALLEL_LAT));

const EQUATOR_RADIUS_KM =
  (EARTH_RADIUS_KM *
    getCosine(SOUTH_PARALLEL_LAT) *
    getConformalTangent(SOUTH_PARALLEL_LAT) ** CONE_CONSTANT) /
  CONE_CONSTANT;

/** Returns the projected distance from the apex of the cone to the parallel `lat`. */
function getParallelRadiusKm(lat: number): number {
  return EQUATOR_RADIUS_KM / getConformalTangent(lat) ** CONE_CONSTANT;
}

const ORIGIN_RADIUS_KM = getParallelRadiusKm(ORIGIN.lat);

/** Applies KMA's Lambert conformal conic projection. */
export function projectPosition({ lat, lon }: Position): ProjectedPoint {
  const radiusKm = getParallelRadiusKm(lat);
  const angle = (lon - ORIGIN.lon) * RADIANS_PER_DEGREE * CONE_CONSTANT;
  return { eastKm: radiusKm * Math.sin(angle), northKm: ORIGIN_RADIUS_KM - radiusKm * Math.cos(angle) };
}

/** Returns the forecast cell whose centre is nearest to `position`. */
export function getGridCell(position: Position): GridCell {
  const { eastKm, northKm } = projectPosition(position);
  return {
    gridX: Math.round(ORIGIN_CELL.gridX + eastKm / CELL_SIZE_KM),
    gridY: Math.round(ORIGIN_CELL.gridY + northKm / CELL_SIZE_KM),
  };
}
