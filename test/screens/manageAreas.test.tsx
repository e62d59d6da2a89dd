import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getAreaByCode } from '@/domain/catalogue';
import { areaMessages } from '@/i18n/messages/areas';
import { selectPage } from '@/stores/selectedPage';
import { useSettings } from '@/stores/settings';

import { ignoreGestureWarnings } from '../utils/ignoreGestureWarnings';
import {
  advanceTime,
  mockServer,
  pressControl,
  renderApp,
  type RenderAppOptions,
  setClock,
  waitForRequests,
} from '../utils/renderApp';
import { AEWOL_EUP, SEOGYO_DONG, U_DONG } from '../utils/userData';

const RETIRED_CODE = '4159012900';
const ROW_LABEL_PATTERN = /^(Seogyo-dong|U-dong|Aewol-eup|Unavailable area),/;

beforeAll(ignoreGestureWarnings);

async function openManageAreas(options: RenderAppOptions = {}): Promise<void> {
  await renderApp({ path: '/areas', areaCodes: [SEOGYO_DONG, U_DONG, AEWOL_EUP], ...options });
  await waitForRequests();
}

function getRow(name: string): ReturnType<typeof screen.getByLabelText> {
  return screen.getByLabelText(new RegExp(`^${name},`));
}

function getRowNames(): string[] {
  return screen.getAllByLabelText(ROW_LABEL_PATTERN).map((row) => row.props['aria-label'].split(',')[0]);
}

async function runRowAction(name: string, actionName: string): Promise<void> {
  fireEvent(getRow(name), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(10);
}

describe('the list', () => {
  test('it shows the saved areas in order, with their count', async () => {
    await openManageAreas();

    expect(getRowNames()).toEqual(['Seogyo-dong', 'U-dong', 'Aewol-eup']);
    expect(screen.getByText('3 / 20')).toBeVisible();
  });

  test('without saved areas it says so', async () => {
    await openManageAreas({ areaCodes: [] });

    expect(screen.getByText('No saved areas yet')).toBeVisible();
  });

  test('the + button opens Area Search', async () => {
    await openManageAreas();

    await pressControl('Add an area');

    expect(screen).toHavePathname('/search');
  });

  test('a code that has left the catalogue can be deleted', async () => {
    await openManageAreas({ areaCodes: [RETIRED_CODE, U_DONG] });
    expect(getRowNames()).toEqual(['Unavailable area', 'U-dong']);

    await pressControl('Delete');

    expect(getRowNames()).toEqual(['U-dong']);
  });
});

describe('temperatures', () => {
  test('a row shows its cached temperature', async () => {
    await renderApp({ areaCodes: [SEOGYO_DONG] });
    await waitForRequests();

    await renderApp({ path: '/areas' });

    expect(getRow('Seogyo-dong')).toHaveTextContent(/\d°/);
    await waitForRequests();
  });

  test('a stale temperature is hidden', async () => {
    await renderApp({ areaCodes: [SEOGYO_DONG] });
    await waitForRequests();
    setClock('2027-01-13T19:00');

    await renderApp({ path: '/areas', isOnline: false });

    expect(getRow('Seogyo-dong')).not.toHaveTextContent(/°/);
    await waitForRequests();
  });

  test('the row of an area whose page was never shown requests nothing', async () => {
    await openManageAreas();

    const requestedRows = mockServer.requests.map(({ params }) => Number(params.ny));
    expect(requestedRows).not.toContain(getAreaByCode(AEWOL_EUP)?.gridY);
  });
});

describe('accessibility actions', () => {
  test('a new order remains after a relaunch', async () => {
    await openManageAreas();

    await runRowAction('Seogyo-dong', 'moveDown');
    await runRowAction('Aewol-eup', 'moveUp');
    await openManageAreas({ areaCodes: undefined });

    expect(getRowNames()).toEqual(['U-dong', 'Aewol-eup', 'Seogyo-dong']);
  });

  test('the first row cannot move up', async () => {
    await openManageAreas();

    const labels = getRow('Seogyo-dong').props.accessibilityActions.map(
      ({ label }: { label: string }) => label,
    );

    expect(labels).toEqual(['Show on the badge', 'Move down', 'Delete']);
  });

  test('Undo restores a deleted area at its position', async () => {
    await openManageAreas();
    await runRowAction('U-dong', 'delete');
    expect(screen.getByText('Deleted U-dong')).toBeVisible();
    expect(getRowNames()).toEqual(['Seogyo-dong', 'Aewol-eup']);

    await pressControl('Undo');

    expect(getRowNames()).toEqual(['Seogyo-dong', 'U-dong', 'Aewol-eup']);
  });

  test('a row can be made the badge source', async () => {
    await openManageAreas();

    await runRowAction('U-dong', 'showOnBadge');

    expect(screen.getByRole('radio', { name: 'Show on the badge, U-dong' })).toBeChecked();
  });
});

describe('the Undo toast', () => {
  test('its announcement names the button', async () => {
    await openManageAreas();

    await runRowAction('U-dong', 'delete');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Deleted U-dong\s+The Undo button/),
    );
  });

  test.each([
    ['is gone without', false],
    ['remains with', true],
  ])('after 30 seconds it %s a screen reader', async (_name, isScreenReaderEnabled) => {
    await openManageAreas();
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(isScreenReaderEnabled);
    await runRowAction('U-dong', 'delete');

    await advanceTime(30_000);

    expect(screen.queryByText('Undo') !== null).toBe(isScreenReaderEnabled);
  });

  test.each([
    ['서교동', '서교동을 삭제했어요'],
    ['종로1가', '종로1가를 삭제했어요'],
  ])('its Korean message has the object particle of %s', (name, expected) => {
    expect(areaMessages.ko.deleted(name)).toBe(expected);
  });
});

describe('the badge source', () => {
  const settings = { badgeEnabled: true, badgeSource: U_DONG };

  test('its row says that it is on the badge', async () => {
    await openManageAreas({ settings, badge: { permission: 'granted' } });

    expect(getRow('U-dong')).toHaveTextContent(/On the badge/);
  });

  test('its row does not say so while the permission is denied', async () => {
    await openManageAreas({ settings, badge: { permission: 'denied' } });

    expect(screen.queryByText('On the badge')).toBeNull();
    expect(screen.getByText(/The badge is turned off/)).toBeVisible();
  });

  test('Undo keeps a source that was chosen after the deletion', async () => {
    await openManageAreas({ settings: { badgeSource: U_DONG } });
    await runRowAction('U-dong', 'delete');
    await runRowAction('Aewol-eup', 'showOnBadge');

    await pressControl('Undo');

    expect(useSettings.getState().badgeSource).toBe(AEWOL_EUP);
  });

  test.each([
    ['Aewol-eup', AEWOL_EUP],
    ['Current location', 'current'],
  ])('the radio button of %s chooses it', async (name, expected) => {
    await openManageAreas({ settings: { badgeSource: U_DONG } });

    await pressControl(`Show on the badge, ${name}`, 'radio');

    expect(useSettings.getState().badgeSource).toBe(expected);
  });

  test('deleting it resets it to the current location', async () => {
    await openManageAreas({ settings: { badgeSource: U_DONG } });

    await runRowAction('U-dong', 'delete');

    expect(screen.getByRole('radio', { name: 'Show on the badge, Current location' })).toBeChecked();
  });

  test('Undo restores it', async () => {
    await openManageAreas({ settings: { badgeSource: U_DONG } });
    await runRowAction('U-dong', 'delete');

    await pressControl('Undo');

    expect(screen.getByRole('radio', { name: 'Show on the badge, U-dong' })).toBeChecked();
  });
});

describe('the Weather pager', () => {
  test('it follows the new order', async () => {
    await openManageAreas();
    await runRowAction('U-dong', 'moveUp');

    await renderApp();
    await waitForRequests();

    expect(screen.getByRole('heading', { name: /U-dong/ })).toBeVisible();
  });

  test('it shows a remaining area when its page is deleted', async () => {
    await openManageAreas({ areaCodes: [SEOGYO_DONG, U_DONG] });
    act(() => selectPage(U_DONG));

    await runRowAction('U-dong', 'delete');
    await pressControl('Back');
    await waitForRequests();

    expect(screen.getByRole('heading', { name: /Seogyo-dong/ })).toBeVisible();
  });
});
