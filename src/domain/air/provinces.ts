import type { Area } from '../area';
import { getProvinceCode } from '../catalogue';
import { createConcentrations, getOverallGrade, roundConcentration } from './grades';
import { type AirMeasurement, type AirReading, getPrevailingHour, selectCurrentReadings } from './readings';
import type { AirStation } from './stations';

/** The catalogue's province codes with AirKorea's short names, in the customary order. */
const PROVINCE_NAMES = new Map([
  ['11', '서울'],
  ['26', '부산'],
  ['27', '대구'],
  ['28', '인천'],
  ['30', '대전'],
  ['31', '울산'],
  ['36', '세종'],
  ['41', '경기'],
  ['51', '강원'],
  ['43', '충북'],
  ['44', '충남'],
  ['52', '전북'],
  ['12', '전남광주'],
  ['47', '경북'],
  ['48', '경남'],
  ['50', '제주'],
]);

export const PROVINCE_ORDER = [...PROVINCE_NAMES.values()];

export interface ProvinceAverage extends AirMeasurement {
  province: string;
}

/** Returns AirKorea's short name of the province of `area`. */
export function getAirProvince(area: Area): string {
  return PROVINCE_NAMES.get(getProvinceCode(area.code)) ?? area.province;
}

function computeAverage(province: string, readings: AirReading[]): ProvinceAverage {
  const averages = createConcentrations((pollutant) => {
    const values = readings.map((reading) => reading[pollutant]).filter((value) => value !== null);
    if (values.length === 0) return null;
    return roundConcentration(pollutant, values.reduce((sum, value) => sum + value) / values.length);
  });
  return { province, measuredAt: getPrevailingHour(readings), ...averages, grade: getOverallGrade(averages) };
}

/**
 * Averages each pollutant over a province's current urban readings, and grades the rounded averages.
 * A province without such a reading uses all its current ones. An unknown province comes last.
 */
export function computeProvinceAverages(readings: AirReading[], stations: AirStation[]): ProvinceAverage[] {
  const urbanNames = new Set(stations.filter(({ isUrban }) => isUrban).map(({ name }) => name));
  const reportedProvinces = new Set(readings.map(({ province }) => province));
  const currentReadings = selectCurrentReadings(readings).filter(({ grade }) => grade !== null);

  return [...new Set([...PROVINCE_ORDER, ...reportedProvinces])]
    .filter((province) => reportedProvinces.has(province))
    .map((province) => {
      const candidates = currentReadings.filter((reading) => reading.province === province);
      const urbanReadings = candidates.filter(
        ({ isUrban, stationName }) => isUrban ?? urbanNames.has(stationName),
      );
      return computeAverage(province, urbanReadings.length > 0 ? urbanReadings : candidates);
    });
}
