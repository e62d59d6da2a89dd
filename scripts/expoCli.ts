export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Returns the current environment, set so that the Expo CLI shows no prompt and contacts no host. */
export function getOfflineEnvironment(): NodeJS.ProcessEnv {
  return { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
}
