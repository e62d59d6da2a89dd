import type { AreaNames } from '../area';
import { getDistricts, getProvinces } from '../catalogue';
import {
  DETACHED_SUBZONE_PARENTS,
  DISTRICTS_BY_ZONE,
  OTHERS,
  REGION_NAMES,
  SUBZONES,
  type Subzones,
} from './zoneTables';

/** A zone's names from the catalogue's province downwards: `['강원특별자치도', '강원도', '강릉', '강릉산지']`. */
export type ZonePath = readonly string[];

/** The zones that a name in a bulletin refers to. For an unknown name, they are the zones that enclose it. */
export interface ResolvedZone {
  paths: ZonePath[];
  isKnown: boolean;
}

const NATIONWIDE_NAME = '전국';
const NATIONWIDE_PATH: ZonePath = [];

let pathsByName: Map<string, ZonePath[]> | undefined;

export function getZoneName(path: ZonePath): string {
  return path.at(-1) ?? NATIONWIDE_NAME;
}

/** Whether `path` is `ancestor` or one of its descendants. */
export function isWithinZone(path: ZonePath, ancestor: ZonePath): boolean {
  return ancestor.every((name, index) => path[index] === name);
}

/** `수원` for `수원시 장안구`, and null for a metropolitan district, which has no zone of its own. */
export function getCityName(district: string): string | null {
  return /^(\S+)[시군]( |$)/.exec(district)?.[1] ?? null;
}

function getDistrictZone(province: string, district: string): ZonePath {
  const [listedPath] =
    Object.entries(DISTRICTS_BY_ZONE[province] ?? {}).find(([, names]) => names.includes(district)) ?? [];
  if (listedPath) return [province, ...listedPath.split('/')];
  const regionPath = [province, REGION_NAMES[province] ?? province];
  const cityName = getCityName(district);
  return cityName ? [...regionPath, cityName] : regionPath;
}

function getSubzones(province: string, districtZone: ZonePath): Subzones {
  return SUBZONES[province]?.[getZoneName(districtZone)] ?? {};
}

function getSubzonePath(province: string, districtZone: ZonePath, subzoneName: string): ZonePath {
  const detachedParent = DETACHED_SUBZONE_PARENTS[subzoneName];
  return detachedParent ? [province, detachedParent, subzoneName] : [...districtZone, subzoneName];
}

/** Returns the smallest zones that an area can be in. There are several when the tables cannot tell which. */
export function findCandidateZones({ province, district, neighbourhood }: AreaNames): ZonePath[] {
  const districtZone = getDistrictZone(province, district);
  const subzones = Object.entries(getSubzones(province, districtZone));
  if (subzones.length === 0) return [districtZone];

  const areaNames = [neighbourhood, ...district.split(' ')];
  const namingSubzones = subzones.filter(([, names]) => names.some((name) => areaNames.includes(name)));
  const candidates =
    namingSubzones.length > 0 ? namingSubzones : subzones.filter(([, names]) => names.includes(OTHERS));
  return candidates.map(([name]) => getSubzonePath(province, districtZone, name));
}

function listSmallestZones(): ZonePath[] {
  return getProvinces().flatMap(({ code, name: province }) =>
    getDistricts(code).flatMap(({ name: district }) => {
      const districtZone = getDistrictZone(province, district);
      const subzoneNames = Object.keys(getSubzones(province, districtZone));
      if (subzoneNames.length === 0) return [districtZone];
      return subzoneNames.map((name) => getSubzonePath(province, districtZone, name));
    }),
  );
}

/** KMA's spacing varies: `신안(흑산면제외)`, `부안(위도면 제외)`. */
function normalizeName(name: string): string {
  return name.replace(/\s/g, '');
}

function indexZones(): Map<string, ZonePath[]> {
  const index = new Map([[NATIONWIDE_NAME, [NATIONWIDE_PATH]]]);
  for (const smallestZone of listSmallestZones()) {
    smallestZone.forEach((name, depth) => {
      // The name 경상북도 is the region, which is the province without 울릉도.독도.
      if (depth === 0 && !REGION_NAMES[name]) return;
      const key = normalizeName(name);
      const paths = index.get(key) ?? [];
      const path = smallestZone.slice(0, depth + 1);
      const isIndexed = paths.some((other) => other.length === path.length && isWithinZone(other, path));
      if (!isIndexed) index.set(key, [...paths, path]);
    });
  }
  return index;
}

function findZonesByName(name: string): ZonePath[] {
  pathsByName ??= indexZones();
  return pathsByName.get(name) ?? [];
}

/** Resolves `name` itself, or else its longest prefix that is a zone (`수원` of `수원동부`), or else `parents`. */
function resolveName(
  name: string,
  parents: ZonePath[],
  findZones: (name: string) => ZonePath[],
): ResolvedZone {
  const key = normalizeName(name);
  for (let length = key.length; length > 0; length--) {
    const paths = findZones(key.slice(0, length));
    if (paths.length > 0) return { paths, isKnown: length === key.length };
  }
  return { paths: parents, isKnown: false };
}

/** Resolves a name outside parentheses to its largest zone: 광주 is the metropolis, not the city in 경기도. */
export function resolveRegion(regionName: string): ResolvedZone {
  return resolveName(regionName, [NATIONWIDE_PATH], (name) => {
    const paths = findZonesByName(name);
    return paths.filter((path) => paths.every((other) => path.length <= other.length));
  });
}

/** Resolves a name inside the parentheses of `region` to its smallest zone, in the same province if there is one. */
export function resolveZone(zoneName: string, region: ResolvedZone): ResolvedZone {
  const exactName = normalizeName(zoneName);
  return resolveName(zoneName, region.paths, (name) => {
    const allPaths = findZonesByName(name);
    const localPaths = allPaths.filter(([province]) => region.paths.some((path) => path[0] === province));
    // A prefix alone is too weak to move a zone to another province.
    const paths = localPaths.length === 0 && name === exactName ? allPaths : localPaths;
    return paths.filter((path) => !paths.some((other) => other !== path && isWithinZone(other, path)));
  });
}
