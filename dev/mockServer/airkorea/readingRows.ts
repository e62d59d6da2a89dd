import { getGrade, isParticulate, type Pollutant, POLLUTANTS } from '@/domain/air/grades';
import {
  addMilliseconds,
  DAY_MS,
  floorToKstInterval,
  formatKst,
  getKstHour,
  HOUR_MS,
  MINUTE_MS,
} from '@/domain/time';
import { formatConcentration } from '@/i18n/airFormats';

import { type AirContext, simulateConcentrations } from './airModel';
import { BACKGROUND_NETWORK, getNoise, type SyntheticStation } from './stations';

type WireRow = Record<string, string | null>;

const FLAGS = ['통신장애', '점검및교정', '장비점검', '자료이상'];
const HISTORY_ROW_COUNT = 23;

/** The first version that has each field. Other fields are in every version. */
const FIELD_VERSIONS: Record<string, number> = {
  pm25Value: 1,
  pm25Grade: 1,
  pm25Flag: 1,
  pm10Value24: 1.1,
  pm25Value24: 1.1,
  mangName: 1.2,
  pm10Grade1h: 1.3,
  pm25Grade1h: 1.3,
};

// Faults that last: a null `dataTime`, a broken link, and a last report that is months old.
const isSilent = ({ index }: SyntheticStation) => index % 110 === 59;
const isDisconnected = ({ index }: SyntheticStation) => index % 220 === 101;
const isOutdated = ({ index }: SyntheticStation) => index === 200;

function getFlag(
  station: SyntheticStation,
  pollutant: Pollutant,
  hour: Date,
  { scenario }: AirContext,
): string | null {
  if (isDisconnected(station)) return '통신장애';
  const faultRate = scenario === 'missingValues' ? 0.4 : 0.012;
  const faultPeriod = Math.floor(hour.getTime() / (3 * HOUR_MS));
  const noise = getNoise(station.index, POLLUTANTS.indexOf(pollutant), faultPeriod, 1);
  return noise < faultRate ? FLAGS[Math.floor((noise / faultRate) * FLAGS.length)]! : null;
}

/** Hours run from 01 to 24, so midnight belongs to the day before. */
function formatDataTime(hour: Date): string {
  if (getKstHour(hour) !== 0) return formatKst(hour, 'YYYY-MM-DD HH:00');
  return formatKst(addMilliseconds(hour, -HOUR_MS), 'YYYY-MM-DD [24:00]');
}

/** Each station reports an hour between 4 and 14 minutes after it, so responses in that time mix hours. */
function getLatestHour(station: SyntheticStation, now: Date): Date {
  const delayMs = isOutdated(station)
    ? 70 * DAY_MS
    : (4 + 10 * Math.sqrt(getNoise(station.index))) * MINUTE_MS;
  return floorToKstInterval(addMilliseconds(now, -delayMs), HOUR_MS);
}

function createHourRow(station: SyntheticStation, hour: Date, context: AirContext): WireRow {
  const hourlyValues = simulateConcentrations(station, hour, context);
  // The values of 12 hours earlier stand for the 24-hour averages, whose grades often differ from the hourly ones.
  const dailyValues = simulateConcentrations(station, addMilliseconds(hour, -12 * HOUR_MS), context);
  const row: WireRow = { dataTime: formatDataTime(hour), khaiValue: '-', khaiGrade: null };
  for (const pollutant of POLLUTANTS) {
    const prefix = pollutant.replace('Ppm', '');
    const isMeasured = isParticulate(pollutant) || station.network !== BACKGROUND_NETWORK;
    const flag = isMeasured ? getFlag(station, pollutant, hour, context) : null;
    const value = isMeasured && flag === null ? hourlyValues[pollutant] : null;
    const grade = getGrade(pollutant, value)?.toString() ?? null;
    row[`${prefix}Value`] = value === null ? '-' : formatConcentration(pollutant, value);
    row[`${prefix}Flag`] = flag;
    row[`${prefix}Grade`] = grade;
    if (isParticulate(pollutant)) {
      row[`${prefix}Value24`] = String(dailyValues[pollutant]);
      row[`${prefix}Grade`] = String(getGrade(pollutant, dailyValues[pollutant]));
      row[`${prefix}Grade1h`] = grade;
    }
  }
  return isSilent(station) ? Object.fromEntries(Object.keys(row).map((field) => [field, null])) : row;
}

function selectVersionFields(row: WireRow, version: string | undefined): WireRow {
  return Object.fromEntries(
    Object.entries(row).filter(([field]) => (FIELD_VERSIONS[field] ?? 0) <= Number(version ?? 0)),
  );
}

export function createReadingRow(
  station: SyntheticStation,
  version: string | undefined,
  context: AirContext,
): WireRow {
  const row = createHourRow(station, getLatestHour(station, context.now), context);
  const { name, province, network } = station;
  return selectVersionFields({ stationName: name, sidoName: province, mangName: network, ...row }, version);
}

/** Returns the rows of `dataTerm=DAILY`, newest first. */
export function createHistoryRows(
  station: SyntheticStation,
  version: string | undefined,
  context: AirContext,
): WireRow[] {
  if (isSilent(station) || isOutdated(station)) return [];
  const latestHour = getLatestHour(station, context.now);
  return Array.from({ length: HISTORY_ROW_COUNT }, (_, age) => {
    const row = createHourRow(station, addMilliseconds(latestHour, -age * HOUR_MS), context);
    return selectVersionFields({ mangName: station.network, ...row }, version);
  });
}
