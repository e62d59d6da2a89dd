import type { Services } from '@/services/services';

import { createFakeBackgroundTaskService } from './fakeBackgroundTaskService';
import { createFakeBadgeService, type FakeBadgeState } from './fakeBadgeService';
import { createFakeFrameCacheService } from './fakeFrameCacheService';
import { createFakeLocationService, type FakeLocationState } from './fakeLocationService';
import { createFakeNetworkService } from './fakeNetworkService';
import { createFakeShareService } from './fakeShareService';

export interface FakeDeviceOptions {
  location?: Partial<FakeLocationState>;
  badge?: Partial<FakeBadgeState>;
  isOnline?: boolean;
}

/** Creates services that reach only the stand-in server at `apiBaseUrl` and record what the app does. */
export function createFakeServices(apiBaseUrl: string, options: FakeDeviceOptions = {}) {
  return {
    apiBaseUrl,
    serviceKey: 'stand-in-key' as string | null,
    backgroundTask: createFakeBackgroundTaskService(),
    badge: createFakeBadgeService(options.badge),
    frameCache: createFakeFrameCacheService(apiBaseUrl),
    location: createFakeLocationService(options.location),
    network: createFakeNetworkService(options.isOnline),
    share: createFakeShareService(),
    openSystemSettings: async () => {},
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
