import * as Notifications from 'expo-notifications';

import type { PermissionStatus } from './permission';

export interface BadgeService {
  /** Resolves to false when the launcher cannot show a badge. */
  setBadge(count: number): Promise<boolean>;
  clearBadge(): Promise<void>;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export const deviceBadgeService: BadgeService = {
  setBadge: (count) => Notifications.setBadgeCountAsync(count),
  async clearBadge() {
    await Notifications.setBadgeCountAsync(0);
  },
  getPermissionStatus: async () => (await Notifications.getPermissionsAsync()).status,
  requestPermission: async () =>
    (await Notifications.requestPermissionsAsync({ ios: { allowBadge: true } })).status,
};
