import { act, fireEvent, screen } from '@testing-library/react-native';

import { NEWEST_FRAME_DURATION_MS } from '@/components/clouds/usePlayback';
import { MINUTE_MS } from '@/domain/time';

import { MISSING_IMAGE_RESPONSE } from '../../dev/mockServer/imagery';
import { decodeFrames, getFrameImages, getFrameTime, openClouds, waitForFrames } from '../utils/cloudsScreen';
import { closeConnection, neverRespond, type OverrideHandler } from '../utils/mockServer';
import {
  advanceTime,
  countRequests,
  mockServer,
  pressControl,
  renderApp,
  setClock,
  waitForRequests,
} from '../utils/renderApp';

const NEWEST_RADAR_FILE = 'RDR_CMP_WRC_202701131445.png';
const sendHtml: OverrideHandler = () => MISSING_IMAGE_RESPONSE;

function failImages(isFailing: (fileName: string) => boolean, handler: OverrideHandler): void {
  mockServer.setOverride('images', (request, getDefaultResult) =>
    isFailing(request.params.fileName!) ? handler(request, getDefaultResult) : getDefaultResult(),
  );
}

function expectUnavailable(): void {
  expect(screen.getByText('Imagery unavailable')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
}

describe('requests', () => {
  test('the newest frame appears after one list request and one image, with progress for the rest', async () => {
    failImages((fileName) => fileName !== NEWEST_RADAR_FILE, neverRespond);

    await renderApp({ path: '/clouds', settings: { cloudProduct: 'radar' } });

    expect(await screen.findByText('Loading 1/12')).toBeVisible();
    expect(getFrameTime()).toBe('14:45');
    expect(mockServer.requests.slice(0, 2)).toMatchObject([
      { operation: 'getCmpImg' },
      { params: { fileName: NEWEST_RADAR_FILE } },
    ]);
  });

  test('only the selected product is downloaded', async () => {
    await openClouds('radar');

    expect(['getCmpImg', 'getInsightSatlit', 'images'].map(countRequests)).toEqual([1, 0, 12]);
  });

  test('nothing is requested while another tab is shown', async () => {
    await openClouds('radar');
    await pressControl('Weather', 'tab');

    await advanceTime(20 * MINUTE_MS);
    await waitForRequests();

    expect(['getCmpImg', 'images'].map(countRequests)).toEqual([1, 12]);
  });

  test('reopening radar 5 minutes later downloads one image', async () => {
    await openClouds('radar');
    await pressControl('Weather', 'tab');
    await advanceTime(5 * MINUTE_MS);

    await pressControl('Clouds', 'tab');
    await waitForFrames();

    expect(getFrameTime()).toBe('14:50');
    expect(countRequests('images')).toBe(13);
  });

  test('frames that leave the loop are deleted', async () => {
    const { services } = await openClouds('radar');
    setClock('2027-01-13T15:22');

    await openClouds('radar', { services });

    expect(services.frameCache.files.size).toBe(12);
  });

  test('the loop loads again after the system deletes the cache', async () => {
    const { services } = await openClouds('radar');
    services.frameCache.files.clear();

    await openClouds('radar', { services });

    expect(getFrameImages()).toHaveLength(12);
  });
});

describe('without a cache', () => {
  test.each([
    ['an HTML page with status 200', sendHtml],
    ['a closed connection', closeConnection],
    ['a timeout', neverRespond],
  ])('a frame that fails with %s is skipped', async (_fault, handler) => {
    failImages((fileName) => fileName === NEWEST_RADAR_FILE, handler);

    await openClouds('radar');

    expect(screen.getByText('11 / 11')).toBeVisible();
    expect(screen.queryByText('Imagery unavailable')).toBeNull();
  });

  test('a frame that the platform cannot decode is skipped', async () => {
    await openClouds('radar');

    fireEvent(getFrameImages().at(-1)!, 'error', { nativeEvent: { error: 'Decoding failed' } });

    expect(getFrameTime()).toBe('14:40');
  });

  test('one frame is a still, without playback controls', async () => {
    failImages((fileName) => fileName !== NEWEST_RADAR_FILE, sendHtml);

    await openClouds('radar');

    expect(getFrameTime()).toBe('14:45');
    expect(screen.queryByRole('button', { name: /Play|Pause/ })).toBeNull();
  });

  test.each([
    ['are HTML pages', sendHtml],
    ['time out', neverRespond],
  ])('imagery is unavailable when all frames %s', async (_fault, handler) => {
    mockServer.setOverride('images', handler);

    await openClouds('radar');

    expectUnavailable();
  });

  test.each([
    ['radar', 'offline', 'Check your connection.'],
    ['ir', 'quota', 'Daily limit reached until midnight.'],
    ['ir', 'badKey', 'The service key was refused.'],
  ] as const)('%s in the %s scenario is unavailable, with the cause', async (product, scenario, cause) => {
    mockServer.setScenario(scenario);

    await openClouds(product);

    expectUnavailable();
    expect(screen.getByText(cause)).toBeVisible();
  });

  test.each(['getInsightSatlit', 'images'])('Retry loads the loop once %s works again', async (operation) => {
    mockServer.setOverride(operation, closeConnection);
    await openClouds('ir');
    mockServer.setOverride(operation, null);

    await pressControl('Retry');
    await waitForFrames();

    expect(screen.getByText('12 / 12')).toBeVisible();
  });

  test('images that failed load when the connection returns', async () => {
    mockServer.setOverride('images', closeConnection);
    const { services } = await openClouds('radar', { isOnline: false });
    mockServer.setOverride('images', null);

    await act(async () => services.network.setOnline(true));
    await waitForFrames();

    expect(screen.getByText('12 / 12')).toBeVisible();
  });

  test('radar falls back to URLs from the clock when its list fails', async () => {
    mockServer.setScenario('badKey');

    await openClouds('radar');

    expect(getFrameTime()).toBe('14:45');
    expect(screen.getByText('12 / 12')).toBeVisible();
    expect(screen.queryByText('Imagery unavailable')).toBeNull();
  });
});

describe('with a cached loop', () => {
  async function relaunchWithFault(kstTime: string, applyFault: () => void): Promise<void> {
    const { services } = await openClouds('radar');
    applyFault();
    setClock(kstTime);
    await openClouds('radar', { services });
  }

  test.each([
    ['the network is blocked', '2027-01-13T15:00', () => mockServer.setScenario('offline')],
    [
      'the list overlaps the loop and its new images fail',
      '2027-01-13T15:22',
      () => mockServer.setOverride('images', closeConnection),
    ],
    [
      'the list works and its images fail',
      '2027-01-13T16:30',
      () => mockServer.setOverride('images', sendHtml),
    ],
  ])(
    'it stays playable with its true times after a relaunch when %s',
    async (_fault, kstTime, applyFault) => {
      await relaunchWithFault(kstTime, applyFault);
      await decodeFrames();

      expectUnavailable();
      expect(getFrameTime()).toBe('14:45');
      await advanceTime(NEWEST_FRAME_DURATION_MS);
      expect(getFrameTime()).toBe('13:50');
    },
  );

  test('it is labelled with its update time after 3 hours', async () => {
    await relaunchWithFault('2027-01-14T09:00', () => mockServer.setScenario('offline'));

    expect(screen.getByText('Updated yesterday 14:45')).toBeVisible();
  });

  test('Retry replaces it once the network works again', async () => {
    await relaunchWithFault('2027-01-13T18:02', () => mockServer.setScenario('offline'));
    mockServer.setScenario('default');

    await pressControl('Retry');
    await waitForFrames();

    expect(getFrameTime()).toBe('17:55');
    expect(screen.queryByText('Imagery unavailable')).toBeNull();
  });

  test('the message appears as soon as the device goes offline', async () => {
    const { services } = await openClouds('radar');

    await act(async () => services.network.setOnline(false));

    expectUnavailable();
    expect(getFrameImages()).toHaveLength(12);
  });
});
