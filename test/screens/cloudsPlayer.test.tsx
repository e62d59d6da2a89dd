import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { BackHandler } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { FRAME_DURATION_MS, NEWEST_FRAME_DURATION_MS } from '@/components/clouds/usePlayback';
import * as header from '@/components/ui/Header';
import { selectPage } from '@/stores/selectedPage';

import { decodeFrames, getFrameImages, getFrameTime, openClouds, waitForFrames } from '../utils/cloudsScreen';
import { createPng } from '../utils/frames';
import {
  advanceTime,
  mockServer,
  pressControl,
  renderApp,
  type RenderAppOptions,
  setAppState,
  setClock,
} from '../utils/renderApp';
import { AEWOL_EUP, U_DONG } from '../utils/userData';

const getSlider = () => screen.getByRole('adjustable', { name: 'Frame time' });

async function openRadarPlayer(): Promise<void> {
  await openClouds('radar');
  await decodeFrames();
}

async function tapImage(): Promise<void> {
  await act(async () => fireGestureHandler(getByGestureTestId('zoom-tap'), [{ x: 10, y: 10 }]));
  await advanceTime(10);
}

describe('playback', () => {
  test('after selecting radar and pressing play, frames advance with their times', async () => {
    await openClouds('ir');
    await pressControl('Radar', 'tab');
    await waitForFrames();
    await pressControl('Pause');
    await decodeFrames();

    fireEvent.press(screen.getByRole('button', { name: 'Play' }));
    expect(getFrameTime()).toBe('13:50');
    await advanceTime(FRAME_DURATION_MS);

    expect(screen.getByText('13:55')).toBeVisible();
    expect(screen.getByText('57 min ago')).toBeVisible();
    expect(screen.getByText('2 / 12')).toBeVisible();
  });

  test('a satellite frame shows its time in KST', async () => {
    await openClouds('ir');

    expect(screen.getByLabelText('14:40, 12 min ago')).toBeVisible();
  });

  test('it starts by itself after holding on the newest frame', async () => {
    await openRadarPlayer();

    await advanceTime(NEWEST_FRAME_DURATION_MS - 1);
    expect(getFrameTime()).toBe('14:45');
    await advanceTime(1);
    expect(getFrameTime()).toBe('13:50');
  });

  test('it skips a frame that is not decoded yet', async () => {
    await openClouds('radar');
    await decodeFrames(getFrameImages().slice(2));

    await advanceTime(NEWEST_FRAME_DURATION_MS);

    expect(getFrameTime()).toBe('14:00');
  });

  test('it stops while the app is in the background', async () => {
    await openRadarPlayer();

    await setAppState('background');
    await advanceTime(NEWEST_FRAME_DURATION_MS);

    expect(getFrameTime()).toBe('14:45');
  });

  test('it stops while another tab is shown', async () => {
    await openRadarPlayer();

    await pressControl('Weather', 'tab');
    await advanceTime(NEWEST_FRAME_DURATION_MS);
    await pressControl('Clouds', 'tab');

    expect(getFrameTime()).toBe('14:45');
  });

  test('advancing a frame does not render the screen around the player', async () => {
    const headerRender = jest.spyOn(header, 'Header');
    await openRadarPlayer();
    expect(headerRender).toHaveBeenCalled();
    headerRender.mockClear();

    await advanceTime(NEWEST_FRAME_DURATION_MS);

    expect(getFrameTime()).toBe('13:50');
    expect(headerRender).not.toHaveBeenCalled();
  });
});

describe('the slider', () => {
  test('a drag pauses on the nearest frame, with a haptic', async () => {
    const haptic = jest.spyOn(Haptics, 'selectionAsync');
    await openRadarPlayer();
    fireEvent(getSlider(), 'layout', { nativeEvent: { layout: { width: 220 } } });
    await advanceTime(10);

    await act(async () => fireGestureHandler(getByGestureTestId('frame-slider'), [{ x: 43 }]));
    await advanceTime(NEWEST_FRAME_DURATION_MS);

    expect(getFrameTime()).toBe('14:00');
    expect(haptic).toHaveBeenCalled();
  });

  test('a screen reader steps through the frames and hears each time', async () => {
    await openRadarPlayer();

    fireEvent(getSlider(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(getSlider()).toHaveAccessibilityValue({ now: 11, text: '14:40, 12 min ago' });
  });
});

describe('full screen', () => {
  test('a tap on the image hides the selector and the tab bar', async () => {
    await openRadarPlayer();

    await tapImage();

    expect(screen.queryAllByRole('tab')).toHaveLength(0);
  });

  test('a second tap leaves it', async () => {
    await openRadarPlayer();

    await tapImage();
    await tapImage();

    expect(screen.getByRole('tab', { name: 'Weather' })).toBeVisible();
  });

  test('the back button leaves it and stays on the tab', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openRadarPlayer();
    await pressControl('Full screen');
    const handleBack = addListener.mock.lastCall![1];

    await act(async () => expect(handleBack({ type: 'hardwareBackPress', timeStamp: 0 })).toBe(true));

    expect(screen.getByRole('tab', { name: 'Clouds', selected: true })).toBeVisible();
  });
});

describe('the marker', () => {
  const options: RenderAppOptions = { areaCodes: [U_DONG, AEWOL_EUP], location: { permission: 'denied' } };

  test('shows the current location before any saved area', async () => {
    const position = { lat: 37.5552, lon: 126.9192 };
    await openClouds('radar', { areaCodes: [U_DONG], location: { permission: 'granted', position } });

    expect(screen.getByRole('img', { name: /Mapo-gu .* is marked/ })).toBeVisible();
  });

  test('shows the first saved area without a location', async () => {
    await openClouds('radar', options);

    expect(screen.getByRole('img', { name: /Haeundae-gu .* is marked/ })).toBeVisible();
  });

  test('follows the selected Weather page', async () => {
    await openClouds('radar', options);

    await act(async () => selectPage(AEWOL_EUP));

    expect(screen.getByRole('img', { name: /Aewol-eup is marked/ })).toBeVisible();
  });

  test('is absent on an image of an unknown size', async () => {
    mockServer.setOverride('images', () => ({
      status: 200,
      contentType: 'image/png',
      body: createPng(90, 90),
    }));

    await openClouds('radar', options);

    expect(getFrameImages()).toHaveLength(12);
    expect(screen.queryByTestId('area-marker')).toBeNull();
  });
});

test('the selected product is remembered after a relaunch', async () => {
  await openClouds('ir');
  await pressControl('Radar', 'tab');
  await waitForFrames();

  await renderApp({ path: '/clouds' });
  await waitForFrames();

  expect(screen.getByRole('tab', { name: 'Radar', selected: true })).toBeVisible();
});

test('at night the visible product shows the last daylight frames and says so', async () => {
  setClock('2027-01-14T03:00');

  await openClouds('vis');

  expect(screen.getByLabelText('yesterday 17:30, 9 h 30 min ago')).toBeVisible();
  expect(screen.getByText('Night: showing the last daylight frames.')).toBeVisible();
});
