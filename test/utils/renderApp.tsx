import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import { createRuntime, type Runtime, RuntimeContext } from '@/hooks/runtime';
import { useCurrentLocation } from '@/stores/currentLocation';
import { useSelectedPage } from '@/stores/selectedPage';
import { hideToast } from '@/stores/toast';

import { startMockServer } from './mockServer';
import { createUserDataEntries, type UserData } from './userData';
import { createFakeServices, type FakeDeviceOptions, type FakeServices } from '../../dev/fakes/fakeServices';

jest.dontMock('react-native-reanimated'); // expo-router/testing-library installs an incomplete mock.

/** The stand-in server of the running test. */
export let mockServer: Awaited<ReturnType<typeof startMockServer>>;

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

/** Sets the clock to a KST time such as `2027-01-13T14:52`, without running timers. */
export function setClock(kstTime: string): void {
  jest.setSystemTime(new Date(`${kstTime}+09:00`));
}

beforeEach(async () => {
  jest.useRealTimers();
  mockServer = await startMockServer();
  jest.useFakeTimers();
  setClock('2027-01-13T14:52');
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(async () => {
  closeApp();
  jest.useRealTimers();
  await mockServer.close();
});

export interface RenderAppOptions extends UserData, FakeDeviceOptions {
  path?: string;
  /** Replaces the fake services that the other options would create. */
  services?: FakeServices;
}

export interface RenderedApp {
  services: FakeServices;
  runtime: Runtime;
}

let runningApp: (RenderedApp & { unmount(): void }) | null = null;

/** Ends the app's process: the views and the memory are gone, and the storage remains. */
export function closeApp(): void {
  runningApp?.unmount();
  runningApp?.runtime.queryClient.clear();
  runningApp = null;
  useSelectedPage.setState(useSelectedPage.getInitialState());
  useCurrentLocation.setState(useCurrentLocation.getInitialState());
  hideToast();
}

/**
 * Launches the app, in English unless `settings` says otherwise, and resolves at its first screen.
 * A second call is a relaunch: it closes the running app and keeps the storage.
 */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  closeApp();
  const entries = createUserDataEntries(options);
  if (entries.length > 0) await AsyncStorage.multiSet(entries);
  const services = options.services ?? createFakeServices(mockServer.baseUrl, options);
  const runtime = createRuntime(services);
  const { unmount } = renderRouter('./src/app', {
    initialUrl: options.path ?? '/',
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });
  runningApp = { services, runtime, unmount };
  if (AppState.currentState === 'active') await screen.findAllByRole('heading');
  return { services, runtime };
}

/** Resolves when no provider request is in flight and the screen shows the results. */
export async function waitForRequests(): Promise<void> {
  const { queryClient } = runningApp!.runtime;
  do {
    await waitFor(() => expect(queryClient.isFetching()).toBe(0), { timeout: 60_000 });
    await advanceTime(10);
  } while (queryClient.isFetching() > 0);
}

export function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function setAppState(appState: AppStateStatus): Promise<void> {
  AppState.currentState = appState;
  return act(async () => appStateListeners.forEach((listener) => listener(appState)));
}

/** Waits for the control with the accessible `name` and presses it. */
export async function pressControl(name: string | RegExp, role: string = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function countRequests(operation: string): number {
  return mockServer.requests.filter((request) => request.operation === operation).length;
}
