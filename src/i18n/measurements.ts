import { hasPrecipitation, type Precipitation, type PrecipitationAmount } from '@/domain/precipitation';
import { MISSING_VALUE } from '@/domain/temperature';
import { getCompassIndex } from '@/domain/wind';

import { defineMessages, type Language } from './language';

const measurementMessages = defineMessages({
  en: {
    compassPoints: 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' '),
    intensities: { mm: ['Light', 'Moderate', 'Heavy'], cm: ['Moderate', 'Heavy', 'Heavy'] },
  },
  ko: {
    compassPoints:
      '북 북북동 북동 동북동 동 동남동 남동 남남동 남 남남서 남서 서남서 서 서북서 북서 북북서'.split(' '),
    intensities: { mm: ['약한 비', '보통 비', '강한 비'], cm: ['보통 눈', '많은 눈', '많은 눈'] },
  },
});

export function formatPercent(percent: number | null | undefined): string {
  return percent === null || percent === undefined ? MISSING_VALUE : `${Math.round(percent)}%`;
}

/** `NW`, `북서`, or null in a calm. */
export function formatWindDirection(
  wind: Parameters<typeof getCompassIndex>[0],
  language: Language,
): string | null {
  const compassIndex = getCompassIndex(wind);
  return compassIndex === null ? null : (measurementMessages[language].compassPoints[compassIndex] ?? null);
}

function formatAmount({ min, max }: PrecipitationAmount, unit: string): string {
  if (max === null) return `${min}${unit}+`;
  if (min === max) return `${min}${unit}`;
  return min === 0 ? `<${max}${unit}` : `${min}–${max}${unit}`;
}

/** `4mm`, `<1mm`, `30–50mm`, `50mm+`, or a word for an intensity. The unit is mm for rain and cm for snow. */
export function formatPrecipitation(value: Precipitation, unit: 'mm' | 'cm', language: Language): string {
  if (value === null) return MISSING_VALUE;
  if (value.kind === 'amount') return formatAmount(value, unit);
  return measurementMessages[language].intensities[unit][value.level - 1] ?? MISSING_VALUE;
}

/** Formats the snow depth when snow is forecast, and the rain amount otherwise. */
export function formatRainOrSnow(
  { precipitation, snow }: { precipitation: Precipitation; snow: Precipitation },
  language: Language,
): string {
  return hasPrecipitation(snow)
    ? formatPrecipitation(snow, 'cm', language)
    : formatPrecipitation(precipitation, 'mm', language);
}
