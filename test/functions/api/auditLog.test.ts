import differenceBy from 'lodash/differenceBy';
import partition from 'lodash/partition';

import type { OperationName } from '@/domain/api';

import { setUpExampleData } from './exampleData';
import { EXAMPLES } from './examples';

/** Every other admin operation must write to the audit log. */
const READ_ONLY_OPERATIONS: OperationName[] = [
  'exportReconciliation',
  'getDispatchWindows',
  'getLaunchChecklist',
  'getPriceCoverage',
  'getWaitlistCounts',
  'listCarParks',
  'previewPlan',
  'searchRecords',
];

const [readOnlyExamples, writingExamples] = partition(
  EXAMPLES.filter(({ access }) => access === 'admin'),
  ({ operation }) => READ_ONLY_OPERATIONS.includes(operation),
);

const { data, restoreExampleData, expectNothingChanged } = setUpExampleData();

/** Calls `operation` as the admin, and returns the audit entries that the call added. */
async function collectAuditEntries(operation: OperationName, input) {
  const { backend, admin } = data;
  const previousEntries = await backend.listDocuments('auditLog');
  await backend.call(admin, operation, input);
  return differenceBy(await backend.listDocuments('auditLog'), previousEntries, 'id');
}

afterEach(restoreExampleData);

test.each(writingExamples)('$operation records who, when and why', async ({ operation, buildInput }) => {
  expect(await collectAuditEntries(operation, buildInput(data))).toMatchObject([
    { actorId: data.admin.id, createdAt: data.backend.clock.now(), reason: expect.stringMatching(/\S/) },
  ]);
});

test('the read-only operations change nothing', async () => {
  await Promise.all(
    readOnlyExamples.map(({ operation, buildInput }) =>
      data.backend.call(data.admin, operation, buildInput(data)),
    ),
  );
  await expectNothingChanged();
});

test('every operation that takes a reason refuses a blank one', async () => {
  const examples = writingExamples.filter(({ buildInput }) => 'reason' in buildInput(data));
  const refusedFields = await Promise.all(
    examples.map(({ operation, buildInput }) =>
      data.backend.call(data.admin, operation, { ...buildInput(data), reason: ' ' }).then(
        () => [operation, null],
        (refusal) => [operation, refusal.field],
      ),
    ),
  );
  expect(refusedFields).toEqual(examples.map(({ operation }) => [operation, 'reason']));
});

test('a first assignment without a reason records the default one', async () => {
  const input = { orderIds: [data.orders.scheduled.id], driverId: data.driver.id };
  expect(await collectAuditEntries('assignOrders', input)).toMatchObject([{ reason: 'Needed a driver' }]);
});
