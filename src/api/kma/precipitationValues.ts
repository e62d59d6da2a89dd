import { readText } from '@/api/rowFields';
import { NO_PRECIPITATION, type Precipitation } from '@/domain/precipitation';

import { readHourlyAmount } from './values';

const NONE_TEXTS = ['강수없음', '적설없음', '0', '-'];
const INTENSITY_LEVELS = [1, 2, 3] as const;

/** Matches `4`, `4.0mm`, `1mm 미만`, `50.0mm 이상` and `30.0~50.0mm`, without their spaces. */
const AMOUNT_PATTERN = /^([\d.]+)(?:mm|cm)?(?:(미만)|(이상)|~([\d.]+)(?:mm|cm)?)?$/;

/** KMA documents a JSON null as "none". A field that is absent or empty is unknown. */
function isNone(field: unknown): boolean {
  return field === null || NONE_TEXTS.includes(readText(field) ?? '');
}

/** Reads a PCP, SNO or forecast RN1 field of an hourly slot: text with a unit, or a bare number. */
export function readPrecipitationAmount(field: unknown): Precipitation {
  if (isNone(field)) return NO_PRECIPITATION;
  const [, amountText, below, atLeast, rangeEndText] =
    AMOUNT_PATTERN.exec(readText(field)?.replace(/\s/g, '') ?? '') ?? [];
  const amount = readHourlyAmount(amountText);
  if (amount === null) return null;
  if (below) return { kind: 'amount', min: 0, max: amount };
  if (atLeast) return { kind: 'amount', min: amount, max: null };
  const max = rangeEndText ? readHourlyAmount(rangeEndText) : amount;
  return max !== null && max >= amount ? { kind: 'amount', min: amount, max } : null;
}

/** Reads a PCP or SNO field of a coded slot, where `2` is an intensity level and not 2 mm. */
export function readPrecipitationCode(field: unknown): Precipitation {
  if (isNone(field)) return NO_PRECIPITATION;
  const level = INTENSITY_LEVELS.find((candidate) => String(candidate) === readText(field));
  return level ? { kind: 'intensity', level } : null;
}
