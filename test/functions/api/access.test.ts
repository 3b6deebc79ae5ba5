import { getCallableName, OPERATIONS } from '@/domain/api';
import { DEFAULT_BUSINESS_SETTINGS } from '@/domain/model/admin';
import { ROLES } from '@/domain/model/user';
import { getBusinessSettingsReference } from '@/functions/src/core/businessSettings';
import { handleCall } from '@/functions/src/handleCall';

import { setUpExampleData } from './exampleData';
import { EXAMPLES } from './examples';

const { data, restoreExampleData, expectNothingChanged } = setUpExampleData();

function getIdentity(user) {
  return { userId: user.id, role: user.role, signedInAt: Date.now() };
}

function findExample(operation) {
  return EXAMPLES.find((example) => example.operation === operation);
}

/** Sends `example` with `overrides`. Returns "succeeded" or the refusal's code. */
function getOutcome({ operation, buildInput, getCaller }, overrides) {
  const {
    identity = getIdentity(getCaller(data)),
    input = buildInput(data),
    callableName = getCallableName(operation),
    appVersion = '1.0.0',
  } = overrides;
  const call = { callableName, data: { operation, input, appVersion }, origin: { identity, ipAddress: '' } };
  return handleCall(data.backend.services, call).then(
    () => 'succeeded',
    (error) => error.code,
  );
}

/** Expects `expectedCode` from each of `examples`, and no change to the database. */
async function expectAllRefused(examples, overrides, expectedCode) {
  expect(examples.length).toBeGreaterThan(0);
  const outcomes = await Promise.all(
    examples.map(async (example) => [example.operation, await getOutcome(example, overrides)]),
  );
  expect(outcomes).toEqual(examples.map(({ operation }) => [operation, expectedCode]));
  await expectNothingChanged();
}

afterEach(restoreExampleData);

describe('roles', () => {
  const privateExamples = EXAMPLES.filter(({ access }) => access !== 'anyone');
  const listExamples = (...roles) => EXAMPLES.filter(({ access }) => roles.includes(access));

  test('every operation has an example', () => {
    expect(EXAMPLES.map(({ operation }) => operation).sort()).toEqual(Object.keys(OPERATIONS).sort());
  });

  test.each(ROLES)('the %s role is refused every operation of the other roles', async (role) => {
    const examples = listExamples(...ROLES.filter((otherRole) => otherRole !== role));
    await expectAllRefused(examples, { identity: getIdentity(data[role]) }, 'forbidden');
  });

  test.each(['driver', 'admin'])(
    'a just-demoted %s is refused although their token holds the role',
    async (role) => {
      await expectAllRefused(
        listExamples(role),
        { identity: getIdentity({ ...data.customer, role }) },
        'forbidden',
      );
    },
  );

  test.each(['driver', 'admin'])('the %s role in a profile is not enough without the claim', async (role) => {
    await expectAllRefused(
      listExamples(role),
      { identity: getIdentity({ ...data[role], role: 'customer' }) },
      'forbidden',
    );
  });

  test.each([
    ['a signed-out caller', () => null],
    ['a deleted account', () => getIdentity({ id: 'deleted', role: 'admin' })],
    [
      'a revoked token',
      () => ({ ...getIdentity(data.admin), signedInAt: data.admin.tokensValidAfter - 1000 }),
    ],
  ])('%s is refused every operation that is not public', async (_description, buildIdentity) => {
    await expectAllRefused(privateExamples, { identity: buildIdentity() }, 'unauthenticated');
  });

  test('the public callable serves no role’s operations', async () => {
    await expectAllRefused(listExamples(...ROLES), { callableName: 'publicApi' }, 'forbidden');
  });
});

describe('other people’s ids', () => {
  function listExamplesWithOwnedId(role) {
    const hasOwnedId = (input) => ['orderId', 'carId', 'cardId'].some((field) => field in input);
    return EXAMPLES.filter(({ access, buildInput }) => access === role && hasOwnedId(buildInput(data)));
  }

  test('another customer’s order, car or card is not found', async () => {
    await expectAllRefused(
      listExamplesWithOwnedId('customer'),
      { identity: getIdentity(data.otherCustomer) },
      'notFound',
    );
  });

  test('another driver’s job is not found', async () => {
    await expectAllRefused(
      listExamplesWithOwnedId('driver'),
      { identity: getIdentity(data.otherDriver) },
      'notFound',
    );
  });

  test.each([
    [
      'placeOrder',
      'quote',
      () => ({ ...data.otherOrderInput, quoteId: data.orderInput.quoteId }),
      'quoteExpired',
    ],
    [
      'placeOrder',
      'order id',
      () => ({ ...data.otherOrderInput, orderId: data.orders.scheduled.id }),
      'alreadyExists',
    ],
    [
      'registerWorkplace',
      'company id',
      (input) => ({ ...input, companyId: data.company.id }),
      'alreadyExists',
    ],
    ['redeemReceipt', 'receipt', (input) => input, 'invalidReceipt'],
  ])('%s refuses another customer’s %s', async (operation, _subject, changeInput, expectedCode) => {
    const example = findExample(operation);
    const input = changeInput(example.buildInput(data));
    await expectAllRefused([example], { identity: getIdentity(data.otherCustomer), input }, expectedCode);
  });

  test('a heartbeat does not acknowledge another driver’s job', async () => {
    expect(await getOutcome(findExample('sendHeartbeat'), { identity: getIdentity(data.otherDriver) })).toBe(
      'succeeded',
    );
    expect(await data.backend.readDocument('jobs', data.orders.assigned.id)).toMatchObject({
      acknowledgedAt: null,
    });
  });
});

describe('with a minimum app version of 1.10.0', () => {
  beforeEach(() =>
    getBusinessSettingsReference(data.backend.db).set({
      ...DEFAULT_BUSINESS_SETTINGS,
      minimumAppVersion: '1.10.0',
    }),
  );

  test('version 1.9.9 is refused every operation', async () => {
    const outcomes = await Promise.all(
      EXAMPLES.map((example) => getOutcome(example, { appVersion: '1.9.9' })),
    );
    expect(new Set(outcomes)).toEqual(new Set(['updateRequired']));
  });

  test.each([
    ['1.10.0', 'succeeded'],
    ['2.0.0', 'succeeded'],
    ['latest', 'invalidInput'],
    [null, 'invalidInput'],
  ])('a call from version %s has the outcome %s', async (appVersion, expectedOutcome) => {
    expect(await getOutcome(findExample('getFeeSchedule'), { appVersion })).toBe(expectedOutcome);
  });
});
