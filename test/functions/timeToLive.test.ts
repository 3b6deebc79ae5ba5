import uniq from 'lodash/uniq';

import { fieldOverrides } from '@/firestore.indexes.json';

import { setUpBackend } from '../support/backend';
import { dumpDatabase } from '../support/databaseDump';
import { createScenario, createUser, deliverOrder, JPEG_BASE64 } from '../support/fixtures';
import { requestCode } from './accounts/signInHelpers';

const backend = setUpBackend();

test('the TTL policies match the collections whose documents have `deleteAt`', async () => {
  const scenario = await createScenario(backend);
  const actionId = 'completion';
  const order = await deliverOrder(scenario, { actionId });
  await backend.call(scenario.driver, 'uploadJobPhoto', {
    actionId,
    orderId: order.id,
    jpegBase64: JPEG_BASE64,
  });
  await backend.call(await createUser(backend), 'deleteAccount');
  await requestCode(backend);

  const expiringDocuments = Object.entries(await dumpDatabase(backend.db)).filter(
    ([, data]) => data.deleteAt,
  );
  const expectedCollections = uniq(expiringDocuments.map(([path]) => path.split('/').at(-2))).sort();
  const policies = fieldOverrides.filter(({ ttl, fieldPath }) => ttl && fieldPath === 'deleteAt');
  expect(policies.map(({ collectionGroup }) => collectionGroup).sort()).toEqual(expectedCollections);
});
