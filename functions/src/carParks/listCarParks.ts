import sortBy from 'lodash/sortBy';

import type { OperationInput } from '@/domain/api';
import type { CarParkListing } from '@/domain/model/carPark';

import type { Services } from '../core/services';
import { readServiceArea } from '../serviceAreas/readAreas';
import { readDirectory } from './directory';

export async function listCarParks(
  { db }: Services,
  { serviceAreaId }: OperationInput<'listCarParks'>,
): Promise<CarParkListing[]> {
  const area = await readServiceArea(db, serviceAreaId);
  return sortBy(await readDirectory(db, [area]), ({ name }) => name.toLowerCase());
}
