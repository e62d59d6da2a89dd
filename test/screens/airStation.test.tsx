import { screen } from '@testing-library/react-native';

import { PROVINCE_ORDER } from '@/domain/air/provinces';
import { MINUTE_MS } from '@/domain/time';

import {
  createReadingRow,
  createStationRow,
  HISTORY_OPERATION,
  READINGS_OPERATION,
  respondWithRows,
  STATIONS_OPERATION,
} from '../utils/airKorea';
import { closeConnection } from '../utils/mockServer';
import {
  advanceTime,
  countRequests,
  mockServer,
  pressControl,
  renderApp,
  setClock,
  waitForRequests,
} from '../utils/renderApp';

async function openPath(path: string): Promise<void> {
  await renderApp({ path: encodeURI(path) });
  await waitForRequests();
}

function openStation(fields: Record<string, string | null> = {}): Promise<void> {
  mockServer.setOverride(READINGS_OPERATION, respondWithRows([createReadingRow(fields)]));
  mockServer.setOverride(STATIONS_OPERATION, respondWithRows([createStationRow()]));
  return openPath('/station?name=마포구');
}

describe('a station', () => {
  test('with PM10 45 and PM2.5 40 is moderate and unhealthy, and unhealthy overall', async () => {
    mockServer.setOverride(
      READINGS_OPERATION,
      respondWithRows([createReadingRow({ pm10Value: '45', pm25Value: '40' })]),
    );
    await openPath('/air');
    await pressControl(/^Seoul, /);
    await pressControl(/^Mapo-gu, /);
    await waitForRequests();

    expect(screen.getByLabelText('PM10, 45 µg/m³, Moderate')).toBeVisible();
    expect(screen.getByLabelText('PM2.5, 40 µg/m³, Unhealthy')).toBeVisible();
    expect(screen.getByLabelText('Overall grade, Unhealthy, PM2.5 is high')).toBeVisible();
  });

  test('shows a dash and the reason for a flagged value', async () => {
    await openStation({ so2Value: '-', so2Flag: '점검및교정' });

    expect(screen.getByLabelText('Sulphur dioxide, Calibrating')).toHaveTextContent(/—/);
  });

  test('keeps its Korean name and address in English', async () => {
    await openStation();

    expect(screen.getByText('마포구 · Measured 14:00')).toBeVisible();
    expect(screen.getByText('서울 마포구 월드컵로 1')).toBeVisible();
  });

  test('charts the last 24 hours of each particulate', async () => {
    mockServer.setOverride(
      HISTORY_OPERATION,
      respondWithRows([
        createReadingRow(),
        createReadingRow({ dataTime: '2027-01-12 24:00', pm10Value: '90' }),
      ]),
    );
    await openStation();

    expect(
      screen.getByLabelText('PM10, Last 24 hours, Low 20, high 90, latest 20 Good at 14:00'),
    ).toBeVisible();
    expect(screen.getByLabelText(/^PM2.5, Last 24 hours/)).toBeVisible();
  });

  test('keeps its values when the history fails', async () => {
    mockServer.setOverride(HISTORY_OPERATION, closeConnection);
    await openStation();

    expect(screen.getByText('Could not load the last 24 hours.')).toBeVisible();
    expect(screen.getByLabelText('PM10, 20 µg/m³, Good')).toBeVisible();
  });

  test('says when the service has no history', async () => {
    mockServer.setOverride(HISTORY_OPERATION, respondWithRows([]));
    await openStation();

    expect(screen.getByText('No values in the last 24 hours.')).toBeVisible();
  });
});

describe('a province', () => {
  const getStationNames = () =>
    screen
      .getAllByRole('button', { name: /Measured/ })
      .map(({ props }) => props.accessibilityLabel.split(',')[0]);

  test('sorts its stations by name, and by grade on request', async () => {
    mockServer.setOverride(
      READINGS_OPERATION,
      respondWithRows([createReadingRow({ stationName: '용산구', pm10Value: '90' }), createReadingRow()]),
    );
    await openPath('/province?name=서울');
    expect(getStationNames()).toEqual(['Mapo-gu', 'Yongsan-gu']);

    await pressControl('Worst first', 'tab');

    expect(getStationNames()).toEqual(['Yongsan-gu', 'Mapo-gu']);
  });

  test('mounts only a part of a long list', async () => {
    await openPath('/province?name=경기');

    expect(screen.getByText('125 stations')).toBeVisible();
    expect(getStationNames().length).toBeLessThan(40);
  });
});

test.each([
  ['/station?name=없는곳', 'No readings for this station'],
  ['/station', 'No readings for this station'],
  ['/province?name=없는곳', 'No readings for this province'],
])('%s shows "%s"', async (path, message) => {
  await openPath(path);

  expect(screen.getByText(message)).toBeVisible();
});

test('browsing the list, every province and the map within an hour makes one readings request', async () => {
  setClock('2027-01-13T14:20');
  await renderApp({ path: '/air', settings: { language: 'ko' } });
  await waitForRequests();

  for (const province of PROVINCE_ORDER) {
    await pressControl(new RegExp(`^${province}, `));
    await advanceTime(3 * MINUTE_MS);
    await pressControl('뒤로');
  }
  await pressControl('지도', 'tab');
  await waitForRequests();

  expect(countRequests(READINGS_OPERATION)).toBe(1);
});
