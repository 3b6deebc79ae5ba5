import {
  FieldValue,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';
import range from 'lodash/range';

import type { CarPark } from '@/domain/model/carPark';
import type { ServiceArea } from '@/domain/model/serviceArea';

import { createCachedReader } from '../core/cachedReader';
import { getPrivateCollection } from '../core/firestore';
import { hashText } from '../core/hash';

/** Keeps each document under Firestore's 1 MB for 5,000 car parks with the longest text, or 30,000 typical ones. */
const SHARD_COUNT = 8;

const ENTRY_FIELDS = [
  'id',
  'serviceAreaId',
  'name',
  'address',
  'companyName',
  'lat',
  'lng',
  'active',
] as const;

export type DirectoryEntry = Pick<CarPark, (typeof ENTRY_FIELDS)[number]>;

/** Firestore has no text search, so each area lists its car parks in a few documents that are read whole. */
interface DirectoryShard {
  /** By car park id, a `DirectoryEntry` as JSON. */
  entries: Record<string, string>;
}

function getShards(db: Firestore): CollectionReference<DirectoryShard> {
  return getPrivateCollection(db, 'carParkDirectory');
}

function getShard(
  db: Firestore,
  serviceAreaId: string,
  shardIndex: number,
): DocumentReference<DirectoryShard> {
  return getShards(db).doc(`${serviceAreaId}_${shardIndex}`);
}

function getShardOf(db: Firestore, carPark: CarPark): DocumentReference<DirectoryShard> {
  return getShard(db, carPark.serviceAreaId, parseInt(hashText(carPark.id).slice(0, 2), 16) % SHARD_COUNT);
}

const readShardEntries = createCachedReader((shard: DirectoryShard): DirectoryEntry[] =>
  Object.values(shard.entries).map((entry) => JSON.parse(entry)),
);

/** Every car park of `areas`, active or not. Callers must not mutate the entries. */
export async function readDirectory(db: Firestore, areas: ServiceArea[]): Promise<DirectoryEntry[]> {
  const references = areas.flatMap((area) => range(SHARD_COUNT).map((index) => getShard(db, area.id, index)));
  return (await readShardEntries(db, references)).flat();
}

export function writeDirectoryEntries(db: Firestore, transaction: Transaction, carParks: CarPark[]): void {
  const carParksByShardId = groupBy(carParks, (carPark) => getShardOf(db, carPark).id);
  for (const [shardId, members] of Object.entries(carParksByShardId)) {
    const entries = Object.fromEntries(
      members.map((carPark) => [carPark.id, JSON.stringify(pick(carPark, ENTRY_FIELDS))]),
    );
    transaction.set(getShards(db).doc(shardId), { entries }, { merge: true });
  }
}

export function deleteDirectoryEntry(db: Firestore, transaction: Transaction, carPark: CarPark): void {
  transaction.set(
    getShardOf(db, carPark),
    { entries: { [carPark.id]: FieldValue.delete() } },
    { merge: true },
  );
}
