import type { ComponentType } from 'react';
import type { ColorSchemeName } from 'react-native';

import type { Backend } from '@/lib/backend/types';

import type { FileService, KeyValueStorage, LocationService, PhotoService } from './device';
import type { MapViewProps } from './map';
import type { Billing, CardEntry, Push } from './providers';

export interface DeviceServices {
  /** Holds the last session. Must have the same scope as Firebase Auth's persistence. */
  signInStorage: KeyValueStorage;
  MapView: ComponentType<MapViewProps>;
  location: LocationService;
  photos: PhotoService;
  files: FileService;
  /** Themes what the system draws, such as dialogs, keyboards and pickers. */
  setColorScheme: (scheme: ColorSchemeName) => void;
}

/** Each is null when the build has no provider, and its feature then says that it is unavailable. */
interface ProviderServices {
  billing: Billing | null;
  push: Push | null;
  cardEntry: CardEntry | null;
  /** Mounted once above the screens, for providers that present their own sheets. */
  ProviderOverlay?: ComponentType;
}

export interface AppServices extends DeviceServices, ProviderServices {
  backend: Backend;
}
