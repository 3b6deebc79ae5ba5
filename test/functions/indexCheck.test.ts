import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore, type Query } from 'firebase-admin/firestore';
import { assertIndexesDeclared } from '@/test/support/indexCheck';

/** Runs the query in a new project, and returns the project's id. */
async function runQuery(buildQuery: (db: Firestore) => Query) {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const db = getFirestore(initializeApp({ projectId }, projectId));
  await buildQuery(db).get();
  await db.terminate();
  return projectId;
}

test('a query without a declared index fails the check, which prints the index', async () => {
  const projectId = await runQuery((db) => db.collection('orders').where('bay', '==', '1').orderBy('level'));

  await expect(assertIndexesDeclared(projectId)).rejects.toThrow('{"fieldPath":"level","order":"ASCENDING"}');
});

test('a query with a declared index passes the check', async () => {
  const projectId = await runQuery((db) =>
    db.collection('orders').where('userId', '==', 'user').orderBy('createdAt', 'desc'),
  );

  await expect(assertIndexesDeclared(projectId)).resolves.toBeUndefined();
});
