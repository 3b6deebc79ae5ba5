import type { priceOperations } from '@/domain/api/prices';
import { calculateCoverage } from '@/domain/prices/coverage';

import { readDirectory } from '../carParks/directory';
import { recordStaffAction } from '../core/auditLog';
import type { Handlers } from '../core/handler';
import { readServiceArea } from '../serviceAreas/readAreas';
import { setListPrices } from './listPrices';
import { pollFeed } from './pollFeed';
import { getQuote } from './quote';
import { readStationPrices } from './snapshots';

export const priceHandlers: Handlers<keyof typeof priceOperations> = {
  getQuote,
  setListPrices,

  async pollFeedNow(services, _input, admin) {
    // A poll spans several transactions, so its audit entry is committed before any of them.
    const batch = services.db.batch();
    recordStaffAction(services, batch, {
      actor: admin,
      summary: 'Polled the price feed',
      reason: 'To get the latest prices',
    });
    await batch.commit();
    return pollFeed(services);
  },

  async getPriceCoverage({ db, clock }, { serviceAreaId }) {
    const area = await readServiceArea(db, serviceAreaId);
    const now = clock.now();
    const [carParks, prices] = await Promise.all([
      readDirectory(db, [area]),
      readStationPrices(db, area.id, now),
    ]);
    return calculateCoverage(carParks, prices, now);
  },
};
