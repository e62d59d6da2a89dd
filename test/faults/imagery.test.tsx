import { screen } from '@testing-library/react-native';

import { getFrameImages, getFrameTime, openClouds } from '../utils/cloudsScreen';
import { FAULTS } from '../utils/faults';
import { createPng } from '../utils/frames';
import { closeConnection, type OverrideHandler } from '../utils/mockServer';
import { countRequests, mockServer, setClock } from '../utils/renderApp';

/** Three attempts, each for two dates. */
const MAX_LIST_REQUEST_COUNT = 6;

describe.each([
  ['ir', 'getInsightSatlit', '14:40'],
  ['radar', 'getCmpImg', '14:45'],
] as const)('the %s list', (product, operation, cachedTime) => {
  function applyFault(handler: OverrideHandler): void {
    mockServer.setOverride(operation, handler);
    // Otherwise the radar recovers through the URLs built from the clock.
    mockServer.setOverride('images', closeConnection);
  }

  test.each(FAULTS)(
    'with $name and no cache ends in Retry after a bounded number of requests',
    async ({ handler }) => {
      applyFault(handler);

      await openClouds(product);

      expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
      expect(countRequests(operation)).toBeLessThanOrEqual(MAX_LIST_REQUEST_COUNT);
    },
  );

  test.each(FAULTS)('with $name keeps the cached loop under the message', async ({ handler }) => {
    mockServer.setOverride('images', () => ({
      status: 200,
      contentType: 'image/png',
      body: createPng(6, 6),
    }));
    const { services } = await openClouds(product);
    applyFault(handler);
    setClock('2027-01-13T16:00');

    await openClouds(product, { services });

    expect(screen.getByText('Imagery unavailable')).toBeVisible();
    expect(getFrameImages()).toHaveLength(12);
    expect(getFrameTime()).toBe(cachedTime);
  });
});
