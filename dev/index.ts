import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '@/app/createApp';

import { createEmulatorBackend, type Runtime } from './app/emulatorBackend';

/* eslint-disable @typescript-eslint/no-require-imports -- each runtime loads only on its own platform. */
const runtime: Runtime =
  Platform.OS === 'web'
    ? require('./app/browserRuntime').browserRuntime
    : require('./app/phoneRuntime').phoneRuntime;
/* eslint-enable @typescript-eslint/no-require-imports */

const backend = createEmulatorBackend(runtime);

registerRootComponent(
  createApp({ ...runtime.deviceServices, backend, billing: null, push: null, cardEntry: null }),
);
