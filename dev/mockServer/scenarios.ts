// The dev entry bundles this module, so it imports nothing from Node.

export const SCENARIO_NAMES = [
  'default',
  // Weather
  'rain', // Dry now, with rain starting within a few hours.
  'raining', // Rain now, stopping a few hours later.
  'snow',
  'coldWave', // About −18 °C.
  'heatWave',
  'highDust',
  // Faults
  'slow', // Answers after 12 s, which exceeds the client's timeout.
  'delayed', // Answers after 3 s.
  'offline', // Closes the connection.
  'quota',
  'badKey',
  'serviceDown', // The mid-range service and AirKorea's station service refuse the key.
  'missingValues',
  // Recorded responses from the directory in REPLAY_DIRECTORY
  'replay',
] as const;

export type ScenarioName = (typeof SCENARIO_NAMES)[number];

export function isScenarioName(value: unknown): value is ScenarioName {
  return SCENARIO_NAMES.some((name) => name === value);
}
