import { findWorstPollutant } from './grades';
import { type AirReading, selectCurrentReadings } from './readings';

export const STATION_ORDERS = ['name', 'grade'] as const;
export type StationOrder = (typeof STATION_ORDERS)[number];

const NO_SEVERITY = -1;

/**
 * Sorts by the displayed name, or worst first with outdated and empty readings last.
 * Code point order is dictionary order for both Hangul and the romanised names.
 */
export function sortReadings(
  readings: AirReading[],
  order: StationOrder,
  formatName: (stationName: string) => string,
): AirReading[] {
  const rankedReadings = new Set(order === 'grade' ? selectCurrentReadings(readings) : []);
  return readings
    .map((reading) => ({
      reading,
      name: formatName(reading.stationName),
      severity:
        (rankedReadings.has(reading) ? findWorstPollutant(reading)?.scalePosition : null) ?? NO_SEVERITY,
    }))
    .sort((a, b) => b.severity - a.severity || (a.name < b.name ? -1 : 1))
    .map(({ reading }) => reading);
}
