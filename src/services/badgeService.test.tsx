import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import { deviceBadgeService } from './badgeService';

jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

test.each([
  ['iOS before the prompt', { status: 'undetermined', canAskAgain: true, ios: {} }, 'undetermined'],
  ['iOS with only badges', { status: 'granted', canAskAgain: true, ios: { allowsBadge: true } }, 'granted'],
  ['iOS with badges off', { status: 'granted', canAskAgain: true, ios: { allowsBadge: false } }, 'denied'],
  ['iOS after a refusal', { status: 'denied', canAskAgain: false, ios: { allowsBadge: false } }, 'denied'],
  ['Android 13 before the prompt', { status: 'denied', canAskAgain: true }, 'undetermined'],
  ['Android with notifications blocked', { status: 'denied', canAskAgain: false }, 'denied'],
  ['Android with notifications allowed', { status: 'granted', canAskAgain: true }, 'granted'],
])('the permission status of %s', async (_name, response, expectedStatus) => {
  (getPermissionsAsync as jest.Mock).mockResolvedValue(response);

  expect(await deviceBadgeService.getPermissionStatus()).toBe(expectedStatus);
});

test('a refused prompt is denied even when Android would show it again', async () => {
  (requestPermissionsAsync as jest.Mock).mockResolvedValue({ status: 'denied', canAskAgain: true });

  expect(await deviceBadgeService.requestPermission()).toBe('denied');
});
