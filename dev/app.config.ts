import type { ExpoConfig } from 'expo/config';
import { expo } from '../app.json';

/** The preview shares the app's identity, and needs none of the store build's settings. */
export default {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  experiments: expo.experiments,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { favicon: '../assets/icon.png' },
} satisfies ExpoConfig;
