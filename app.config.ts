import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withDangerousMod } from 'expo/config-plugins';

const REQUIRED_SETTINGS = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'GOOGLE_MAPS_ANDROID_API_KEY',
  'GOOGLE_MAPS_IOS_API_KEY',
];

function assertRequiredSettings<Config>(config: Config): Config {
  const settings = process.env;
  const missingNames = REQUIRED_SETTINGS.filter((name) => !settings[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(
      `Missing ${missingNames.join(', ')}. Set each as an EAS environment variable, or copy .env.example to .env and fill it in.`,
    );
  }
  return config;
}

/**
 * Checks the settings during prebuild, the first step of a native build. An earlier check would break the
 * EAS CLI, which reads this file before it loads any variable.
 */
function withSettingsCheck(config: ExpoConfig): ExpoConfig {
  const androidConfig = withDangerousMod(config, ['android', assertRequiredSettings]);
  return withDangerousMod(androidConfig, ['ios', assertRequiredSettings]);
}

/** Adds the settings from the environment to app.json, and stops a build that lacks one. */
export default function createAppConfig({ config }: ConfigContext): ExpoConfig {
  const mapKeys = {
    androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
    iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
  };
  return withSettingsCheck({
    ...(config as ExpoConfig),
    plugins: [...(config.plugins ?? []), ['react-native-maps', mapKeys]],
  });
}
