import { deflateSync, inflateSync } from 'node:zlib';

import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { calculateBounds, getBoundary, isInBounds, listOuterRings } from '@/domain/geo';
import { mapGrades, type ByGrade } from '@/domain/model/fuel';
import type { FeedRecord, StationPrice } from '@/domain/model/price';
import type { ServiceArea } from '@/domain/model/serviceArea';
import { isPriceFresh, STATION_RADIUS_KM } from '@/domain/prices/areaAverage';
import { mergePrices, selectCurrentPrices } from '@/domain/prices/feed';
import { DAY_MS } from '@/domain/time';

import { addTimeToLive, getPrivateCollection, readDocument } from '../core/firestore';
import type { Services } from '../core/services';
import { readServiceAreas } from '../serviceAreas/readAreas';
import { createVersionReader, getLatestVersionReference, writeVersion, type Version } from './history';

const RETENTION_MS = 14 * DAY_MS;
const NO_PRICES: ByGrade<StationPrice[]> = mapGrades(() => []);

interface PriceSnapshot extends Version {
  /** Each is a `StationPrice[]` as compressed JSON, which decodes much faster than a Firestore array of maps. */
  stations: ByGrade<Buffer>;
}

function getSnapshots(db: Firestore, serviceAreaId: string): CollectionReference<PriceSnapshot> {
  return getPrivateCollection(db, `serviceAreas/${serviceAreaId}/priceSnapshots`);
}

function decodePrices(snapshot: PriceSnapshot): ByGrade<StationPrice[]> {
  return mapGrades((grade) => JSON.parse(inflateSync(snapshot.stations[grade]).toString()));
}

const readPricesAt = createVersionReader(decodePrices);

/** The prices in and around an area that were known at time `at`. Callers must not mutate the result. */
export async function readStationPrices(
  db: Firestore,
  serviceAreaId: string,
  at: number,
): Promise<ByGrade<StationPrice[]>> {
  return (await readPricesAt(getSnapshots(db, serviceAreaId), at)) ?? NO_PRICES;
}

async function writeSnapshot(
  { db, clock }: Services,
  area: ServiceArea,
  polledPrices: ByGrade<StationPrice[]>,
): Promise<void> {
  const snapshots = getSnapshots(db, area.id);
  const bounds = calculateBounds(listOuterRings(getBoundary(area)).flat(), STATION_RADIUS_KM);
  await db.runTransaction(async (transaction) => {
    const previous = await readDocument(getLatestVersionReference(snapshots), transaction);
    const previousPrices = previous ? decodePrices(previous) : NO_PRICES;
    const now = clock.now();
    const stations = mapGrades((grade) => {
      const prices = mergePrices(previousPrices[grade], polledPrices[grade]).filter(
        (price) => isInBounds(price, bounds) && isPriceFresh(price, now),
      );
      return deflateSync(JSON.stringify(prices));
    });
    // An overlapping poll may have committed a snapshot with a slightly later time.
    const effectiveAt = Math.max(now, previous?.effectiveAt ?? now);
    writeVersion(
      transaction,
      snapshots,
      addTimeToLive({ effectiveAt, stations }, effectiveAt + RETENTION_MS),
    );
  });
}

/** Merges `records` into a new snapshot per area. A station that is absent keeps its last price. */
export async function storePrices(services: Services, records: FeedRecord[]): Promise<void> {
  const prices = selectCurrentPrices(records);
  // Every area is attempted before a failure is rethrown.
  const errors: unknown[] = [];
  for (const area of await readServiceAreas(services.db)) {
    await writeSnapshot(services, area, prices).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}
