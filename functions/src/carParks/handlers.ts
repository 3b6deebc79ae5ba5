import type { carParkOperations } from '@/domain/api/carParks';

import type { Handlers } from '../core/handler';
import { importCarParks } from './importCarParks';
import { listCarParks } from './listCarParks';
import { saveCarPark } from './saveCarPark';
import { searchCarParks } from './searchCarParks';

export const carParkHandlers: Handlers<keyof typeof carParkOperations> = {
  importCarParks,
  listCarParks,
  saveCarPark,
  searchCarParks,
};
