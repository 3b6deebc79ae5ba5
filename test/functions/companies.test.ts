import { LIMITS } from '@/domain/limits';
import { formatStaffInvitation } from '@/domain/staffInvitation';
import { HOUR_MS } from '@/domain/time';

import { setUpBackend } from '../support/backend';
import { registerWorkplace } from '../support/companyFixtures';
import { createScenario, createUser } from '../support/fixtures';

const backend = setUpBackend();

describe('registering a workplace', () => {
  test('saves one pending company and one attention item, even when repeated', async () => {
    const customer = await createUser(backend);
    await registerWorkplace(backend, customer, { companyId: 'wattle' });
    await registerWorkplace(backend, customer, { companyId: 'wattle' });
    expect(await backend.listDocuments('companies')).toMatchObject([
      { userId: customer.id, status: 'pending' },
    ]);
    expect(await backend.listDocuments('attention')).toMatchObject([
      { kind: 'pendingCompany', subjectId: 'wattle' },
    ]);
  });

  test('cannot overwrite another account’s company', async () => {
    const company = await registerWorkplace(backend, await createUser(backend));
    const attempt = registerWorkplace(backend, await createUser(backend), { companyId: company.id });
    await expect(attempt).rejects.toMatchObject({ code: 'alreadyExists' });
  });

  test('is limited to 5 an hour', async () => {
    const customer = await createUser(backend);
    for (let count = 0; count < LIMITS.workplaceRegistrationsPerHour; count++)
      await registerWorkplace(backend, customer);
    await expect(registerWorkplace(backend, customer)).rejects.toThrow('up to 5 workplaces an hour');
    backend.clock.advance(HOUR_MS);
    expect(await registerWorkplace(backend, customer)).toMatchObject({ status: 'pending' });
  });
});

describe('deciding on a workplace', () => {
  async function createPendingCompany(overrides = {}) {
    const { admin, customer } = await createScenario(backend);
    const { id: companyId } = await registerWorkplace(backend, customer, overrides);
    return {
      admin,
      customer,
      approveCompany: () => backend.call(admin, 'approveCompany', { companyId, reason: 'Site checked.' }),
      rejectCompany: () =>
        backend.call(admin, 'rejectCompany', { companyId, reason: 'The roof is too low.' }),
      searchCarParks: () => backend.call(customer, 'searchCarParks', { query: 'Wattle' }),
    };
  }

  test('a car park appears only once its company is approved', async () => {
    const { approveCompany, searchCarParks } = await createPendingCompany();
    expect(await searchCarParks()).toEqual([]);
    await approveCompany();
    expect(await searchCarParks()).toMatchObject([
      { carPark: { type: 'workplace', companyName: 'Wattle Labs' } },
    ]);
  });

  test('an approval sends the invitation to the registering account, not to the work address', async () => {
    const { approveCompany, customer } = await createPendingCompany();
    await approveCompany();
    await backend.runSchedule('mail');
    expect(backend.mailServer.messages).toMatchObject([
      { to: [customer.email], text: expect.stringContaining(formatStaffInvitation('Wattle Labs')) },
    ]);
  });

  test('two approvals at once create one car park and one notification', async () => {
    const { approveCompany, customer } = await createPendingCompany();
    await Promise.all([approveCompany(), approveCompany()]);
    expect(await backend.listDocuments('carParks', { type: 'workplace' })).toHaveLength(1);
    expect(await backend.listDocuments('notifications')).toMatchObject([
      { userId: customer.id, title: 'Your workplace is approved' },
    ]);
  });

  test('a decision replaces the attention item with an audit entry', async () => {
    const { approveCompany, admin, customer } = await createPendingCompany();
    await approveCompany();
    expect(await backend.listDocuments('attention')).toEqual([]);
    expect(await backend.listDocuments('auditLog', { subjectUserId: customer.id })).toMatchObject([
      { actorId: admin.id, reason: 'Site checked.' },
    ]);
  });

  test('a rejection tells the contact the reason', async () => {
    const { rejectCompany } = await createPendingCompany();
    await rejectCompany();
    await backend.runSchedule('mail');
    expect(await backend.listDocuments('companies')).toMatchObject([
      { status: 'rejected', rejectionReason: 'The roof is too low.' },
    ]);
    expect(backend.mailServer.messages[0].text).toContain('The roof is too low.');
  });

  test('a rejected company cannot be approved', async () => {
    const { approveCompany, rejectCompany, searchCarParks } = await createPendingCompany();
    await rejectCompany();
    await expect(approveCompany()).rejects.toThrow('already rejected');
    expect(await searchCarParks()).toEqual([]);
  });

  test('a company outside every area cannot be approved', async () => {
    const { approveCompany } = await createPendingCompany({ lat: -31.95, lng: 115.86 });
    await expect(approveCompany()).rejects.toThrow('outside every service area');
  });
});
