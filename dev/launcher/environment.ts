import { getLocalUrl, LOOPBACK_HOST, type Ports } from './ports';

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

export const OWNER_EMAIL = 'owner@brimful.test';

/** Returns the server's settings for a stack's local SMTP server and price feed. */
export function getServerEnvironment(ports: Ports): Record<string, string> {
  return {
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
    MAIL_FROM: 'Brimful <hello@brimful.test>',
    PRICE_FEED_URL: getLocalUrl(ports.feed),
    OWNER_EMAIL,
  };
}
