import type { Position } from '@/domain/area';
import type { LocationService } from '@/services/locationService';
import type { PermissionStatus } from '@/services/permission';

/** A test changes these fields to act as the user or the device would. */
export interface FakeLocationState {
  permission: PermissionStatus;
  /** The user's answer to the permission prompt. */
  promptResult: PermissionStatus;
  /** `off` turns location services off, `none` rejects the request, and `pending` never answers it. */
  position: Position | 'off' | 'none' | 'pending';
}

export const SEOGYO_DONG_POSITION: Position = { lat: 37.5535, lon: 126.9196 };

export function createFakeLocationService(
  initialState: Partial<FakeLocationState> = {},
): LocationService & FakeLocationState {
  const service: LocationService & FakeLocationState = {
    permission: initialState.permission ?? 'undetermined',
    promptResult: initialState.promptResult ?? 'granted',
    position: initialState.position ?? SEOGYO_DONG_POSITION,
    getPermissionStatus: async () => service.permission,
    requestPermission: async () => (service.permission = service.promptResult),
    hasServicesEnabled: async () => service.position !== 'off',
    async getPosition() {
      if (service.position === 'pending') return new Promise<never>(() => {});
      if (typeof service.position === 'string') throw new Error('No position is available');
      return service.position;
    },
  };
  return service;
}
