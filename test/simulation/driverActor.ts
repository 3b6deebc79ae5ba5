import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@/domain/time';

import { sendCall } from './unreliableClient';
import type { World } from './world';

/** Zero, under the minimum charge, just over a 40 L hold, over a 70 L hold, and over every limit. */
const EDGE_CASE_LITRES = [0, 0.15, 40.1, 95.55, 150];

function sampleLitres(world: World) {
  return world.sampleBoolean(0.3)
    ? world.sampleItem(EDGE_CASE_LITRES)
    : world.sampleInteger(1000, 4000) / 100;
}

function sampleFinalAction(world: World) {
  if (world.sampleBoolean(0.08))
    return { operation: 'failJob', fields: { failureType: 'noAccess', reason: 'Gate closed' } };
  if (world.sampleBoolean(0.03)) return { operation: 'cancelJob', fields: { reason: 'Pump fault' } };
  return {
    operation: 'completeJob',
    fields: { deliveredLitres: sampleLitres(world), meterReading: 5000, hasPhoto: false },
  };
}

/** Records a job's actions now. An offline phone sends them in a later round. */
export async function performJob(world: World, driver, orderId: string) {
  const clockSkewMs = world.sampleBoolean(0.05) ? world.sampleItem([-DAY_MS, DAY_MS]) : 0;
  const occurredAt = world.backend.clock.now() + clockSkewMs;
  const actions = [{ operation: 'startJob' }, { operation: 'arriveAtJob' }, sampleFinalAction(world)];

  async function sendActions() {
    for (const { operation, fields } of actions) {
      const input = { actionId: randomUUID(), orderId, occurredAt, ...fields };
      if (operation === 'completeJob') world.sentCompletions.push(input);
      await sendCall(world, driver, operation, input);
    }
  }

  if (world.sampleBoolean(0.15)) {
    world.incrementCount('fault: offline driver');
    world.offlineQueues.push(sendActions);
  } else {
    await sendActions();
  }
}
