import { applyOutbox, findSettledEntries, toWithdrawnJob } from '@/domain/jobs/driverJob';
import { buildDriverJob, buildEntry, buildJob, WINDOW_START } from '@/test/support/jobBuilders';

const arrivedJob = buildDriverJob({ status: 'arrived' });
const deliveredJob = buildDriverJob({ status: 'delivered', deliveredLitres: 35 });
const startEntry = buildEntry({ action: { type: 'start' } });

describe('applyOutbox', () => {
  test('a pending completion shows as delivered', () => {
    expect(applyOutbox([arrivedJob], [buildEntry()])).toMatchObject([
      { status: 'delivered', deliveredLitres: 38.5, syncState: 'pending' },
    ]);
  });

  test('a sent completion still applies while the listener is behind', () => {
    expect(applyOutbox([arrivedJob], [buildEntry({ state: 'sent' })])).toMatchObject([
      { status: 'delivered', syncState: 'synced' },
    ]);
  });

  test('an entry never moves a job back to an earlier status', () => {
    expect(applyOutbox([arrivedJob], [startEntry])).toEqual([arrivedJob]);
  });

  test('the server’s litres win once it has the delivery', () => {
    expect(applyOutbox([deliveredJob], [buildEntry()])).toEqual([deliveredJob]);
  });

  test('a refused entry has no effect', () => {
    expect(applyOutbox([arrivedJob], [buildEntry({ state: 'refused' })])).toEqual([arrivedJob]);
  });

  test('litres recorded for a withdrawn job count as a delivery in conflict', () => {
    expect(applyOutbox([toWithdrawnJob(buildJob())], [buildEntry({ state: 'conflict' })])).toMatchObject([
      { status: 'delivered', deliveredLitres: 38.5, conflictStatus: 'open' },
    ]);
  });

  test('a sent Start does not apply to a later assignment of the job', () => {
    const reassignedJob = buildDriverJob({ assignedAt: WINDOW_START });
    expect(applyOutbox([reassignedJob], [{ ...startEntry, state: 'sent' }])).toEqual([reassignedJob]);
  });

  test('a device time before the assignment finishes the job at the assignment', () => {
    expect(applyOutbox([arrivedJob], [buildEntry({ occurredAt: 0 })])).toMatchObject([
      { finishedAt: arrivedJob.assignedAt },
    ]);
  });
});

describe('findSettledEntries', () => {
  test('a sent entry is settled only once the listener reflects it', () => {
    const entries = [buildEntry({ state: 'sent' })];
    expect(findSettledEntries([arrivedJob], entries)).toEqual([]);
    expect(findSettledEntries([deliveredJob], entries)).toEqual(entries);
  });

  test.each(['pending', 'refused', 'conflict'])('a %s entry is never settled', (state) => {
    expect(findSettledEntries([deliveredJob], [buildEntry({ state })])).toEqual([]);
    expect(findSettledEntries([], [buildEntry({ state })])).toEqual([]);
  });

  test('a conflict that was seen is kept as long as its job is listed', () => {
    const entries = [buildEntry({ state: 'conflictSeen' })];
    expect(findSettledEntries([buildDriverJob({ status: 'cancelled' })], entries)).toEqual([]);
    expect(findSettledEntries([], entries)).toEqual(entries);
  });
});
