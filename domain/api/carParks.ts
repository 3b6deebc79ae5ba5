import * as yup from 'yup';

import type { CarParkSummary } from '../model/carPark';
import { optionalPositionField, optionalText } from '../schemas/fields';
import { declareResult, type OperationTable } from './operation';

export interface CarParkMatch {
  carPark: CarParkSummary;
  /** Null when the search had no position. */
  distanceKm: number | null;
}

export const carParkOperations = {
  /** Active car parks whose name or address matches `query`: nearest first, or by name with no `position`. */
  searchCarParks: {
    access: 'customer',
    input: yup.object({ query: optionalText(), position: optionalPositionField }),
    result: declareResult<CarParkMatch[]>(),
  },
} satisfies OperationTable;
