import { GrpcStatus } from 'firebase-admin/firestore';

import { callInProcess } from '@/dev/functions/callInProcess';
import { Refusal } from '@/domain/refusal';
import { SCHEDULES, type ScheduleName } from '@/functions/src/schedules';

import { createFaultyServices, InjectedFault } from './faults';
import type { World } from './world';

const MAX_SEND_COUNT = 30;

/** The emulator reports a query in an aborted transaction as an invalid argument. */
function isContentionError(error) {
  return error.code === GrpcStatus.ABORTED || error.details === 'Transaction is invalid or closed.';
}

/** Any error other than an injected fault or exhausted transaction retries is a defect. */
function recordFailure(world: World, name: string, error) {
  if (error instanceof InjectedFault) return;
  if (isContentionError(error)) world.incrementCount('fault: transaction contention');
  else world.violations.push(`${name} threw ${error}`);
}

/** Null when the client gets no reply. */
async function sendOnce(world: World, caller, operation, input) {
  let reply;
  try {
    reply = { result: await callInProcess(createFaultyServices(world), caller, operation, input) };
  } catch (error) {
    if (!(error instanceof Refusal)) {
      recordFailure(world, operation, error);
      return null;
    }
    if (error.code === 'providerUnavailable') return null;
    reply = { refusalCode: error.code };
  }
  if (!world.sampleBoolean(0.05)) return reply;
  world.incrementCount('fault: lost reply');
  return null;
}

/** Sends a call, sometimes twice at once, until it gets a reply or has tried `maxSendCount` times. */
export async function sendCall(world: World, caller, operation, input = {}, maxSendCount = MAX_SEND_COUNT) {
  world.incrementCount('calls');
  for (let sendCount = 0; sendCount < maxSendCount; sendCount++) {
    const requests = [sendOnce(world, caller, operation, input)];
    if (world.sampleBoolean(0.03)) {
      world.incrementCount('fault: double tap');
      requests.push(sendOnce(world, caller, operation, input));
    }
    const reply = (await Promise.all(requests)).find((candidate) => candidate !== null);
    if (reply) return reply;
  }
  return {};
}

export async function runFaultySchedule(world: World, name: ScheduleName) {
  for (const task of SCHEDULES[name].tasks) {
    await task(createFaultyServices(world)).catch((error) => recordFailure(world, task.name, error));
  }
}
