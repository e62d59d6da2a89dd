import { screen } from '@testing-library/react-native';

import { MISSING_IMAGE_RESPONSE } from '../../dev/mockServer/imagery';
import {
  createGatewayError,
  createKmaResponse,
  createServiceError,
  createTextResponse,
} from '../../dev/mockServer/responses';
import { getFrameImages, getFrameTime, openClouds } from '../utils/cloudsScreen';
import { createPng } from '../utils/frames';
import { closeConnection, neverRespond, type OverrideHandler } from '../utils/mockServer';
import { countRequests, mockServer, setClock } from '../utils/renderApp';

const faults: [string, OverrideHandler][] = [
  ['a timeout', neverRespond],
  ['a closed connection', closeConnection],
  ['status 503', () => createTextResponse(503, 'Service Unavailable')],
  ['HTML with status 200', () => MISSING_IMAGE_RESPONSE],
  [
    'a truncated body',
    () => createTextResponse(200, '{"response":{"header":{"resultCode":"00"},"body":{"ite'),
  ],
  ['the daily quota', ({ params }) => createGatewayError(params, '22')],
  ['a bad key', ({ params }) => createGatewayError(params, '30')],
  ['no data', ({ params }) => createServiceError(params, '03')],
  ['a missing file field', ({ params }) => createKmaResponse(params, [{}])],
];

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

  test.each(faults)(
    'with %s and no cache ends in Retry after a bounded number of requests',
    async (_fault, handler) => {
      applyFault(handler);

      await openClouds(product);

      expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
      expect(countRequests(operation)).toBeLessThanOrEqual(MAX_LIST_REQUEST_COUNT);
    },
  );

  test.each(faults)('with %s keeps the cached loop under the message', async (_fault, handler) => {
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
