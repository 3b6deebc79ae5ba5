import times from 'lodash/times';

import { createRandom, sampleInteger, sampleItem } from '@/functions/src/dispatch/planner/random';
import type { Backend } from '@/test/support/backend';
import { addCard, createScenario, createUser, LIST_PRICE } from '@/test/support/fixtures';

const MAX_CUSTOMER_COUNT = 80;
const CUSTOMERS_PER_DRIVER = 2;

function createSampler(seed: number) {
  const random = createRandom(seed);
  return {
    sampleBoolean: (probability: number) => random() < probability,
    sampleInteger: (minimum: number, maximum: number) => sampleInteger(random, minimum, maximum),
    sampleItem: <Item>(items: readonly Item[]) => sampleItem(random, items),
  };
}

async function createCustomer(backend: Backend) {
  const user = await createUser(backend);
  await addCard(backend, user);
  return user;
}

/** The actors of one run, and what they observed, which the invariants are checked against. */
export async function createWorld(backend: Backend, { seed, orderCount }) {
  const customerCount = Math.min(Math.ceil(orderCount / 3), MAX_CUSTOMER_COUNT);
  const { admin, area, carPark } = await createScenario(backend);
  const counts: Record<string, number> = {};
  return {
    ...createSampler(seed),
    backend,
    admin,
    area,
    carPark,
    customers: await Promise.all(times(customerCount, () => createCustomer(backend))),
    drivers: await Promise.all(
      times(Math.ceil(customerCount / CUSTOMERS_PER_DRIVER), () =>
        createUser(backend, { role: 'driver', serviceAreaIds: [area.id] }),
      ),
    ),
    /** The list price and the area average from each time on, computed without the server. */
    priceHistory: [
      {
        from: backend.clock.now(),
        listPrice: LIST_PRICE,
        averagePrice: 208,
        observedAt: backend.clock.now(),
      },
    ],
    /** Functions that each send what one offline phone has queued. */
    offlineQueues: [],
    sentCompletions: [],
    redeemedTransactionIds: [],
    /** The first final status read for each order id. */
    finalStatuses: new Map(),
    violations: [],
    counts,
    incrementCount(name: string) {
      counts[name] = (counts[name] ?? 0) + 1;
    },
  };
}

export type World = Awaited<ReturnType<typeof createWorld>>;
