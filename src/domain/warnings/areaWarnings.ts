import type { AreaNames } from '../area';
import {
  type PreliminaryWarning,
  type Warning,
  WARNING_LEVELS,
  type WarningStatus,
  type ZoneGroup,
} from './warningStatus';
import {
  findCandidateZones,
  getZoneName,
  isWithinZone,
  type ResolvedZone,
  resolveRegion,
  resolveZone,
  type ZonePath,
} from './zones';

/** How a warning relates to one area. */
export interface Coverage {
  /** Only the groups that reach the area. */
  zoneGroups: ZoneGroup[];
  /** Empty when the area is certainly covered. Otherwise the covered zones that it may be in, such as `강릉산지`. */
  qualifiers: string[];
}

export type AreaWarning = Warning & Coverage;
export type AreaPreliminaryWarning = PreliminaryWarning & Coverage;

/** What one group says about an area's candidate zones. */
interface GroupMatch {
  coveredZones: ZonePath[];
  /** Names that the tables lack and that may include the area. */
  unknownNames: string[];
}

const NO_MATCH: GroupMatch = { coveredZones: [], unknownNames: [] };

/** The last alternative matches a name such as `남해서부…` whose ending is corrupt. */
const SEA_ZONE_PATTERN = /바다|해상|평수구역|^[동서남]해[동서남북중]부/;

function selectZonesWithin(candidates: ZonePath[], { paths }: ResolvedZone): ZonePath[] {
  return candidates.filter((candidate) => paths.some((path) => isWithinZone(candidate, path)));
}

function matchListedZones(zoneNames: string[], region: ResolvedZone, candidates: ZonePath[]): GroupMatch {
  const zones = zoneNames.map((name) => ({ name, ...resolveZone(name, region) }));
  return {
    coveredZones: zones.flatMap((zone) => (zone.isKnown ? selectZonesWithin(candidates, zone) : [])),
    unknownNames: zones
      .filter((zone) => !zone.isKnown && selectZonesWithin(candidates, zone).length > 0)
      .map(({ name }) => name),
  };
}

function matchGroup({ regionName, zoneNames, isExclusion }: ZoneGroup, candidates: ZonePath[]): GroupMatch {
  if (SEA_ZONE_PATTERN.test(regionName)) return NO_MATCH;
  const region = resolveRegion(regionName);
  const listed = matchListedZones(zoneNames, region, candidates);
  if (zoneNames.length > 0 && !isExclusion) return listed;

  const remainingZones = selectZonesWithin(candidates, region).filter(
    (zone) => !listed.coveredZones.includes(zone),
  );
  if (remainingZones.length === 0) return NO_MATCH;
  const unknownNames = region.isKnown ? listed.unknownNames.map((name) => `${name} 제외`) : [regionName];
  return { coveredZones: unknownNames.length === 0 ? remainingZones : [], unknownNames };
}

function findCoverage(zoneGroups: ZoneGroup[], candidates: ZonePath[]): Coverage | null {
  const matches = zoneGroups
    .map((group) => ({ group, ...matchGroup(group, candidates) }))
    .filter(({ coveredZones, unknownNames }) => coveredZones.length > 0 || unknownNames.length > 0);
  if (matches.length === 0) return null;

  const coveredZones = candidates.filter((zone) =>
    matches.some((match) => match.coveredZones.includes(zone)),
  );
  const isCertain = coveredZones.length === candidates.length;
  const names = [...coveredZones.map(getZoneName), ...matches.flatMap(({ unknownNames }) => unknownNames)];
  return { zoneGroups: matches.map(({ group }) => group), qualifiers: isCertain ? [] : [...new Set(names)] };
}

function selectForArea<Item extends { zoneGroups: ZoneGroup[] }>(
  items: Item[],
  area: AreaNames,
): (Item & Coverage)[] {
  const candidates = findCandidateZones(area);
  return items.flatMap((item) => {
    const coverage = findCoverage(item.zoneGroups, candidates);
    return coverage ? [{ ...item, ...coverage }] : [];
  });
}

function getSeverity({ level }: Warning): number {
  return WARNING_LEVELS.indexOf(level ?? 'advisory');
}

/** Returns the warnings that cover or may cover `area`: the most severe first, and within a level the certain ones. */
export function findAreaWarnings(warningStatus: WarningStatus, area: AreaNames): AreaWarning[] {
  return selectForArea(warningStatus.warnings, area).sort(
    (first, second) =>
      getSeverity(second) - getSeverity(first) || first.qualifiers.length - second.qualifiers.length,
  );
}

/** Returns the preliminary warnings that cover or may cover `area`, or null when their text was unreadable. */
export function findAreaPreliminaryWarnings(
  { preliminaryWarnings }: WarningStatus,
  area: AreaNames,
): AreaPreliminaryWarning[] | null {
  return preliminaryWarnings && selectForArea(preliminaryWarnings, area);
}
