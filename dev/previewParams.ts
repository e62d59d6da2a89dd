import type { PermissionStatus } from '@/services/permission';

import type { FakeLocationState } from './fakes/fakeLocationService';
import type { ScenarioName } from './mockServer/scenarios';

/** The query parameters of the URL that opens the dev app. docs/development.md describes them. */
export interface PreviewParams {
  scenario?: ScenarioName;
  /** A KST time such as `2026-10-02T00:45`. The clock runs on from there. */
  clock?: string;
  location?: PermissionStatus;
  /** `<lat>,<lon>`, `off`, `none` or `pending`. */
  position?: string;
  notifications?: PermissionStatus;
  launcher?: 'unsupported';
  fontScale?: string;
}

export function parsePosition(position: string | undefined): FakeLocationState['position'] | undefined {
  if (position === undefined || position === 'off' || position === 'none' || position === 'pending') {
    return position;
  }
  const [lat = NaN, lon = NaN] = position.split(',').map(Number);
  return { lat, lon };
}
