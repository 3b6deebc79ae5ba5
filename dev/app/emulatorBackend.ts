import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { PROJECT_ID } from '@/dev/launcher/environment';
import { getPortsFromAppPort } from '@/dev/launcher/ports';
import { createFirebaseBackend, initializeFirebase } from '@/lib/backend/firebase';
import type { Backend } from '@/lib/backend/types';
import type { DeviceServices } from '@/lib/services';

/** What differs between a phone and the browser preview. */
export interface Runtime {
  /** The `host:port` that served the app. */
  appAddress: string;
  authPersistence: Persistence;
  deviceServices: DeviceServices;
}

export function createEmulatorBackend({ appAddress, authPersistence }: Runtime): Backend {
  const { hostname, port } = new URL(`http://${appAddress}`);
  const ports = getPortsFromAppPort(Number(port));
  const firebase = initializeFirebase({ projectId: PROJECT_ID, apiKey: 'demo-api-key' }, authPersistence);

  connectAuthEmulator(firebase.auth, `http://${hostname}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, hostname, ports.firestore);
  connectFunctionsEmulator(firebase.functions, hostname, ports.functions);
  return createFirebaseBackend(firebase);
}
