import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { CarPark, Company } from '@/domain/model/carPark';
import { OPEN_STATUSES } from '@/domain/model/order';

import { mapInBatches } from '../core/concurrency';
import { getCollection, getReference, readQuery } from '../core/firestore';
import { deleteDirectoryEntry, writeDirectoryEntries } from './directory';

export interface CarParkChange {
  /** Null for a new car park. */
  previous: CarPark | null;
  next: CarPark;
}

/** Writes each car park with its directory entry. Does not read. */
function writeCarParks(db: Firestore, transaction: Transaction, carParks: CarPark[]): void {
  for (const carPark of carParks) transaction.set(getReference(db, 'carParks', carPark.id), carPark);
  writeDirectoryEntries(db, transaction, carParks);
}

/** Also copies changed driver notes to open jobs. It reads first, so call it before any other write. */
export async function applyCarParkChanges(
  db: Firestore,
  transaction: Transaction,
  changes: CarParkChange[],
): Promise<void> {
  const noteChanges = changes.filter(
    ({ previous, next }) => previous && previous.driverNotes !== next.driverNotes,
  );
  const jobUpdates = await mapInBatches(noteChanges, async ({ next }) => {
    const query = getCollection(db, 'jobs')
      .where('carParkId', '==', next.id)
      .where('status', 'in', OPEN_STATUSES);
    const jobs = await readQuery(query, transaction);
    return jobs.map((job) => ({ jobId: job.id, driverNotes: next.driverNotes }));
  });

  for (const { jobId, driverNotes } of jobUpdates.flat()) {
    transaction.update(getReference(db, 'jobs', jobId), { driverNotes });
  }
  for (const { previous, next } of changes) {
    if (previous && previous.serviceAreaId !== next.serviceAreaId)
      deleteDirectoryEntry(db, transaction, previous);
  }
  writeCarParks(
    db,
    transaction,
    changes.map((change) => change.next),
  );
}

/** Creates the active car park of an approved `company`. Does not read. */
export function createWorkplaceCarPark(
  db: Firestore,
  transaction: Transaction,
  company: Company,
  serviceAreaId: string,
): CarPark {
  const carPark: CarPark = {
    id: getCollection(db, 'carParks').doc().id,
    serviceAreaId,
    name: company.name,
    address: company.carParkAddress,
    type: 'workplace',
    lat: company.lat,
    lng: company.lng,
    companyId: company.id,
    companyName: company.name,
    clearanceMetres: null,
    accessNotes: '',
    driverNotes: '',
    active: true,
  };
  writeCarParks(db, transaction, [carPark]);
  return carPark;
}
