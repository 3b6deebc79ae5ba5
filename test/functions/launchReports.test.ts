import { DAY_MS } from '@/domain/time';

import { setUpBackend } from '../support/backend';
import { CAR_PARK_POSITION, createScenario, createUser } from '../support/fixtures';

const backend = setUpBackend();

const ADELAIDE_POLYGON =
  '{"type":"Polygon","coordinates":[[[138,-35.2],[139,-35.2],[139,-34.6],[138,-34.6],[138,-35.2]]]}';

describe('launch checklist', () => {
  test('an empty database has every step still to do', async () => {
    const admin = await createUser(backend, { role: 'admin' });
    backend.services.payments = null;

    expect(await backend.call(admin, 'getLaunchChecklist')).toEqual({
      hasBusinessDetails: false,
      hasCurrentFeed: false,
      hasPaymentProvider: false,
      areas: [],
    });
  });

  test('one city’s car parks, prices and drivers do not count for another', async () => {
    const { admin } = await createScenario(backend);
    await backend.call(admin, 'saveServiceArea', {
      serviceAreaId: 'adelaide',
      city: 'Adelaide',
      polygon: ADELAIDE_POLYGON,
      timezone: 'Australia/Adelaide',
      active: false,
      reason: 'New city',
    });

    expect((await backend.call(admin, 'getLaunchChecklist')).areas).toMatchObject([
      { city: 'Adelaide', hasCarParks: false, hasListPrices: false, hasDriver: false, isActive: false },
      { city: 'Sydney', hasCarParks: true, hasListPrices: true, hasDriver: true, isActive: true },
    ]);
  });

  test.each([
    [DAY_MS - 1, true],
    [DAY_MS, false],
  ])('with the newest price %i ms old, hasCurrentFeed is %s', async (ageMs, hasCurrentFeed) => {
    const admin = await createUser(backend, { role: 'admin' });
    const record = {
      stationId: '1',
      name: 'Harbour Fuel',
      ...CAR_PARK_POSITION,
      grade: 'premium98',
      centsPerLitre: 205.9,
      observedAt: new Date(backend.clock.now()),
    };
    backend.feedServer.setReply({ status: 200, body: JSON.stringify([record]) });
    await backend.call(admin, 'pollFeedNow');
    backend.clock.advance(ageMs);

    expect(await backend.call(admin, 'getLaunchChecklist')).toMatchObject({ hasCurrentFeed });
  });
});

test('the waitlist is counted by city, largest first', async () => {
  for (const city of ['Adelaide', 'Perth', 'perth']) {
    await backend.call(await createUser(backend), 'joinWaitlist', { city });
  }
  const admin = await createUser(backend, { role: 'admin' });

  expect(await backend.call(admin, 'getWaitlistCounts')).toEqual([
    { city: 'Perth', entryCount: 2 },
    { city: 'Adelaide', entryCount: 1 },
  ]);
});
