import { screen } from '@testing-library/react-native';

import { closeConnection } from '../utils/mockServer';
import {
  advanceTime,
  countRequests,
  mockServer,
  pressControl,
  setAppState,
  setClock,
  waitForRequests,
} from '../utils/renderApp';
import { SEOGYO_DONG } from '../utils/userData';
import { fillWeatherCache, launchWeather, pullToRefresh, WEATHER_OPERATIONS } from '../utils/weatherScreen';

describe('a failure', () => {
  test('of one connection is retried while the device is online', async () => {
    mockServer.setOverride('getUltraSrtNcst', (request, getDefaultResult) =>
      countRequests('getUltraSrtNcst') === 1
        ? closeConnection(request, getDefaultResult)
        : getDefaultResult(),
    );

    await launchWeather();

    expect(screen.getByText('Observed 14:00')).toBeVisible();
  });

  test('of AirKorea is not repeated automatically within an hour', async () => {
    mockServer.setScenario('badKey');
    await launchWeather();

    await advanceTime(50 * 60_000);
    await setAppState('background');
    await setAppState('active');
    await waitForRequests();

    expect(countRequests('getCtprvnRltmMesureDnsty')).toBe(1);
  });

  test.each([
    ['slow', 'The service is slow.'],
    ['quota', 'Daily limit reached until midnight.'],
    ['badKey', 'The service key was refused.'],
    ['offline', 'Offline.'],
  ])('in the %s scenario keeps the cache and names its cause', async (scenario, cause) => {
    await fillWeatherCache();
    setClock('2027-01-13T16:00');
    mockServer.setScenario(scenario);

    await launchWeather();

    expect(screen.getByTestId('current-temperature')).toHaveTextContent('7°');
    expect(screen.getByText(`${cause} Showing saved weather.`)).toBeVisible();
  });

  test('of everything, without a cache, offers Retry', async () => {
    mockServer.setScenario('offline');
    await launchWeather();
    expect(screen.getByText('Weather unavailable')).toBeVisible();
    mockServer.setScenario('default');

    await pressControl('Retry');

    expect(await screen.findByText('Observed 14:00')).toBeVisible();
  });

  test('of the mid-range service leaves the rest of the page', async () => {
    mockServer.setScenario('serviceDown');
    await launchWeather();

    expect(screen.getByText('Observed 14:00')).toBeVisible();
    expect(screen.getByLabelText(/^Saturday 16 Jan/)).toBeVisible();
    expect(screen.getByText('The long-range forecast is unavailable.')).toBeVisible();
  });

  test('of the observation leaves the forecast', async () => {
    mockServer.setOverride('getUltraSrtNcst', closeConnection);
    await launchWeather();

    expect(screen.getByTestId('current-temperature')).toHaveTextContent('—');
    expect(screen.getByTestId('step-strip')).toBeVisible();
  });

  test('by quota suspends the requests until midnight, also after a relaunch', async () => {
    mockServer.setScenario('quota');
    await launchWeather();
    mockServer.setScenario('default');
    setClock('2027-01-13T23:58');
    await launchWeather();
    expect(countRequests('getUltraSrtNcst')).toBe(1);

    setClock('2027-01-14T00:00');
    await launchWeather();

    expect(screen.getByText('Observed yesterday 23:00')).toBeVisible();
  });
});

describe('pull to refresh', () => {
  test('requests only the observation when everything is current', async () => {
    await fillWeatherCache();

    await pullToRefresh(SEOGYO_DONG);

    expect(mockServer.requests.map(({ operation }) => operation)).toEqual(['getUltraSrtNcst']);
  });

  test('also requests what has failed', async () => {
    mockServer.setScenario('serviceDown');
    await fillWeatherCache();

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
    await fillWeatherCache();
    await pullToRefresh(SEOGYO_DONG);
    await advanceTime(delaySeconds * 1000);

    await pullToRefresh(SEOGYO_DONG);

    expect(countRequests('getUltraSrtNcst')).toBe(expectedCount);
  });
});
