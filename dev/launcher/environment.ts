import { LOOPBACK_HOST, type Ports } from './ports';

/** The `demo-` prefix makes Firebase's tools refuse to call any hosted service. */
export const PROJECT_ID = 'demo-brimful';

/** Returns the variables that point Firebase's server SDKs at the emulators and at no other host. */
export function getEmulatorEnvironment(ports: Ports): Record<string, string> {
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${LOOPBACK_HOST}:${ports.hub}`,
  };
}
