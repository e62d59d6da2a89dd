import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { CloudProduct } from '@/domain/settings';

import {
  advanceTime,
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
  waitForRequests,
} from './renderApp';

function isLoadingShown(): boolean {
  return screen.queryAllByText(/^Loading/).length + screen.queryAllByLabelText('Loading').length > 0;
}

/** Resolves when the list and every image have arrived or failed. */
export async function waitForFrames(): Promise<void> {
  await waitForRequests();
  // Formatting an element for each failed attempt is slow, so the assertion is on a boolean.
  await waitFor(() => expect(isLoadingShown()).toBe(false), { timeout: 60_000, interval: 200 });
  await advanceTime(10);
}

/** Launches the app on the Clouds tab and waits for its frames. */
export async function openClouds(
  cloudProduct: CloudProduct,
  options: RenderAppOptions = {},
): Promise<RenderedApp> {
  const app = await renderApp({ path: '/clouds', settings: { cloudProduct }, ...options });
  await waitForFrames();
  return app;
}

export function getFrameImages(): ReturnType<typeof screen.queryAllByTestId> {
  return screen.queryAllByTestId('frame-image');
}

/** Reports `images` as decoded, which the native view does on a device. Playback starts only then. */
export async function decodeFrames(images = getFrameImages()): Promise<void> {
  await act(async () => images.forEach((image) => fireEvent(image, 'load', { nativeEvent: {} })));
}

export function getFrameTime(): string {
  return screen.getByTestId('frame-time').props.children;
}
