import Constants from 'expo-constants';
import { openSettings } from 'expo-linking';

import { deviceBackgroundTaskService } from './backgroundTaskService';
import { deviceBadgeService } from './badgeService';
import { createDeviceFrameCacheService } from './frameCacheService';
import { deviceLocationService } from './locationService';
import { deviceNetworkService } from './networkService';
import { DATA_GO_KR_URL, type Services } from './services';
import { deviceShareService } from './shareService';

export function createDeviceServices(): Services {
  return {
    apiBaseUrl: DATA_GO_KR_URL,
    serviceKey: Constants.expoConfig?.extra?.serviceKey ?? null,
    backgroundTask: deviceBackgroundTaskService,
    badge: deviceBadgeService,
    frameCache: createDeviceFrameCacheService(),
    location: deviceLocationService,
    network: deviceNetworkService,
    share: deviceShareService,
    openSystemSettings: openSettings,
  };
}
