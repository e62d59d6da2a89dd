import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { createDataCache } from './dataCache';

async function loadCache() {
  const cache = createDataCache();
  await cache.load();
  return cache;
}

afterEach(() => jest.useRealTimers());

test('an entry is read back in a later launch', async () => {
  const cache = await loadCache();
  cache.writeEntry('observation/60,127', { tempC: 3 });
  await cache.flush();

  expect((await loadCache()).readEntry('observation/60,127', v.object({ tempC: v.number() }))).toEqual({
    tempC: 3,
  });
});

test('beyond the size limit the oldest entries leave the storage, and user data stays', async () => {
  jest.useFakeTimers();
  await AsyncStorage.setItem('user.settings', '{}');
  const cache = await loadCache();

  for (const key of ['a', 'b', 'c', 'a', 'd']) {
    jest.advanceTimersByTime(1000);
    cache.writeEntry(key, 'x'.repeat(280_000));
    await cache.flush();
  }

  expect([...(await AsyncStorage.getAllKeys())].sort()).toEqual([
    'cache.a',
    'cache.c',
    'cache.d',
    'user.settings',
  ]);
});

test('an entry that could not be written is still readable in this launch', async () => {
  const cache = await loadCache();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full'));

  cache.writeEntry('a', 1);
  await cache.flush();

  expect(cache.readEntry('a', v.number())).toBe(1);
});
