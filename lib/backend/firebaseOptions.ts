import type { FirebaseOptions } from 'firebase/app';

/** Throws an error that names each missing variable. Expo inlines them only when they are read by name. */
export function readFirebaseOptions(): FirebaseOptions {
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
  const missingNames = Object.entries(variables)
    .filter(([, value]) => !value)
    .map(([name]) => name);
  if (missingNames.length > 0) {
    throw new Error(`Missing ${missingNames.join(', ')}. Copy .env.example to .env, fill it in and rebuild.`);
  }
  return {
    apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
}
