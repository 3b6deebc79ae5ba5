import chunk from 'lodash/chunk';
import range from 'lodash/range';

import { findAuthAccount } from '@/functions/src/accounts/authAccounts';

import { setUpBackend } from '../../support/backend';
import { registerWorkplace } from '../../support/companyFixtures';
import { dumpDatabase } from '../../support/databaseDump';
import {
  buildOrderInput,
  completeOrder,
  createArrivedOrder,
  createScenario,
  createUser,
  deliverOrder,
  JPEG_BASE64,
  placeOrder,
} from '../../support/fixtures';
import { signInWithCode } from './signInHelpers';

const backend = setUpBackend();

function deleteAccount(user) {
  return backend.call(user, 'deleteAccount');
}

async function expectDeletionRefused(user, expectedMessage) {
  await expect(deleteAccount(user)).rejects.toThrow(expectedMessage);
  expect(await backend.readDocument('users', user.id)).not.toBeNull();
}

async function listPathsContaining(pattern: RegExp) {
  const documents = Object.entries(await dumpDatabase(backend.db));
  return documents.filter(([, data]) => pattern.test(JSON.stringify(data))).map(([path]) => path);
}

async function createConflict(scenario, orderOverrides = {}, reason = 'The car park closed.') {
  const order = await createArrivedOrder(scenario, orderOverrides);
  await backend.call(scenario.admin, 'cancelOrderAsAdmin', { orderId: order.id, reason });
  await completeOrder(scenario, order);
  const [conflict] = await backend.listDocuments('conflicts');
  return conflict;
}

function writeOffConflict({ admin }, conflict, reason = 'Our mistake.') {
  return backend.call(admin, 'resolveConflict', { conflictId: conflict.id, decision: 'writeOff', reason });
}

describe('deleting an account is refused', () => {
  test('while an order is open', async () => {
    const scenario = await createScenario(backend);
    await placeOrder(scenario);
    await expectDeletionRefused(scenario.customer, 'open order');
  });

  test('while a hold’s outcome is unknown', async () => {
    const scenario = await createScenario(backend);
    const throwTimeout = () => Promise.reject(new Error('Timeout'));
    backend.services.payments = {
      ...backend.services.payments,
      placeHold: throwTimeout,
      findResult: throwTimeout,
    };
    await expect(placeOrder(scenario)).rejects.toMatchObject({ code: 'paymentPending' });
    await expectDeletionRefused(scenario.customer, 'open order');
  });

  test('while an amount is owing', async () => {
    const scenario = await createScenario(backend, { cardBehaviour: 'declinesAfterHold' });
    await deliverOrder(scenario);
    await expectDeletionRefused(scenario.customer, 'owing');
  });

  test('while excess litres await approval', async () => {
    const scenario = await createScenario(backend);
    await deliverOrder(scenario, { deliveredLitres: 60 });
    await expectDeletionRefused(scenario.customer, 'still settling');
  });

  test('while a conflict is open', async () => {
    const scenario = await createScenario(backend);
    await createConflict(scenario);
    await expectDeletionRefused(scenario.customer, 'still settling');
    await expectDeletionRefused(scenario.driver, 'admin’s decision');
  });

  test('for a driver with open jobs', async () => {
    const scenario = await createScenario(backend);
    await createArrivedOrder(scenario);
    await expectDeletionRefused(scenario.driver, 'open jobs');
  });

  test('for the last admin', async () => {
    await expectDeletionRefused(await createUser(backend, { role: 'admin' }), 'last admin');
  });
});

describe('deleting an account', () => {
  test('leaves no name, contact detail, plate, photo or typed text in any document', async () => {
    const marker = 'Zebedee';
    const profile = { name: marker, email: `${marker}@example.test`, mobile: '+61491570999' };
    const scenario = await createScenario(backend, {
      customer: profile,
      car: { plate: marker, model: marker },
    });
    const { admin, customer, driver } = scenario;
    const spot = { level: marker, bay: marker, notes: marker };

    const { id: orderId } = await deliverOrder(
      scenario,
      { actionId: 'completion', deliveredLitres: 0 },
      spot,
    );
    await backend.call(driver, 'uploadJobPhoto', {
      actionId: 'completion',
      orderId,
      jpegBase64: JPEG_BASE64,
    });
    await backend.call(customer, 'reportProblem', { orderId, description: marker });
    await writeOffConflict(scenario, await createConflict(scenario, spot, marker), marker);
    await backend.call(customer, 'joinWaitlist', { city: 'Perth' });
    const contact = { contactName: marker, workEmail: profile.email };
    await registerWorkplace(backend, customer, { ...contact, name: marker });
    const company = await registerWorkplace(backend, customer, contact);
    await backend.call(admin, 'approveCompany', { companyId: company.id, reason: marker });

    const personalData = /zebedee|491570999|jpegBase64|•••• 4242/i;
    expect((await listPathsContaining(personalData)).length).toBeGreaterThan(15);
    await deleteAccount(customer);
    expect(await listPathsContaining(personalData)).toEqual([]);
  });

  test('marks the reason of each audit entry about the customer as erased', async () => {
    const scenario = await createScenario(backend);
    const { id: orderId } = await placeOrder(scenario);
    await backend.call(scenario.admin, 'cancelOrderAsAdmin', { orderId, reason: 'Mia asked by phone.' });
    await deleteAccount(scenario.customer);
    expect(await backend.listDocuments('auditLog', { orderId })).toMatchObject([
      { reason: 'Erased with the account' },
    ]);
  });

  test('leaves a driver’s name only in the audit log', async () => {
    const scenario = await createScenario(backend);
    await deliverOrder(scenario);
    await writeOffConflict(scenario, await createConflict(scenario));
    await deleteAccount(scenario.driver);
    const paths = await listPathsContaining(/Okafor|"Sam"/);
    expect(paths.filter((path) => !path.startsWith('auditLog/'))).toEqual([]);
  });

  test('removes the sign-in', async () => {
    const user = await createUser(backend);
    await deleteAccount(user);
    expect(await findAuthAccount(backend.services.auth, { uid: user.id })).toBeNull();
  });

  test('removes the cards from the processor', async () => {
    const { customer } = await createScenario(backend);
    await deleteAccount(customer);
    const request = {
      reference: 'later',
      customerId: customer.id,
      cardId: customer.cards[0].id,
      amountCents: 100,
    };
    expect(await backend.services.payments.chargeCard(request)).toMatchObject({ status: 'declined' });
  });

  test('keeps invoices, without the name or plate', async () => {
    const scenario = await createScenario(backend);
    await deliverOrder(scenario);
    const [invoice] = await backend.listDocuments('invoices');
    await deleteAccount(scenario.customer);
    expect(await backend.listDocuments('invoices')).toEqual([{ ...invoice, customerName: '', plate: '' }]);
  });

  test('changes nothing of another account', async () => {
    await deliverOrder(await createScenario(backend));
    const expectedDocuments = await dumpDatabase(backend.db);
    await deleteAccount(await createUser(backend));
    expect(await dumpDatabase(backend.db)).toMatchObject(expectedDocuments);
  });

  test('either wins or loses a race with placing an order', async () => {
    const scenario = await createScenario(backend);
    const input = await buildOrderInput(scenario);
    const results = await Promise.allSettled([
      backend.call(scenario.customer, 'placeOrder', input),
      deleteAccount(scenario.customer),
    ]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    const hasOrder = (await backend.readDocument('orders', input.orderId)) !== null;
    const hasProfile = (await backend.readDocument('users', scenario.customer.id)) !== null;
    expect(hasOrder).toBe(hasProfile);
  });

  test('anonymises more than one page of orders and their jobs', async () => {
    const user = await createUser(backend);
    for (const indexes of chunk(range(350), 250)) {
      const batch = backend.db.batch();
      for (const index of indexes) {
        batch.set(backend.db.doc(`orders/${index}`), {
          userId: user.id,
          isSettled: true,
          car: { plate: 'BRM123' },
        });
        batch.set(backend.db.doc(`jobs/${index}`), { id: String(index), car: { plate: 'BRM123' } });
      }
      await batch.commit();
    }
    await deleteAccount(user);
    for (const name of ['orders', 'jobs']) {
      const anonymised = await backend.db.collection(name).where('car.plate', '==', '').count().get();
      expect(anonymised.data().count).toBe(350);
    }
  });
});

describe('an interrupted deletion', () => {
  async function interruptDeletion() {
    const { customer } = await createScenario(backend);
    jest.spyOn(backend.services.auth, 'deleteUser').mockRejectedValueOnce(new Error('Crash'));
    await deleteAccount(customer);
    return customer;
  }

  test('is finished by the sweep', async () => {
    const customer = await interruptDeletion();
    expect(await backend.listDocuments('cars')).toHaveLength(1);
    await backend.runSchedule('sweep');
    expect(await backend.listDocuments('cars')).toEqual([]);
    expect(await findAuthAccount(backend.services.auth, { uid: customer.id })).toBeNull();
  });

  test('does not let a remaining token recreate the profile', async () => {
    await expect(backend.call(await interruptDeletion(), 'ensureProfile')).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('lets the address start a new account', async () => {
    const customer = await interruptDeletion();
    const { identity } = await signInWithCode(backend, customer.email);
    expect(identity.userId).not.toBe(customer.id);
  });
});
