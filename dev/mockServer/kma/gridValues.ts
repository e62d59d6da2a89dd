import type { SimulatedWeather } from '../weatherModel';

/** The field of each category, in the order of KMA's rows. */
export type CategoryFields = Record<string, string>;

/** How a short-range slot writes PCP and SNO. `code` also applies to WSD. */
export type AmountFormat = 'text' | 'number' | 'code';

// The lower bounds of the codes 2 and 3.
const RAIN_CODE_BOUNDS_MM = [3, 15];
const SNOW_CODE_BOUNDS_CM = [1];
const WIND_CODE_BOUNDS_MS = [4, 9];

function formatInteger(value: number): string {
  return String(Math.round(value));
}

/** Like KMA, writes `14` and not `14.0`. */
function formatTenths(value: number): string {
  return String(Math.round(value * 10) / 10);
}

function formatCode(value: number, bounds: number[]): string {
  return value === 0 ? '0' : String(1 + bounds.filter((bound) => value >= bound).length);
}

function formatRainText(amountMm: number): string {
  if (amountMm === 0) return '강수없음';
  if (amountMm < 1) return '1mm 미만';
  if (amountMm >= 50) return '50.0mm 이상';
  return amountMm >= 30 ? '30.0~50.0mm' : `${Math.floor(amountMm).toFixed(1)}mm`;
}

function formatSnowText(amountCm: number): string {
  if (amountCm === 0) return '적설없음';
  if (amountCm < 0.5) return '0.5cm 미만';
  return amountCm >= 5 ? '5.0cm 이상' : `${amountCm.toFixed(1)}cm`;
}

function formatAmounts(
  { precipitationMm, snowCm }: SimulatedWeather,
  format: AmountFormat,
): [string, string] {
  switch (format) {
    case 'text':
      return [formatRainText(precipitationMm), formatSnowText(snowCm)];
    case 'number':
      return [formatTenths(precipitationMm), formatTenths(snowCm)];
    case 'code':
      return [formatCode(precipitationMm, RAIN_CODE_BOUNDS_MM), formatCode(snowCm, SNOW_CODE_BOUNDS_CM)];
  }
}

function formatWindVector({ windMs, windDirDeg }: SimulatedWeather): CategoryFields {
  const radians = (windDirDeg * Math.PI) / 180;
  return {
    UUU: formatTenths(-windMs * Math.sin(radians)),
    VVV: formatTenths(-windMs * Math.cos(radians)),
    VEC: formatInteger(windDirDeg),
  };
}

export function formatObservationFields(weather: SimulatedWeather): CategoryFields {
  return {
    PTY: String(weather.ptyCode),
    REH: formatInteger(weather.humidityPct),
    RN1: formatTenths(weather.precipitationMm),
    T1H: formatTenths(weather.tempC),
    ...formatWindVector(weather),
    WSD: formatTenths(weather.windMs),
  };
}

export function formatUltraShortFields(weather: SimulatedWeather): CategoryFields {
  return {
    LGT: '0',
    PTY: String(weather.ptyCode),
    RN1: formatRainText(weather.precipitationMm),
    SKY: String(weather.skyCode),
    T1H: formatInteger(weather.tempC),
    REH: formatInteger(weather.humidityPct),
    ...formatWindVector(weather),
    WSD: formatInteger(weather.windMs),
    POP: String(weather.popPct),
  };
}

export function formatShortFields(weather: SimulatedWeather, format: AmountFormat): CategoryFields {
  const [rain, snow] = formatAmounts(weather, format);
  return {
    TMP: formatInteger(weather.tempC),
    ...formatWindVector(weather),
    WSD: format === 'code' ? formatCode(weather.windMs, WIND_CODE_BOUNDS_MS) : formatTenths(weather.windMs),
    SKY: String(weather.skyCode),
    PTY: String(weather.ptyCode),
    POP: String(weather.popPct),
    WAV: '0',
    PCP: rain,
    REH: formatInteger(weather.humidityPct),
    SNO: snow,
  };
}

/** Replaces every field with a missing-value marker, except PTY, which KMA then leaves at 0. */
export function markFieldsMissing(fields: CategoryFields): CategoryFields {
  return Object.fromEntries(
    Object.keys(fields).map((category) => [category, category === 'PTY' ? '0' : '-999']),
  );
}
