import { screen } from '@testing-library/react-native';

import { temperatureFontFamilies } from '@/theme/fonts';
import { palettes } from '@/theme/tokens';

import { ignoreGestureWarnings } from '../utils/ignoreGestureWarnings';
import { mockServer, pressControl, renderApp, setClock, waitForRequests } from '../utils/renderApp';
import { SEOGYO_DONG, U_DONG } from '../utils/userData';
import { swipeToPage } from '../utils/weatherScreen';

beforeAll(ignoreGestureWarnings);

test('the first row counts the saved areas and opens Manage Areas', async () => {
  await renderApp({ path: '/settings', areaCodes: [SEOGYO_DONG] });

  await pressControl('Manage Areas, 1 area');

  expect(screen).toHavePathname('/areas');
});

test('the preview follows the chosen font', async () => {
  await renderApp({ path: '/settings' });

  await pressControl('Thin', 'radio');

  expect(screen.getByTestId('font-preview', { includeHiddenElements: true })).toHaveStyle({
    fontFamily: temperatureFontFamilies.thin,
  });
});

test('after a relaunch, the large temperature of every page has the chosen font', async () => {
  await renderApp({ path: '/settings', areaCodes: [SEOGYO_DONG, U_DONG] });
  await pressControl('Mono', 'radio');

  await renderApp();
  await swipeToPage(0, 2);
  await waitForRequests();

  const temperatures = screen.getAllByTestId('current-temperature', { includeHiddenElements: true });
  expect(temperatures).toHaveLength(2);
  for (const temperature of temperatures) {
    expect(temperature).toHaveStyle({ fontFamily: temperatureFontFamilies.mono });
  }
});

test('choosing a theme returns to Settings in that theme', async () => {
  await renderApp({ path: '/settings' });

  await pressControl('Theme, Dark');
  await pressControl('Light', 'radio');

  expect(screen).toHavePathname('/settings');
  expect(screen.getByText('Light')).toHaveStyle({ color: palettes.light.text });
});

test('choosing a language translates the screens at once', async () => {
  await renderApp({ path: '/settings' });

  await pressControl('Language, Same as phone');
  await pressControl('한국어', 'radio');

  expect(screen.getByRole('button', { name: '언어, 한국어' })).toBeVisible();
});

test('the units cannot be changed', async () => {
  await renderApp({ path: '/settings' });

  expect(screen.getByText('°C, m/s')).toBeVisible();
  expect(screen.queryByRole('button', { name: /°C/ })).toBeNull();
});

test('a source shows when its data last arrived, in an earlier launch too', async () => {
  await renderApp({ areaCodes: [SEOGYO_DONG] });
  await waitForRequests();
  setClock('2027-01-14T08:00');
  mockServer.setScenario('offline');

  await renderApp({ path: '/settings/sources' });

  expect(screen.getByLabelText(/^Current weather, yesterday 14:5\d$/)).toBeVisible();
});

test('a source that was never requested says so', async () => {
  await renderApp({ path: '/settings/sources' });

  expect(screen.getByLabelText('Satellite and radar, Not yet')).toBeVisible();
});

test.each([/Korea Meteorological Administration/, /AirKorea/, /TENQUBE.+GIS Developer.+southkorea-maps/])(
  'the sources credit %p',
  async (credit) => {
    await renderApp({ path: '/settings' });

    await pressControl('Sources and refresh times');

    expect(screen.getByText(credit)).toBeVisible();
  },
);

test('the licences name the terms of the fonts', async () => {
  await renderApp({ path: '/settings' });

  await pressControl('Licences');

  expect(screen.getByLabelText('Pretendard, SIL OFL 1.1')).toBeVisible();
});
