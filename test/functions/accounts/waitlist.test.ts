import { setUpBackend } from '../../support/backend';
import { createScenario, createUser } from '../../support/fixtures';

const PARRAMATTA = { lat: -33.815, lng: 151.001 };
const GEELONG = { lat: -38.149, lng: 144.361 };

const backend = setUpBackend();

function completeOnboarding(user, location) {
  return backend.call(user, 'completeOnboarding', {
    name: ' Mia Tran ',
    mobile: '0412 345 678',
    ...location,
  });
}

function closeSydney() {
  return backend.db.doc('serviceAreas/sydney').update({ active: false });
}

describe('finishing onboarding', () => {
  test('saves the name and a normalised mobile', async () => {
    const user = await createUser(backend, { name: '', mobile: '' });
    await completeOnboarding(user, { city: 'Perth' });
    expect(await backend.readDocument('users', user.id)).toMatchObject({
      name: 'Mia Tran',
      mobile: '+61412345678',
    });
  });

  test.each([{ position: PARRAMATTA }, { city: ' sydney' }])(
    'inside an area, by %j, saves no entry',
    async (location) => {
      const { customer } = await createScenario(backend);
      expect(await completeOnboarding(customer, location)).toEqual({ waitlistCity: null });
      expect(await backend.listDocuments('waitlist')).toEqual([]);
    },
  );

  test('outside every area saves one entry for the nearest capital, even when repeated', async () => {
    const { customer } = await createScenario(backend);
    await completeOnboarding(customer, { position: GEELONG });
    expect(await completeOnboarding(customer, { position: GEELONG })).toEqual({ waitlistCity: 'Melbourne' });
    expect(await backend.listDocuments('waitlist')).toMatchObject([
      { email: customer.email, city: 'Melbourne' },
    ]);
  });

  test('in an inactive area joins its waitlist', async () => {
    const { customer } = await createScenario(backend);
    await closeSydney();
    expect(await completeOnboarding(customer, { position: PARRAMATTA })).toEqual({ waitlistCity: 'Sydney' });
  });

  test('with no position asks for a city', async () => {
    await expect(completeOnboarding(await createUser(backend), {})).rejects.toMatchObject({
      code: 'invalidInput',
      field: 'city',
    });
  });

  test('puts no staff on a waitlist', async () => {
    const admin = await createUser(backend, { role: 'admin' });
    expect(await completeOnboarding(admin, { position: GEELONG })).toEqual({ waitlistCity: null });
  });
});

describe('a waitlist entry', () => {
  test('can change its city', async () => {
    const user = await createUser(backend);
    await backend.call(user, 'joinWaitlist', { city: 'Perth' });
    await backend.call(user, 'joinWaitlist', { city: 'ADELAIDE' });
    expect(await backend.listDocuments('waitlist')).toMatchObject([{ city: 'Adelaide' }]);
  });

  test('can be removed', async () => {
    const user = await createUser(backend);
    await backend.call(user, 'joinWaitlist', { city: 'Perth' });
    await backend.call(user, 'leaveWaitlist');
    expect(await backend.listDocuments('waitlist')).toEqual([]);
  });
});

describe('emailing a waitlist', () => {
  test('reaches only that city, once, even when sent twice at the same time', async () => {
    const { admin, customer, area } = await createScenario(backend);
    await backend.call(customer, 'joinWaitlist', { city: 'Sydney' });
    await backend.call(await createUser(backend), 'joinWaitlist', { city: 'Perth' });

    const emailWaitlist = () => backend.call(admin, 'emailWaitlist', { serviceAreaId: area.id });
    const results = await Promise.all([emailWaitlist(), emailWaitlist()]);
    await backend.runSchedule('mail');

    expect(results.map(({ recipientCount }) => recipientCount).sort()).toEqual([0, 1]);
    expect(backend.mailServer.messages).toMatchObject([
      { to: [customer.email], subject: 'Brimful is now in Sydney' },
    ]);
  });

  test('covers more entries than one transaction holds', async () => {
    const { admin, area } = await createScenario(backend);
    const batch = backend.db.batch();
    for (let index = 0; index < 201; index++) {
      const id = `user${index}`;
      batch.set(backend.db.doc(`waitlist/${id}`), { id, userId: id, city: 'Sydney', notifiedAt: null });
    }
    await batch.commit();
    expect(await backend.call(admin, 'emailWaitlist', { serviceAreaId: area.id })).toEqual({
      recipientCount: 201,
    });
  });

  test('is refused until the area is open', async () => {
    const { admin, area } = await createScenario(backend);
    await closeSydney();
    await expect(backend.call(admin, 'emailWaitlist', { serviceAreaId: area.id })).rejects.toThrow(
      'Open Sydney',
    );
  });
});
