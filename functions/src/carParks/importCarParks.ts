import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';

import type { OperationInput } from '@/domain/api';
import type { ImportCounts } from '@/domain/api/carParks';
import { DuplicateIndex, type NamedLocation } from '@/domain/carParks/duplicates';
import type { CarParkRow } from '@/domain/carParks/schemas';
import { normalizeText } from '@/domain/carParks/search';
import { formatCount } from '@/domain/format';
import { createAreaFinder } from '@/domain/geo';
import { resolveCompanyName, type CarPark } from '@/domain/model/carPark';
import type { User } from '@/domain/model/user';

import { recordStaffAction, type StaffAction } from '../core/auditLog';
import { getReference, readDocuments } from '../core/firestore';
import { hashText } from '../core/hash';
import type { Services } from '../core/services';
import { readServiceAreas } from '../serviceAreas/readAreas';
import { readDirectory } from './directory';
import { applyCarParkChanges, type CarParkChange } from './writeCarParks';

const ROWS_PER_TRANSACTION = 250;

type ResolvedRow = CarParkRow & Pick<CarPark, 'id' | 'serviceAreaId'>;

/** Deterministic, so that a row finds its car park in a simultaneous import, or after a rename in the app. */
function deriveCarParkId({ name, lat, lng }: CarParkRow): string {
  return hashText(`${normalizeText(name)}|${lat.toFixed(4)}|${lng.toFixed(4)}`).slice(0, 20);
}

/** Gives each row its service area and car park id. Omits the rows that are outside every area. */
async function resolveRows({ db }: Services, rows: CarParkRow[]): Promise<ResolvedRow[]> {
  const areas = await readServiceAreas(db);
  const findArea = createAreaFinder(areas);
  const knownCarParks = new DuplicateIndex<NamedLocation & { id: string }>(await readDirectory(db, areas));
  const resolvedRows: ResolvedRow[] = [];
  for (const row of rows) {
    const area = findArea(row);
    if (!area) continue;
    const resolvedRow = {
      ...row,
      id: knownCarParks.find(row)?.id ?? deriveCarParkId(row),
      serviceAreaId: area.id,
    };
    knownCarParks.add(resolvedRow);
    resolvedRows.push(resolvedRow);
  }
  return resolvedRows;
}

/** An existing car park keeps its name, position and `active`, and every value whose cell is blank. */
function mergeRow(previous: CarPark | null, row: ResolvedRow): CarPark {
  const base: CarPark = previous ?? { ...row, type: 'secure', companyId: null, active: true };
  const type = row.type ?? base.type;
  return {
    ...base,
    type,
    companyName: resolveCompanyName({
      type,
      name: base.name,
      companyName: row.companyName || base.companyName,
    }),
    address: row.address || base.address,
    clearanceMetres: row.clearanceMetres ?? base.clearanceMetres,
    accessNotes: row.accessNotes || base.accessNotes,
    driverNotes: row.driverNotes || base.driverNotes,
  };
}

/** Returns the changes that it made. */
function importBatch(
  services: Services,
  rows: ResolvedRow[],
  action: Pick<StaffAction, 'actor' | 'reason'>,
): Promise<CarParkChange[]> {
  const { db } = services;
  return db.runTransaction(async (transaction) => {
    const stored = await readDocuments(
      transaction,
      rows.map((row) => getReference(db, 'carParks', row.id)),
    );
    const changes = rows
      .map((row, index) => {
        const previous = stored[index] ?? null;
        return { previous, next: mergeRow(previous, row) };
      })
      .filter(({ previous, next }) => !isEqual(previous, next));
    if (changes.length > 0) {
      await applyCarParkChanges(db, transaction, changes);
      const summary = `Imported ${formatCount(changes.length, 'car park')}`;
      recordStaffAction(services, transaction, { ...action, summary });
    }
    return changes;
  });
}

export async function importCarParks(
  services: Services,
  { rows, reason }: OperationInput<'importCarParks'>,
  admin: User,
): Promise<ImportCounts> {
  const resolvedRows = await resolveRows(services, rows);
  const changes: CarParkChange[] = [];
  for (const batch of chunk(uniqBy(resolvedRows, 'id'), ROWS_PER_TRANSACTION)) {
    changes.push(...(await importBatch(services, batch, { actor: admin, reason })));
  }
  const addedCount = changes.filter((change) => change.previous === null).length;
  return {
    addedCount,
    updatedCount: changes.length - addedCount,
    unchangedCount: resolvedRows.length - changes.length,
    outsideCount: rows.length - resolvedRows.length,
  };
}
