import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';

import { deviceServices } from '@/lib/device';
import { DeviceMapView } from '@/lib/device/DeviceMapView';

import type { Runtime } from './emulatorBackend';

export const phoneRuntime: Runtime = {
  appAddress: Constants.expoConfig?.hostUri ?? '',
  authPersistence: getReactNativePersistence(AsyncStorage),
  deviceServices: {
    ...deviceServices,
    // Expo Go for iOS does not include Google Maps.
    MapView: (props) => createElement(DeviceMapView, { ...props, usesPlatformProvider: true }),
  },
};
