/** Returns a function that maps a temperature to 0 at the lowest of `temperatures` and to 1 at the highest. */
export function createTemperatureScale(temperatures: (number | null)[]): (tempC: number) => number {
  const knownTemperatures = temperatures.filter((tempC) => tempC !== null);
  const minC = Math.min(...knownTemperatures);
  const rangeC = Math.max(...knownTemperatures) - minC;
  return (tempC) => (rangeC > 0 ? (tempC - minC) / rangeC : 0.5);
}
