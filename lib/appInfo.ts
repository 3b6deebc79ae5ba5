import Constants from 'expo-constants';
import { Platform } from 'react-native';

const config = Constants.expoConfig;

export const APP_VERSION = config?.version ?? '0.0.0';

/** Undefined until the app config names a store listing. */
export const STORE_URL = Platform.select({
  ios: config?.ios?.appStoreUrl,
  android: config?.android?.playStoreUrl,
});
