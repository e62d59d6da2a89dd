import { getAirProvince } from '@/domain/air/provinces';
import type { Area } from '@/domain/area';
import { getAllAreas, getDistrictAreas, getDistricts, getProvinces } from '@/domain/catalogue';

export interface SyntheticStation {
  /** The position in the list, which seeds the station's values and faults. */
  index: number;
  name: string;
  province: string;
  area: Area;
  network: string;
}

/** Close to the real network, which has about 670 stations. */
const STATION_COUNTS: Record<string, number> = {
  서울: 40,
  부산: 35,
  대구: 26,
  인천: 42,
  대전: 15,
  울산: 24,
  세종: 6,
  경기: 125,
  강원: 40,
  충북: 34,
  충남: 54,
  전북: 48,
  전남광주: 64,
  경북: 53,
  경남: 50,
  제주: 14,
};

const URBAN_NETWORK = '도시대기';
export const ROADSIDE_NETWORK = '도로변대기';
export const BACKGROUND_NETWORK = '국가배경농도(도서)';
const ISLAND_NEIGHBOURHOODS = ['백령면', '흑산면'];
/** 창전동, which makes 마포구 the nearest station to the fake device's position. */
const MAPO_STATION_AREA_CODE = '1144011400';
const UNLISTED_STATION_INDEX = 300;

/** Returns a number from 0 to 1 that depends only on `seeds`. */
export function getNoise(...seeds: number[]): number {
  const hash = seeds.reduce(
    (state, seed) => Math.imul(state ^ (state >>> 15) ^ seed, 0x85ebca6b) + 0x9e3779b9,
    1,
  );
  return (Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35) >>> 0) / 2 ** 32;
}

function getSelectionKey({ code }: Area): number {
  return code === MAPO_STATION_AREA_CODE ? -1 : getNoise(Number(code));
}

/** Takes one area from each district in turn, so stations are densest where districts are small. */
function selectAreas(provinceCode: string): Area[] {
  const rankedAreas = getDistricts(provinceCode).flatMap(({ code }) =>
    getDistrictAreas(code)
      .filter(({ neighbourhood }) => /^\D+[동읍면]$/.test(neighbourhood))
      .filter(({ neighbourhood }) => !ISLAND_NEIGHBOURHOODS.includes(neighbourhood))
      .sort((a, b) => getSelectionKey(a) - getSelectionKey(b))
      .map((area, rank) => ({ area, rank })),
  );
  const stationCount = STATION_COUNTS[getAirProvince(rankedAreas[0]!.area)];
  return rankedAreas
    .sort((a, b) => a.rank - b.rank)
    .slice(0, stationCount)
    .map(({ area }) => area);
}

function getNetwork({ neighbourhood }: Area, index: number): string {
  if (ISLAND_NEIGHBOURHOODS.includes(neighbourhood)) return BACKGROUND_NETWORK;
  if (index % 9 !== 8) return URBAN_NETWORK;
  return neighbourhood.endsWith('동') ? ROADSIDE_NETWORK : '교외대기';
}

function createStations(): SyntheticStation[] {
  const areas = [
    ...getProvinces().flatMap(({ code }) => selectAreas(code)),
    ...getAllAreas().filter(({ neighbourhood }) => ISLAND_NEIGHBOURHOODS.includes(neighbourhood)),
  ];
  const usedNames = new Set<string>();
  return areas.map((area, index) => {
    const province = getAirProvince(area);
    const { district, neighbourhood } = area;
    // As in the real list, a Seoul district's first station has its name, and a repeated name gets a suffix.
    const candidates = [neighbourhood, `${neighbourhood}(${province})`, `${neighbourhood}${index}`];
    const name = (province === '서울' ? [district, ...candidates] : candidates).find(
      (candidate) => !usedNames.has(candidate),
    )!;
    usedNames.add(name);
    return { index, name, province, area, network: getNetwork(area, index) };
  });
}

let stations: SyntheticStation[] | undefined;

export function getSyntheticStations(): SyntheticStation[] {
  return (stations ??= createStations());
}

/** Returns the rows of `getMsrstnList`. Version 1.1 swaps the coordinates. */
export function createStationRows(version: string | undefined): object[] {
  const allStations = getSyntheticStations();
  // The real list lags behind the readings: it lacks a new station and keeps a closed one.
  const closedStation = { ...allStations[0]!, name: '폐쇄된 측정소' };
  const listedStations = [
    ...allStations.filter(({ index }) => index !== UNLISTED_STATION_INDEX),
    closedStation,
  ];
  return listedStations.map(({ index, name, province, area, network }) => {
    const provinceSpelling = index % 2 === 0 || province === '전남광주' ? area.province : province;
    const [dmX, dmY] = version === '1.1' ? [area.lon, area.lat] : [area.lat, area.lon];
    return {
      stationName: name,
      addr: [provinceSpelling, area.district, area.neighbourhood, 1 + (index % 97), '행정복지센터 옥상']
        .filter(Boolean)
        .join(' '),
      dmX: String(dmX),
      dmY: String(dmY),
      mangName: network,
      item: network === BACKGROUND_NETWORK ? 'PM10, PM2.5' : 'SO2, CO, O3, NO2, PM10, PM2.5',
      year: index % 50 === 49 ? null : String(1995 + (index % 30)),
    };
  });
}
