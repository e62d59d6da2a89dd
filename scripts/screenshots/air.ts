import { airMessages } from '@/i18n/messages/air';

import type { Shot, ShotContext } from './shot';
import { U_DONG } from '../../test/utils/userData';

const LOCATED = { location: 'granted' } as const;
const NEXT_MORNING = '2026-10-14T07:30';
const STATION_PATH = '/station?name=마포구';
const PROVINCE_PATH = '/province?name=경기';

async function showMap({ page, language }: ShotContext): Promise<void> {
  await page.getByRole('tab', { name: airMessages[language].views.map }).click();
}

async function selectStation(context: ShotContext): Promise<void> {
  await showMap(context);
  await context.page.getByRole('slider').tap();
}

async function scrollToEnd({ page }: ShotContext): Promise<void> {
  await page.getByText('출처').last().scrollIntoViewIfNeeded();
}

function relaunchOffline({ relaunch }: ShotContext): Promise<void> {
  return relaunch({ params: { ...LOCATED, scenario: 'offline', clock: NEXT_MORNING } });
}

export const airShots: Shot[] = [
  { name: 'list', path: '/air', params: LOCATED },
  { name: 'list-end', path: '/air', params: LOCATED, prepare: scrollToEnd },
  { name: 'list-high-dust', path: '/air', params: { ...LOCATED, scenario: 'highDust' } },
  { name: 'list-saved-area', path: '/air', params: { location: 'denied' }, areaCodes: [U_DONG] },
  { name: 'list-denied', path: '/air', params: { location: 'denied' } },
  { name: 'list-loading', path: '/air', params: { ...LOCATED, scenario: 'slow' }, isLoading: true },
  { name: 'list-partly-failed', path: '/air', params: { ...LOCATED, scenario: 'serviceDown' } },
  { name: 'list-failed', path: '/air', params: { ...LOCATED, scenario: 'quota' } },
  { name: 'list-stale', path: '/air', params: LOCATED, prepare: relaunchOffline },
  { name: 'province', path: PROVINCE_PATH, params: { scenario: 'highDust' } },
  { name: 'province-missing-values', path: '/province?name=전남광주', params: { scenario: 'missingValues' } },
  { name: 'province-loading', path: PROVINCE_PATH, params: { scenario: 'slow' }, isLoading: true },
  { name: 'station', path: STATION_PATH },
  { name: 'station-end', path: STATION_PATH, params: { scenario: 'highDust' }, prepare: scrollToEnd },
  { name: 'station-high-dust', path: STATION_PATH, params: { scenario: 'highDust' } },
  { name: 'station-missing-values', path: STATION_PATH, params: { scenario: 'missingValues' } },
  { name: 'station-loading', path: STATION_PATH, params: { scenario: 'slow' }, isLoading: true },
  { name: 'station-stale', path: STATION_PATH, prepare: relaunchOffline },
  { name: 'station-unknown', path: '/station' },
  { name: 'map', path: '/air', params: LOCATED, prepare: showMap },
  {
    name: 'map-selected',
    path: '/air',
    params: { ...LOCATED, scenario: 'highDust' },
    prepare: selectStation,
  },
  { name: 'map-failed', path: '/air', params: { scenario: 'serviceDown' }, prepare: showMap },
];
