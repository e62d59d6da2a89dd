import type { Position } from '@/domain/area';

import { CODE_RANGE_CHANGES, DISTRICT_CODE_CHANGES, DOKDO, POSITION_OVERRIDES, RENAMES } from './corrections';
import { getNeighbourhoodEnglishName } from './englishNames';
import { findRepresentativePoint, getRings, type PolygonCoordinates } from './geometry';
import { readSourceNeighbourhoods, type SourceFeature } from './mapSource';

export interface Neighbourhood {
  districtCode: string;
  /** The last five digits of the area code. */
  codeSuffix: string;
  name: string;
  englishName: string;
  position: Position;
  polygons: PolygonCoordinates[];
}

function separateDokdo(source: SourceFeature): SourceFeature[] {
  if (source.code !== DOKDO.parentCode) return [source];
  const isDokdo = (polygon: PolygonCoordinates) =>
    getRings(polygon)
      .flat()
      .some(({ lon }) => lon > DOKDO.minLon);
  return [
    { ...source, polygons: source.polygons.filter((polygon) => !isDokdo(polygon)) },
    { code: DOKDO.code, name: DOKDO.name, englishName: null, polygons: source.polygons.filter(isDokdo) },
  ];
}

/** Returns the eight-digit codes that replace `sourceCode`: two when the neighbourhood was split. */
function getCurrentCodes(sourceCode: string): string[] {
  const newDistrictCode = DISTRICT_CODE_CHANGES[sourceCode.slice(0, 5)];
  if (newDistrictCode) return [newDistrictCode + sourceCode.slice(5)];

  const newCodes = CODE_RANGE_CHANGES.flatMap(([firstOldCode, firstNewCode, count]) => {
    const offset = Number(sourceCode) - firstOldCode;
    return offset >= 0 && offset < count ? [String(firstNewCode + offset)] : [];
  });
  return newCodes.length > 0 ? newCodes : [sourceCode];
}

/** Returns every current neighbourhood in code order. */
export function readNeighbourhoods(): Neighbourhood[] {
  const sources = readSourceNeighbourhoods()
    .flatMap(separateDokdo)
    .flatMap((source) =>
      getCurrentCodes(source.code).map((code, index) => ({ ...source, code, hasBoundary: index === 0 })),
    )
    .sort((a, b) => Number(a.code) - Number(b.code));

  const neighbourhoods: Neighbourhood[] = [];
  for (const { code, name, englishName, polygons, hasBoundary } of sources) {
    // A few city blocks have no coordinates. The preceding code is the adjacent block.
    const position =
      POSITION_OVERRIDES[code] ?? findRepresentativePoint(polygons) ?? neighbourhoods.at(-1)?.position;
    if (!position) throw new Error(`Neighbourhood ${code} has no position.`);

    const newName = RENAMES[code];
    neighbourhoods.push({
      districtCode: code.slice(0, 5),
      codeSuffix: `${code.slice(5)}00`,
      name: newName ?? name,
      englishName: getNeighbourhoodEnglishName(newName ?? name, newName ? null : englishName),
      position,
      polygons: hasBoundary ? polygons : [],
    });
  }
  return neighbourhoods;
}

export function groupByDistrict(neighbourhoods: Neighbourhood[]): [string, Neighbourhood[]][] {
  const districtCodes = new Set(neighbourhoods.map(({ districtCode }) => districtCode));
  return [...districtCodes].map((code) => [
    code,
    neighbourhoods.filter(({ districtCode }) => districtCode === code),
  ]);
}
