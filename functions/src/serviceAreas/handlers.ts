import type { serviceAreaOperations } from '@/domain/api/serviceAreas';

import type { Handlers } from '../core/handler';
import { pollFeed } from '../prices/pollFeed';
import { storeServiceArea } from './storeServiceArea';

export const serviceAreaHandlers: Handlers<keyof typeof serviceAreaOperations> = {
  async saveServiceArea(services, input, admin) {
    const { hasNewBoundary } = await storeServiceArea(services, input, admin);
    // Snapshots hold only the stations near a boundary, so a new one has no prices until the next poll.
    if (hasNewBoundary) await pollFeed(services);
  },
};
