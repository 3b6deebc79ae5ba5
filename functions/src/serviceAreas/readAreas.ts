import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { createAreaFinder } from '@/domain/geo';
import type { Coordinates } from '@/domain/model/carPark';
import type { ServiceArea } from '@/domain/model/serviceArea';
import { Refusal } from '@/domain/refusal';

import { getCollection, getReference, readDocument, readQuery } from '../core/firestore';

export function readServiceAreas(db: Firestore, transaction?: Transaction): Promise<ServiceArea[]> {
  return readQuery(getCollection(db, 'serviceAreas'), transaction);
}

/** Throws a `notFound` refusal for an unknown `serviceAreaId`. */
export async function readServiceArea(
  db: Firestore,
  serviceAreaId: string,
  transaction?: Transaction,
): Promise<ServiceArea> {
  const area = await readDocument(getReference(db, 'serviceAreas', serviceAreaId), transaction);
  if (!area) throw new Refusal('notFound', 'We couldn’t find that service area.');
  return area;
}

/** The area that contains `point`. It is inactive only if no active area contains the point. */
export async function findAreaContaining(
  db: Firestore,
  point: Coordinates,
  transaction?: Transaction,
): Promise<ServiceArea | null> {
  const findArea = createAreaFinder(await readServiceAreas(db, transaction));
  return findArea(point);
}
