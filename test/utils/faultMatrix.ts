import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import type { ResourceName } from '@/hooks/resource';

import { type Fault, FAULTS } from './faults';
import { countRequests, mockServer, renderApp, setClock, waitForRequests } from './renderApp';
import { SEOGYO_DONG } from './userData';

export interface OperationCase {
  operation: string;
  resourceName: ResourceName;
  path: string;
  /** A KST time at which the data cached at the default clock is due to be requested again. */
  dueTime: string;
  /** The label of something that only this operation's data can put on the screen. */
  contentLabel: RegExp;
}

/** Three attempts for each of at most two uses of one operation. */
const MAX_REQUEST_COUNT = 6;

async function launchScreen(path: string): Promise<void> {
  await renderApp({ areaCodes: [SEOGYO_DONG], path });
  await waitForRequests();
}

async function readCacheEntries(resourceName: ResourceName): Promise<readonly unknown[]> {
  const keys = await AsyncStorage.getAllKeys();
  return AsyncStorage.multiGet(keys.filter((key) => key.startsWith(`cache.${resourceName}/`)));
}

async function launchWithFault({ operation, path }: OperationCase, { handler }: Fault): Promise<void> {
  mockServer.requests.length = 0;
  mockServer.setOverride(operation, handler);
  await launchScreen(path);

  expect(screen.queryByText('Something went wrong')).toBeNull();
  expect(screen.queryAllByTestId('placeholder', { includeHiddenElements: true })).toHaveLength(0);
  expect(screen.queryAllByText(/NaN|undefined|null|Invalid/)).toHaveLength(0);
  expect(countRequests(operation)).toBeGreaterThan(0);
  expect(countRequests(operation)).toBeLessThanOrEqual(MAX_REQUEST_COUNT);
}

/** Declares a test of each fault for each of `cases`, with and without a cache. */
export function describeFaultMatrix(cases: OperationCase[]): void {
  describe.each(cases)('$operation', (operationCase) => {
    const { resourceName, path, dueTime, contentLabel } = operationCase;

    test.each(FAULTS)('with $name and no cache settles without a value', async (fault) => {
      await launchWithFault(operationCase, fault);

      expect(screen.queryAllByLabelText(contentLabel)).toHaveLength(0);
      expect(await readCacheEntries(resourceName)).toEqual([]);
    });

    test.each(FAULTS)('with $name keeps and shows its cache', async (fault) => {
      await launchScreen(path);
      const cacheEntries = await readCacheEntries(resourceName);
      setClock(dueTime);

      await launchWithFault(operationCase, fault);

      expect(screen.queryAllByLabelText(contentLabel)).not.toHaveLength(0);
      expect(await readCacheEntries(resourceName)).toEqual(cacheEntries);
    });
  });
}
