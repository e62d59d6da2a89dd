import type { BackgroundTaskService } from './backgroundTaskService';
import type { BadgeService } from './badgeService';
import type { FrameCacheService } from './frameCacheService';
import type { LocationService } from './locationService';
import type { NetworkService } from './networkService';
import type { ShareService } from './shareService';

export const DATA_GO_KR_URL = 'https://apis.data.go.kr';

/** Everything outside the app's own code. The entry point passes it to `registerApp`. */
export interface Services {
  apiBaseUrl: string;
  /** The data.go.kr key in either spelling, or null when the build has none. */
  serviceKey: string | null;
  backgroundTask: BackgroundTaskService;
  badge: BadgeService;
  frameCache: FrameCacheService;
  location: LocationService;
  network: NetworkService;
  share: ShareService;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}
