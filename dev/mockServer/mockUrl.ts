// The dev entry bundles this module, so it imports nothing from Node.

import { isScenarioName, type ScenarioName } from './scenarios';

export const MOCK_PATH_PREFIX = '/mock-api/';

export interface MockSettings {
  scenario: ScenarioName;
  /** The server's clock is `Date.now() + clockOffsetMs`. */
  clockOffsetMs: number;
}

/** Returns the API client's `baseUrl`. The settings are in its path, so the server keeps no state. */
export function buildMockBaseUrl(origin: string, { scenario, clockOffsetMs }: MockSettings): string {
  return `${origin}${MOCK_PATH_PREFIX}${scenario}/${Math.round(clockOffsetMs)}`;
}

/** Splits `pathname` into the settings and the segments after them. Returns null when it has no valid settings. */
export function parseMockPath(pathname: string): (MockSettings & { segments: string[] }) | null {
  if (!pathname.startsWith(MOCK_PATH_PREFIX)) return null;
  const [scenario, clockOffset = '', ...segments] = pathname.slice(MOCK_PATH_PREFIX.length).split('/');
  if (!isScenarioName(scenario) || !/^-?\d{1,14}$/.test(clockOffset)) return null;
  return { scenario, clockOffsetMs: Number(clockOffset), segments };
}
