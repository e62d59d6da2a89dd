import {
  type Concentrations,
  getGrade,
  type Grade,
  GRADE_SCALES,
  isParticulate,
  type Particulate,
  type Pollutant,
  roundConcentration,
} from '@/domain/air/grades';
import { MISSING_VALUE } from '@/domain/temperature';
import type { Instant } from '@/domain/time';

import { formatTime } from './dates';
import type { Language } from './language';
import { airMessages } from './messages/air';
import { joinPhrases } from './phrases';

/** Never drops a digit, so that the displayed number is the one that was graded. */
export function formatConcentration(pollutant: Pollutant, value: number | null): string {
  if (value === null) return MISSING_VALUE;
  const hasExtraDigits = roundConcentration(pollutant, value) !== value;
  return hasExtraDigits ? String(value) : value.toFixed(GRADE_SCALES[pollutant].decimalCount);
}

export function getUnit(pollutant: Pollutant): string {
  return isParticulate(pollutant) ? 'µg/m³' : 'ppm';
}

export function formatGrade(grade: Grade | null, language: Language): string {
  return grade === null ? airMessages[language].noGrade : airMessages[language].grades[grade];
}

/** `1.2 km`, and `12 km` from 10 km. */
export function formatDistance(distanceKm: number): string {
  return `${distanceKm.toFixed(distanceKm < 9.95 ? 1 : 0)} km`;
}

/** `Measured 14:00`, or an empty string when `measuredAt` is null. */
export function formatMeasuredAt(measuredAt: string | null, now: Instant, language: Language): string {
  return measuredAt === null ? '' : airMessages[language].measuredAt(formatTime(measuredAt, now, language));
}

/** `PM2.5 unhealthy`, `초미세 나쁨`. */
export function formatDustGrade(pollutant: Particulate, grade: Grade | null, language: Language): string {
  // A line does not break between a pollutant and its grade.
  return `${airMessages[language].shortNames[pollutant]}\u00a0${formatGrade(grade, language).toLowerCase()}`;
}

/** `PM10 45 Moderate, PM2.5 No data`, for a screen reader. */
export function describeConcentrations(
  concentrations: Concentrations,
  pollutants: readonly Pollutant[],
  language: Language,
): string {
  return joinPhrases(
    pollutants.map((pollutant) => {
      const value = concentrations[pollutant];
      const valueText = value === null ? '' : `${formatConcentration(pollutant, value)} `;
      return `${airMessages[language].names[pollutant]} ${valueText}${formatGrade(getGrade(pollutant, value), language)}`;
    }),
  );
}
