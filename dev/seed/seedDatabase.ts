import { DAY_MS } from '@/domain/time';
import { getCollection } from '@/functions/src/core/firestore';
import type { Services } from '@/functions/src/core/services';
import { readOpenJobs } from '@/functions/src/dispatch/queries';
import { foldDailyTotals } from '@/functions/src/reports/dailyTotals';
import { TEST_LOGINS, type TestAccount } from '../testLogins';
import { CUSTOMERS } from './customers';
import { seedAccounts, seedCarsAndCards } from './seedAccounts';
import { seedBusiness, seedWorkplaces } from './seedBusiness';
import { createSeedClient, type SeedClient } from './seedClient';
import { seedOpenOrders, seedPastOrders } from './seedOrders';
import { DEPOT } from './sydney';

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
  await markNotificationsRead(services);
  await seedOpenOrders(client);
  await callAt(now, TEST_LOGINS.admin, 'pollFeedNow', {});
  await startShift(client, TEST_LOGINS.driver);
  await startShift(client, TEST_LOGINS.secondDriver);
  await foldDailyTotals(services);
}

async function markNotificationsRead({ db }: Services): Promise<void> {
  const notifications = await getCollection(db, 'notifications').get();
  const batch = db.batch();
  notifications.forEach((notification) => batch.update(notification.ref, { read: true }));
  await batch.commit();
}

async function startShift({ services, now, callAt }: SeedClient, driver: TestAccount): Promise<void> {
  const [suggestion] = await callAt(now, driver, 'getShiftSuggestions', {});
  const latestEnd = suggestion?.endOptions.at(-1);
  if (!suggestion || !latestEnd) throw new Error(`No shift was suggested for ${driver.email}.`);
  await callAt(now, driver, 'startShift', {
    serviceAreaId: suggestion.serviceAreaId,
    endsAt: latestEnd.endsAt,
    litres: { premium95: 400, premium98: 400, premiumDiesel: 300 },
  });
  const jobs = await readOpenJobs(services.db, [driver.id]);
  await callAt(now, driver, 'sendHeartbeat', {
    position: DEPOT,
    acknowledgedOrderIds: jobs.map((job) => job.id),
  });
}
