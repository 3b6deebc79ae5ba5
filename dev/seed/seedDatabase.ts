import { DAY_MS } from '@/domain/time';
import type { Services } from '@/functions/src/core/services';
import { foldDailyTotals } from '@/functions/src/reports/dailyTotals';
import { TEST_LOGINS } from '../testLogins';
import { CUSTOMERS } from './customers';
import { seedAccounts, seedCarsAndCards } from './seedAccounts';
import { seedBusiness, seedWorkplaces } from './seedBusiness';
import { createSeedClient } from './seedClient';
import { seedOpenOrders, seedPastOrders } from './seedOrders';

/** Fills an empty project with a few months of business. `priceFeedUrl` must serve `getFeedRecords`. */
export async function seedDatabase(services: Services): Promise<void> {
  const client = createSeedClient(services);
  const { now, callAt } = client;
  const launchTime = now - 140 * DAY_MS;

  await seedAccounts(client, launchTime);
  await seedBusiness(client, launchTime);
  await seedCarsAndCards(client, launchTime);
  await seedWorkplaces(client, launchTime);
  await callAt(now - 9 * DAY_MS, CUSTOMERS.isla, 'joinWaitlist', { city: 'Melbourne' });
  await callAt(now - 2 * DAY_MS, CUSTOMERS.noah, 'joinWaitlist', { city: 'Brisbane' });

  await seedPastOrders(client);
  await seedOpenOrders(client);
  await callAt(now, TEST_LOGINS.admin, 'pollFeedNow', {});
  await foldDailyTotals(services);
}
