import sortBy from 'lodash/sortBy';

import { createAreaFinder } from '../geo';
import type { ServiceArea } from '../model/serviceArea';
import type { ParsedCsv, RowError } from './csv';
import { DuplicateIndex, type NamedLocation } from './duplicates';
import type { CarParkRow } from './schemas';

export interface ImportPreview {
  carParks: CarParkRow[];
  /** The rows that will be skipped, in file order. */
  errors: RowError[];
}

export function buildImportPreview(csv: ParsedCsv, areas: ServiceArea[]): ImportPreview {
  const findArea = createAreaFinder(areas);
  const earlierRows = new DuplicateIndex<NamedLocation & { rowNumber: number }>();
  const carParks: CarParkRow[] = [];
  const errors = [...csv.errors];
  for (const { rowNumber, carPark } of csv.rows) {
    const { name } = carPark;
    const duplicate = earlierRows.find(carPark);
    if (duplicate) {
      errors.push({ rowNumber, name, message: `This is the same car park as row ${duplicate.rowNumber}.` });
    } else if (!findArea(carPark)) {
      errors.push({ rowNumber, name, message: 'This position is outside every service area.' });
    } else {
      earlierRows.add({ ...carPark, rowNumber });
      carParks.push(carPark);
    }
  }
  return { carParks, errors: sortBy(errors, 'rowNumber') };
}
