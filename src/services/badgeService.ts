import * as Notifications from 'expo-notifications';

import type { PermissionStatus } from './permission';

export interface BadgeService {
  /** Resolves to false when the launcher cannot show a badge. */
  setBadge(count: number): Promise<boolean>;
  clearBadge(): Promise<void>;
  /** `undetermined` means that `requestPermission` can still show a prompt. */
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

/** iOS reports `granted` while notifications are allowed, even when the user has turned badges off. */
function isBadgeAllowed({ status, ios }: Notifications.NotificationPermissionsStatus): boolean {
  return status === 'granted' && ios?.allowsBadge !== false;
}

export const deviceBadgeService: BadgeService = {
  setBadge: (count) => Notifications.setBadgeCountAsync(count),
  async clearBadge() {
    await Notifications.setBadgeCountAsync(0);
  },
  async getPermissionStatus() {
    const response = await Notifications.getPermissionsAsync();
    if (isBadgeAllowed(response)) return 'granted';
    // Android 13 and later report `denied` before the first prompt, so `canAskAgain` decides.
    return response.status !== 'granted' && response.canAskAgain ? 'undetermined' : 'denied';
  },
  async requestPermission() {
    const response = await Notifications.requestPermissionsAsync({ ios: { allowBadge: true } });
    return isBadgeAllowed(response) ? 'granted' : 'denied';
  },
};
