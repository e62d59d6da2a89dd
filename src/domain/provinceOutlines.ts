import encodedOutlines from '@/data/provinceOutlines.json';

import type { Ring } from './polygon';
import { decodePolyline } from './polyline';

export interface ProvinceOutline {
  code: string;
  /** Mainland, islands and holes. Fill them by the even-odd rule. */
  rings: Ring[];
}

let outlines: ProvinceOutline[] | undefined;

/** Returns the provinces' outlines, accurate to about 500 m. Islands under 3 km², such as 독도, are omitted. */
export function getProvinceOutlines(): ProvinceOutline[] {
  outlines ??= encodedOutlines.map(({ code, polylines }) => ({ code, rings: polylines.map(decodePolyline) }));
  return outlines;
}
