import type { Page } from 'playwright-core';

import type { Shot } from './shot';
import { AEWOL_EUP, BUNGMUNNO_1_GA, SEOGYO_DONG, U_DONG } from '../../test/utils/userData';

const areaCodes = [SEOGYO_DONG, U_DONG, AEWOL_EUP];
/** 전남광주통합특별시 여수시 서교동. */
const LONG_PROVINCE_AREA = '1213011300';

async function scrollPage(page: Page, offset: number): Promise<void> {
  await page
    .getByTestId(/^page-/)
    .first()
    .evaluate((element, top) => (element.scrollTop = top), offset);
}

export const weatherShots: Shot[] = [
  { name: 'empty' },
  { name: 'empty-denied', params: { location: 'denied' } },
  { name: 'loading', areaCodes, params: { scenario: 'slow' }, isLoading: true },
  { name: 'rain', areaCodes, params: { scenario: 'rain', location: 'granted' } },
  { name: 'days', areaCodes, params: { scenario: 'rain' }, prepare: ({ page }) => scrollPage(page, 640) },
  {
    name: 'moon',
    areaCodes,
    params: { clock: '2026-10-23T21:00' },
    prepare: ({ page }) => scrollPage(page, 9999),
  },
  {
    name: 'cold',
    areaCodes: [BUNGMUNNO_1_GA],
    settings: { tempFont: 'mono' },
    params: { scenario: 'coldWave', clock: '2027-01-13T06:52' },
  },
  { name: 'snow', areaCodes: [LONG_PROVINCE_AREA], params: { scenario: 'snow', clock: '2027-01-13T20:52' } },
  { name: 'missing-values', areaCodes, params: { scenario: 'missingValues' } },
  {
    name: 'partly-failed',
    areaCodes,
    params: { scenario: 'serviceDown' },
    prepare: ({ page }) => scrollPage(page, 400),
  },
  { name: 'failed', areaCodes, params: { scenario: 'quota' } },
  {
    name: 'offline-stale',
    areaCodes,
    prepare: ({ relaunch }) => relaunch({ params: { scenario: 'offline', clock: '2026-10-13T22:10' } }),
  },
  {
    name: 'not-found',
    path: '/unknown',
  },
  { name: 'location-pending', params: { location: 'granted', position: 'pending' } },
  { name: 'location-outside', params: { location: 'granted', position: '35.68,139.77' } },
  { name: 'location-off', params: { location: 'granted', position: 'off' } },
  {
    name: 'location-last-known',
    params: { location: 'granted' },
    prepare: ({ relaunch }) => relaunch({ params: { location: 'granted', position: 'none' } }),
  },
  {
    name: 'day',
    areaCodes,
    path: `/day?areaKey=${SEOGYO_DONG}&date=2026-10-13`,
    params: { scenario: 'rain' },
  },
];
