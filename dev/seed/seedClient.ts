import type { OperationInput, OperationName, OperationResult } from '@/domain/api';
import type { Services } from '@/functions/src/core/services';
import { callInProcess } from '../functions/callInProcess';
import { createLocalPayments } from '../functions/localPayments';
import type { TestAccount } from '../testLogins';

/** Runs the server's own operations at chosen times, so seeded data has the shape of real data. */
export interface SeedClient {
  services: Services;
  now: number;
  callAt: <Name extends OperationName>(
    time: number,
    caller: TestAccount,
    operation: Name,
    input: OperationInput<Name>,
  ) => Promise<OperationResult<Name>>;
}

export function createSeedClient(services: Services): SeedClient {
  function getServicesAt(time: number): Services {
    const clock = { now: (): number => time };
    const priceFeedUrl = `${services.priceFeedUrl}?time=${time}`;
    return { ...services, clock, priceFeedUrl, payments: createLocalPayments(services.db, clock) };
  }

  return {
    services,
    now: services.clock.now(),
    callAt: (time, caller, operation, input) => callInProcess(getServicesAt(time), caller, operation, input),
  };
}
