import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import {
  advanceTime,
  mockServer,
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
  waitForRequests,
} from './renderApp';
import { SEOGYO_DONG } from './userData';
import { createKmaResponse } from '../../dev/mockServer/responses';

export const WEATHER_OPERATIONS = [
  'getUltraSrtNcst',
  'getUltraSrtFcst',
  'getVilageFcst',
  'getMidLandFcst',
  'getMidTa',
];

/** Makes the stand-in report `values`, by KMA category, for whichever hour is requested. */
export function setObservedValues(values: Record<string, string>): void {
  mockServer.setOverride('getUltraSrtNcst', ({ params }) =>
    createKmaResponse(
      params,
      Object.entries(values).map(([category, obsrValue]) => ({
        baseDate: params.base_date,
        baseTime: params.base_time,
        category,
        obsrValue,
      })),
    ),
  );
}

export function getTemperatureColor(): unknown {
  return StyleSheet.flatten(screen.getByTestId('current-temperature').props.style).color;
}

export async function pullToRefresh(areaKey: string): Promise<void> {
  await act(async () => void screen.getByTestId(`page-${areaKey}`).props.refreshControl.props.onRefresh());
  await waitForRequests();
}

/** Sends the layout and scroll events with which a phone brings the page at `index` of `pageCount` into view. */
export async function swipeToPage(index: number, pageCount: number): Promise<void> {
  const { width, height } = Dimensions.get('window');
  const pager = screen.getByTestId('weather-pager');
  fireEvent(pager, 'layout', { nativeEvent: { layout: { width, height } } });
  fireEvent(pager, 'contentSizeChange', width * pageCount, height);
  fireEvent.scroll(pager, {
    nativeEvent: {
      contentOffset: { x: index * width, y: 0 },
      contentSize: { width: width * pageCount, height },
      layoutMeasurement: { width, height },
    },
  });
  await advanceTime(200);
  await waitForRequests();
}

/** Launches the app with 서교동 saved, and waits for its requests. */
export async function launchWeather(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const app = await renderApp({ areaCodes: [SEOGYO_DONG], ...options });
  await waitForRequests();
  return app;
}

/** Loads the page with a temperature of 7°, then forgets the requests and the override. */
export async function fillWeatherCache(): Promise<RenderedApp> {
  setObservedValues({ T1H: '7' });
  const app = await launchWeather();
  mockServer.setOverride('getUltraSrtNcst', null);
  mockServer.requests.length = 0;
  return app;
}
