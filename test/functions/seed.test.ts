import { TEST_LOGINS } from '@/dev/testLogins';
import { setUpBackend } from '@/test/support/backend';
import { seedBackend } from '@/test/support/seedBackend';

const SEED_TIMEOUT_MS = 180_000;

const backend = setUpBackend();

test(
  'sample data seeded just after midnight gives a driver jobs for that day',
  async () => {
    backend.clock.set(Date.parse('2027-04-04T00:10:00+11:00'));

    await seedBackend(backend);

    const jobs = await backend.listDocuments('jobs', { driverId: TEST_LOGINS.driver.id, status: 'assigned' });
    expect(jobs.map((job) => job.serviceDate)).toContain('2027-04-04');
  },
  SEED_TIMEOUT_MS,
);
