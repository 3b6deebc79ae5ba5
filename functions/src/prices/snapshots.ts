import { deflateSync, inflateSync } from 'node:zlib';

import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { calculateBounds, getBoundary, isInBounds, listOuterRings } from '@/domain/geo';
import { FUEL_GRADES, type ByGrade, type FuelGrade } from '@/domain/model/fuel';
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

/** The last snapshot that was decoded, by collection path. Nearly every call between two polls reads the same one. */
const decodedSnapshots = new Map<string, { stations: Buffer; prices: StationPrice[] }>();

/** The prices in and around an area that were known at time `at`. Callers must not mutate the result. */
export async function readStationPrices(
  db: Firestore,
  serviceAreaId: string,
  grade: FuelGrade,
  at: number,
): Promise<StationPrice[]> {
  const snapshots = getSnapshots(db, serviceAreaId, grade);
  const snapshot = await readVersionAt(snapshots, at);
  if (!snapshot) return [];
  const cached = decodedSnapshots.get(snapshots.path);
  if (cached?.stations.equals(snapshot.stations)) return cached.prices;

  const prices = decodePrices(snapshot);
  decodedSnapshots.set(snapshots.path, { stations: snapshot.stations, prices });
  return prices;
}

async function writeSnapshots(
  { db, clock }: Services,
  area: ServiceArea,
  polledPrices: ByGrade<StationPrice[]>,
): Promise<void> {
  const grades = FUEL_GRADES.filter((grade) => polledPrices[grade].length > 0);
  const bounds = calculateBounds(listOuterRings(getBoundary(area)).flat(), STATION_RADIUS_KM);
  await db.runTransaction(async (transaction) => {
    const now = clock.now();
    // An overlapping poll may have committed snapshots with a slightly later time.
    const previousSnapshots = await Promise.all(
      grades.map((grade) =>
        readVersionAt(getSnapshots(db, area.id, grade), now + MAX_CLOCK_SKEW_MS, transaction),
      ),
    );
    grades.forEach((grade, index) => {
      const previous = previousSnapshots[index] ?? null;
      const effectiveAt = Math.max(now, previous?.effectiveAt ?? now);
      const prices = mergePrices(decodePrices(previous), polledPrices[grade]).filter(
        (price) => isInBounds(price, bounds) && isPriceFresh(price, now),
      );
      const snapshot = { effectiveAt, stations: deflateSync(JSON.stringify(prices)) };
      const reference = getSnapshots(db, area.id, grade).doc(String(effectiveAt));
      transaction.set(reference, addTimeToLive(snapshot, effectiveAt + RETENTION_MS));
    });
  });
}

/** Merges `records` into a new snapshot per area and grade. A station that is absent keeps its last price. */
export async function storePrices(services: Services, records: FeedRecord[]): Promise<void> {
  const prices = selectCurrentPrices(records);
  // Every area is attempted before a failure is rethrown.
  const errors: unknown[] = [];
  for (const area of await readServiceAreas(services.db)) {
    await writeSnapshots(services, area, prices).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}
