import type { Area } from '../area';
import { type Division, getDistrictAreas, getDistricts, getEnglishNames, getProvinces } from '../catalogue';
import { divisionAliases } from './divisionAliases';
import { neighbourhoodAliases } from './neighbourhoodAliases';
import { toSearchKey } from './queryText';
import { romanisedAliases } from './romanisedAliases';

export interface NameEntry {
  key: string;
  /** An index into `SearchIndex.areas`. */
  areaIndex: number;
  isAlias: boolean;
}

interface NameList {
  entries: NameEntry[];
  /** The keys, one a line. One native search of it tells whether the entries are worth testing. */
  keyLines: string;
}

export interface IndexedDistrict {
  koreanNames: NameList;
  romanisedNames: NameList;
}

export interface SearchIndex {
  areas: Area[];
  districts: IndexedDistrict[];
  /** The districts that each name of a province, city or district covers. */
  districtsByKey: Map<string, Set<IndexedDistrict>>;
  /** The keys of `districtsByKey`, one a line. */
  divisionKeyLines: string;
}

/** A one-syllable stem, as in 중구, is not a name. */
const DIVISION_STEM_PATTERN = /^(..+?)(?:통합특별시|특별자치[시도]|특별시|광역시|[도시군구])$/;
const STREET_NUMBER_PATTERN = /\d(?:가|ga)$/;

let searchIndex: SearchIndex | undefined;

/** 수원시 장안구 has the keys 수원시, 수원, 장안구 and 장안, in both scripts. */
function getDivisionKeys({ code, name, englishName }: Division): string[] {
  const englishParts = englishName.split(' ');
  const names = name.split(' ').flatMap((part, partIndex) => {
    const englishPart = englishParts[partIndex] ?? '';
    const stem = DIVISION_STEM_PATTERN.exec(part)?.[1];
    return stem ? [part, englishPart, stem, englishPart.replace(/-[a-z]+$/, '')] : [part, englishPart];
  });
  return [...names, ...(divisionAliases[code] ?? [])].filter(Boolean).map(toSearchKey);
}

/** Returns a 명동 entry for each of 명동1가 and 명동2가, unless the district has an area of that very name. */
function createUnnumberedEntries(legalNames: NameEntry[]): NameEntry[] {
  return legalNames
    .filter(({ key }) => STREET_NUMBER_PATTERN.test(key))
    .map((entry) => ({ ...entry, key: entry.key.replace(STREET_NUMBER_PATTERN, '') }))
    .filter((entry) => !legalNames.some(({ key }) => key === entry.key));
}

function createNameList(legalNames: NameEntry[], aliases: NameEntry[]): NameList {
  const entries = [...legalNames, ...createUnnumberedEntries(legalNames), ...aliases];
  return { entries, keyLines: entries.map(({ key }) => key).join('\n') };
}

function romaniseAlias(entry: NameEntry): NameEntry[] {
  const name = romanisedAliases[entry.key];
  return name ? [{ ...entry, key: toSearchKey(name) }] : [];
}

function indexDistrict(districtCode: string, firstAreaIndex: number): IndexedDistrict {
  const areas = getDistrictAreas(districtCode);
  const createEntries = (getKey: (area: Area) => string): NameEntry[] =>
    areas.map((area, offset) => ({ key: getKey(area), areaIndex: firstAreaIndex + offset, isAlias: false }));

  const legalNames = createEntries((area) => area.neighbourhood);
  const aliases = Object.entries(neighbourhoodAliases[districtCode] ?? {}).flatMap(([alias, names]) => {
    const overlappedNames = names.split(' ');
    return legalNames
      .filter(({ key }) => overlappedNames.includes(key))
      .map(({ areaIndex }) => ({ key: alias, areaIndex, isAlias: true }));
  });
  return {
    koreanNames: createNameList(legalNames, aliases),
    romanisedNames: createNameList(
      createEntries((area) => toSearchKey(getEnglishNames(area).neighbourhood)),
      aliases.flatMap(romaniseAlias),
    ),
  };
}

function buildSearchIndex(): SearchIndex {
  const areas: Area[] = [];
  const districts: IndexedDistrict[] = [];
  const districtsByKey = new Map<string, Set<IndexedDistrict>>();
  for (const province of getProvinces()) {
    const provinceKeys = getDivisionKeys(province);
    for (const district of getDistricts(province.code)) {
      const indexedDistrict = indexDistrict(district.code, areas.length);
      areas.push(...getDistrictAreas(district.code));
      districts.push(indexedDistrict);
      for (const key of [...provinceKeys, ...getDivisionKeys(district)]) {
        const coveredDistricts = districtsByKey.get(key) ?? new Set();
        districtsByKey.set(key, coveredDistricts.add(indexedDistrict));
      }
    }
  }
  return { areas, districts, districtsByKey, divisionKeyLines: [...districtsByKey.keys()].join('\n') };
}

/** Builds the index on first use. Area Search calls it while its screen slides in, before any keystroke. */
export function loadSearchIndex(): SearchIndex {
  searchIndex ??= buildSearchIndex();
  return searchIndex;
}
