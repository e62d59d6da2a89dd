import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';

import type { FakeShareService } from '../../dev/fakes/fakeShareService';
import { setObservedTemperature } from '../utils/badge';
import {
  advanceTime,
  mockServer,
  pressControl,
  renderApp,
  type RenderAppOptions,
  setClock,
  waitForRequests,
} from '../utils/renderApp';
import { SEOGYO_DONG } from '../utils/userData';

const SHARE_PATH = `/share?areaKey=${SEOGYO_DONG}`;
const RESERVED_TEXT = '비 & 눈 #날씨 100%\n내일 봐요';

async function openShareSheet(options: RenderAppOptions = {}): Promise<FakeShareService> {
  const { services } = await renderApp({ path: SHARE_PATH, areaCodes: [SEOGYO_DONG], ...options });
  await waitForRequests();
  return services.share;
}

function getInput(): ReturnType<typeof screen.getByLabelText> {
  return screen.getByLabelText(/Text to share|공유할 내용/);
}

function getPrefill(): string {
  return getInput().props.defaultValue;
}

function getComposerTexts({ openedUrls }: FakeShareService): (string | null)[] {
  return openedUrls.map((url) => new URL(url).searchParams.get('message'));
}

async function postText(text: string): Promise<void> {
  fireEvent.changeText(getInput(), text);
  await pressControl('Post');
  await advanceTime(10);
}

function pressBackdrop(): Promise<void> {
  return userEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));
}

beforeEach(() => setObservedTemperature(17.6));
afterEach(() => jest.spyOn(Keyboard, 'isVisible').mockRestore());

test('Share opens the composer with the area and its weather', async () => {
  const share = await openShareSheet({ path: '/' });

  await pressControl('Share');
  await pressControl('Post');
  await advanceTime(10);

  expect(getComposerTexts(share)).toEqual([
    expect.stringMatching(/^Mapo-gu Seogyo-dong now 18°C, [a-z ]+, rain chance \d+%$/),
  ]);
  expect(screen).toHavePathname('/');
});

test('the prefill is Korean when the app is', async () => {
  await openShareSheet({ settings: { language: 'ko' } });

  expect(getPrefill()).toMatch(/^마포구 서교동 지금 18°C, [가-힣 ]+, 강수확률 \d+%$/);
});

test.each([
  [-4.5, 'now −5°C'],
  [-0.3, 'now 0°C'],
])('%p °C is shared as "%s"', async (tempC, expectedText) => {
  setObservedTemperature(tempC);

  await openShareSheet();

  expect(getPrefill()).toContain(expectedText);
});

test('a missing temperature is left out', async () => {
  setObservedTemperature(-999);

  await openShareSheet();

  expect(getPrefill()).toMatch(/^Mapo-gu Seogyo-dong now [a-z ]+, rain chance \d+%$/);
});

test('a stale temperature is shared with its time', async () => {
  await openShareSheet();
  setClock('2027-01-13T21:10');
  mockServer.setOverride('getUltraSrtNcst', null);
  mockServer.setScenario('offline');

  await openShareSheet();

  expect(getPrefill()).toBe('Mapo-gu Seogyo-dong as of 14:00, 18°C');
});

test('without any data the prefill names only the area', async () => {
  mockServer.setOverride('getUltraSrtNcst', null);
  mockServer.setScenario('offline');

  await openShareSheet();

  expect(getPrefill()).toBe('Mapo-gu Seogyo-dong weather');
});

test('weather that arrives later does not replace what the user typed', async () => {
  mockServer.setScenario('delayed');
  const { services } = await renderApp({ path: SHARE_PATH });
  const input = getInput();
  fireEvent.changeText(input, '안녕');
  await waitForRequests();

  expect(getInput()).toBe(input);
  await pressControl('Post');
  await advanceTime(10);
  expect(getComposerTexts(services.share)).toEqual(['안녕']);
});

test('typing writes nothing back into the input', async () => {
  await openShareSheet();
  const prefill = getPrefill();

  fireEvent.changeText(getInput(), '서굗');

  expect(getInput().props.value).toBeUndefined();
  expect(getPrefill()).toBe(prefill);
});

test('the composer receives &, #, % and newlines unchanged', async () => {
  const share = await openShareSheet();

  await postText(RESERVED_TEXT);

  expect(getComposerTexts(share)).toEqual([RESERVED_TEXT]);
});

test('without the composer, the system sheet receives the text unchanged', async () => {
  const share = await openShareSheet();
  share.isComposerInstalled = false;

  await postText(RESERVED_TEXT);

  expect(share.sharedTexts).toEqual([RESERVED_TEXT]);
});

test('the system sheet opens when the composer fails to open', async () => {
  const share = await openShareSheet();
  jest.spyOn(share, 'openUrl').mockRejectedValue(new Error('No activity handles the URL'));

  await postText('Hello');

  expect(share.sharedTexts).toEqual(['Hello']);
});

test('dismissing the system sheet returns to the text', async () => {
  const share = await openShareSheet();
  share.isComposerInstalled = false;
  jest.spyOn(share, 'openShareSheet').mockResolvedValue(false);

  await postText('Hello');

  expect(screen).toHavePathname('/share');
});

test('a system sheet that fails to open is reported', async () => {
  const share = await openShareSheet();
  share.isComposerInstalled = false;
  jest.spyOn(share, 'openShareSheet').mockRejectedValue(new Error('No view controller'));

  await postText('Hello');

  expect(await screen.findByText('Could not open sharing. Try again.')).toBeVisible();
});

test('over-long text says how much will be left out', async () => {
  await openShareSheet();

  fireEvent.changeText(getInput(), '👨‍👩‍👧'.repeat(283));

  expect(screen.getByText('283 / 280')).toBeVisible();
  expect(screen.getByText('The last 3 characters will be left out.')).toBeVisible();
});

test('the notice about over-long text is announced', async () => {
  await openShareSheet();

  fireEvent.changeText(getInput(), 'a'.repeat(281));
  await advanceTime(1000);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'The last character will be left out.',
  );
});

test('over-long text is posted as its first 280 characters', async () => {
  const share = await openShareSheet();

  await postText('👍🏽'.repeat(283));

  expect(getComposerTexts(share)).toEqual(['👍🏽'.repeat(280)]);
});

test('blank text cannot be posted', async () => {
  await openShareSheet();

  fireEvent.changeText(getInput(), ' \n');

  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
});

test('cancelling leaves no draft', async () => {
  await openShareSheet();
  const prefill = getPrefill();
  jest.mocked(AsyncStorage.setItem).mockClear();
  fireEvent.changeText(getInput(), 'A draft');

  await pressControl('Close');
  await pressControl('Share');

  expect(getPrefill()).toBe(prefill);
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

test('the backdrop closes the sheet', async () => {
  await openShareSheet();

  await pressBackdrop();

  expect(screen).toHavePathname('/');
});

test('the backdrop keeps the sheet open while the keyboard is up', async () => {
  await openShareSheet();
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);

  await pressBackdrop();

  expect(screen).toHavePathname('/share');
});

test.each(['/share', '/share?areaKey=unknown', '/share?areaKey=current'])(
  '%s says that there is nothing to share',
  async (path) => {
    await renderApp({ path });

    expect(screen.getByText('There is no weather to share for this area.')).toBeVisible();
  },
);
