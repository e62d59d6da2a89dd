import * as Location from 'expo-location';

import type { Position } from '@/domain/area';
import { MINUTE_MS } from '@/domain/time';

import type { PermissionStatus } from './permission';

export interface LocationService {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  hasServicesEnabled(): Promise<boolean>;
  /** May reject or never settle, so the caller applies a timeout. The position may be approximate. */
  getPosition(): Promise<Position>;
}

const MAX_POSITION_AGE_MS = 2 * MINUTE_MS;

export const deviceLocationService: LocationService = {
  getPermissionStatus: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  hasServicesEnabled: Location.hasServicesEnabledAsync,
  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      // Android's accuracy dialog would reappear on every return to the foreground.
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
