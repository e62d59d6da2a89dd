import { screen, within } from '@testing-library/react-native';

import { neverRespond } from '../utils/mockServer';
import { countRequests, mockServer, pressControl, renderApp, setClock } from '../utils/renderApp';
import { SEOGYO_DONG } from '../utils/userData';
import { launchWeather, setObservedValues, WEATHER_OPERATIONS } from '../utils/weatherScreen';

describe('current conditions', () => {
  test('show the observed values and their time', async () => {
    setObservedValues({ T1H: '-4.5', REH: '37', WSD: '3.7', VEC: '324', RN1: '0.5', PTY: '0' });
    await launchWeather();

    expect(screen.getByTestId('current-temperature')).toHaveTextContent('−5°');
    expect(screen.getByLabelText('Humidity 37%')).toBeVisible();
    expect(screen.getByLabelText('Wind NW 3.7 m/s')).toBeVisible();
    expect(screen.getByLabelText('Rain, 1 h 0.5 mm')).toBeVisible();
    expect(screen.getByText('Observed 14:00')).toBeVisible();
  });

  test('show dashes for missing values', async () => {
    setObservedValues({ T1H: '-999', REH: '-998', WSD: '-998.9', VEC: '-998', RN1: '-998.9', PTY: '0' });
    await launchWeather();

    expect(screen.getByTestId('current-temperature')).toHaveTextContent('—');
    expect(screen.getByLabelText('Humidity —')).toBeVisible();
  });

  test('appear without waiting for any other response, and without an invented sky', async () => {
    for (const operation of [...WEATHER_OPERATIONS, 'getPwnStatus', 'getCtprvnRltmMesureDnsty']) {
      mockServer.setOverride(operation, neverRespond);
    }
    setObservedValues({ T1H: '3', PTY: '0' });
    await renderApp({ areaCodes: [SEOGYO_DONG] });

    expect(await screen.findByTestId('current-temperature')).toHaveTextContent('3°');
    expect(countRequests('getUltraSrtNcst')).toBe(1);
    expect(screen.queryAllByTestId(/^icon-/, { includeHiddenElements: true })).toEqual([]);
  });

  test('name the observed type of precipitation', async () => {
    setObservedValues({ T1H: '0', PTY: '6' });
    await launchWeather({ settings: { language: 'ko' } });

    expect(screen.getByText(/^빗방울눈날림/)).toBeVisible();
  });

  test("include today's minimum and maximum on a first launch in the evening", async () => {
    setClock('2027-01-13T23:50');
    await launchWeather();

    expect(screen.getByText(/^Feels like −?\d+° · L:−?\d+° H:−?\d+°$/)).toBeVisible();
  });
});

describe('the comparison with yesterday', () => {
  test("is exact when the device saw yesterday's observation of that hour", async () => {
    setObservedValues({ T1H: '1.0' });
    await launchWeather();
    setClock('2027-01-14T14:45');
    setObservedValues({ T1H: '3.2' });
    await launchWeather();

    expect(screen.getByText(/, 2° warmer than yesterday$/)).toBeVisible();
  });

  test('is approximate on a first launch', async () => {
    setObservedValues({ T1H: '30' });
    await launchWeather();

    expect(screen.getByText(/, about \d+° warmer than yesterday$/)).toBeVisible();
  });

  test('follows a new observation that arrives after the launch', async () => {
    await launchWeather();
    setClock('2027-01-13T16:45');

    await launchWeather();

    expect(screen.getByText(/yesterday$/)).toBeVisible();
  });

  test("is omitted when yesterday's forecast fails, and nothing else is", async () => {
    mockServer.setOverride('getVilageFcst', ({ params }, getDefaultResult) =>
      params.base_date === '20270112'
        ? { status: 500, contentType: 'text/plain', body: '' }
        : getDefaultResult(),
    );
    await launchWeather();

    expect(screen.queryByText(/yesterday/)).toBeNull();
    expect(screen.getByTestId('step-strip')).toBeVisible();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('the forecast', () => {
  test('says when the rain starts', async () => {
    mockServer.setScenario('rain');
    setClock('2026-10-13T14:52');
    await launchWeather();

    expect(screen.getByText('Rain from 17:00')).toBeVisible();
  });

  test('has 24 steps, each with one spoken sentence', async () => {
    await launchWeather();

    const steps = within(screen.getByTestId('step-strip')).getAllByLabelText(
      /^\w+ \d\d:00, −?\d+°, .+, Rain chance \d+%/,
    );

    expect(steps).toHaveLength(24);
    expect(steps[0].props['aria-label']).toMatch(/^Today 15:00/);
  });

  test.each([
    ['2027-01-13T05:00', 10],
    ['2027-01-13T14:52', 10],
    ['2027-01-13T18:30', 11],
  ])('at %s lists %i days, each with both temperatures', async (time, expectedCount) => {
    setClock(time);
    await launchWeather();

    expect(screen.getAllByLabelText(/, low −?\d+°, high −?\d+°, /)).toHaveLength(expectedCount);
  });

  test('opens the hours of a day', async () => {
    await launchWeather();

    await pressControl(/^Thursday 14 Jan/);

    expect(await screen.findAllByLabelText(/^\d\d:00, .+, Humidity \d+%, Wind/)).toHaveLength(24);
  });

  test('offers no hours for a mid-range day', async () => {
    await launchWeather();

    expect(screen.getByLabelText(/^Wednesday 20 Jan/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Wednesday 20 Jan/ })).toBeNull();
  });

  test.each([`/day?areaKey=${SEOGYO_DONG}&date=2027-03-01`, `/day?areaKey=${SEOGYO_DONG}&date=x`, '/day'])(
    'explains that %s has no hours',
    async (path) => {
      await launchWeather({ path });

      expect(screen.getByText('No hourly forecast for this day')).toBeVisible();
    },
  );
});

describe('the moon and the calendar', () => {
  test('show a full moon on lunar day 15', async () => {
    setClock('2027-01-22T21:00');
    await launchWeather();

    expect(screen.getByText('Full moon')).toBeVisible();
    expect(screen.getByText('Lunar 12th month, 15th day')).toBeVisible();
    expect(screen.getByLabelText('Next full moon Today')).toBeVisible();
  });

  test('flag a leap month', async () => {
    setClock('2028-06-23T12:00');
    await launchWeather({ settings: { language: 'ko' } });

    expect(screen.getByText('음력 윤5월 1일')).toBeVisible();
  });

  test('hide the lunar date after 2100', async () => {
    setClock('2101-06-01T12:00');
    await launchWeather();

    expect(screen.getByText('Moon and sun')).toBeVisible();
    expect(screen.queryByText(/^Lunar/)).toBeNull();
  });

  test('name the solar term on its day', async () => {
    setClock('2027-02-04T12:00');
    await launchWeather();

    expect(screen.getByText('Today is Ipchun, start of spring')).toBeVisible();
  });

  test('give sunrise and sunset in KST', async () => {
    await launchWeather();

    expect(screen.getByLabelText(/^Sunrise 07:4[67]$/)).toBeVisible();
    expect(screen.getByLabelText(/^Sunset 17:3[456]$/)).toBeVisible();
  });
});
