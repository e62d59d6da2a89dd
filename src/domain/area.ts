/** WGS84 degrees. */
export interface Position {
  lat: number;
  lon: number;
}

/** A cell of KMA's 5 km forecast grid. */
export interface GridCell {
  gridX: number;
  gridY: number;
}

/** The three levels of an area's name. `district` is empty in Sejong, which has two levels. */
export interface AreaNames {
  province: string;
  district: string;
  neighbourhood: string;
}

/** A legal neighbourhood (법정동) of the bundled catalogue, with its Korean names. */
export interface Area extends AreaNames, GridCell, Position {
  /** Ten digits. The first two identify the province and the first five the district. */
  code: string;
}

export const CURRENT_LOCATION = 'current';

/** `CURRENT_LOCATION` or an area code. It identifies a Weather page and the badge source. */
export type AreaKey = string;

export function getCellId({ gridX, gridY }: GridCell): string {
  return `${gridX},${gridY}`;
}
