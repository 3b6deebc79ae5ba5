import { getLocalPaymentSources } from '@/dev/functions/localPaymentRecords';
import type { Backend } from '@/test/support/backend';

import { ORDER_INVARIANTS } from './orderInvariants';
import { SYSTEM_INVARIANTS } from './systemInvariants';
import type { World } from './world';

const COLLECTIONS = [
  'cars',
  'conflicts',
  'creditLedger',
  'dailyTotals',
  'feePurchases',
  'invoices',
  'monthlySpending',
  'orders',
  'paymentAttempts',
  'users',
] as const;

export async function readFinalState(backend: Backend) {
  const entries = await Promise.all(
    COLLECTIONS.map(async (name) => [name, await backend.listDocuments(name)]),
  );
  const sources = await getLocalPaymentSources(backend.db).get();
  return {
    ...Object.fromEntries(entries),
    /** The processor's own record of each card, hold and payment. */
    processorSources: sources.docs.map((document) => ({ id: document.id, ...document.data() })),
  };
}

function collectViolation(description: string, assertInvariant: () => void) {
  try {
    assertInvariant();
    return [];
  } catch (error) {
    return [`${description}: ${error.message}`];
  }
}

export function checkInvariants(state, world: World): string[] {
  const systemViolations = Object.entries(SYSTEM_INVARIANTS).flatMap(([name, assertInvariant]) =>
    collectViolation(name, () => assertInvariant(state, world)),
  );
  const orderViolations = Object.entries(ORDER_INVARIANTS).flatMap(([name, assertInvariant]) =>
    state.orders.flatMap((order) =>
      collectViolation(`${name} (order ${order.id})`, () => assertInvariant(order, state, world)),
    ),
  );
  return [...systemViolations, ...orderViolations];
}
