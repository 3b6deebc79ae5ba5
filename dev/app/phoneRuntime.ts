import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';

import { deviceServices } from '@/lib/device';

import type { Runtime } from './emulatorBackend';

export const phoneRuntime: Runtime = {
  appAddress: Constants.expoConfig?.hostUri ?? '',
  authPersistence: getReactNativePersistence(AsyncStorage),
  deviceServices,
};
