import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';

import * as moon from '@/domain/moon';

import { pressControl, renderApp } from '../utils/renderApp';
import { SEOGYO_DONG } from '../utils/userData';

jest.mock('@/domain/moon', () => {
  const actual = jest.requireActual('@/domain/moon');
  return { ...actual, getMoonInfo: jest.fn(actual.getMoonInfo) };
});

const routeFiles = readdirSync('src/app', { recursive: true }).filter((file) => file.endsWith('.tsx'));

test.each(routeFiles)('%s exports an error boundary', (file) => {
  expect(jest.requireActual(`@/app/${file}`).ErrorBoundary).toEqual(expect.any(Function));
});

test('a render error replaces only its screen, and Retry restores it', async () => {
  jest.spyOn(console, 'error').mockImplementation(); // React reports the error that it caught.
  moon.getMoonInfo.mockImplementation(() => {
    throw new Error('Render failure');
  });
  await renderApp({ areaCodes: [SEOGYO_DONG] });
  expect(await screen.findByText('Something went wrong')).toBeVisible();
  expect(screen.getByRole('tab', { name: 'Clouds' })).toBeVisible();
  moon.getMoonInfo.mockImplementation(jest.requireActual('@/domain/moon').getMoonInfo);

  await pressControl('Retry');

  expect(await screen.findByText('Moon and sun')).toBeVisible();
});
