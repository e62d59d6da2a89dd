import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';
import { palettes } from '@/theme/tokens';

import { closeConnection, neverRespond } from '../utils/mockServer';
import {
  advanceTime,
  countRequests,
  mockServer,
  pressControl,
  renderApp,
  type RenderAppOptions,
  setClock,
  waitForRequests,
} from '../utils/renderApp';
import { AEWOL_EUP, SEOGYO_DONG, U_DONG } from '../utils/userData';

const OPERATION = 'getPwnStatus';
const ANY_LINE = /warning|advisory/i;
const DEFAULT_OPTIONS: RenderAppOptions = {
  areaCodes: [SEOGYO_DONG],
  location: { permission: 'denied' },
  settings: { theme: 'dark' },
};

async function openWeather(options: RenderAppOptions = {}): Promise<void> {
  await renderApp({ ...DEFAULT_OPTIONS, ...options });
  await waitForRequests();
}

async function reopenFailingAt(kstTime: string): Promise<void> {
  setClock(kstTime);
  mockServer.setOverride(OPERATION, closeConnection);
  await openWeather();
}

test('the most severe warning comes first, and each has the colour of its level', async () => {
  mockServer.setScenario('heatWave');
  await openWeather();
  const [first, second] = screen.getAllByRole('button', { name: ANY_LINE });

  expect(first).toHaveAccessibleName('Heatwave warning');
  expect(second).toHaveAccessibleName('Tropical night advisory');
  expect(screen.getByText('Heatwave warning')).toHaveStyle({ color: palettes.dark.veryUnhealthy });
  expect(screen.getByText('Tropical night advisory')).toHaveStyle({ color: palettes.dark.unhealthy });
});

test('a warning for part of a district has the name of its zone', async () => {
  mockServer.setScenario('snow');
  await openWeather({ areaCodes: [AEWOL_EUP], settings: { language: 'ko' } });

  expect(screen.getByRole('button', { name: '제주도산지 대설경보' })).toBeVisible();
});

test('a line opens the detail screen of its area', async () => {
  mockServer.setScenario('raining');
  await openWeather();
  await pressControl('Heavy rain advisory');

  expect(await screen.findByText('Zones: 서울(서울서남권, 서울서북권)')).toBeVisible();
});

test('one request serves every area', async () => {
  await openWeather({ areaCodes: [SEOGYO_DONG, U_DONG, AEWOL_EUP] });

  expect(countRequests(OPERATION)).toBe(1);
});

test('a current check without warnings shows no line', async () => {
  await openWeather();

  expect(screen.queryByRole('button', { name: ANY_LINE })).toBeNull();
});

test('the first load shows no line', async () => {
  mockServer.setOverride(OPERATION, neverRespond);
  await renderApp(DEFAULT_OPTIONS);

  expect(screen.queryByRole('button', { name: ANY_LINE })).toBeNull();
});

test('a failed first check shows a line', async () => {
  mockServer.setOverride(OPERATION, closeConnection);
  await openWeather();

  expect(screen.getByRole('button', { name: 'Could not check for warnings' })).toBeVisible();
});

test('a failed check leaves the temperature without a banner', async () => {
  mockServer.setOverride(OPERATION, closeConnection);
  await openWeather();

  expect(screen.getByTestId('current-temperature')).toHaveTextContent(/\d°/);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a line remains during the next request after a failed first check', async () => {
  mockServer.setOverride(OPERATION, closeConnection);
  await openWeather();
  mockServer.setOverride(OPERATION, neverRespond);
  await advanceTime(10 * MINUTE_MS + 1000);

  expect(screen.getByRole('button', { name: 'Checking for warnings' })).toBeVisible();
});

test('a failed check after one without warnings shows the time of that one', async () => {
  await openWeather();
  await reopenFailingAt('2027-01-13T15:20');

  expect(screen.getByRole('button', { name: 'Warnings last checked 14:52' })).toBeVisible();
});

test.each([
  ['keeps its colour after 30 minutes', '2027-01-13T15:22', palettes.dark.unhealthy],
  ['is grey after 2 hours', '2027-01-13T16:52', palettes.dark.secondaryText],
])('a saved warning has its time and %s', async (_description, kstTime, expectedColor) => {
  mockServer.setScenario('raining');
  await openWeather();
  await reopenFailingAt(kstTime);

  expect(screen.getByRole('button', { name: 'Heavy rain advisory, as of 14:52' })).toBeVisible();
  expect(screen.getByText('Heavy rain advisory')).toHaveStyle({ color: expectedColor });
});
