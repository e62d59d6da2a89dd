import { mockServer } from './renderApp';
import type { FakeServices } from '../../dev/fakes/fakeServices';
import { createKmaResponse } from '../../dev/mockServer/responses';

export const OBSERVATION_OPERATION = 'getUltraSrtNcst';

/** Makes every observation report `tempC`, which may be one of KMA's missing-value markers. */
export function setObservedTemperature(tempC: number): void {
  mockServer.setOverride(OBSERVATION_OPERATION, ({ params }) => {
    const { base_date: baseDate, base_time: baseTime, nx, ny } = params;
    const values = Object.entries({ T1H: String(tempC), PTY: '0', REH: '40' });
    return createKmaResponse(
      params,
      values.map(([category, obsrValue]) => ({ baseDate, baseTime, nx, ny, category, obsrValue })),
    );
  });
}

/** Returns the number on the icon, null once it is cleared, or undefined before any call. */
export function getShownBadge({ badge }: FakeServices): number | null | undefined {
  return badge.counts.at(-1);
}
