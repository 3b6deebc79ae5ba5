import { browserSessionPersistence } from 'firebase/auth';
import { createElement } from 'react';

import { deviceLocation } from '@/lib/device/location';

import { browserFiles } from './browserFiles';
import { enableFontScaleOverride } from './browserFontScale';
import { BrowserMapView } from './BrowserMapView';
import { browserPhotos } from './browserPhotos';
import type { Runtime } from './emulatorBackend';

enableFontScaleOverride();

/** Sign-in lives in sessionStorage, so each tab can hold a different role. */
export const browserRuntime: Runtime = {
  appAddress: window.location.host,
  authPersistence: browserSessionPersistence,
  deviceServices: {
    signInStorage: {
      getItem: async (key) => sessionStorage.getItem(key),
      setItem: async (key, value) => sessionStorage.setItem(key, value),
      removeItem: async (key) => sessionStorage.removeItem(key),
    },
    // The wrapper defers evaluating Leaflet until a map is shown.
    MapView: (props) => createElement(BrowserMapView, props),
    location: deviceLocation,
    photos: browserPhotos,
    files: browserFiles,
    // react-native-web has no `Appearance.setColorScheme`.
    setColorScheme: (scheme) => {
      document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
    },
  },
};
