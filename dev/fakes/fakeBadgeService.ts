import type { BadgeService } from '@/services/badgeService';
import type { PermissionStatus } from '@/services/permission';

export interface FakeBadgeState {
  permission: PermissionStatus;
  /** The user's answer to the permission prompt. */
  promptResult: PermissionStatus;
  isLauncherSupported: boolean;
}

export interface FakeBadgeService extends BadgeService, FakeBadgeState {
  /** The count of every call, oldest first. Null stands for `clearBadge`. */
  counts: (number | null)[];
}

export function createFakeBadgeService(initialState: Partial<FakeBadgeState> = {}): FakeBadgeService {
  const fakeBadgeService: FakeBadgeService = {
    permission: initialState.permission ?? 'undetermined',
    promptResult: initialState.promptResult ?? 'granted',
    isLauncherSupported: initialState.isLauncherSupported ?? true,
    counts: [],
    async setBadge(count) {
      fakeBadgeService.counts.push(count);
      return fakeBadgeService.isLauncherSupported;
    },
    async clearBadge() {
      fakeBadgeService.counts.push(null);
    },
    getPermissionStatus: async () => fakeBadgeService.permission,
    requestPermission: async () => (fakeBadgeService.permission = fakeBadgeService.promptResult),
  };
  return fakeBadgeService;
}
