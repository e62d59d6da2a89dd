import { screen, within } from '@testing-library/react-native';

import { palettes } from '@/theme/tokens';

import {
  createReadingRow,
  createStationRow,
  READINGS_OPERATION,
  respondWithRows,
  STATIONS_OPERATION,
} from '../utils/airKorea';
import { closeConnection } from '../utils/mockServer';
import { mockServer, pressControl, renderApp, waitForRequests } from '../utils/renderApp';
import { SEOGYO_DONG } from '../utils/userData';

const DUST_LINE_NAME = /Mapo-gu station/;

function serveStation(readingFields: Record<string, string>, stationFields = {}): void {
  mockServer.setOverride(READINGS_OPERATION, respondWithRows([createReadingRow(readingFields)]));
  mockServer.setOverride(STATIONS_OPERATION, respondWithRows([createStationRow(stationFields)]));
}

async function openWeather(language: 'ko' | 'en' = 'en'): Promise<void> {
  await renderApp({ areaCodes: [SEOGYO_DONG], settings: { language, theme: 'dark' } });
  await waitForRequests();
}

test.each([
  ['en', 'PM10 moderate, PM2.5 unhealthy'],
  ['ko', '미세 보통 · 초미세 나쁨'],
] as const)('the dust line in %s is "%s"', async (language, text) => {
  serveStation({ pm10Value: '45', pm25Value: '40' });
  await openWeather(language);

  expect(screen.getByText(text)).toBeVisible();
});

test('the dust line omits a missing particulate', async () => {
  serveStation({ pm10Value: '-' });
  await openWeather();

  expect(screen.getByText('PM2.5 good')).toBeVisible();
});

test('the dust line states the distance of a distant station', async () => {
  serveStation({}, { dmX: '38' });
  await openWeather();

  expect(screen.getByText(/^PM10 good, PM2.5 good \(\d\d km\)$/)).toBeVisible();
});

test('a stale dust line is grey and states its hour', async () => {
  serveStation({ dataTime: '2027-01-13 09:00' });
  await openWeather();

  const line = screen.getByRole('button', { name: DUST_LINE_NAME });
  expect(line).toHaveTextContent(/\(09:00\)/);
  expect(within(line).getByTestId('grade-dot')).toHaveStyle({ backgroundColor: palettes.dark.secondaryText });
});

test('the dust line opens its station', async () => {
  await openWeather();
  await pressControl(DUST_LINE_NAME);
  await waitForRequests();

  expect(screen.getByLabelText(/^Overall grade/)).toBeVisible();
});

test('there is no dust line when the readings fail', async () => {
  mockServer.setOverride(READINGS_OPERATION, closeConnection);
  await openWeather();

  expect(screen.queryByTestId('grade-dot')).toBeNull();
});
