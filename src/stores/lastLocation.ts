import * as v from 'valibot';

import { type Area, type AreaKey, CURRENT_LOCATION } from '@/domain/area';
import { getAreaByCode } from '@/domain/catalogue';

import { createPersistedStore } from './persistedStore';

const lastLocationSchema = v.object({
  areaCode: v.string(),
  gridX: v.number(),
  gridY: v.number(),
  lat: v.number(),
  lon: v.number(),
});

export type LastLocation = v.InferOutput<typeof lastLocationSchema>;

/** The last position resolved in the foreground. The first page and the background task both read it. */
export const useLastLocation = createPersistedStore<{ lastLocation: LastLocation | null }>({
  key: 'user.lastLocation',
  schema: v.object({ lastLocation: v.nullish(lastLocationSchema, null) }),
});

/** Returns the area of `areaKey`. The current location's area has the device's own position and grid cell. */
export function resolveArea(areaKey: AreaKey, lastLocation: LastLocation | null): Area | null {
  if (areaKey !== CURRENT_LOCATION) return getAreaByCode(areaKey);
  if (!lastLocation) return null;
  const { areaCode, ...coordinates } = lastLocation;
  const area = getAreaByCode(areaCode);
  return area && { ...area, ...coordinates };
}
