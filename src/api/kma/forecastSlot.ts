import type { ForecastSlot } from '@/domain/weather';

import type { SlotValues } from './gridRows';
import { readPercentage, readPtyCode, readSkyCode, readWindDirection } from './values';

type SharedSlotFields = Omit<ForecastSlot, 'tempC' | 'precipitation' | 'snow' | 'windMs'>;

/** Reads the fields whose category and format are the same in the ultra-short and the short-range forecast. */
export function readSharedSlotFields({ at, values }: SlotValues): SharedSlotFields {
  return {
    at: at.toISOString(),
    skyCode: readSkyCode(values.get('SKY')),
    ptyCode: readPtyCode(values.get('PTY')),
    popPct: readPercentage(values.get('POP')),
    humidityPct: readPercentage(values.get('REH')),
    windDirDeg: readWindDirection(values.get('VEC')),
  };
}
