import * as v from 'valibot';
import { create } from 'zustand';

import { badgeReadingSchema } from '@/domain/badge';
import type { PermissionStatus } from '@/services/permission';

import { createPersistedStore } from './persistedStore';

const badgeStateSchema = v.object({
  reading: v.fallback(v.nullable(badgeReadingSchema), null),
  /** The result of the last `setBadge` call. */
  isLauncherSupported: v.fallback(v.boolean(), true),
});

/** Separate from the settings, so that the background task never writes the user's data. */
export const useBadgeState = createPersistedStore({ key: 'badge.state', schema: badgeStateSchema });

export const useBadgePermission = create<{ permission: PermissionStatus }>(() => ({
  permission: 'undetermined',
}));
