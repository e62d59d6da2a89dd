import type { ApiClient } from '@/api/client';
import { parseEnvelope } from '@/api/envelope';
import { ProviderError } from '@/api/providerError';
import type { Row } from '@/api/rowFields';
import type { GridCell } from '@/domain/area';
import {
  getShortIssueTimeBefore,
  listShortIssueTimes,
  listTodayExtremesIssueTimes,
} from '@/domain/issueTimes';
import {
  addMilliseconds,
  DAY_MS,
  floorToKstInterval,
  getKstDate,
  getKstHour,
  HOUR_MS,
  type Instant,
} from '@/domain/time';
import type { DailyExtremes, ForecastSlot, HourlyTemperature, ShortForecast } from '@/domain/weather';

import { readSharedSlotFields } from './forecastSlot';
import { assertHasField, groupRowsBySlot, readBaseTime, type SlotValues } from './gridRows';
import { readPrecipitationAmount, readPrecipitationCode } from './precipitationValues';
import { fetchAllGridRows, fetchFirstPublishedIssue, fetchGridPage } from './request';
import { readTemperature, readWindSpeed, readWindSpeedFromComponents } from './values';

const OPERATION = 'getVilageFcst';

// A slot has 12 rows, with one more for TMN at 06:00 and for TMX at 15:00.
const ISSUE_PAGE_SIZE = 1500; // An issue has up to 1,052 rows.
const EXTREMES_PAGE_SIZE = 200; // The first TMX of a 23:00 issue is row 194.
const FIRST_SLOTS_PAGE_SIZE = 40; // The three slots up to the next issue.

/** From this hour on, an issue reaches one day further. */
const FIRST_EVENING_ISSUE_HOUR = 17;

/** Returns the last hourly slot time. Later slots are 3-hourly, with codes in PCP, SNO and WSD. */
function getLastHourlyTime(issuedAt: Date): Date {
  const dayCount = getKstHour(issuedAt) >= FIRST_EVENING_ISSUE_HOUR ? 4 : 3;
  return addMilliseconds(floorToKstInterval(issuedAt, DAY_MS), dayCount * DAY_MS);
}

function readSlot(slot: SlotValues, isCoded: boolean): ForecastSlot {
  const { values } = slot;
  const readPrecipitation = isCoded ? readPrecipitationCode : readPrecipitationAmount;
  return {
    ...readSharedSlotFields(slot),
    tempC: readTemperature(values.get('TMP')),
    precipitation: readPrecipitation(values.get('PCP')),
    snow: readPrecipitation(values.get('SNO')),
    windMs: isCoded
      ? readWindSpeedFromComponents(values.get('UUU'), values.get('VVV'))
      : readWindSpeed(values.get('WSD')),
  };
}

function readExtremes(slots: SlotValues[]): DailyExtremes[] {
  const extremesByDate = new Map<string, DailyExtremes>();
  for (const { at, values } of slots) {
    if (!values.has('TMN') && !values.has('TMX')) continue;
    const date = getKstDate(at);
    const earlier = extremesByDate.get(date);
    extremesByDate.set(date, {
      date,
      minC: earlier?.minC ?? readTemperature(values.get('TMN')),
      maxC: earlier?.maxC ?? readTemperature(values.get('TMX')),
    });
  }
  return [...extremesByDate.values()];
}

function readShortForecast(rows: Row[]): ShortForecast {
  const issuedAt = readBaseTime(rows);
  assertHasField(rows, 'fcstValue');
  const lastHourlyTime = getLastHourlyTime(issuedAt);
  const slots = groupRowsBySlot(rows);
  return {
    issuedAt: issuedAt.toISOString(),
    slots: slots.map((slot) => readSlot(slot, slot.at > lastHourlyTime)),
    extremes: readExtremes(slots),
  };
}

/** Parses the rows that `body` has, whether or not they are the whole issue. */
export function parseShortForecast(body: string): ShortForecast {
  return readShortForecast(parseEnvelope(body).rows);
}

/** Fetches the latest complete issue for `cell`, or the one before when that is not published. */
export function fetchShortForecast(client: ApiClient, cell: GridCell, now: Instant): Promise<ShortForecast> {
  return fetchFirstPublishedIssue(listShortIssueTimes(now), async (issueTime) =>
    readShortForecast(
      await fetchAllGridRows(client, { operation: OPERATION, cell, issueTime, pageSize: ISSUE_PAGE_SIZE }),
    ),
  );
}

async function fetchFirstSlots(
  client: ApiClient,
  cell: GridCell,
  issueTime: Date,
  pageSize: number,
): Promise<ShortForecast> {
  const { rows } = await fetchGridPage(client, { operation: OPERATION, cell, issueTime, pageSize });
  return readShortForecast(rows);
}

/** Fetches today's minimum and maximum, which the issues from 05:00 on no longer have both of. */
export function fetchTodayExtremes(client: ApiClient, cell: GridCell, now: Instant): Promise<DailyExtremes> {
  const today = getKstDate(now);
  return fetchFirstPublishedIssue(listTodayExtremesIssueTimes(now), async (issueTime) => {
    const { extremes } = await fetchFirstSlots(client, cell, issueTime, EXTREMES_PAGE_SIZE);
    const todayExtremes = extremes.find(({ date }) => date === today);
    if (!todayExtremes) throw new ProviderError('noData', `The issue has no TMN or TMX for ${today}.`);
    return todayExtremes;
  });
}

/**
 * Fetches the temperatures that were forecast for the few hours around 24 hours before `observedAt`, which the
 * observation service no longer serves. Throws `noData` when that hour has no temperature.
 */
export async function fetchYesterdayTemperatures(
  client: ApiClient,
  cell: GridCell,
  observedAt: Instant,
): Promise<HourlyTemperature[]> {
  const hour = floorToKstInterval(addMilliseconds(observedAt, -DAY_MS), HOUR_MS).toISOString();
  const { slots } = await fetchFirstSlots(client, cell, getShortIssueTimeBefore(hour), FIRST_SLOTS_PAGE_SIZE);
  const temperatures = slots.flatMap(({ at, tempC }) => (tempC === null ? [] : [{ at, tempC }]));
  if (!temperatures.some(({ at }) => at === hour)) {
    throw new ProviderError('noData', `The issue has no temperature for ${hour}.`);
  }
  return temperatures;
}
