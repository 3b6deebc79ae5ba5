import mapValues from 'lodash/mapValues';

import type { Services } from '@/functions/src/core/services';

import type { World } from './world';

const FAULT_PROBABILITY = 0.025;

export class InjectedFault extends Error {}

/** The services of one server process. After a crash, the process can commit and send nothing more. */
export function createFaultyServices(world: World): Services {
  const { services } = world.backend;
  let hasCrashed = false;

  function injectFault(name: string, probability = FAULT_PROBABILITY) {
    if (!world.sampleBoolean(probability)) return;
    world.incrementCount(`fault: ${name}`);
    throw new InjectedFault(name);
  }

  function injectCrash(name: string) {
    if (!hasCrashed && world.sampleBoolean(FAULT_PROBABILITY)) {
      world.incrementCount(`fault: crash ${name}`);
      hasCrashed = true;
    }
    if (hasCrashed) throw new InjectedFault('crash');
  }

  async function runTransaction(updateFunction) {
    const result = await services.db.runTransaction(async (transaction) => {
      const uncommittedResult = await updateFunction(transaction);
      injectCrash('before commit');
      return uncommittedResult;
    });
    injectCrash('after commit');
    return result;
  }

  function addProviderFaults(provider) {
    return mapValues(provider, (method, methodName) => async (request) => {
      injectCrash('before provider call');
      // A lookup usually follows a timeout, when the provider is likely to be down still.
      injectFault('timeout before processing', methodName === 'findResult' ? 0.3 : FAULT_PROBABILITY);
      const result = await method(request);
      injectFault('timeout after processing');
      injectCrash('after provider call');
      return result;
    });
  }

  return {
    ...services,
    db: new Proxy(services.db, {
      get: (db, name) => (name === 'runTransaction' ? runTransaction : db[name].bind(db)),
    }),
    payments: addProviderFaults(services.payments),
    storeReceipts: addProviderFaults(services.storeReceipts),
    mail: {
      async send(message) {
        injectFault('mail outage', 0.3);
        await services.mail.send(message);
      },
    },
  };
}
