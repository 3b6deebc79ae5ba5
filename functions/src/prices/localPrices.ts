import type { Firestore } from 'firebase-admin/firestore';

import type { CarParkSummary } from '@/domain/model/carPark';
import type { FuelGrade } from '@/domain/model/fuel';
import type { LocalPrices } from '@/domain/model/price';
import { calculateAreaAverage, selectStations, type AreaAverage } from '@/domain/prices/areaAverage';

import { readListPrice } from './listPrices';
import { readStationPrices } from './snapshots';

type CarParkLocation = Pick<CarParkSummary, 'serviceAreaId' | 'lat' | 'lng'>;

export async function readAreaAverage(
  db: Firestore,
  carPark: CarParkLocation,
  fuelGrade: FuelGrade,
  at: number,
): Promise<AreaAverage> {
  const prices = await readStationPrices(db, carPark.serviceAreaId, at);
  return calculateAreaAverage(selectStations(prices[fuelGrade], carPark, at));
}

/** The list price and area average in force at time `at`, whether or not the area is still active. */
export async function readLocalPrices(
  db: Firestore,
  carPark: CarParkLocation,
  fuelGrade: FuelGrade,
  at: number,
): Promise<LocalPrices> {
  const [listCentsPerLitre, average] = await Promise.all([
    readListPrice(db, carPark.serviceAreaId, fuelGrade, at),
    readAreaAverage(db, carPark, fuelGrade, at),
  ]);
  return { listCentsPerLitre, ...average };
}
