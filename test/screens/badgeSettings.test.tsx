import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { Settings } from '@/domain/settings';

import type { FakeServices } from '../../dev/fakes/fakeServices';
import { getShownBadge, OBSERVATION_OPERATION, setObservedTemperature } from '../utils/badge';
import { closeConnection, neverRespond } from '../utils/mockServer';
import {
  advanceTime,
  mockServer,
  pressControl,
  renderApp,
  type RenderAppOptions,
  setAppState,
  setClock,
  waitForRequests,
} from '../utils/renderApp';
import { SEOGYO_DONG, U_DONG } from '../utils/userData';

const TOGGLE_NAME = 'Temperature badge';

async function openSettings(
  badge: RenderAppOptions['badge'],
  settings: Partial<Settings> = {},
): Promise<FakeServices> {
  const { services } = await renderApp({
    path: '/settings',
    areaCodes: [SEOGYO_DONG, U_DONG],
    settings: { badgeSource: SEOGYO_DONG, ...settings },
    badge,
  });
  await waitForRequests();
  return services;
}

function openSettingsWithBadge(settings: Partial<Settings> = {}): Promise<FakeServices> {
  return openSettings({ permission: 'granted' }, { badgeEnabled: true, ...settings });
}

function waitForBadge(services: FakeServices, expectedCount: number | null): Promise<void> {
  return waitFor(() => expect(getShownBadge(services)).toBe(expectedCount));
}

function getToggle(): ReturnType<typeof screen.getByRole> {
  return screen.getByRole('switch', { name: TOGGLE_NAME });
}

beforeEach(() => setObservedTemperature(17.6));

test('the permission is not requested before the user turns the badge on', async () => {
  const { badge } = await openSettings({ permission: 'undetermined' });

  expect(badge.permission).toBe('undetermined');
});

test('turning the badge on asks for the permission, shows the temperature and registers the task', async () => {
  const services = await openSettings({ permission: 'undetermined' });

  await pressControl(TOGGLE_NAME, 'switch');

  await waitForBadge(services, 18);
  expect(getToggle()).toBeChecked();
  expect(services.backgroundTask.isRegistered).toBe(true);
});

test('turning the badge off clears it and unregisters the task', async () => {
  const services = await openSettingsWithBadge();
  await waitForBadge(services, 18);

  await pressControl(TOGGLE_NAME, 'switch');

  await waitForBadge(services, null);
  expect(services.backgroundTask.isRegistered).toBe(false);
});

test('a refused prompt disables the toggle with an explanation', async () => {
  await openSettings({ permission: 'undetermined', promptResult: 'denied' });

  await pressControl(TOGGLE_NAME, 'switch');

  expect(await screen.findByText(/Allow notifications and badges/)).toBeVisible();
  expect(getToggle()).toBeDisabled();
  expect(getToggle()).not.toBeChecked();
});

test('a permission granted in the system settings takes effect on return', async () => {
  const services = await openSettings({ permission: 'denied' }, { badgeEnabled: true });
  await setAppState('background');
  services.badge.permission = 'granted';

  await setAppState('active');

  await waitForBadge(services, 18);
  expect(getToggle()).toBeEnabled();
});

test('a permission revoked in the system settings disables the toggle on return', async () => {
  const services = await openSettingsWithBadge();
  await setAppState('background');
  services.badge.permission = 'denied';

  await setAppState('active');

  expect(await screen.findByRole('button', { name: 'Open system settings' })).toBeVisible();
  expect(getToggle()).toBeDisabled();
});

test('a launcher without badge support disables the toggle with an explanation', async () => {
  await openSettings({ permission: 'granted', isLauncherSupported: false });

  await pressControl(TOGGLE_NAME, 'switch');

  expect(await screen.findByText(/cannot show a number on app icons/)).toBeVisible();
  expect(getToggle()).toBeDisabled();
});

test('a launcher without badge support unregisters the task', async () => {
  const services = await openSettings(
    { permission: 'granted', isLauncherSupported: false },
    { badgeEnabled: true },
  );

  await screen.findByText(/cannot show a number on app icons/);

  await waitFor(() => expect(services.backgroundTask.isRegistered).toBe(false));
});

test('the explanation of a refused prompt is announced', async () => {
  await openSettings({ permission: 'undetermined', promptResult: 'denied' });

  await pressControl(TOGGLE_NAME, 'switch');
  await advanceTime(1000);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/Allow notifications and badges/),
  );
});

test.each([
  [-4.2, 'hide', /hidden while it is below zero/],
  [-0.3, 'hide', /cannot show 0°/],
  [0.3, 'absolute', /cannot show 0°/],
  [-4.2, 'absolute', /Your phone decides/],
] as const)(
  'at %p °C with the negative display "%s" the note matches %p',
  async (tempC, negativeBadge, expected) => {
    setObservedTemperature(tempC);

    await openSettingsWithBadge({ negativeBadge });

    expect(await screen.findByText(expected)).toBeVisible();
  },
);

test('the badge returns when the user changes to a launcher that supports it', async () => {
  const services = await openSettings(
    { permission: 'granted', isLauncherSupported: false },
    { badgeEnabled: true },
  );
  await screen.findByText(/cannot show a number on app icons/);
  await setAppState('background');
  services.badge.isLauncherSupported = true;

  await setAppState('active');

  await waitFor(() => expect(getToggle()).toBeChecked());
});

test('the negative display takes effect at once', async () => {
  setObservedTemperature(-4.2);
  const services = await openSettingsWithBadge();

  await pressControl('Below zero, Hide the badge');
  await pressControl(/Show without the sign/, 'radio');

  await waitForBadge(services, 4);
});

test('a new source shows its own temperature', async () => {
  const services = await openSettingsWithBadge();
  setClock('2027-01-13T15:45');
  setObservedTemperature(21);

  await pressControl('Badge area, Mapo-gu Seogyo-dong');
  await pressControl(/^U-dong/, 'radio');

  await waitForBadge(services, 21);
});

test("the previous source's number is cleared while the new source's request is pending", async () => {
  const services = await openSettingsWithBadge();
  await waitForBadge(services, 18);
  setClock('2027-01-13T15:45');
  mockServer.setOverride(OBSERVATION_OPERATION, neverRespond);

  await pressControl(/^Badge area/);
  await pressControl(/^U-dong/, 'radio');

  await waitForBadge(services, null);
});

test('the current location without a position says how to get a badge', async () => {
  await openSettingsWithBadge({ badgeSource: 'current' });

  expect(await screen.findByText(/Your location is not known yet/)).toBeVisible();
});

test('a launch without a connection clears a badge that is over 2 hours old', async () => {
  const services = await openSettingsWithBadge();
  await waitForBadge(services, 18);
  setClock('2027-01-13T16:58');
  mockServer.setOverride(OBSERVATION_OPERATION, closeConnection);

  await renderApp({ services });
  await waitForRequests();

  expect(getShownBadge(services)).toBeNull();
});

test("the badge follows a screen's refresh of its source", async () => {
  const { services, runtime } = await renderApp({
    areaCodes: [SEOGYO_DONG],
    settings: { badgeEnabled: true, badgeSource: SEOGYO_DONG },
    badge: { permission: 'granted' },
  });
  await waitForBadge(services, 18);
  setObservedTemperature(21);

  void runtime.queryClient.refetchQueries({ queryKey: ['observation'] });

  await waitForBadge(services, 21);
});
