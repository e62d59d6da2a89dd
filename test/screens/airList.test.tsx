import { act, screen, within } from '@testing-library/react-native';

import { palettes } from '@/theme/tokens';

import {
  createReadingRow,
  createStationRow,
  FORECAST_OPERATION,
  READINGS_OPERATION,
  respondWithRows,
  STATIONS_OPERATION,
} from '../utils/airKorea';
import {
  closeApp,
  countRequests,
  mockServer,
  pressControl,
  renderApp,
  type RenderAppOptions,
  setClock,
  waitForRequests,
} from '../utils/renderApp';
import { SEOGYO_DONG, U_DONG } from '../utils/userData';

async function openAirTab(options: RenderAppOptions = {}): Promise<void> {
  await renderApp({ path: '/air', location: { permission: 'granted' }, ...options });
  await waitForRequests();
}

async function relaunchAt(kstTime: string): Promise<void> {
  closeApp();
  setClock(kstTime);
  await openAirTab();
}

async function pullToRefresh(): Promise<void> {
  await act(async () => void screen.getByTestId('air-list').props.refreshControl.props.onRefresh());
  await waitForRequests();
}

const getNearestStation = () => screen.getByRole('button', { name: /^Mapo-gu, 0.9 km/ });

test('the nearest station has its distance, grade and hour', async () => {
  await openAirTab();

  expect(getNearestStation()).toHaveAccessibleName(
    'Mapo-gu, 0.9 km, Unhealthy, PM10 70 Moderate, PM2.5 41 Unhealthy, Measured 14:00',
  );
});

test('a nearest station that is out of service gives way to the next', async () => {
  mockServer.setOverride(
    STATIONS_OPERATION,
    respondWithRows([createStationRow(), createStationRow({ stationName: '신촌로', dmX: '37.58' })]),
  );
  mockServer.setOverride(
    READINGS_OPERATION,
    respondWithRows([
      createReadingRow({ pm10Value: '-', pm25Value: '-' }),
      createReadingRow({ stationName: '중구', dataTime: null }),
      createReadingRow({ stationName: '신촌로', pm10Value: '36' }),
    ]),
  );
  await openAirTab();

  expect(
    screen.getByRole('button', { name: /^Sinchon-ro, 3.0 km, Moderate, PM10 36 .* 14:00$/ }),
  ).toBeVisible();
});

test('without a location, the first saved area is used and named', async () => {
  await openAirTab({ location: { permission: 'denied' }, areaCodes: [U_DONG, SEOGYO_DONG] });

  expect(screen.getByText(/km from U-dong$/)).toBeVisible();
});

test('without a location or a saved area, a hint replaces the nearest station', async () => {
  await openAirTab({ location: { permission: 'denied' } });

  expect(screen.getByRole('button', { name: 'Open system settings' })).toBeVisible();
  expect(screen.queryByText('Nearest station')).toBeNull();
});

test("the dust forecast has today and tomorrow for the user's region", async () => {
  const row = { dataTime: '2027-01-13 11시 발표', informCode: 'PM25' };
  mockServer.setOverride(
    FORECAST_OPERATION,
    respondWithRows([
      { ...row, informData: '2027-01-13', informGrade: '부산 : 좋음,서울 : 나쁨' },
      { ...row, informData: '2027-01-14', informGrade: '부산 : 좋음,서울 : 보통' },
    ]),
  );
  await openAirTab();

  expect(screen.getByLabelText('Today, PM10 no data, PM2.5 unhealthy')).toBeVisible();
  expect(screen.getByLabelText('Tomorrow, PM10 no data, PM2.5 moderate')).toBeVisible();
});

test('a province names the gas that sets its grade', async () => {
  mockServer.setOverride(READINGS_OPERATION, respondWithRows([createReadingRow({ o3Value: '0.095' })]));
  await openAirTab();

  expect(screen.getByRole('button', { name: /^Seoul, Unhealthy, due to Ozone/ })).toBeVisible();
});

test('the provinces are listed when only the station service is refused', async () => {
  mockServer.setScenario('serviceDown');
  await openAirTab();

  expect(screen.getByRole('button', { name: /^Jeonnam-Gwangju, / })).toBeVisible();
  expect(screen.getByText('Could not load the station locations.')).toBeVisible();
});

test('Retry loads the list after a failure without a cache', async () => {
  mockServer.setScenario('offline');
  await openAirTab({ location: { permission: 'denied' } });
  expect(screen.getByText('Air quality unavailable')).toBeVisible();

  mockServer.setScenario('default');
  await pressControl('Retry');

  expect(await screen.findByRole('button', { name: /^Seoul, / })).toBeVisible();
});

test('a refused request keeps the last readings with their hour and the banner', async () => {
  await openAirTab();
  mockServer.setScenario('quota');
  await relaunchAt('2027-01-13T15:30');

  expect(screen.getByText('Daily limit reached until midnight. Showing saved readings.')).toBeVisible();
  expect(getNearestStation()).toHaveAccessibleName(/Measured 14:00$/);
});

test('an empty response does not replace the cached readings', async () => {
  await openAirTab();
  mockServer.setOverride(READINGS_OPERATION, respondWithRows([]));
  await relaunchAt('2027-01-13T15:30');
  await relaunchAt('2027-01-13T15:40');

  expect(getNearestStation()).toBeVisible();
});

test.each([
  ['17:00', palettes.light.unhealthy],
  ['17:01', palettes.light.secondaryText],
])('offline at %s, the grade of 14:00 has the colour %s', async (time, color) => {
  await openAirTab({ settings: { theme: 'light' } });
  mockServer.setScenario('offline');
  await relaunchAt(`2027-01-13T${time}`);

  expect(within(getNearestStation()).getByText('Unhealthy')).toHaveStyle({ color });
});

test('a relaunch in the next hour requests the readings but not the stations', async () => {
  await openAirTab();
  await relaunchAt('2027-01-13T15:15');

  expect([READINGS_OPERATION, STATIONS_OPERATION].map(countRequests)).toEqual([2, 1]);
});

test('pull to refresh requests nothing that is current', async () => {
  await openAirTab();
  await pullToRefresh();

  expect([READINGS_OPERATION, STATIONS_OPERATION, FORECAST_OPERATION].map(countRequests)).toEqual([1, 1, 1]);
});

test('pull to refresh requests what has failed', async () => {
  mockServer.setScenario('serviceDown');
  await openAirTab();
  await pullToRefresh();

  expect([READINGS_OPERATION, STATIONS_OPERATION, FORECAST_OPERATION].map(countRequests)).toEqual([1, 2, 1]);
});
