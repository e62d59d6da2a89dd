import { router } from 'expo-router';

export function openStation(stationName: string): void {
  router.push({ pathname: '/station', params: { name: stationName } });
}

export function openProvince(province: string): void {
  router.push({ pathname: '/province', params: { name: province } });
}
