import {
  EMPTY_JOB_LOG,
  findNewNotices,
  mergeServerJobs,
  summarizeNotices,
  updateJobLog,
} from '@/domain/jobs/jobLog';
import { buildEntry, buildJob } from '@/test/support/jobBuilders';

const job = buildJob();
const cancelledJob = buildJob({ status: 'cancelled' });

function applySnapshot(log, { open = [], finished = [], entries = [] }) {
  const serverJobs = mergeServerJobs(open, finished, log);
  return updateJobLog(log, serverJobs, findNewNotices(log, serverJobs, entries));
}

function applySnapshots(...snapshots) {
  return snapshots.reduce(applySnapshot, EMPTY_JOB_LOG);
}

test.each([
  ['the first job list', [{ open: [job] }], []],
  ['a new job', [{}, { open: [job] }], ['New job: ABC123 at Kent Street Parking, 10 am–12 pm.']],
  ['several new jobs', [{}, { open: [job, buildJob({ id: 'job-2' })] }], ['2 new jobs.']],
  [
    'a new bay',
    [{ open: [job] }, { open: [buildJob({ bay: '9' })] }],
    ['ABC123 has moved to Level B2 · Bay 9.'],
  ],
  ['new notes', [{ open: [job] }, { open: [buildJob({ notes: 'By the lift' })] }], ['ABC123 has new notes.']],
  ['a new route order', [{ open: [job] }, { open: [buildJob({ routeIndex: 3 })] }], []],
  ['a delivery', [{ open: [job] }, { finished: [buildJob({ status: 'delivered' })] }], []],
  ['a reassignment', [{ open: [job] }, {}], ['ABC123 was taken off your list. Don’t fill it.']],
  [
    'a cancellation that reaches the two listeners separately',
    [{ open: [job] }, {}, { finished: [cancelledJob] }],
    ['ABC123 was taken off your list. Don’t fill it.'],
  ],
  [
    'the driver’s own cancellation',
    [
      { open: [job] },
      {
        finished: [cancelledJob],
        entries: [buildEntry({ action: { type: 'cancel', reason: 'Flat tyre' } })],
      },
    ],
    [],
  ],
  ['the driver’s own completion, while in neither list', [{ open: [job] }, { entries: [buildEntry()] }], []],
])('notices for %s', (_description, snapshots, expectedLines) => {
  expect(summarizeNotices(applySnapshots(...snapshots).notices)).toEqual(expectedLines);
});

test('a withdrawn job is kept without its gate code and contact details', () => {
  expect(applySnapshots({ open: [job] }, {}, {}).withdrawnJobs).toMatchObject([
    { id: job.id, car: job.car, customer: null, driverNotes: '' },
  ]);
});

test('a withdrawn job that is assigned again is new and no longer withdrawn', () => {
  expect(applySnapshots({ open: [job] }, {}, { open: [job] })).toMatchObject({
    withdrawnJobs: [],
    notices: [{ type: 'new' }],
  });
});
