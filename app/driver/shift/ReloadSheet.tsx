import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/primitives';
import { OPERATIONS } from '@/domain/api';
import type { Shift } from '@/domain/model/dispatch';
import { useForm } from '@/hooks/useForm';
import { useOperationMutation } from '@/hooks/useOperation';

import { StockFields, toStockValues } from './StockFields';

export function ReloadSheet({ shift, onClose }: { shift: Shift; onClose: () => void }): ReactElement {
  const reloadTruck = useOperationMutation('reloadTruck', { onSuccess: onClose });
  const form = useForm({
    schema: OPERATIONS.reloadTruck.input,
    initialValues: { litres: toStockValues(shift.loadedLitres) },
    onSubmit: (input) => reloadTruck.mutateAsync(input),
  });
  return (
    <FormikProvider value={form}>
      <ConfirmSheet
        isOpen
        title="What’s on board now?"
        message="Enter the total in each tank, not just what you added."
        confirmLabel="Save litres"
        isDirty={form.dirty}
        isLoading={form.isSubmitting}
        error={form.submitError}
        onConfirm={form.submit}
        onClose={onClose}
      >
        <StockFields />
      </ConfirmSheet>
    </FormikProvider>
  );
}
