import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';

import { createApp } from '@/app/createApp';
import { createFirebaseBackend, initializeFirebase } from '@/lib/backend/firebase';
import { readFirebaseOptions } from '@/lib/backend/firebaseOptions';
import { deviceServices } from '@/lib/device';

const firebase = initializeFirebase(readFirebaseOptions(), getReactNativePersistence(AsyncStorage));

registerRootComponent(
  createApp({
    ...deviceServices,
    backend: createFirebaseBackend(firebase),
    billing: null,
    push: null,
    cardEntry: null,
  }),
);
