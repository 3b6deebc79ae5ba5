import type { ConfigContext, ExpoConfig } from 'expo/config';

const REQUIRED_SETTINGS = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'GOOGLE_MAPS_ANDROID_API_KEY',
  'GOOGLE_MAPS_IOS_API_KEY',
];

/** Adds the settings from the environment to app.json, and stops a build that lacks one. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const settings = process.env;
  const missingNames = REQUIRED_SETTINGS.filter((name) => !settings[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(
      `Missing ${missingNames.join(', ')}. Copy .env.example to .env and fill it in, or use \`npm run dev\`, which needs no settings.`,
    );
  }

  const mapKeys = {
    androidGoogleMapsApiKey: settings.GOOGLE_MAPS_ANDROID_API_KEY,
    iosGoogleMapsApiKey: settings.GOOGLE_MAPS_IOS_API_KEY,
  };
  return { ...config, plugins: [...(config.plugins ?? []), ['react-native-maps', mapKeys]] };
}
