import { create } from 'zustand';

import type { Position } from '@/domain/area';
import { findAreaByPosition } from '@/domain/areaLookup';
import { SECOND_MS } from '@/domain/time';
import type { LocationService } from '@/services/locationService';
import type { PermissionStatus } from '@/services/permission';

import { type LastLocation, useLastLocation } from './lastLocation';

export type PositionStatus = 'locating' | 'located' | 'outside' | 'servicesOff' | 'unavailable';

interface CurrentLocationState {
  permission: PermissionStatus;
  positionStatus: PositionStatus;
}

const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

export const useCurrentLocation = create<CurrentLocationState>(() => ({
  permission: 'undetermined',
  positionStatus: 'locating',
}));

function setLastLocation(lastLocation: LastLocation | null): void {
  const isUnchanged =
    JSON.stringify(lastLocation) === JSON.stringify(useLastLocation.getState().lastLocation);
  if (!isUnchanged) useLastLocation.setState({ lastLocation });
}

/** Three decimals are about 100 m, which is enough to find the nearest station. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(3));
}

function getPositionWithTimeout(location: LocationService): Promise<Position> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    location
      .getPosition()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Resolves to the device's position, or to the reason why there is none. */
async function requestPosition(location: LocationService): Promise<Position | 'servicesOff' | 'unavailable'> {
  try {
    return (await location.hasServicesEnabled()) ? await getPositionWithTimeout(location) : 'servicesOff';
  } catch {
    return 'unavailable';
  }
}

function storePosition(position: Position): 'located' | 'outside' {
  const area = findAreaByPosition(position);
  setLastLocation(
    area && {
      areaCode: area.code,
      gridX: area.gridX,
      gridY: area.gridY,
      lat: roundCoordinate(position.lat),
      lon: roundCoordinate(position.lon),
    },
  );
  return area ? 'located' : 'outside';
}

/** Records `permission`, and forgets the stored position when the permission is gone. */
export function setLocationPermission(permission: PermissionStatus): void {
  useCurrentLocation.setState({ permission });
  if (permission !== 'granted') setLastLocation(null);
}

let latestRequestId = 0;

/** Reads the permission again and, if it is granted, requests a position. It never shows a prompt. */
export async function refreshLocation(location: LocationService): Promise<void> {
  const requestId = ++latestRequestId;
  const permission = await location.getPermissionStatus();
  setLocationPermission(permission);
  if (permission !== 'granted') return;
  useCurrentLocation.setState({ positionStatus: 'locating' });
  const result = await requestPosition(location);
  if (requestId !== latestRequestId) return;
  useCurrentLocation.setState({
    positionStatus: typeof result === 'string' ? result : storePosition(result),
  });
}
