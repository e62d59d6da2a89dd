import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { useLastLocation } from '@/stores/lastLocation';
import { saveArea, useSavedAreas } from '@/stores/savedAreas';
import { useSettings } from '@/stores/settings';

import storageVersion1 from '../fixtures/storageVersion1.json';
import { pressControl, renderApp, setAppState, waitForRequests } from '../utils/renderApp';
import { AEWOL_EUP, createUserDataEntries, SEOGYO_DONG, U_DONG } from '../utils/userData';

const SAVED_AREAS_KEY = 'user.savedAreas';
const [[, twoAreasText]] = createUserDataEntries({ areaCodes: [SEOGYO_DONG, U_DONG] });

function listAreaCodes() {
  return useSavedAreas.getState().savedAreas.map(({ areaCode }) => areaCode);
}

async function addArea(areaCode) {
  await act(async () => void saveArea(areaCode));
  await waitForRequests();
}

/** Makes the next call of an AsyncStorage `method` fail. */
function failNextCall(method) {
  AsyncStorage[method].mockRejectedValueOnce(new Error(`${method} failed`));
}

test('format version 1 opens whole', async () => {
  await AsyncStorage.multiSet(
    Object.entries(storageVersion1).map(([key, entry]) => [key, JSON.stringify(entry)]),
  );

  await renderApp({ location: { permission: 'granted', position: 'pending' } });

  expect(useSavedAreas.getState()).toEqual(storageVersion1['user.savedAreas'].state);
  expect(useSettings.getState()).toMatchObject(storageVersion1['user.settings'].state);
  expect(useLastLocation.getState()).toEqual(storageVersion1['user.lastLocation'].state);
});

test('an entry is written with its format version', async () => {
  await renderApp();

  await addArea(SEOGYO_DONG);

  expect(JSON.parse(await AsyncStorage.getItem(SAVED_AREAS_KEY)).version).toBe(1);
});

test.each([
  ['truncated', twoAreasText.slice(0, -20)],
  ['of an invalid field', twoAreasText.replace('"order":0', '"order":null')],
  ['of an unknown shape', JSON.stringify({ version: 2, state: { codes: [SEOGYO_DONG, U_DONG] } })],
])('saved areas are recovered from an entry that is %s', async (_name, text) => {
  await AsyncStorage.setItem(SAVED_AREAS_KEY, text);

  await renderApp();

  expect(listAreaCodes()).toEqual([SEOGYO_DONG, U_DONG]);
});

test('a corrupt entry is copied before it is overwritten', async () => {
  await AsyncStorage.setItem(SAVED_AREAS_KEY, '{corrupt');
  await renderApp();

  await addArea(AEWOL_EUP);

  expect(await AsyncStorage.getItem(`${SAVED_AREAS_KEY}.backup`)).toBe('{corrupt');
});

test('an invalid setting resets only itself', async () => {
  await renderApp({ settings: { tempFont: 'serif', theme: 'light' } });

  expect(useSettings.getState()).toMatchObject({ tempFont: 'system', theme: 'light' });
});

test('after a failed read, Retry opens the saved areas', async () => {
  failNextCall('getItem');
  await renderApp({ areaCodes: [SEOGYO_DONG] });
  expect(screen.getByText('Could not open your saved areas')).toBeVisible();

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Retry' })));

  expect(await screen.findByRole('heading', { name: /Seogyo-dong/ })).toBeVisible();
});

describe('after a failed write', () => {
  beforeEach(async () => {
    await renderApp({ areaCodes: [SEOGYO_DONG] });
    await waitForRequests();
    failNextCall('setItem');
    await addArea(U_DONG);
  });

  test('the toast offers a retry that saves the change', async () => {
    expect(screen.getByText('Could not save your change')).toBeVisible();
    await pressControl('Retry');

    await renderApp();

    expect(listAreaCodes()).toEqual([SEOGYO_DONG, U_DONG]);
  });

  test('leaving the app saves the change', async () => {
    await setAppState('background');

    const { state } = JSON.parse(await AsyncStorage.getItem(SAVED_AREAS_KEY));
    expect(state.savedAreas.map(({ areaCode }) => areaCode)).toEqual([SEOGYO_DONG, U_DONG]);
  });
});

test('a code that has left the catalogue has no page and stays saved', async () => {
  await renderApp({ areaCodes: ['9999999999', SEOGYO_DONG] });
  await addArea(U_DONG);

  await renderApp();

  expect(screen.getByRole('heading', { name: /Seogyo-dong/ })).toBeVisible();
  expect(listAreaCodes()).toEqual(['9999999999', SEOGYO_DONG, U_DONG]);
});

test.each(['{corrupt', '1799819520000 {"tempC":"warm"}'])(
  'a cache of %s entries is discarded',
  async (text) => {
    await renderApp({ areaCodes: [SEOGYO_DONG] });
    await waitForRequests();
    const cacheKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('cache.'));
    await AsyncStorage.multiSet(cacheKeys.map((key) => [key, text]));

    await renderApp();

    expect(await screen.findByText('Observed 14:00')).toBeVisible();
  },
);

test('an unreadable cache does not stop the app', async () => {
  failNextCall('getAllKeys');

  await renderApp({ areaCodes: [SEOGYO_DONG] });

  expect(await screen.findByText('Observed 14:00')).toBeVisible();
});
