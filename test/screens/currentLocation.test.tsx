import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  mockServer,
  pressControl,
  renderApp,
  setAppState,
  waitForRequests,
} from '../utils/renderApp';
import { U_DONG } from '../utils/userData';

const FULL_TITLE = /Seoul › Mapo-gu ›.*Seogyo-dong/;
const TOKYO = { lat: 35.68, lon: 139.77 };

async function launchWithPosition(position) {
  const app = await renderApp({ location: { permission: 'granted', position } });
  await waitForRequests();
  return app;
}

async function changeInBackground(change) {
  await setAppState('background');
  change();
  await setAppState('active');
  await waitForRequests();
}

test('the first page names the province, the district and the neighbourhood', async () => {
  await renderApp({ areaCodes: [U_DONG], location: { permission: 'granted' } });

  expect(await screen.findByRole('heading', { name: FULL_TITLE })).toBeVisible();
});

test("the weather is that of the device's grid cell", async () => {
  // Hallasan's northern slope in 애월읍, several cells from the area's own point.
  await launchWithPosition({ lat: 33.37, lon: 126.48 });

  expect(screen.getByRole('heading', { name: /Aewol-eup/ })).toBeVisible();
  expect(mockServer.requests.find(({ params }) => params.nx).params).toMatchObject({ nx: '52', ny: '35' });
});

test('the permission is requested only when the user asks for the current location', async () => {
  const { services } = await renderApp();
  expect(services.location.permission).toBe('undetermined');

  await pressControl('Use my current location');

  expect(await screen.findByRole('heading', { name: FULL_TITLE })).toBeVisible();
});

test('a denied permission hides the page and links to the system settings', async () => {
  const { services } = await renderApp({ areaCodes: [U_DONG], location: { permission: 'denied' } });
  const openSystemSettings = jest.spyOn(services, 'openSystemSettings');
  await waitForRequests();

  await pressControl('Open system settings');

  expect(screen.getByRole('heading', { name: /U-dong/ })).toBeVisible();
  expect(openSystemSettings).toHaveBeenCalled();
});

test('the last area and its weather appear at once while a new position is pending', async () => {
  await launchWithPosition();

  await renderApp({ location: { permission: 'granted', position: 'pending' } });

  expect(screen.getByRole('heading', { name: FULL_TITLE })).toBeVisible();
  expect(screen.getByTestId('current-temperature')).toBeVisible();
});

test('the last area is marked as such when no new position is found', async () => {
  await launchWithPosition();

  await launchWithPosition('none');

  expect(screen.getByText(/This is your last known area/)).toBeVisible();
});

test('a position request times out after 15 s', async () => {
  await launchWithPosition('pending');
  expect(screen.getByText('Finding your location')).toBeVisible();

  await advanceTime(15_000);

  expect(screen.getByText('Could not find your location')).toBeVisible();
});

test('Retry finds the area once location services are on', async () => {
  const { services } = await launchWithPosition('off');
  expect(screen.getByText('Location services are off')).toBeVisible();
  services.location.position = { lat: 37.5535, lon: 126.9196 };

  await pressControl('Retry');

  expect(await screen.findByRole('heading', { name: FULL_TITLE })).toBeVisible();
});

test('a position abroad replaces the last area with "Outside service area"', async () => {
  const { services } = await launchWithPosition();

  await changeInBackground(() => (services.location.position = TOKYO));

  expect(screen.getByText('Outside service area')).toBeVisible();
});

test('a permission withdrawn in the background removes the page', async () => {
  const { services } = await launchWithPosition();

  await changeInBackground(() => (services.location.permission = 'denied'));

  expect(screen.getByText('Add an area to see its weather')).toBeVisible();
});

test('a permission granted in the background adds the page', async () => {
  const { services } = await renderApp({ location: { permission: 'denied' } });

  await changeInBackground(() => (services.location.permission = 'granted'));

  expect(screen.getByRole('heading', { name: FULL_TITLE })).toBeVisible();
});

test('an older position request that answers last is ignored', async () => {
  const { services } = await launchWithPosition();
  let resolveOlderRequest;
  jest
    .spyOn(services.location, 'getPosition')
    .mockReturnValueOnce(new Promise((resolve) => (resolveOlderRequest = resolve)));
  await setAppState('active');
  await setAppState('active');

  resolveOlderRequest(TOKYO);
  await advanceTime(100);

  expect(screen.getByRole('heading', { name: FULL_TITLE })).toBeVisible();
});
