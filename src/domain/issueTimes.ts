import { addMilliseconds, DAY_MS, floorToKstInterval, HOUR_MS, type Instant, MINUTE_MS } from './time';

/** Issues repeat every `intervalMs` from `offsetMs` after 00:00 KST, and can be requested `delayMs` later. */
interface IssueSchedule {
  intervalMs: number;
  offsetMs: number;
  delayMs: number;
}

/** KMA's guide says 10 minutes. This value leaves a margin for a late publication. */
const OBSERVATION_DELAY_MS = 40 * MINUTE_MS;
const FORECAST_DELAY_MS = 10 * MINUTE_MS;

const OBSERVATION: IssueSchedule = { intervalMs: HOUR_MS, offsetMs: 0, delayMs: OBSERVATION_DELAY_MS };
const ULTRA_SHORT: IssueSchedule = { intervalMs: HOUR_MS, offsetMs: 30 * MINUTE_MS, delayMs: 15 * MINUTE_MS };
const SHORT: IssueSchedule = { intervalMs: 3 * HOUR_MS, offsetMs: 2 * HOUR_MS, delayMs: FORECAST_DELAY_MS };
const MID_EVENING: IssueSchedule = { intervalMs: DAY_MS, offsetMs: 18 * HOUR_MS, delayMs: FORECAST_DELAY_MS };
/** Reported discontinued on 2026-11-27, so it is only a fallback. */
const MID_MORNING: IssueSchedule = { intervalMs: DAY_MS, offsetMs: 6 * HOUR_MS, delayMs: FORECAST_DELAY_MS };

function floorToIssueTime({ intervalMs, offsetMs }: IssueSchedule, instant: Instant): Date {
  return addMilliseconds(floorToKstInterval(addMilliseconds(instant, -offsetMs), intervalMs), offsetMs);
}

function getLatestIssueTime(schedule: IssueSchedule, now: Instant): Date {
  return floorToIssueTime(schedule, addMilliseconds(now, -schedule.delayMs));
}

function listLatestTwoIssueTimes(schedule: IssueSchedule, now: Instant): Date[] {
  const latest = getLatestIssueTime(schedule, now);
  return [latest, addMilliseconds(latest, -schedule.intervalMs)];
}

/** Returns the time from which the issue after `issuedAt` can be requested. */
function getExpiry(schedule: IssueSchedule, issuedAt: Instant): Date {
  return addMilliseconds(floorToIssueTime(schedule, issuedAt), schedule.intervalMs + schedule.delayMs);
}

/** Returns the HH:30 issue time for the `baseTime` of an ultra-short response, which echoes HH30 as HH00. */
export function normalizeUltraShortIssueTime(baseTime: Instant): Date {
  return addMilliseconds(floorToKstInterval(baseTime, HOUR_MS), ULTRA_SHORT.offsetMs);
}

/** Returns the last short-range issue time that has a slot for `hour`. An issue's first slot is an hour after it. */
export function getShortIssueTimeBefore(hour: Instant): Date {
  return floorToIssueTime(SHORT, addMilliseconds(hour, -HOUR_MS));
}

export function getObservationExpiry(observedAt: Instant): Date {
  return getExpiry(OBSERVATION, observedAt);
}

export function getUltraShortExpiry(issuedAt: Instant): Date {
  return getExpiry(ULTRA_SHORT, normalizeUltraShortIssueTime(issuedAt));
}

export function getShortExpiry(issuedAt: Instant): Date {
  return getExpiry(SHORT, issuedAt);
}

export function getMidExpiry(issuedAt: Instant): Date {
  return getExpiry(MID_EVENING, issuedAt);
}

// Each list below is in request order: a later element is the fallback when an earlier one is not published.

export function listObservationTimes(now: Instant): Date[] {
  return listLatestTwoIssueTimes(OBSERVATION, now);
}

export function listUltraShortIssueTimes(now: Instant): Date[] {
  return listLatestTwoIssueTimes(ULTRA_SHORT, now);
}

export function listShortIssueTimes(now: Instant): Date[] {
  return listLatestTwoIssueTimes(SHORT, now);
}

/** Lists the issues that have both of today's extremes: today's 02:00 once available, and yesterday's 23:00. */
export function listTodayExtremesIssueTimes(now: Instant): Date[] {
  const firstIssueTime = addMilliseconds(floorToKstInterval(now, DAY_MS), SHORT.offsetMs);
  const previousIssueTime = addMilliseconds(firstIssueTime, -SHORT.intervalMs);
  const latest = getLatestIssueTime(SHORT, now);
  return [firstIssueTime, previousIssueTime].filter((issueTime) => issueTime <= latest);
}

/** Lists today's 18:00, yesterday's 18:00 and today's 06:00, without those that are not available yet. */
export function listMidIssueTimes(now: Instant): Date[] {
  const midnight = floorToKstInterval(now, DAY_MS);
  const yesterdayMidnight = addMilliseconds(midnight, -DAY_MS);
  const eveningTimes = listLatestTwoIssueTimes(MID_EVENING, now).filter((time) => time > yesterdayMidnight);
  const morningTime = getLatestIssueTime(MID_MORNING, now);
  return morningTime > midnight ? [...eveningTimes, morningTime] : eveningTimes;
}
