import { useIsFocused } from '@react-navigation/native';
import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';
import { useState } from 'react';

import type { OperationInput } from '@/domain/api';
import type { ImportCounts } from '@/domain/api/carParks';

import { useOperationQuery, type OperationQuery } from './useOperation';
import { useServices } from './useServices';
import { useSingleFlightMutation, type Mutation } from './useSingleFlightMutation';

const ROWS_PER_CALL = 250;

type ImportInput = OperationInput<'importCarParks'>;
type CarParkImport = Mutation<ImportInput, ImportCounts> & { importedRowCount: number };

/** Refetches each time its screen gains focus. */
export function useAreaCarParks(serviceAreaId: string): OperationQuery<'listCarParks'> {
  return useOperationQuery('listCarParks', { serviceAreaId }, { enabled: useIsFocused() });
}

/** Sends the rows in several calls, in order to report progress. */
export function useCarParkImport(): CarParkImport {
  const { backend } = useServices();
  const [importedRowCount, setImportedRowCount] = useState(0);
  const mutation = useSingleFlightMutation({
    mutationFn: async ({ rows, reason }: ImportInput) => {
      const results: ImportCounts[] = [];
      setImportedRowCount(0);
      for (const batch of chunk(rows, ROWS_PER_CALL)) {
        results.push(await backend.call('importCarParks', { rows: batch, reason }));
        setImportedRowCount((count) => count + batch.length);
      }
      return {
        addedCount: sumBy(results, 'addedCount'),
        updatedCount: sumBy(results, 'updatedCount'),
        unchangedCount: sumBy(results, 'unchangedCount'),
        outsideCount: sumBy(results, 'outsideCount'),
      };
    },
  });
  return { ...mutation, importedRowCount };
}
