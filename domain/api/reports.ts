import * as yup from 'yup';

import { idField, integerField } from '../schemas/fields';
import { declareResult, type OperationTable } from './operation';

export interface CsvFile {
  fileName: string;
  csv: string;
}

export const reportOperations = {
  /** One car's fills from 1 July of `startYear` to 30 June of the next year. */
  exportSpending: {
    access: 'customer',
    input: yup.object({ carId: idField, startYear: integerField(2000, 2999, 'Choose a financial year.') }),
    result: declareResult<CsvFile>(),
  },
} satisfies OperationTable;
