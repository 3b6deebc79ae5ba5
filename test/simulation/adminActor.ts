import { randomUUID } from 'node:crypto';

import { performJob } from './driverActor';
import { sendCall } from './unreliableClient';
import type { World } from './world';

function sendAdminCall(world: World, operation, input) {
  return sendCall(world, world.admin, operation, { ...input, reason: 'Simulation' });
}

export async function dispatchOrder(world: World, orderId: string) {
  const driver = world.sampleItem(world.drivers);
  const { result } = await sendAdminCall(world, 'assignOrders', { orderIds: [orderId], driverId: driver.id });
  if (result) await performJob(world, driver, orderId);
}

export function cancelOrderAsAdmin(world: World, orderId: string) {
  return sendAdminCall(world, 'cancelOrderAsAdmin', { orderId });
}

/** Two refunds and a correction at once, each with some probability. */
export function adjustOrder(world: World, orderId: string) {
  const sendRefund = () =>
    sendAdminCall(world, 'refundOrder', {
      orderId,
      requestId: randomUUID(),
      amountCents: world.sampleInteger(1, 6000),
    });
  return Promise.all([
    world.sampleBoolean(0.7) && sendRefund(),
    world.sampleBoolean(0.3) && sendRefund(),
    world.sampleBoolean(0.5) &&
      sendAdminCall(world, 'correctLitres', { orderId, deliveredLitres: world.sampleInteger(0, 5000) / 100 }),
  ]);
}

function resolveAttentionItem(world: World, { kind, orderId, subjectId }) {
  switch (kind) {
    case 'conflict':
      return sendAdminCall(world, 'resolveConflict', {
        conflictId: subjectId,
        decision: world.sampleItem(['accept', 'writeOff', 'charge']),
      });
    case 'excessLitres':
      return sendAdminCall(world, 'resolveExcessLitres', {
        orderId,
        decision: world.sampleItem(['approve', 'waive']),
      });
    case 'refundFailed':
      return sendAdminCall(world, world.sampleItem(['retryPayment', 'recordManualRefund']), { orderId });
    case 'owing':
      return sendAdminCall(world, world.sampleItem(['retryPayment', 'waiveOwing']), { orderId });
    case 'noPhoto':
    case 'zeroLitres':
    case 'clockSkew':
      return sendAdminCall(world, 'clearOrderFlag', { orderId, flag: kind });
  }
}

export async function resolveAttentionItems(world: World) {
  const items = await world.backend.listDocuments('attention');
  await Promise.all(
    items.filter(() => world.sampleBoolean(0.3)).map((item) => resolveAttentionItem(world, item)),
  );
}
