import * as v from 'valibot';

const amountSchema = v.object({
  kind: v.literal('amount'),
  min: v.pipe(v.number(), v.minValue(0)),
  max: v.nullable(v.pipe(v.number(), v.minValue(0))),
});

const intensitySchema = v.object({ kind: v.literal('intensity'), level: v.picklist([1, 2, 3]) });

/**
 * Rain in mm or snow in cm, or null when unknown.
 *
 * An amount is a range: none is 0–0, "under 1" is 0–1, exactly 4 is 4–4, and "50 or more" is 50–null.
 * The last day of a short-range forecast has an intensity instead: light, moderate or heavy (1–3) for rain,
 * and moderate or heavy (1–2) for snow.
 */
export const precipitationSchema = v.nullable(v.variant('kind', [amountSchema, intensitySchema]));

export type Precipitation = v.InferOutput<typeof precipitationSchema>;
export type PrecipitationAmount = v.InferOutput<typeof amountSchema>;

export const NO_PRECIPITATION: PrecipitationAmount = { kind: 'amount', min: 0, max: 0 };

/** Returns true when `value` is known and above zero. */
export function hasPrecipitation(value: Precipitation): boolean {
  return value !== null && (value.kind === 'intensity' || value.max !== 0);
}

function sumToTenths(values: number[]): number {
  return Math.round(values.reduce((sum, value) => sum + value, 0) * 10) / 10;
}

/**
 * Sums hourly values. An unknown hour removes the upper bound of the sum, and makes the sum unknown when the
 * other hours give no lower bound. Intensities cannot be added, so the highest one is the result.
 */
export function sumPrecipitation(values: readonly Precipitation[]): Precipitation {
  const intensities = values.filter((value) => value?.kind === 'intensity');
  if (intensities.length > 0) {
    return intensities.reduce((highest, value) => (value.level > highest.level ? value : highest));
  }

  const amounts = values.filter((value) => value?.kind === 'amount');
  const min = sumToTenths(amounts.map((amount) => amount.min));
  const upperBounds = amounts.flatMap((amount) => amount.max ?? []);
  if (values.length > 0 && upperBounds.length === values.length) {
    return { kind: 'amount', min, max: sumToTenths(upperBounds) };
  }
  return min > 0 ? { kind: 'amount', min, max: null } : null;
}
