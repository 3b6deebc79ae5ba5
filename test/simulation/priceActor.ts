import mean from 'lodash/mean';
import times from 'lodash/times';

import { mapGrades } from '@/domain/model/fuel';
import { buildStationRecords } from '@/test/support/fixtures';

import type { World } from './world';

const FEED_FAILURES = [
  { status: 500, body: '' },
  { status: 200, body: '<html>Maintenance</html>' },
  { status: 200, body: '[]' },
];

/** Moves the list price, then polls a feed that has either new prices or an outage. */
export async function changePrices(world: World) {
  const { backend, priceHistory } = world;
  const now = backend.clock.now();
  const listPrice = world.sampleInteger(1950, 2150) / 10;
  await backend.call(world.admin, 'setListPrices', {
    serviceAreaId: world.area.id,
    ...mapGrades(() => listPrice),
    reason: 'Simulation',
  });

  if (world.sampleBoolean(0.2)) {
    world.incrementCount('fault: feed outage');
    backend.feedServer.setReply(world.sampleItem(FEED_FAILURES));
    priceHistory.push({ ...priceHistory.at(-1), from: now, listPrice });
  } else {
    const pricesInTenths = times(8, () => world.sampleInteger(1800, 2300));
    const records = buildStationRecords(
      pricesInTenths.map((tenths) => tenths / 10),
      new Date(now).toISOString(),
    );
    backend.feedServer.setReply({ status: 200, body: JSON.stringify(records) });
    priceHistory.push({
      from: now,
      listPrice,
      averagePrice: Math.round(mean(pricesInTenths)) / 10,
      observedAt: now,
    });
  }
  await backend.runSchedule('feed');
}
