export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Makes the Expo CLI run without prompts and without contacting any host. */
export const OFFLINE_ENVIRONMENT: NodeJS.ProcessEnv = {
  ...process.env,
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
