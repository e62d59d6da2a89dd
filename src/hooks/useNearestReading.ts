import { useMemo } from 'react';

import { findNearestReading, type NearbyReading } from '@/domain/air/stations';
import type { Position } from '@/domain/area';

import { hasFailedWithoutData, isFirstLoad } from './resource';
import { useAirReadings } from './useAirReadings';
import { useAirStations } from './useAirStations';

interface NearestReadingState {
  nearest: NearbyReading | null;
  /** `failed` means that the readings or the stations failed and have no cache. */
  status: 'loading' | 'failed' | 'loaded';
}

/** Returns the reading of the nearest working station. */
export function useNearestReading({ lat, lon }: Position): NearestReadingState {
  const readings = useAirReadings();
  const stations = useAirStations();
  const nearest = useMemo(
    () => findNearestReading(readings.data ?? [], stations.data ?? [], { lat, lon }),
    [readings.data, stations.data, lat, lon],
  );
  const resources = [readings, stations];
  if (resources.some(hasFailedWithoutData)) return { nearest, status: 'failed' };
  return { nearest, status: resources.some(isFirstLoad) ? 'loading' : 'loaded' };
}
