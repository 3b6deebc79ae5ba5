import sortBy from 'lodash/sortBy';

import type { OperationInput } from '@/domain/api';
import type { CarParkMatch } from '@/domain/api/carParks';
import { filterCarParks } from '@/domain/carParks/search';
import { calculateDistanceKm, getBoundary, isInBoundary } from '@/domain/geo';
import { toCarParkSummary } from '@/domain/model/carPark';
import type { ServiceArea } from '@/domain/model/serviceArea';

import { getReference, readDocuments } from '../core/firestore';
import type { Services } from '../core/services';
import { readServiceAreas } from '../serviceAreas/readAreas';
import { readDirectory, type DirectoryEntry } from './directory';

const MAX_RESULTS = 30;

/** The first `MAX_RESULTS` entries that are inside their area, whose boundary may have shrunk. */
function takeEntriesInsideAreas(entries: DirectoryEntry[], areas: ServiceArea[]): DirectoryEntry[] {
  const boundaries = new Map(areas.map((area) => [area.id, getBoundary(area)]));
  const results: DirectoryEntry[] = [];
  for (const entry of entries) {
    const boundary = boundaries.get(entry.serviceAreaId);
    if (boundary && isInBoundary(entry, boundary)) results.push(entry);
    if (results.length === MAX_RESULTS) break;
  }
  return results;
}

export async function searchCarParks(
  { db }: Services,
  { query, position }: OperationInput<'searchCarParks'>,
): Promise<CarParkMatch[]> {
  const areas = (await readServiceAreas(db)).filter((area) => area.active);
  const activeEntries = (await readDirectory(db, areas)).filter((entry) => entry.active);
  const matches = sortBy(filterCarParks(activeEntries, query), (entry) =>
    position ? calculateDistanceKm(position, entry) : entry.name.toLowerCase(),
  );
  const references = takeEntriesInsideAreas(matches, areas).map(({ id }) => getReference(db, 'carParks', id));
  const carParks = await readDocuments(db, references);
  return carParks
    .filter((carPark) => carPark !== null)
    .map((carPark) => ({
      carPark: toCarParkSummary(carPark),
      distanceKm: position && calculateDistanceKm(position, carPark),
    }));
}
