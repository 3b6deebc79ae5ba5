import { startFeedServer } from '@/dev/launcher/feedServer';
import { getFeedRecords } from '@/dev/seed/feedRecords';
import { seedDatabase } from '@/dev/seed/seedDatabase';
import type { BackendClient } from './backendClient';

/** Fills `backend` with the sample data of `npm run dev`. */
export async function seedBackend(backend: BackendClient) {
  const feedServer = await startFeedServer({ port: 0, getRecords: getFeedRecords });
  try {
    await seedDatabase({ ...backend.services, priceFeedUrl: feedServer.url });
  } finally {
    await feedServer.close();
  }
}
