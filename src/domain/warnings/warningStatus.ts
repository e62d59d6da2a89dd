import * as v from 'valibot';

import { getEpochMs, type Instant, MINUTE_MS } from '../time';
import { instantSchema } from '../timeSchemas';

/** From the least to the most severe. */
export const WARNING_LEVELS = ['advisory', 'warning', 'emergency'] as const;

export type WarningLevel = (typeof WARNING_LEVELS)[number];

/** Warnings have no schedule, so a check ages from the time of its request. */
export const WARNING_REFRESH_INTERVAL_MS = 15 * MINUTE_MS;
const STALE_AFTER_MS = 60 * MINUTE_MS;

const textSchema = v.pipe(v.string(), v.nonEmpty());
const optionalInstantSchema = v.nullable(instantSchema);

/** `부산`, `경기도(수원, 성남)` or `경기도(수원, 성남 제외)`. */
const zoneGroupSchema = v.object({
  regionName: textSchema,
  /** Empty for the whole region. */
  zoneNames: v.array(textSchema),
  /** The group is the whole region except `zoneNames`. */
  isExclusion: v.boolean(),
});

const zoneGroupsSchema = v.pipe(v.array(zoneGroupSchema), v.nonEmpty());

const warningSchema = v.object({
  /** KMA's name, such as `폭염주의보`. */
  name: textSchema,
  /** `name` without its level, such as `폭염`. */
  hazard: v.string(),
  /** Null when `name` ends in no known level. */
  level: v.nullable(v.picklist(WARNING_LEVELS)),
  zoneGroups: zoneGroupsSchema,
});

/** KMA's notice (예비특보) that it expects to issue a warning. */
const preliminaryWarningSchema = v.object({
  hazard: textSchema,
  /** KMA's text, such as `09월 26일 새벽(00시~06시)`. */
  period: textSchema,
  zoneGroups: zoneGroupsSchema,
});

export const warningStatusSchema = v.object({
  /** The time of the latest nationwide bulletin. A warning can be much older. */
  issuedAt: optionalInstantSchema,
  /** When the changes in that bulletin take effect. */
  effectiveAt: optionalInstantSchema,
  warnings: v.array(warningSchema),
  /** Null when the text is missing or unreadable. */
  preliminaryWarnings: v.nullable(v.array(preliminaryWarningSchema)),
});

export type ZoneGroup = v.InferOutput<typeof zoneGroupSchema>;
export type Warning = v.InferOutput<typeof warningSchema>;
export type PreliminaryWarning = v.InferOutput<typeof preliminaryWarningSchema>;
export type WarningStatus = v.InferOutput<typeof warningStatusSchema>;

/** A check is stale 60 minutes after `checkedAt`, and when the clock is set far before it. */
export function isWarningCheckStale(checkedAt: Instant, now: Instant): boolean {
  return Math.abs(getEpochMs(now) - getEpochMs(checkedAt)) > STALE_AFTER_MS;
}
