import type { Firestore, Query } from 'firebase-admin/firestore';

import type { Car } from '@/domain/model/car';

import { getCollection } from '../core/firestore';

export function queryActiveCars(db: Firestore, userId: string): Query<Car> {
  return getCollection(db, 'cars').where('userId', '==', userId).where('deletedAt', '==', null);
}
