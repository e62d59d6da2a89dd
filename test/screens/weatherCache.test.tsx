import { act, screen } from '@testing-library/react-native';

import { palettes } from '@/theme/tokens';

import { closeConnection } from '../utils/mockServer';
import {
  advanceTime,
  countRequests,
  mockServer,
  pressControl,
  renderApp,
  setAppState,
  setClock,
  waitForRequests,
} from '../utils/renderApp';
import { SEOGYO_DONG } from '../utils/userData';
import {
  getTemperatureColor,
  pullToRefresh,
  setObservedValues,
  WEATHER_OPERATIONS,
} from '../utils/weatherScreen';

async function launchApp(options = {}) {
  const app = await renderApp({ areaCodes: [SEOGYO_DONG], ...options });
  await waitForRequests();
  return app;
}

/** Loads the page with a temperature of 7°, then forgets the requests and the override. */
async function fillCache() {
  setObservedValues({ T1H: '7' });
  const app = await launchApp();
  mockServer.setOverride('getUltraSrtNcst', null);
  mockServer.requests.length = 0;
  return app;
}

function launchOffline() {
  mockServer.setScenario('offline');
  return launchApp({ isOnline: false });
}

describe('a relaunch', () => {
  test('shows the cached temperature in its first screen, before any response', async () => {
    await fillCache();
    setClock('2027-01-13T16:00');
    mockServer.setScenario('slow');

    await renderApp();

    expect(screen.getByTestId('current-temperature')).toHaveTextContent('7°');
  });

  test('requests nothing when nothing has been issued', async () => {
    await fillCache();
    setClock('2027-01-13T15:00');

    await launchApp();

    expect(mockServer.requests).toEqual([]);
  });

  test('in airplane mode shows the cached values under the offline banner', async () => {
    await fillCache();

    await launchOffline();

    expect(screen.getByTestId('current-temperature')).toHaveTextContent('7°');
    expect(getTemperatureColor()).toBe(palettes.dark.text);
    expect(screen.getByText('Offline. Showing saved weather.')).toBeVisible();
  });

  test('after the clock was set backwards requests the observation again', async () => {
    await fillCache();
    setClock('2027-01-10T09:00');

    await launchApp();

    expect(screen.getByText('Observed 08:00')).toBeVisible();
  });
});

describe('offline the next morning, after a failed refetch', () => {
  beforeEach(async () => {
    setClock('2027-01-13T23:00');
    await fillCache();
    mockServer.setScenario('offline');
    await pullToRefresh(SEOGYO_DONG);
    setClock('2027-01-14T07:00');
    await launchOffline();
  });

  test('the temperature is greyed, with its time', () => {
    expect(getTemperatureColor()).toBe(palettes.dark.secondaryText);
    expect(screen.getByText('Updated Yesterday 22:00')).toBeVisible();
  });

  test('past steps are gone', () => {
    expect(screen.getAllByLabelText(/^Today \d\d:00/)[0].props['aria-label']).toMatch(/^Today 09:00/);
  });

  test('the daily list starts on the new day', () => {
    expect(screen.getByText('14 Jan')).toBeVisible();
    expect(screen.queryByText('13 Jan')).toBeNull();
  });
});

describe('while the app runs', () => {
  test('the next observation is requested when it is due', async () => {
    await fillCache();

    await advanceTime(49 * 60_000);
    await waitForRequests();

    expect(screen.getByText('Observed 15:00')).toBeVisible();
    expect(countRequests('getUltraSrtNcst')).toBe(1);
  });

  test('nothing is requested in the background', async () => {
    await fillCache();
    await setAppState('background');

    await advanceTime(60 * 60_000);
    await waitForRequests();

    expect(mockServer.requests).toEqual([]);
  });

  test('a return to the foreground follows the clock, also offline', async () => {
    await fillCache();
    await setAppState('background');
    mockServer.setScenario('offline');
    setClock('2027-01-14T07:00');

    await setAppState('active');
    await waitForRequests();

    expect(screen.queryByText('13 Jan')).toBeNull();
    expect(getTemperatureColor()).toBe(palettes.dark.secondaryText);
  });

  test('a restored connection loads the weather and removes the banner', async () => {
    const { services } = await launchOffline();
    mockServer.setScenario('default');

    await act(async () => services.network.setOnline(true));
    await waitForRequests();

    expect(screen.getByText('Observed 14:00')).toBeVisible();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('a failure', () => {
  test.each([
    ['slow', 'The service is slow.'],
    ['quota', 'Daily limit reached until midnight.'],
    ['badKey', 'The service key was refused.'],
    ['offline', 'Offline.'],
  ])('in the %s scenario keeps the cache and names its cause', async (scenario, cause) => {
    await fillCache();
    setClock('2027-01-13T16:00');
    mockServer.setScenario(scenario);

    await launchApp();

    expect(screen.getByTestId('current-temperature')).toHaveTextContent('7°');
    expect(screen.getByText(`${cause} Showing saved weather.`)).toBeVisible();
  });

  test('of everything, without a cache, offers Retry', async () => {
    mockServer.setScenario('offline');
    await launchApp();
    expect(screen.getByText('Weather unavailable')).toBeVisible();
    mockServer.setScenario('default');

    await pressControl('Retry');

    expect(await screen.findByText('Observed 14:00')).toBeVisible();
  });

  test('of the mid-range service leaves the rest of the page', async () => {
    mockServer.setScenario('serviceDown');
    await launchApp();

    expect(screen.getByText('Observed 14:00')).toBeVisible();
    expect(screen.getByLabelText(/^Saturday 16 Jan/)).toBeVisible();
    expect(screen.getByText('The long-range forecast is unavailable.')).toBeVisible();
  });

  test('of the observation leaves the forecast', async () => {
    mockServer.setOverride('getUltraSrtNcst', closeConnection);
    await launchApp();

    expect(screen.getByTestId('current-temperature')).toHaveTextContent('—');
    expect(screen.getByTestId('step-strip')).toBeVisible();
  });

  test('by quota suspends the requests until midnight, also after a relaunch', async () => {
    mockServer.setScenario('quota');
    await launchApp();
    mockServer.setScenario('default');
    setClock('2027-01-13T23:58');
    await launchApp();
    expect(countRequests('getUltraSrtNcst')).toBe(1);

    setClock('2027-01-14T00:00');
    await launchApp();

    expect(screen.getByText('Observed Yesterday 23:00')).toBeVisible();
  });
});

describe('pull to refresh', () => {
  test('requests only the observation when everything is current', async () => {
    await fillCache();

    await pullToRefresh(SEOGYO_DONG);

    expect(mockServer.requests.map(({ operation }) => operation)).toEqual(['getUltraSrtNcst']);
  });

  test('also requests what has failed', async () => {
    mockServer.setScenario('serviceDown');
    await fillCache();

    await pullToRefresh(SEOGYO_DONG);

    expect(WEATHER_OPERATIONS.filter(countRequests)).toEqual([
      'getUltraSrtNcst',
      'getMidLandFcst',
      'getMidTa',
    ]);
  });

  test.each([
    [55, 1],
    [60, 2],
  ])('repeated after %i s makes %i requests in all', async (delaySeconds, expectedCount) => {
    await fillCache();
    await pullToRefresh(SEOGYO_DONG);
    await advanceTime(delaySeconds * 1000);

    await pullToRefresh(SEOGYO_DONG);

    expect(countRequests('getUltraSrtNcst')).toBe(expectedCount);
  });
});
