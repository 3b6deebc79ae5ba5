import type { Firestore, Query } from 'firebase-admin/firestore';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import type { OperationInput } from '@/domain/api';
import type { AccountMatch, SearchResults } from '@/domain/api/search';
import type { Order } from '@/domain/model/order';
import type { User } from '@/domain/model/user';

import { getCollection, getReference, readDocuments, readQuery } from '../core/firestore';
import type { Services } from '../core/services';
import { parseSearchQuery } from './parseSearchQuery';

/** Applies to each query, so that a search's reads do not grow with history. */
const MAX_MATCHES = 20;

function readByPrefix<Data>(
  collection: Query<Data>,
  field: keyof Data & string,
  prefix: string,
): Promise<Data[]> {
  return readQuery(collection.orderBy(field).startAt(prefix).endAt(`${prefix}\uf8ff`).limit(MAX_MATCHES));
}

function readLatestOrdersByPlate(db: Firestore, plate: string): Promise<Order[]> {
  return readQuery(
    getCollection(db, 'orders')
      .where('car.plate', '==', plate)
      .orderBy('createdAt', 'desc')
      .limit(MAX_MATCHES),
  );
}

async function readOwnersByPlate(db: Firestore, platePrefix: string): Promise<User[]> {
  const cars = await readByPrefix(getCollection(db, 'cars'), 'plate', platePrefix);
  const ownerReferences = uniq(cars.map((car) => car.userId)).map((id) => getReference(db, 'users', id));
  return compact(await readDocuments(db, ownerReferences));
}

function toAccountMatch({ id, name, email, role }: User): AccountMatch {
  return { id, name, email, role };
}

export async function searchRecords(
  { db }: Services,
  { query }: OperationInput<'searchRecords'>,
): Promise<SearchResults> {
  const { plate, reference, email } = parseSearchQuery(query);
  const [ordersByReference, ordersByPlate, usersByPlate, usersByEmail] = await Promise.all([
    reference ? readByPrefix(getCollection(db, 'orders'), 'reference', reference) : [],
    plate ? readLatestOrdersByPlate(db, plate) : [],
    plate ? readOwnersByPlate(db, plate) : [],
    readByPrefix(getCollection(db, 'users'), 'email', email),
  ]);
  return {
    orders: uniqBy([...ordersByReference, ...ordersByPlate], 'id'),
    accounts: uniqBy([...usersByPlate, ...usersByEmail], 'id').map(toAccountMatch),
  };
}
