import * as logger from 'firebase-functions/logger';

import { createFunctions } from '@/functions/src/createFunctions';

import { PROJECT_ID } from '../launcher/environment';
import { LOOPBACK_HOST } from '../launcher/ports';
import { createDevServices } from './devServices';
import { sharedClock } from './sharedClock';

// Google's libraries otherwise look for a cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';
process.env.GCE_METADATA_HOST ??= LOOPBACK_HOST;

// The emulator does not fire schedules, so the launcher runs them instead.
export const { publicApi, customerApi, driverApi, adminApi } = createFunctions(() =>
  createDevServices({ projectId: PROJECT_ID, settings: process.env, clock: sharedClock, logger }),
);
