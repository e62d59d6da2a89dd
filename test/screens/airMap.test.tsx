import { act, fireEvent, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { ZoomView } from '@/components/ui/ZoomView';
import { getMapPoint, MAP_HEIGHT_KM, MAP_WIDTH_KM } from '@/domain/air/mapGeometry';

import { mockServer, pressControl, renderApp, waitForRequests } from '../utils/renderApp';

const HALLASAN = { lat: 33.36, lon: 126.53 };

async function openMap(): Promise<void> {
  await renderApp({ path: '/air', location: { permission: 'granted' } });
  await waitForRequests();
  await pressControl('Map', 'tab');
}

/** Lays the map out at one point a kilometre. */
async function openLoadedMap(): Promise<void> {
  await openMap();
  fireEvent(screen.getByRole('adjustable'), 'layout', {
    nativeEvent: { layout: { width: MAP_WIDTH_KM, height: MAP_HEIGHT_KM } },
  });
}

test('the map draws all stations with a few paths', async () => {
  await openLoadedMap();

  const dotCount = screen.getAllByTestId(/^markers-/).flatMap(({ props }) => props.d.match(/M/g)).length;
  expect(dotCount).toBe(671);
  expect(screen.UNSAFE_getAllByType(Path).length).toBeLessThanOrEqual(11);
});

describe('at the maximum zoom', () => {
  async function openZoomedMap(): Promise<void> {
    await openLoadedMap();
    act(() => screen.UNSAFE_getByType(ZoomView).props.onSettle({ scale: 32, x: 0, y: 0 }));
  }

  test('the markers of the whole-map layer stay 2 pt wide in its unzoomed bitmap', async () => {
    await openZoomedMap();

    expect(screen.getAllByTestId(/^markers-/)[0]).toHaveProp('strokeWidth', 2);
  });

  test('the detail layer hides the whole-map layer behind an opaque background', async () => {
    await openZoomedMap();

    expect(screen.getByTestId('map-detail')).toHaveStyle({ backgroundColor: '#000000' });
  });
});

test('the map has the role that iOS makes adjustable', async () => {
  await openLoadedMap();

  expect(screen.getByLabelText(/^Map of stations/)).toHaveProp('accessibilityRole', 'adjustable');
});

test("the map's label counts the stations of each grade", async () => {
  await openLoadedMap();

  expect(screen.getByRole('adjustable')).toHaveAccessibleName(
    /^Map of stations, Unhealthy \d+, Moderate \d+, Good \d+, No data \d+, Measured 14:00$/,
  );
});

test('a tap selects the nearest station, whose summary opens it', async () => {
  await openLoadedMap();

  act(() => screen.UNSAFE_getByType(ZoomView).props.onTap(getMapPoint(HALLASAN)));
  await pressControl(/Measured 14:00$/);
  await waitForRequests();

  expect(screen.getByText(/^제주.* 옥상$/)).toBeVisible();
});

test("a screen reader's first step selects the station nearest to the user", async () => {
  await openLoadedMap();

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: 'Mapo-gu, Unhealthy' });
});

test('the map offers Retry when the station service is refused', async () => {
  mockServer.setScenario('serviceDown');
  await openMap();

  expect(screen.getByText('Map unavailable')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
});
