// Places catalogue areas in KMA's warning zones from the reference tables alone, without the app's tables.

import type { Area } from '@/domain/area';

import { readReferenceTable, readReferenceText } from './referenceFiles';

export interface OracleZone {
  id: string;
  /** The name in a bulletin. */
  name: string;
  /** The official name, such as `수원시`. */
  fullName: string;
  /** The ids of the zone and its ancestors, from the root. */
  lineage: string[];
  /** The zone under which a bulletin lists this one. */
  region: { id: string; name: string };
}

interface AreaZones {
  /** The smallest zones that the area can be in. */
  candidates: OracleZone[];
  /** The smallest zones of its whole city or county. */
  districtZones: OracleZone[];
}

interface SubzoneTable {
  district_splits: Record<string, Record<string, string[]>>;
  township_splits: {
    province: string;
    seconds: string[];
    by_third: Record<string, string[]>;
    fallback: string[];
  }[];
}

const HEUKSANDO_ID = 'L1052400';
const JEONNAM_ID = 'L1050000';

const FORMER_PROVINCE_NAMES: Record<string, string> = {
  강원특별자치도: '강원도',
  전북특별자치도: '전북자치도',
  제주특별자치도: '제주도',
  전남광주통합특별시: '전라남도',
};

/** The reference table has these neighbourhoods under an earlier name. */
const FORMER_NEIGHBOURHOOD_NAMES: Record<string, string> = { 구지읍: '구지면', 영귀미면: '동면' };

const zoneRows = new Map(
  readReferenceTable('samples/kma/reference/warning-zones.csv').map((row) => [row.REG_ID!, row]),
);
const subzoneTable: SubzoneTable = JSON.parse(
  readReferenceText('samples/kma/reference/warning-subzones.json'),
);
const dongRows = readReferenceTable('reference/legal-to-administrative-dong.csv');
const zonesByAreaCode = new Map<string, AreaZones>();

/** 흑산도.홍도 is a top-level zone in the table, but bulletins list it inside 전라남도. */
function getLineage(id: string): string[] {
  const parentId = id === HEUKSANDO_ID ? JEONNAM_ID : zoneRows.get(id)!.REG_UP!;
  return zoneRows.has(parentId) ? [...getLineage(parentId), id] : [id];
}

export const oracleZones: OracleZone[] = [...zoneRows].map(([id, row]) => {
  const lineage = getLineage(id);
  const regionId = lineage[1] ?? id;
  const region = { id: regionId, name: zoneRows.get(regionId)!.REG_KO! };
  return { id, name: row.REG_KO!, fullName: row.REG_NAME!, lineage, region };
});

export function isWithinOracleZone(zone: OracleZone, ancestorId: string): boolean {
  return zone.lineage.includes(ancestorId);
}

const smallestZones = oracleZones.filter(
  ({ id }) => !oracleZones.some(({ lineage }) => lineage.at(-2) === id),
);

function getSmallestZones(ids: string[]): OracleZone[] {
  return smallestZones.filter((zone) => ids.some((id) => isWithinOracleZone(zone, id)));
}

function findCityZoneId(province: string, district: string): string {
  if (district === '울릉군') return oracleZones.find(({ name }) => name === '울릉도.독도')!.id;
  const region = oracleZones.find(({ fullName, lineage }) => fullName === province && lineage.length === 2)!;
  const city = district.split(' ')[0];
  return (oracleZones.find((zone) => zone.fullName === city && zone.region.id === region.id) ?? region).id;
}

function findOracleZones(area: Area): AreaZones {
  const isGwangju = area.province === '전남광주통합특별시' && area.district.endsWith('구');
  const province = isGwangju ? '광주광역시' : (FORMER_PROVINCE_NAMES[area.province] ?? area.province);
  const district = area.district.replace(' ', '');
  const districtIds = subzoneTable.district_splits[province]?.[district];
  const split = subzoneTable.township_splits.find(
    (candidate) => candidate.province === province && candidate.seconds.includes(district),
  );
  if (districtIds || !split) {
    const zones = getSmallestZones(districtIds ?? [findCityZoneId(province, area.district)]);
    return { candidates: zones, districtZones: zones };
  }

  const names = [
    FORMER_NEIGHBOURHOOD_NAMES[area.neighbourhood] ?? area.neighbourhood,
    ...dongRows.filter((row) => row.legal_code === area.code).map((row) => row.administrative_name!),
  ];
  const ids = names.flatMap((name) => split.by_third[name] ?? []);
  const districtZones = getSmallestZones(split.fallback);
  return { candidates: ids.length > 0 ? getSmallestZones(ids) : districtZones, districtZones };
}

export function getOracleZones(area: Area): AreaZones {
  const zones = zonesByAreaCode.get(area.code) ?? findOracleZones(area);
  zonesByAreaCode.set(area.code, zones);
  return zones;
}
