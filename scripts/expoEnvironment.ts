import path from 'node:path';

/** Returns the variables that keep the Expo CLI from contacting any other host. */
export function getExpoEnvironment(): Record<string, string | undefined> {
  const preloadPath = path.join(__dirname, 'hideNetworkInterfaces.cjs');
  return {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    NODE_OPTIONS: `--require ${JSON.stringify(preloadPath)}`,
    // With CI set, Metro does not watch for changes.
    CI: undefined,
  };
}
