import { act, screen } from '@testing-library/react-native';

import { palettes } from '@/theme/tokens';

import { neverRespond } from '../utils/mockServer';
import {
  advanceTime,
  countRequests,
  mockServer,
  renderApp,
  setAppState,
  setClock,
  waitForRequests,
} from '../utils/renderApp';
import { SEOGYO_DONG } from '../utils/userData';
import { fillWeatherCache, getTemperatureColor, launchWeather, pullToRefresh } from '../utils/weatherScreen';

function launchOffline() {
  mockServer.setScenario('offline');
  return launchWeather({ isOnline: false });
}

describe('a relaunch', () => {
  test('shows the cached temperature in its first screen, before any response', async () => {
    await fillWeatherCache();
    setClock('2027-01-13T16:00');
    mockServer.setScenario('slow');

    await renderApp();

    expect(screen.getByTestId('current-temperature')).toHaveTextContent('7°');
  });

  test('requests nothing when nothing has been issued', async () => {
    await fillWeatherCache();
    setClock('2027-01-13T15:00');

    await launchWeather();

    expect(mockServer.requests).toEqual([]);
  });

  test('in airplane mode shows the cached values under the offline banner', async () => {
    await fillWeatherCache();

    await launchOffline();

    expect(screen.getByTestId('current-temperature')).toHaveTextContent('7°');
    expect(getTemperatureColor()).toBe(palettes.dark.text);
    expect(screen.getByText('Offline. Showing saved weather.')).toBeVisible();
  });

  test('after the clock was set backwards requests the observation again', async () => {
    await fillWeatherCache();
    setClock('2027-01-10T09:00');

    await launchWeather();

    expect(screen.getByText('Observed 08:00')).toBeVisible();
  });
});

describe('offline the next morning, after a failed refetch', () => {
  beforeEach(async () => {
    setClock('2027-01-13T23:00');
    await fillWeatherCache();
    mockServer.setScenario('offline');
    await pullToRefresh(SEOGYO_DONG);
    setClock('2027-01-14T07:00');
    await launchOffline();
  });

  test('the temperature is greyed, with its time', () => {
    expect(getTemperatureColor()).toBe(palettes.dark.secondaryText);
    expect(screen.getByText('Updated yesterday 22:00')).toBeVisible();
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
    await fillWeatherCache();

    await advanceTime(Date.parse('2027-01-13T15:40:01+09:00') - Date.now());
    await waitForRequests();

    expect(screen.getByText('Observed 15:00')).toBeVisible();
    expect(countRequests('getUltraSrtNcst')).toBe(1);
  });

  test('nothing is requested in the background', async () => {
    await fillWeatherCache();
    await setAppState('background');

    await advanceTime(60 * 60_000);
    await waitForRequests();

    expect(mockServer.requests).toEqual([]);
  });

  test('a return to the foreground follows the clock, also offline', async () => {
    await fillWeatherCache();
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

describe('in the background', () => {
  test('a network change requests nothing', async () => {
    const { services } = await fillWeatherCache();
    await setAppState('background');
    setClock('2027-01-13T19:50');

    await act(async () => [false, true].forEach(services.network.setOnline));
    await waitForRequests();

    expect(mockServer.requests).toEqual([]);
  });

  test('a launch requests nothing until the user opens the app', async () => {
    await setAppState('background');
    await launchWeather();
    await advanceTime(5000);
    expect(mockServer.requests).toEqual([]);

    await setAppState('active');

    expect(await screen.findByText('Observed 14:00')).toBeVisible();
  });

  test('an interrupted request is sent again on return, without a banner', async () => {
    mockServer.setOverride('getUltraSrtNcst', neverRespond);
    await renderApp({ areaCodes: [SEOGYO_DONG] });
    await screen.findByTestId('step-strip');
    await setAppState('background');
    mockServer.setOverride('getUltraSrtNcst', null);

    await setAppState('active');
    await waitForRequests();

    expect(screen.getByText('Observed 14:00')).toBeVisible();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
