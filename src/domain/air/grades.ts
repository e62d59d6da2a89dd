/** Good, moderate, unhealthy and very unhealthy. */
export const GRADES = [1, 2, 3, 4] as const;
export type Grade = (typeof GRADES)[number];

export const PARTICULATES = ['pm10', 'pm25'] as const;
export type Particulate = (typeof PARTICULATES)[number];

export const POLLUTANTS = [...PARTICULATES, 'o3Ppm', 'no2Ppm', 'coPpm', 'so2Ppm'] as const;
export type Pollutant = (typeof POLLUTANTS)[number];

/** Hourly values: particulates in µg/m³ and gases in ppm. */
export type Concentrations = Record<Pollutant, number | null>;

interface GradeScale {
  /** The inclusive upper bounds of grades 1 to 3, from Korea's Comprehensive Air-quality Index. */
  upperBounds: readonly [number, number, number];
  /** The decimal places that AirKorea reports. */
  decimalCount: number;
}

export const GRADE_SCALES: Record<Pollutant, GradeScale> = {
  pm10: { upperBounds: [30, 80, 150], decimalCount: 0 },
  pm25: { upperBounds: [15, 35, 75], decimalCount: 0 },
  o3Ppm: { upperBounds: [0.03, 0.09, 0.15], decimalCount: 3 },
  no2Ppm: { upperBounds: [0.03, 0.06, 0.2], decimalCount: 3 },
  coPpm: { upperBounds: [2, 9, 15], decimalCount: 1 },
  so2Ppm: { upperBounds: [0.02, 0.05, 0.15], decimalCount: 3 },
};

/** Grade 4 has no upper bound, so its part of a drawn scale ends at this multiple of its lower bound. */
const SCALE_END_RATIO = 2;

export function isParticulate(pollutant: Pollutant): pollutant is Particulate {
  return pollutant === 'pm10' || pollutant === 'pm25';
}

export function createConcentrations(getValue: (pollutant: Pollutant) => number | null): Concentrations {
  return {
    pm10: getValue('pm10'),
    pm25: getValue('pm25'),
    o3Ppm: getValue('o3Ppm'),
    no2Ppm: getValue('no2Ppm'),
    coPpm: getValue('coPpm'),
    so2Ppm: getValue('so2Ppm'),
  };
}

/** Rounds `value` to the decimal places that AirKorea reports for `pollutant`. */
export function roundConcentration(pollutant: Pollutant, value: number): number {
  return Number(value.toFixed(GRADE_SCALES[pollutant].decimalCount));
}

export function getGrade(pollutant: Pollutant, value: number | null): Grade | null {
  if (value === null) return null;
  const { upperBounds } = GRADE_SCALES[pollutant];
  if (value <= upperBounds[0]) return 1;
  if (value <= upperBounds[1]) return 2;
  return value <= upperBounds[2] ? 3 : 4;
}

/** Returns null when no element of `grades` is a grade. */
export function getWorstGrade(grades: (Grade | null)[]): Grade | null {
  return grades.reduce((worst, grade) => ((grade ?? 0) > (worst ?? 0) ? grade : worst), null);
}

/** Returns the worst grade of the pollutants that have a value. */
export function getOverallGrade(concentrations: Concentrations): Grade | null {
  return getWorstGrade(POLLUTANTS.map((pollutant) => getGrade(pollutant, concentrations[pollutant])));
}

/** Returns the position of `value`, from 0 to 1, on a scale that gives each grade a quarter. */
export function getScalePosition(pollutant: Pollutant, value: number): number {
  const { upperBounds } = GRADE_SCALES[pollutant];
  const gradeIndex = upperBounds.filter((bound) => value > bound).length;
  const lowerBound = upperBounds[gradeIndex - 1] ?? 0;
  const upperBound = upperBounds[gradeIndex] ?? lowerBound * SCALE_END_RATIO;
  return (gradeIndex + Math.min(1, (value - lowerBound) / (upperBound - lowerBound))) / GRADES.length;
}

/** Returns the pollutant that is highest on its scale, and so sets the overall grade. Null without any value. */
export function findWorstPollutant(
  concentrations: Concentrations,
): { pollutant: Pollutant; scalePosition: number } | null {
  let worst = null;
  for (const pollutant of POLLUTANTS) {
    const value = concentrations[pollutant];
    if (value === null) continue;
    const scalePosition = getScalePosition(pollutant, value);
    if (worst === null || scalePosition > worst.scalePosition) worst = { pollutant, scalePosition };
  }
  return worst;
}

/** Returns the gas that sets the overall grade, or null when PM10 or PM2.5 has that grade too. */
export function findCausingGas(concentrations: Concentrations): Pollutant | null {
  const grade = getOverallGrade(concentrations);
  if (PARTICULATES.some((pollutant) => getGrade(pollutant, concentrations[pollutant]) === grade)) return null;
  return findWorstPollutant(concentrations)?.pollutant ?? null;
}
