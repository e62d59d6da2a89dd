import type { Area } from '../area';
import { type Division, getDistrictAreas, getDistricts, getEnglishNames, getProvinces } from '../catalogue';
import { divisionAliases } from './divisionAliases';
import { neighbourhoodAliases } from './neighbourhoodAliases';
import { toSearchKey } from './queryText';

export interface NameEntry {
  key: string;
  /** An index into `SearchIndex.areas`. */
  areaIndex: number;
  isAlias: boolean;
}

export interface IndexedDistrict {
  koreanNames: NameEntry[];
  romanisedNames: NameEntry[];
}

export interface SearchIndex {
  areas: Area[];
  districts: IndexedDistrict[];
  /** The districts that each name of a province, city or district covers. */
  districtsByKey: Map<string, IndexedDistrict[]>;
}

/** A one-syllable stem, as in 중구, is not a name. */
const DIVISION_STEM_PATTERN = /^(..+?)(?:통합특별시|특별자치[시도]|특별시|광역시|[도시군구])$/;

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
    koreanNames: [...legalNames, ...aliases],
    romanisedNames: createEntries((area) => toSearchKey(getEnglishNames(area).neighbourhood)),
  };
}

function buildSearchIndex(): SearchIndex {
  const index: SearchIndex = { areas: [], districts: [], districtsByKey: new Map() };
  for (const province of getProvinces()) {
    const provinceKeys = getDivisionKeys(province);
    for (const district of getDistricts(province.code)) {
      const indexedDistrict = indexDistrict(district.code, index.areas.length);
      index.areas.push(...getDistrictAreas(district.code));
      index.districts.push(indexedDistrict);
      for (const key of new Set([...provinceKeys, ...getDivisionKeys(district)])) {
        const coveredDistricts = index.districtsByKey.get(key) ?? [];
        coveredDistricts.push(indexedDistrict);
        index.districtsByKey.set(key, coveredDistricts);
      }
    }
  }
  return index;
}

/** Builds the index on first use. Area Search calls it while its screen slides in, before any keystroke. */
export function loadSearchIndex(): SearchIndex {
  searchIndex ??= buildSearchIndex();
  return searchIndex;
}
