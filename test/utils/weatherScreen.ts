import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { advanceTime, mockServer, waitForRequests } from './renderApp';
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
