import * as yup from 'yup';

import { dateField, idField, integerField } from '../schemas/fields';
import { DAY_MS } from '../time';
import { declareResult, NO_INPUT, type OperationTable } from './operation';

const MAX_EXPORT_DAYS = 31;

export interface CsvFile {
  fileName: string;
  csv: string;
}

export interface AreaReadiness {
  serviceAreaId: string;
  city: string;
  hasCarParks: boolean;
  hasListPrices: boolean;
  hasDriver: boolean;
  isActive: boolean;
}

export interface LaunchChecklist {
  hasBusinessDetails: boolean;
  hasCurrentFeed: boolean;
  hasPaymentProvider: boolean;
  areas: AreaReadiness[];
}

export interface WaitlistCount {
  city: string;
  entryCount: number;
}

export const reportOperations = {
  /** One car's fills from 1 July of `startYear` to 30 June of the next year. */
  exportSpending: {
    access: 'customer',
    input: yup.object({ carId: idField, startYear: integerField(2000, 2999, 'Choose a financial year.') }),
    result: declareResult<CsvFile>(),
  },
  /** Final orders by service date, both dates included. A null `serviceAreaId` covers every area. */
  exportReconciliation: {
    access: 'admin',
    input: yup.object({
      serviceAreaId: idField.nullable().default(null),
      startDate: dateField,
      endDate: dateField.test('dateRange', (endDate, { parent, createError }) => {
        const dayCount = (Date.parse(endDate) - Date.parse(parent.startDate)) / DAY_MS + 1;
        if (dayCount < 1) return createError({ message: 'The last day can’t be before the first.' });
        if (dayCount > MAX_EXPORT_DAYS) {
          return createError({ message: `Export up to ${MAX_EXPORT_DAYS} days at a time.` });
        }
        return true;
      }),
    }),
    result: declareResult<CsvFile>(),
  },
  getLaunchChecklist: { access: 'admin', input: NO_INPUT, result: declareResult<LaunchChecklist>() },
  /** Largest first. */
  getWaitlistCounts: { access: 'admin', input: NO_INPUT, result: declareResult<WaitlistCount[]>() },
} satisfies OperationTable;
