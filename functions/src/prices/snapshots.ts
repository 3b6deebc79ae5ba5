import { deflateSync, inflateSync } from 'node:zlib';

import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { calculateBounds, getBoundary, isInBounds, listOuterRings } from '@/domain/geo';
import { FUEL_GRADES, type FuelGrade } from '@/domain/model/fuel';
import type { FeedRecord, StationPrice } from '@/domain/model/price';
import type { ServiceArea } from '@/domain/model/serviceArea';
import { isPriceFresh, STATION_RADIUS_KM } from '@/domain/prices/areaAverage';
import { mergePrices, selectCurrentPrices } from '@/domain/prices/feed';
import { MAX_CLOCK_SKEW_MS } from '@/domain/prices/feedRecord';
import { DAY_MS } from '@/domain/time';

import { addTimeToLive, getPrivateCollection } from '../core/firestore';
import type { Services } from '../core/services';
import { readServiceAreas } from '../serviceAreas/readAreas';
import { readVersionAt, type Version } from './history';

const RETENTION_MS = 14 * DAY_MS;

interface PriceSnapshot extends Version {
  /** A `StationPrice[]` as compressed JSON, which decodes much faster than a Firestore array of maps. */
  stations: Buffer;
}

function getSnapshots(
  db: Firestore,
  serviceAreaId: string,
  grade: FuelGrade,
): CollectionReference<PriceSnapshot> {
  return getPrivateCollection(db, `serviceAreas/${serviceAreaId}/grades/${grade}/priceSnapshots`);
}

function decodePrices(snapshot: PriceSnapshot | null): StationPrice[] {
  return snapshot ? JSON.parse(inflateSync(snapshot.stations).toString()) : [];
}

/** The prices in and around an area that were known at time `at`. */
export async function readStationPrices(
  db: Firestore,
  serviceAreaId: string,
  grade: FuelGrade,
  at: number,
): Promise<StationPrice[]> {
  return decodePrices(await readVersionAt(getSnapshots(db, serviceAreaId, grade), at));
}

async function writeSnapshot(
  { db, clock }: Services,
  area: ServiceArea,
  grade: FuelGrade,
  polledPrices: StationPrice[],
): Promise<void> {
  const snapshots = getSnapshots(db, area.id, grade);
  const bounds = calculateBounds(listOuterRings(getBoundary(area)).flat(), STATION_RADIUS_KM);
  await db.runTransaction(async (transaction) => {
    const now = clock.now();
    // An overlapping poll may have committed a snapshot with a slightly later time.
    const previous = await readVersionAt(snapshots, now + MAX_CLOCK_SKEW_MS, transaction);
    const effectiveAt = Math.max(now, previous?.effectiveAt ?? now);
    const prices = mergePrices(decodePrices(previous), polledPrices).filter(
      (price) => isInBounds(price, bounds) && isPriceFresh(price, now),
    );
    const snapshot = { effectiveAt, stations: deflateSync(JSON.stringify(prices)) };
    transaction.set(snapshots.doc(String(effectiveAt)), addTimeToLive(snapshot, effectiveAt + RETENTION_MS));
  });
}

/** Merges `records` into a new snapshot per area and grade. A station that is absent keeps its last price. */
export async function storePrices(services: Services, records: FeedRecord[]): Promise<void> {
  const prices = selectCurrentPrices(records);
  const grades = FUEL_GRADES.filter((grade) => prices[grade].length > 0);
  const areas = await readServiceAreas(services.db);
  // Every write finishes before a failure is reported, so that one area cannot hold back another.
  const results = await Promise.allSettled(
    areas.flatMap((area) => grades.map((grade) => writeSnapshot(services, area, grade, prices[grade]))),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
