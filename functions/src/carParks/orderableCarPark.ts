import type { Firestore } from 'firebase-admin/firestore';

import { getBoundary, isInBoundary } from '@/domain/geo';
import type { CarPark } from '@/domain/model/carPark';
import type { ServiceArea } from '@/domain/model/serviceArea';
import { Refusal } from '@/domain/refusal';

import { getReference, readDocument } from '../core/firestore';

export interface OrderableCarPark {
  carPark: CarPark;
  area: ServiceArea;
}

/** Throws a `carParkUnavailable` refusal unless the car park is active and inside an active area. */
export function requireOrderableCarPark(carPark: CarPark | null, area: ServiceArea | null): OrderableCarPark {
  if (!carPark?.active || !area?.active || !isInBoundary(carPark, getBoundary(area))) {
    throw new Refusal(
      'carParkUnavailable',
      'We aren’t delivering to that car park at the moment. Choose another.',
    );
  }
  return { carPark, area };
}

export async function readOrderableCarPark(db: Firestore, carParkId: string): Promise<OrderableCarPark> {
  const carPark = await readDocument(getReference(db, 'carParks', carParkId));
  const area = carPark && (await readDocument(getReference(db, 'serviceAreas', carPark.serviceAreaId)));
  return requireOrderableCarPark(carPark, area);
}
