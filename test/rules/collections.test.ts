import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { setUpRules, type Caller } from './rulesEnvironment';
import { listSourceCollections } from './sourceCollections';

interface Access {
  /** The id of the document that belongs to `owner` and `driver`. */
  documentId?: string;
  get: Caller[];
  listAll: Caller[];
  /** Callers without `listAll` who may list their own documents, by `userId` or by `driverId`. */
  listOwn: Caller[];
}

const SERVER_ONLY: Access = { get: [], listAll: [], listOwn: [] };
const ADMIN_ONLY: Access = { get: ['admin'], listAll: ['admin'], listOwn: [] };
const OWNER_ONLY: Access = { get: ['owner'], listAll: [], listOwn: ['owner'] };
const OWNER_AND_ADMIN: Access = { get: ['owner', 'admin'], listAll: ['admin'], listOwn: ['owner'] };
const DRIVER_AND_ADMIN: Access = { get: ['driver', 'admin'], listAll: ['admin'], listOwn: ['driver'] };

const ACCESS_TABLE: Record<string, Access> = {
  accountDeletions: SERVER_ONLY,
  attention: ADMIN_ONLY,
  auditLog: ADMIN_ONLY,
  areaDemand: SERVER_ONLY,
  bookings: SERVER_ONLY,
  carParkDirectory: SERVER_ONLY,
  carParks: ADMIN_ONLY,
  cars: OWNER_AND_ADMIN,
  companies: OWNER_AND_ADMIN,
  conflicts: DRIVER_AND_ADMIN,
  creditLedger: OWNER_AND_ADMIN,
  dailyTotals: ADMIN_ONLY,
  driverStatuses: { ...DRIVER_AND_ADMIN, documentId: 'driver', listOwn: [] },
  feedStatus: ADMIN_ONLY,
  feePurchases: OWNER_AND_ADMIN,
  invoices: OWNER_AND_ADMIN,
  jobs: DRIVER_AND_ADMIN,
  mailQueue: SERVER_ONLY,
  monthlySpending: OWNER_ONLY,
  notifications: OWNER_ONLY,
  orders: OWNER_AND_ADMIN,
  paymentAttempts: OWNER_AND_ADMIN,
  photos: { get: ['owner', 'driver', 'admin'], listAll: [], listOwn: [] },
  quotes: OWNER_ONLY,
  rateLimits: SERVER_ONLY,
  routes: ADMIN_ONLY,
  serviceAreas: ADMIN_ONLY,
  'serviceAreas/id/priceSnapshots': SERVER_ONLY,
  'serviceAreas/id/listPriceHistory': SERVER_ONLY,
  // Except for the public `settings/business`.
  settings: SERVER_ONLY,
  signInCodes: SERVER_ONLY,
  totalsChanges: SERVER_ONLY,
  users: { ...OWNER_AND_ADMIN, documentId: 'owner', listOwn: [] },
  waitlist: { ...OWNER_AND_ADMIN, documentId: 'owner' },
};

const OWNED_DOCUMENT = { userId: 'owner', driverId: 'driver' };

const { seedDocuments, listAllowedCallers } = setUpRules();

test('the table covers every collection in the source', () => {
  expect(Object.keys(ACCESS_TABLE).sort()).toEqual(listSourceCollections());
});

describe.each(Object.entries(ACCESS_TABLE))('%s', (collectionPath, access) => {
  const documentPath = `${collectionPath}/${access.documentId ?? 'example'}`;

  function listCallersWhoCanQuery(...filters) {
    return listAllowedCallers((db) => getDocsFromServer(query(collection(db, collectionPath), ...filters)));
  }

  beforeAll(async () => {
    if (collectionPath !== 'users') await seedDocuments({ [documentPath]: OWNED_DOCUMENT });
  });

  test(`a document is read by: ${access.get.join(', ') || 'nobody'}`, async () => {
    expect(await listAllowedCallers((db) => getDocFromServer(doc(db, documentPath)))).toEqual(access.get);
  });

  test(`the collection is listed by: ${access.listAll.join(', ') || 'nobody'}`, async () => {
    expect(await listCallersWhoCanQuery()).toEqual(access.listAll);
  });

  test.each(Object.entries(OWNED_DOCUMENT))(
    'a filter on %s admits no one new but the %s',
    async (field, caller) => {
      const expectedCallers = [...access.listOwn.filter((name) => name === caller), ...access.listAll];
      expect(await listCallersWhoCanQuery(where(field, '==', caller))).toEqual(expectedCallers);
    },
  );

  test.each([
    ['creates', (db) => setDoc(doc(db, collectionPath, 'new'), OWNED_DOCUMENT)],
    ['updates', (db) => updateDoc(doc(db, documentPath), { status: 'changed' })],
    ['deletes', (db) => deleteDoc(doc(db, documentPath))],
  ])('nobody %s a document', async (_action, sendWrite) => {
    expect(await listAllowedCallers(sendWrite)).toEqual([]);
  });
});

test('nobody reads through a collection group', async () => {
  expect(await listAllowedCallers((db) => getDocsFromServer(collectionGroup(db, 'priceSnapshots')))).toEqual(
    [],
  );
});
