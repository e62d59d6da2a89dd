import * as v from 'valibot';

import { precipitationSchema } from './precipitation';
import { dateSchema, instantSchema } from './timeSchemas';

/** KMA's SKY codes. */
export const SKY_CODE = { clear: 1, mostlyCloudy: 3, overcast: 4 } as const;

/** KMA's PTY codes. Any other positive code is precipitation of an unspecified type. */
export const PTY_CODE = {
  none: 0,
  rain: 1,
  rainAndSnow: 2,
  snow: 3,
  shower: 4,
  raindrops: 5,
  raindropsAndFlurries: 6,
  flurries: 7,
} as const;

/** A measured or forecast value, or null when it is missing. */
const valueSchema = v.nullable(v.pipe(v.number(), v.finite()));

export const observationSchema = v.object({
  observedAt: instantSchema,
  tempC: valueSchema,
  humidityPct: valueSchema,
  windMs: valueSchema,
  /** The direction that the wind comes from, clockwise from north. */
  windDirDeg: valueSchema,
  rain1hMm: valueSchema,
  ptyCode: valueSchema,
});
export type Observation = v.InferOutput<typeof observationSchema>;

export const forecastSlotSchema = v.object({
  at: instantSchema,
  tempC: valueSchema,
  skyCode: valueSchema,
  ptyCode: valueSchema,
  popPct: valueSchema,
  /** In mm for one hour. */
  precipitation: precipitationSchema,
  /** In cm for one hour. The ultra-short forecast has none, so it is null there. */
  snow: precipitationSchema,
  humidityPct: valueSchema,
  windMs: valueSchema,
  windDirDeg: valueSchema,
});
export type ForecastSlot = v.InferOutput<typeof forecastSlotSchema>;

export const dailyExtremesSchema = v.object({ date: dateSchema, minC: valueSchema, maxC: valueSchema });
export type DailyExtremes = v.InferOutput<typeof dailyExtremesSchema>;

export const hourlyTemperatureSchema = v.object({ at: instantSchema, tempC: v.pipe(v.number(), v.finite()) });
export type HourlyTemperature = v.InferOutput<typeof hourlyTemperatureSchema>;

/** Six hourly slots in time order. `issuedAt` is always at minute 30. */
export const ultraShortForecastSchema = v.object({
  issuedAt: instantSchema,
  slots: v.array(forecastSlotSchema),
});
export type UltraShortForecast = v.InferOutput<typeof ultraShortForecastSchema>;

/** Slots in time order: hourly, then 3-hourly on the last day. `extremes` has the dates with a TMN or TMX row. */
export const shortForecastSchema = v.object({
  issuedAt: instantSchema,
  slots: v.array(forecastSlotSchema),
  extremes: v.array(dailyExtremesSchema),
});
export type ShortForecast = v.InferOutput<typeof shortForecastSchema>;

export const midOutlookSchema = v.object({
  skyCode: valueSchema,
  ptyCode: valueSchema,
  popPct: valueSchema,
  /** KMA's wording, such as `흐리고 비`. Both codes are null when it is not recognised. */
  text: v.nullable(v.string()),
});
export type MidOutlook = v.InferOutput<typeof midOutlookSchema>;

export const midLandForecastSchema = v.object({
  issuedAt: instantSchema,
  days: v.array(
    v.object({
      date: dateSchema,
      am: v.nullable(midOutlookSchema),
      pm: v.nullable(midOutlookSchema),
      /** True when KMA gives one outlook for the day. `am` and `pm` are then equal. */
      isWholeDay: v.boolean(),
    }),
  ),
});
export type MidLandForecast = v.InferOutput<typeof midLandForecastSchema>;

export const midTemperatureForecastSchema = v.object({
  issuedAt: instantSchema,
  days: v.array(dailyExtremesSchema),
});
export type MidTemperatureForecast = v.InferOutput<typeof midTemperatureForecastSchema>;
