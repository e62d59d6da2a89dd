import type { Page } from 'playwright-core';

import { openApp } from '../utils/browser';

function openRecordedAirTab(): Promise<Page> {
  return openApp({
    path: '/air',
    language: 'en',
    timeZone: 'America/Los_Angeles',
    params: { scenario: 'replay', clock: '2026-10-02T22:15', location: 'granted' },
  });
}

test('the recorded readings give the nearest station with its hour in KST', async () => {
  const page = await openRecordedAirTab();

  expect(await page.getByRole('button', { name: /^Mapo-gu/ }).getAttribute('aria-label')).toBe(
    'Mapo-gu, 1.3 km, Moderate, PM10 36 Moderate, PM2.5 17 Moderate, Measured 21:00',
  );
});

test('the map has a marker for every recorded station', async () => {
  const page = await openRecordedAirTab();
  await page.getByRole('tab', { name: 'Map' }).click();

  expect(await page.getByRole('slider', { name: /Good/ }).getAttribute('aria-label')).toBe(
    'Map of stations, Unhealthy 3, Moderate 420, Good 240, No data 9, Measured 21:00',
  );
});
