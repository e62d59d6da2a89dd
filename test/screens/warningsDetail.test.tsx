import { screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import { closeConnection, neverRespond } from '../utils/mockServer';
import {
  advanceTime,
  countRequests,
  mockServer,
  pressControl,
  renderApp,
  type RenderAppOptions,
  setClock,
  waitForRequests,
} from '../utils/renderApp';
import { SEOGYO_DONG } from '../utils/userData';
import { respondWithWarnings } from '../utils/warningBodies';

const OPERATION = 'getPwnStatus';
const NO_WARNINGS = 'No warnings in force';
const CHECK_FAILED = 'Could not check for warnings';

async function openWarnings(areaKey: string = SEOGYO_DONG, options: RenderAppOptions = {}): Promise<void> {
  await renderApp({ path: `/warnings?areaKey=${areaKey}`, ...options });
  await waitForRequests();
}

async function reopenOfflineAt(kstTime: string): Promise<void> {
  setClock(kstTime);
  mockServer.setOverride(OPERATION, closeConnection);
  await openWarnings();
}

test('a warning has its name, advice and zones', async () => {
  mockServer.setScenario('raining');
  await openWarnings();

  expect(screen.getByRole('heading', { name: 'Heavy rain advisory' })).toBeVisible();
  expect(screen.getByText(/Keep away from streams/)).toBeVisible();
  expect(screen.getByText('Zones: 서울(서울서남권, 서울서북권)')).toBeVisible();
});

test('a warning for part of a district names that part, in Korean', async () => {
  mockServer.setScenario('snow');
  await openWarnings('5115037000', { settings: { language: 'ko' } });

  expect(screen.getByRole('heading', { name: '대설주의보' })).toBeVisible();
  expect(screen.getByText('강릉산지 구역에만 해당해요')).toBeVisible();
});

test('the footer has the times of the bulletin and the check, and the credit', async () => {
  mockServer.setScenario('heatWave');
  await openWarnings();

  expect(screen.getByText('Latest nationwide bulletin 14:00')).toBeVisible();
  expect(screen.getByText('Last checked 14:52')).toBeVisible();
  expect(screen.getByText(/출처: 기상청/)).toBeVisible();
});

test('a bulletin that takes effect later says when', async () => {
  mockServer.setOverride(OPERATION, respondWithWarnings({ t6: 'o 한파경보 : 서울', tmEf: '202701132100' }));
  await openWarnings();

  expect(screen.getByText('Its changes take effect 21:00')).toBeVisible();
});

test('a preliminary warning is listed apart from the warnings in force', async () => {
  const t7 = '(1) 대설 예비특보\r\no 01월 14일 새벽(00시~06시) : 서울';
  mockServer.setOverride(OPERATION, respondWithWarnings({ t7 }));
  await openWarnings();

  expect(screen.getByText(NO_WARNINGS)).toBeVisible();
  expect(screen.getByLabelText('Heavy snow, Expected 14 Jan, 00:00–06:00')).toBeVisible();
});

test('unreadable preliminary warnings are reported', async () => {
  mockServer.setOverride(OPERATION, respondWithWarnings({ t7: undefined }));
  await openWarnings();

  expect(screen.getByText('Preliminary warnings could not be read.')).toBeVisible();
});

test('a current check without warnings says so', async () => {
  await openWarnings();

  expect(screen.getByText(NO_WARNINGS)).toBeVisible();
});

test('the first load shows a placeholder', async () => {
  mockServer.setOverride(OPERATION, neverRespond);
  await renderApp({ path: `/warnings?areaKey=${SEOGYO_DONG}` });

  expect(screen.getByRole('progressbar', { name: 'Checking for warnings' })).toBeVisible();
});

test.each([
  ['quota', 'Daily limit reached until midnight.'],
  ['badKey', 'The service key was refused.'],
  ['offline', 'Offline.'],
] as const)('the %s failure is shown with its cause', async (scenario, expectedCause) => {
  mockServer.setScenario(scenario);
  await openWarnings();

  expect(screen.getByText(CHECK_FAILED)).toBeVisible();
  expect(screen.getByText(expectedCause)).toBeVisible();
});

test('a response without the list of warnings is a failure', async () => {
  mockServer.setOverride(OPERATION, respondWithWarnings({ t6: undefined }));
  await openWarnings();

  expect(screen.getByText(CHECK_FAILED)).toBeVisible();
});

test('Retry loads the warnings after a failure', async () => {
  mockServer.setScenario('offline');
  await openWarnings();
  mockServer.setScenario('coldWave');
  await pressControl('Retry');
  await waitForRequests();

  expect(screen.getByRole('heading', { name: 'Cold wave warning' })).toBeVisible();
});

test('an old check without warnings is not presented as none', async () => {
  await openWarnings();
  await reopenOfflineAt('2027-01-13T17:00');

  expect(screen.queryByText(NO_WARNINGS)).toBeNull();
  expect(screen.getByText(/There were none at the last check \(14:52\)/)).toBeVisible();
});

test('saved warnings remain offline, with their time', async () => {
  mockServer.setScenario('coldWave');
  await openWarnings();
  await reopenOfflineAt('2027-01-13T17:00');

  expect(screen.getByRole('heading', { name: 'Cold wave warning' })).toBeVisible();
  expect(screen.getByText('May have changed since 14:52.')).toBeVisible();
});

test('the warnings are requested again after 15 minutes and no sooner', async () => {
  await openWarnings();
  await advanceTime(14 * MINUTE_MS);
  await waitForRequests();
  expect(countRequests(OPERATION)).toBe(1);

  await advanceTime(MINUTE_MS + SECOND_MS);
  await waitForRequests();
  expect(countRequests(OPERATION)).toBe(2);
});

test.each(['/warnings', '/warnings?areaKey=0'])('%s offers the Weather tab', async (path) => {
  await renderApp({ path });

  expect(screen.getByRole('button', { name: 'Show the weather' })).toBeVisible();
});
