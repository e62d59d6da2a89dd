import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/fakeServices';
import { mockServer, renderApp } from '../utils/renderApp';

test('a fresh install with location denied shows the empty state', async () => {
  await renderApp({ location: { permission: 'denied' } });

  expect(screen.getByText('Add an area to see its weather')).toBeVisible();
  expect(screen.getByText('Add an area')).toBeVisible();
});

test('a build without a service key says how to set one', async () => {
  await renderApp({ services: { ...createFakeServices(mockServer.baseUrl), serviceKey: null } });

  expect(screen.getByText(/Set DATA_GO_KR_SERVICE_KEY/)).toBeVisible();
});

test('an unknown link offers the Weather tab', async () => {
  await renderApp({ path: '/unknown' });

  expect(screen.getByRole('button', { name: 'Show the weather' })).toBeVisible();
});
