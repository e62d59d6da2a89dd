import { setObservedValues } from './weatherScreen';
import type { FakeServices } from '../../dev/fakes/fakeServices';

export const OBSERVATION_OPERATION = 'getUltraSrtNcst';

/** Makes every observation report `tempC`, which may be one of KMA's missing-value markers. */
export function setObservedTemperature(tempC: number): void {
  setObservedValues({ T1H: String(tempC), PTY: '0', REH: '40' });
}

/** Returns the number on the icon, null once it is cleared, or undefined before any call. */
export function getShownBadge({ badge }: FakeServices): number | null | undefined {
  return badge.counts.at(-1);
}
