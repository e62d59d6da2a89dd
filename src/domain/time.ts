import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Korea has no daylight saving time, so KST is a fixed offset whatever the device's time zone. */
export const KST_OFFSET_MS = 9 * HOUR_MS;

/** A point in time: a Date, epoch milliseconds, or an ISO 8601 string with an offset. */
export type Instant = Date | number | string;

export function getEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}

export function addMilliseconds(instant: Instant, durationMs: number): Date {
  return new Date(getEpochMs(instant) + durationMs);
}

/** Formats the KST wall-clock time of `instant` with a dayjs `pattern`, such as `YYYYMMDD` or `HH:mm`. */
export function formatKst(instant: Instant, pattern: string): string {
  return dayjs.utc(getEpochMs(instant) + KST_OFFSET_MS).format(pattern);
}

/** Returns the KST calendar date of `instant` as `YYYY-MM-DD`. */
export function getKstDate(instant: Instant): string {
  return new Date(getEpochMs(instant) + KST_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns the KST hour of `instant`, from 0 to 23. */
export function getKstHour(instant: Instant): number {
  return new Date(getEpochMs(instant) + KST_OFFSET_MS).getUTCHours();
}

/** Returns 00:00 KST of a `YYYY-MM-DD` date. */
export function parseKstDate(date: string): Date {
  return new Date(`${date}T00:00:00+09:00`);
}

/** Returns the `YYYY-MM-DD` date that is `dayCount` days after `date`. */
export function addDays(date: string, dayCount: number): string {
  return getKstDate(addMilliseconds(parseKstDate(date), dayCount * DAY_MS));
}

/** Rounds `instant` down to a multiple of `intervalMs` counted from 00:00 KST. `intervalMs` must divide a day. */
export function floorToKstInterval(instant: Instant, intervalMs: number): Date {
  const kstMs = getEpochMs(instant) + KST_OFFSET_MS;
  return new Date(Math.floor(kstMs / intervalMs) * intervalMs - KST_OFFSET_MS);
}

/**
 * Parses `YYYYMMDDHHmm` at `offsetMs` from UTC. `2400` is 00:00 of the next day, as AirKorea writes it.
 * Returns null when `timestamp` is not a real date and time.
 */
export function parseCompactTimestamp(timestamp: string, offsetMs: number = KST_OFFSET_MS): Date | null {
  const match = /^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)$/.exec(timestamp);
  if (!match) return null;
  const [, year, month, day, hour, minute] = match;
  const midnight = new Date(`${year}-${month}-${day}T00:00:00Z`);
  const timeOfDayMs = Number(hour) * HOUR_MS + Number(minute) * MINUTE_MS;
  const isValid = midnight.getUTCDate() === Number(day) && Number(minute) < 60 && timeOfDayMs <= DAY_MS;
  return isValid ? addMilliseconds(midnight, timeOfDayMs - offsetMs) : null;
}
