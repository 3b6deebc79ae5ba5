import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '@/app/createApp';

import { createEmulatorBackend, type Runtime } from './app/emulatorBackend';
import { createLocalBilling } from './app/localBilling';
import { localCardEntry } from './app/localCardEntry';
import { createLocalPush } from './app/localPush';
import { SheetHost } from './app/sheetHost';

/* eslint-disable @typescript-eslint/no-require-imports -- each runtime loads only on its own platform. */
const runtime: Runtime =
  Platform.OS === 'web'
    ? (require('./app/browserRuntime') as typeof import('./app/browserRuntime')).browserRuntime
    : (require('./app/phoneRuntime') as typeof import('./app/phoneRuntime')).phoneRuntime;
/* eslint-enable @typescript-eslint/no-require-imports */

const backend = createEmulatorBackend(runtime);

registerRootComponent(
  createApp({
    ...runtime.deviceServices,
    backend,
    billing: createLocalBilling(backend),
    push: createLocalPush(backend),
    cardEntry: localCardEntry,
    ProviderOverlay: SheetHost,
  }),
);
