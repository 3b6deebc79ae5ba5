import type { priceOperations } from '@/domain/api/prices';
import { calculateCoverage } from '@/domain/prices/coverage';

import { readDirectory } from '../carParks/directory';
import type { Handlers } from '../core/handler';
import { readServiceArea } from '../serviceAreas/readAreas';
import { setListPrices } from './listPrices';
import { pollFeed } from './pollFeed';
import { getQuote } from './quote';
import { readStationPrices } from './snapshots';

export const priceHandlers: Handlers<keyof typeof priceOperations> = {
  getQuote,
  setListPrices,
  pollFeedNow: pollFeed,

  async getPriceCoverage({ db, clock }, { serviceAreaId }) {
    const area = await readServiceArea(db, serviceAreaId);
    const now = clock.now();
    const [carParks, premium95, premium98, premiumDiesel] = await Promise.all([
      readDirectory(db, [area]),
      readStationPrices(db, area.id, 'premium95', now),
      readStationPrices(db, area.id, 'premium98', now),
      readStationPrices(db, area.id, 'premiumDiesel', now),
    ]);
    return calculateCoverage(carParks, { premium95, premium98, premiumDiesel }, now);
  },
};
