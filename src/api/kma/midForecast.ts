import type { ApiClient } from '@/api/client';
import { getFirstRow, parseEnvelope } from '@/api/envelope';
import { ProviderError } from '@/api/providerError';
import { readText, type Row } from '@/api/rowFields';
import { listMidIssueTimes } from '@/domain/issueTimes';
import { addDays, formatKst, getKstDate, type Instant } from '@/domain/time';
import {
  type MidLandForecast,
  type MidOutlook,
  type MidTemperatureForecast,
  PTY_CODE,
  SKY_CODE,
} from '@/domain/weather';

import { createKmaRequest, fetchFirstPublishedIssue } from './request';
import { readPercentage, readTemperature } from './values';

const SERVICE = '1360000/MidFcstInfoService';
const PAGE_SIZE = 10; // An issue has one row.

/** Days from the issue date. The first one in a response depends on the issue, and is currently 5. */
const DAY_NUMBERS = [3, 4, 5, 6, 7, 8, 9, 10];

/** A text is a sky, a precipitation type, or both: `맑음`, `소나기`, `흐리고 비`. */
const OUTLOOK_PATTERN = /^(맑음|구름많음|구름많고|흐림|흐리고)?(비\/눈|비|눈|소나기)?$/;

const SKY_CODE_BY_TEXT: Record<string, number> = {
  맑음: SKY_CODE.clear,
  구름많음: SKY_CODE.mostlyCloudy,
  구름많고: SKY_CODE.mostlyCloudy,
  흐림: SKY_CODE.overcast,
  흐리고: SKY_CODE.overcast,
};

const PTY_CODE_BY_TEXT: Record<string, number> = {
  '비/눈': PTY_CODE.rainAndSnow,
  비: PTY_CODE.rain,
  눈: PTY_CODE.snow,
  소나기: PTY_CODE.shower,
};

function parseOutlookText(text: string | null): Pick<MidOutlook, 'skyCode' | 'ptyCode'> {
  const match = text === null ? null : OUTLOOK_PATTERN.exec(text.replace(/\s/g, ''));
  if (!match) return { skyCode: null, ptyCode: null };
  const [, skyText = '', ptyText = ''] = match;
  return { skyCode: SKY_CODE_BY_TEXT[skyText] ?? null, ptyCode: PTY_CODE_BY_TEXT[ptyText] ?? PTY_CODE.none };
}

/** `fieldSuffix` is the day number, with `Am` or `Pm` for half a day. */
function readOutlook(row: Row, fieldSuffix: string): MidOutlook | null {
  const text = readText(row[`wf${fieldSuffix}`]);
  const popPct = readPercentage(row[`rnSt${fieldSuffix}`]);
  return text === null && popPct === null ? null : { ...parseOutlookText(text), popPct, text };
}

/** Reads each day for which `readDay` returns values, and dates it from `issuedAt`, which the body does not state. */
function parseDays<T extends object>(
  body: string,
  issuedAt: Instant,
  readDay: (row: Row, dayNumber: number) => T | null,
): { issuedAt: string; days: (T & { date: string })[] } {
  const row = getFirstRow(parseEnvelope(body).rows);
  const issueDate = getKstDate(issuedAt);
  const days = DAY_NUMBERS.flatMap((dayNumber) => {
    const day = readDay(row, dayNumber);
    return day ? [{ date: addDays(issueDate, dayNumber), ...day }] : [];
  });
  if (days.length === 0)
    throw new ProviderError('malformed', 'The row has no value for any day from 3 to 10.');
  return { issuedAt: new Date(issuedAt).toISOString(), days };
}

export function parseMidLandForecast(body: string, issuedAt: Instant): MidLandForecast {
  return parseDays(body, issuedAt, (row, dayNumber) => {
    const am = readOutlook(row, `${dayNumber}Am`);
    const pm = readOutlook(row, `${dayNumber}Pm`);
    if (am || pm) return { am, pm, isWholeDay: false };
    const wholeDay = readOutlook(row, `${dayNumber}`);
    return wholeDay && { am: wholeDay, pm: wholeDay, isWholeDay: true };
  });
}

export function parseMidTemperatureForecast(body: string, issuedAt: Instant): MidTemperatureForecast {
  return parseDays(body, issuedAt, (row, dayNumber) => {
    const minC = readTemperature(row[`taMin${dayNumber}`]);
    const maxC = readTemperature(row[`taMax${dayNumber}`]);
    return minC === null && maxC === null ? null : { minC, maxC };
  });
}

function fetchLatestIssue<T>(
  client: ApiClient,
  { operation, regionId, now }: { operation: string; regionId: string; now: Instant },
  parseBody: (body: string, issuedAt: Instant) => T,
): Promise<T> {
  return fetchFirstPublishedIssue(listMidIssueTimes(now), (issueTime) => {
    const params = { numOfRows: PAGE_SIZE, regId: regionId, tmFc: formatKst(issueTime, 'YYYYMMDDHHmm') };
    return client.request(createKmaRequest(SERVICE, operation, params), (body) => parseBody(body, issueTime));
  });
}

/** `regionId` is a land region, such as `11B00000`. */
export function fetchMidLandForecast(
  client: ApiClient,
  regionId: string,
  now: Instant,
): Promise<MidLandForecast> {
  return fetchLatestIssue(client, { operation: 'getMidLandFcst', regionId, now }, parseMidLandForecast);
}

/** `regionId` is a city or county, such as `11B10101`. */
export function fetchMidTemperatureForecast(
  client: ApiClient,
  regionId: string,
  now: Instant,
): Promise<MidTemperatureForecast> {
  return fetchLatestIssue(client, { operation: 'getMidTa', regionId, now }, parseMidTemperatureForecast);
}
