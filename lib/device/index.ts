import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance } from 'react-native';

import type { DeviceServices } from '@/lib/services';

import { DeviceMapView } from './DeviceMapView';
import { deviceFiles } from './files';
import { deviceLocation } from './location';
import { devicePhotos } from './photos';

export const deviceServices: DeviceServices = {
  signInStorage: AsyncStorage,
  MapView: DeviceMapView,
  location: deviceLocation,
  photos: devicePhotos,
  files: deviceFiles,
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme),
};
