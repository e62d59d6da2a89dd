import { fireEvent, screen } from '@testing-library/react-native';

import { getCellId } from '@/domain/area';
import { getAllAreas } from '@/domain/catalogue';

import { countRequests, mockServer, renderApp, waitForRequests } from '../utils/renderApp';
import { SEOGYO_DONG, U_DONG } from '../utils/userData';
import { pullToRefresh, swipeToPage } from '../utils/weatherScreen';

const twentyAreas = getAllAreas().filter((_, index) => index % 250 === 249);
const DONGGYO_DONG = '1144012100';

function listMountedPages() {
  return screen.getAllByTestId(/^page-/, { includeHiddenElements: true }).map(({ props }) => props.testID);
}

test('swiping shows the next area', async () => {
  await renderApp({ areaCodes: [SEOGYO_DONG, U_DONG] });

  await swipeToPage(1, 2);

  expect(screen.getByRole('heading', { name: /U-dong/ })).toBeVisible();
  expect(screen.getByRole('adjustable', { name: 'Areas' })).toHaveAccessibilityValue({ text: 'Page 2 of 2' });
});

test('a screen reader turns the page with the indicator', async () => {
  await renderApp({ areaCodes: [SEOGYO_DONG, U_DONG] });

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await waitForRequests();

  expect(screen.getByRole('heading', { name: /U-dong/ })).toBeVisible();
});

test('of 20 areas, only the visible page and its neighbours are mounted', async () => {
  await renderApp({ areaCodes: twentyAreas.map(({ code }) => code) });

  await swipeToPage(10, 20);

  expect(listMountedPages()).toEqual(twentyAreas.slice(9, 12).map(({ code }) => `page-${code}`));
});

test('of 20 areas, only the visible page and its neighbour are requested', async () => {
  await renderApp({ areaCodes: twentyAreas.map(({ code }) => code) });

  await swipeToPage(0, 20);

  const cellIds = mockServer.requests.flatMap(({ params }) => (params.nx ? `${params.nx},${params.ny}` : []));
  expect(new Set(cellIds)).toEqual(new Set(twentyAreas.slice(0, 2).map(getCellId)));
});

test('two areas in one region share its mid-range request', async () => {
  await renderApp({ areaCodes: [SEOGYO_DONG, DONGGYO_DONG] });

  await swipeToPage(1, 2);

  expect(countRequests('getMidTa')).toBe(1);
});

test('the refresh throttle is separate for each area', async () => {
  await renderApp({ areaCodes: [SEOGYO_DONG, U_DONG] });
  await waitForRequests();
  await pullToRefresh(SEOGYO_DONG);
  await swipeToPage(1, 2);
  mockServer.requests.length = 0;

  await pullToRefresh(U_DONG);

  expect(countRequests('getUltraSrtNcst')).toBe(1);
});
