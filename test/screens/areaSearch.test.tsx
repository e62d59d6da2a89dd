import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getDistrictAreas } from '@/domain/catalogue';
import { astronomyMessages } from '@/i18n/messages/astronomy';
import { weatherMessages } from '@/i18n/messages/weather';
import { useSavedAreas } from '@/stores/savedAreas';
import { useSelectedPage } from '@/stores/selectedPage';

import { ignoreGestureWarnings } from '../utils/ignoreGestureWarnings';
import {
  advanceTime,
  pressControl,
  renderApp,
  type RenderAppOptions,
  waitForRequests,
} from '../utils/renderApp';
import { SEOGYO_DONG, U_DONG } from '../utils/userData';

const SEOGYO_RESULT = /^Seogyo-dong, Seoul Mapo-gu/;

beforeAll(ignoreGestureWarnings);

function getField(): ReturnType<typeof screen.getByLabelText> {
  return screen.getByLabelText('Search for a neighbourhood');
}

async function typeSearchQuery(query: string, options: RenderAppOptions = {}): Promise<void> {
  await renderApp({ path: '/search', ...options });
  await waitForRequests();
  fireEvent.changeText(getField(), query);
}

function getSavedCodes(): string[] {
  return useSavedAreas.getState().savedAreas.map(({ areaCode }) => areaCode);
}

describe('searching', () => {
  test('a result shows all three levels of its name', async () => {
    await typeSearchQuery('마포 서교');

    expect(screen.getByText('Seogyo-dong')).toBeVisible();
    expect(screen.getByText(/^Seoul › Mapo-.?gu$/)).toBeVisible();
  });

  test('a word joiner keeps a district name from wrapping at its hyphen', async () => {
    await typeSearchQuery('마포 서교');

    expect(screen.getByText(/Mapo-\u2060gu/)).toBeVisible();
  });

  test('the previous results stay until the similar names are found', async () => {
    await typeSearchQuery('서교동');

    fireEvent.changeText(getField(), '서교동 날씨');

    expect(screen.getByRole('button', { name: SEOGYO_RESULT })).toBeVisible();
  });

  test('results follow each state of a syllable without a delay', async () => {
    await typeSearchQuery('');

    for (const state of ['서교', '서굗', '서교도', '서교동']) {
      fireEvent.changeText(getField(), state);
      expect(screen.getByRole('button', { name: SEOGYO_RESULT })).toBeVisible();
    }
  });

  test('the typed text is never written back into the field', async () => {
    await typeSearchQuery('서굗');

    expect(getField().props).not.toHaveProperty('value');
    expect(getField().props).not.toHaveProperty('defaultValue');
  });

  test('a Korean result found by an alias names the alias', async () => {
    await renderApp({ path: '/search', settings: { language: 'ko' } });

    fireEvent.changeText(screen.getByLabelText('동네 검색'), '낙성대');

    expect(screen.getByRole('button', { name: '봉천동, 낙성대동, 서울특별시 관악구' })).toBeVisible();
  });

  test('a saved area is marked', async () => {
    await typeSearchQuery('서교동', { areaCodes: [SEOGYO_DONG] });

    expect(screen.getByRole('button', { name: 'Seogyo-dong, Seoul Mapo-gu, saved' })).toBeVisible();
  });

  test('a typo shows similar names after a pause', async () => {
    await typeSearchQuery('서고동');
    expect(screen.queryByText('Similar names')).toBeNull();

    await advanceTime(300);

    expect(screen.getByText('Similar names')).toBeVisible();
    expect(screen.getByRole('button', { name: SEOGYO_RESULT })).toBeVisible();
  });

  test('no match offers browsing', async () => {
    await typeSearchQuery('뉴욕');
    expect(await screen.findByText('No matching area')).toBeVisible();
    expect(screen.getByText(/dong, eup or myeon/)).toBeVisible();

    await pressControl('Browse by region');

    expect(screen.getByRole('button', { name: 'Busan' })).toBeVisible();
  });

  test('the clear button returns to the provinces', async () => {
    await typeSearchQuery('서교동');

    await pressControl('Clear the search');

    expect(screen.getByRole('button', { name: 'Busan' })).toBeVisible();
  });
});

describe('saving', () => {
  async function addSeogyoDongToEmptyApp(): Promise<void> {
    await renderApp({ location: { permission: 'denied' } });
    await userEvent.press(screen.getByText('Add an area'));
    fireEvent.changeText(getField(), '서교동');
    await pressControl(SEOGYO_RESULT);
    await waitForRequests();
  }

  test('the saved area shows its current weather, both forecasts and the moon', async () => {
    await addSeogyoDongToEmptyApp();

    expect(screen.getByRole('heading', { name: /Seogyo-dong/ })).toBeVisible();
    expect(screen.getByText(/Observed 14:00/)).toBeVisible();
    for (const name of [
      weatherMessages.en.stepsTitle,
      weatherMessages.en.daysTitle,
      astronomyMessages.en.title,
    ]) {
      expect(screen.getByRole('heading', { name })).toBeVisible();
    }
  });

  test('Manage Areas then lists one area', async () => {
    await addSeogyoDongToEmptyApp();

    await pressControl('Settings');
    await pressControl(/^Manage Areas/);

    expect(await screen.findByText('1 / 20')).toBeVisible();
  });

  test('a second area is shown in place of the first', async () => {
    await typeSearchQuery('서교동', { areaCodes: [U_DONG] });

    await pressControl(SEOGYO_RESULT);
    await waitForRequests();

    expect(screen.getByRole('heading', { name: /Seogyo-dong/ })).toBeVisible();
  });

  test('a duplicate is refused with a toast', async () => {
    await typeSearchQuery('서교동', { areaCodes: [SEOGYO_DONG] });

    await pressControl(SEOGYO_RESULT);

    expect(screen.getByText('Already saved')).toBeVisible();
    expect(getSavedCodes()).toEqual([SEOGYO_DONG]);
  });

  test('a 21st area is refused with a link to Manage Areas', async () => {
    const areaCodes = getDistrictAreas('11110')
      .slice(0, 20)
      .map(({ code }) => code);
    await typeSearchQuery('서교동', { areaCodes });

    await pressControl(SEOGYO_RESULT);
    expect(screen.getByText('You can save up to 20 areas. Delete one to add another.')).toBeVisible();
    await pressControl('Manage');

    expect(await screen.findByText('20 / 20')).toBeVisible();
  });

  test('granting the location permission shows the current location', async () => {
    await typeSearchQuery('', { location: { permission: 'undetermined' } });

    await pressControl('Use my current location');
    await waitForRequests();

    expect(screen).toHavePathname('/');
    expect(useSelectedPage.getState().areaKey).toBe('current');
  });
});

describe('browsing', () => {
  test('province, district and neighbourhood lead to a saved area', async () => {
    await typeSearchQuery('');

    await pressControl('Seoul');
    await pressControl('Mapo-gu');
    await pressControl(/^Ahyeon-dong/);
    await waitForRequests();

    expect(screen).toHavePathname('/');
    expect(getSavedCodes()).toEqual(['1144010100']);
  });

  test('Sejong lists its neighbourhoods directly', async () => {
    await typeSearchQuery('');

    await pressControl('Sejong');

    expect(await screen.findByRole('button', { name: 'Areum-dong, Sejong' })).toBeVisible();
  });

  test.each([
    ['the back button in the header', () => userEvent.press(screen.getByRole('button', { name: 'Back' }))],
    ['the system back action', () => act(async () => router.back())],
  ])('%s goes up one level', async (_name, goBack) => {
    await typeSearchQuery('');
    await pressControl('Seoul');
    await pressControl('Mapo-gu');

    await goBack();

    expect(screen.getByRole('button', { name: 'Dobong-gu' })).toBeVisible();
  });

  test.each(['/browse', '/browse?code=11999'])('the link %s shows a message', async (path) => {
    await renderApp({ path });

    expect(screen.getByText('This page does not exist')).toBeVisible();
  });
});
