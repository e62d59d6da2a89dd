import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import type { Settings } from '@/domain/settings';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { createRuntime } from '@/hooks/runtime';
import { defineBadgeTask } from '@/tasks/updateBadge';

import { createFakeServices, type FakeServices } from '../../dev/fakes/fakeServices';
import { createTextResponse } from '../../dev/mockServer/responses';
import { getShownBadge, OBSERVATION_OPERATION, setObservedTemperature } from '../utils/badge';
import { closeConnection } from '../utils/mockServer';
import { closeApp, mockServer, renderApp, setAppState, setClock, waitForRequests } from '../utils/renderApp';
import { AEWOL_EUP, createUserDataEntries, SEOGYO_DONG, U_DONG } from '../utils/userData';

const AREA_CODES = [SEOGYO_DONG, U_DONG, AEWOL_EUP];

let services: FakeServices;

function storeSettings(settings: Partial<Settings> = {}): Promise<void> {
  return AsyncStorage.multiSet(
    createUserDataEntries({
      areaCodes: AREA_CODES,
      settings: { badgeEnabled: true, badgeSource: SEOGYO_DONG, ...settings },
    }),
  );
}

/** Runs the task in a new process that mounts no view. */
async function runHeadlessTask(): Promise<void> {
  const runtime = createRuntime(services);
  defineBadgeTask(runtime);
  await services.backgroundTask.runTask().finally(() => runtime.queryClient.clear());
}

async function runOfflineTask(kstTime: string): Promise<void> {
  setClock(kstTime);
  mockServer.setOverride(OBSERVATION_OPERATION, closeConnection);
  await expect(runHeadlessTask()).rejects.toMatchObject({ kind: 'network' });
}

beforeEach(async () => {
  services = createFakeServices(mockServer.baseUrl, { badge: { permission: 'granted' } });
  setObservedTemperature(17.6);
  await storeSettings();
});

test.each([
  [17.6, 'hide', 18],
  [-4.2, 'hide', null],
  [-4.2, 'absolute', 4],
  [-0.3, 'absolute', null],
  [-4.5, 'absolute', 5],
] as const)('%p °C in mode %s sets the badge to %p', async (tempC, negativeBadge, expectedCount) => {
  await storeSettings({ negativeBadge });
  setObservedTemperature(tempC);

  await runHeadlessTask();

  expect(getShownBadge(services)).toBe(expectedCount);
});

test.each([-50, -999])('the missing-value marker %p clears the badge', async (marker) => {
  await storeSettings({ negativeBadge: 'absolute' });
  await runHeadlessTask();
  setClock('2027-01-13T15:45');
  setObservedTemperature(marker);

  await runHeadlessTask();

  expect(getShownBadge(services)).toBeNull();
});

test('a run requests only the observation', async () => {
  await runHeadlessTask();

  expect(mockServer.requests.map(({ operation }) => operation)).toEqual([OBSERVATION_OPERATION]);
});

test('96 runs in a day make at most 25 requests', async () => {
  const startMs = Date.now();
  for (let runIndex = 0; runIndex < 96; runIndex++) {
    jest.setSystemTime(startMs + runIndex * 15 * MINUTE_MS);
    await runHeadlessTask();
    expect(getShownBadge(services)).toBe(18);
  }

  expect(mockServer.requests.length).toBeLessThanOrEqual(25);
});

test('a failed request keeps a badge that is under 2 hours old', async () => {
  await runHeadlessTask();

  await runOfflineTask('2027-01-13T16:50');

  expect(getShownBadge(services)).toBe(18);
});

test('a failed request clears a badge that is over 2 hours old, whatever runs failed in between', async () => {
  await runHeadlessTask();

  await runOfflineTask('2027-01-13T16:00');
  await runOfflineTask('2027-01-13T16:55');

  expect(getShownBadge(services)).toBeNull();
});

test("a failed request for a new source does not leave the previous source's number", async () => {
  await runHeadlessTask();
  await storeSettings({ badgeSource: U_DONG });

  await runOfflineTask('2027-01-13T15:00');

  expect(getShownBadge(services)).toBeNull();
});

test('a run that cannot read the storage still clears an expired badge', async () => {
  await runHeadlessTask();
  setClock('2027-01-13T17:00');
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Storage is unreadable'));

  await expect(runHeadlessTask()).rejects.toThrow('Storage is unreadable');

  expect(getShownBadge(services)).toBeNull();
});

test('a server error is not retried', async () => {
  mockServer.setOverride(OBSERVATION_OPERATION, () => createTextResponse(503, 'Unavailable'));

  await expect(runHeadlessTask()).rejects.toMatchObject({ kind: 'unavailable' });

  expect(mockServer.requests).toHaveLength(1);
});

test.each([
  ['the badge is off', () => storeSettings({ badgeEnabled: false })],
  ['the permission is denied', () => (services.badge.permission = 'denied')],
  ['no location has been resolved', () => storeSettings({ badgeSource: 'current' })],
  ['the source has left the catalogue', () => storeSettings({ badgeSource: '9999999999' })],
])('when %s, a run clears the badge and requests nothing', async (_name, prepare) => {
  await prepare();

  await runHeadlessTask();

  expect(services.badge.counts).toEqual([null]);
  expect(mockServer.requests).toEqual([]);
});

test('a run uses the location last resolved in the foreground, without asking for a position', async () => {
  await storeSettings({ badgeSource: 'current' });
  await renderApp({ path: '/settings/badge-source', location: { permission: 'granted' } });
  await screen.findByRole('radio', { name: /Current location, Mapo-gu Seogyo-dong/ });
  await waitForRequests();
  closeApp();
  const getPosition = jest.spyOn(services.location, 'getPosition');

  await runHeadlessTask();

  expect(getShownBadge(services)).toBe(18);
  expect(getPosition).not.toHaveBeenCalled();
});

test('runs make no more requests once the launcher has refused a badge', async () => {
  services.badge.isLauncherSupported = false;
  await runHeadlessTask();
  jest.setSystemTime(Date.now() + HOUR_MS);

  await runHeadlessTask();

  expect(mockServer.requests).toHaveLength(1);
});

test('a run ends only after its cache write has finished', async () => {
  const events: string[] = [];
  const runtime = createRuntime(services);
  AsyncStorage.setItem.mockImplementationOnce(async (key) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    events.push(`${key.split('.')[0]} written`);
  });
  defineBadgeTask(runtime);

  void services.backgroundTask.runTask().then(() => events.push('run ended'));

  await waitFor(() => expect(events).toEqual(['cache written', 'run ended']));
});

test("a run is not held up by a screen's retry that paused in the background", async () => {
  mockServer.setOverride(OBSERVATION_OPERATION, () => createTextResponse(503, 'Unavailable'));
  const { runtime } = await renderApp({ services });
  await setAppState('background');
  await waitFor(() =>
    expect(
      runtime.queryClient.getQueryCache().findAll({ queryKey: ['observation'], fetchStatus: 'paused' }),
    ).not.toEqual([]),
  );
  setObservedTemperature(17.6);
  defineBadgeTask(runtime);

  void services.backgroundTask.runTask();

  await waitFor(() => expect(getShownBadge(services)).toBe(18));
});

test("a run writes none of the user's data", async () => {
  jest.mocked(AsyncStorage.setItem).mockClear();

  await runHeadlessTask();

  const writtenKeys = jest.mocked(AsyncStorage.setItem).mock.calls.map(([key]) => key);
  expect(writtenKeys).toEqual([expect.stringMatching(/^cache\./), 'badge.state']);
});

test('a run during the launch loses no saved area', async () => {
  const storedAreas = await AsyncStorage.getItem('user.savedAreas');
  const taskRun = runHeadlessTask();

  await renderApp({ services, path: '/settings' });
  await waitFor(() => expect(getShownBadge(services)).toBe(18));
  await taskRun;

  expect(screen.getByRole('button', { name: 'Manage Areas, 3 areas' })).toBeVisible();
  expect(await AsyncStorage.getItem('user.savedAreas')).toBe(storedAreas);
});
