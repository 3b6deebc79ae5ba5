import { FormikProvider } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import type { AnyObjectSchema } from 'yup';

import { ReasonField, type ReasonFieldProps } from '@/components/ui/admin/ReasonField';
import { ConfirmSheet, showToast } from '@/components/ui/primitives';
import { OPERATIONS, type OperationInput, type OperationName } from '@/domain/api';
import { useForm } from '@/hooks/useForm';
import { useOperationMutation } from '@/hooks/useOperation';

export interface StaffActionProps<Name extends OperationName> {
  operation: Name;
  /** The operation's fixed input, and the starting text of the fields in `children`. */
  initialValues: Partial<Record<keyof OperationInput<Name>, unknown>>;
  /** Defaults to the operation's own schema. */
  schema?: AnyObjectSchema;
  title: string;
  /** What will happen. */
  message: string;
  confirmLabel: string;
  successMessage: string;
  isDestructive?: boolean;
  reasonField?: ReasonFieldProps;
  children?: ReactNode;
}

interface StaffActionSheetProps<Name extends OperationName> extends StaffActionProps<Name> {
  isOpen: boolean;
  onClose: () => void;
  onSuccess?: () => void;
}

/** Asks why, then calls `operation`. */
export function StaffActionSheet<Name extends OperationName>({
  operation,
  initialValues,
  schema,
  successMessage,
  reasonField,
  children,
  onSuccess,
  ...sheetProps
}: StaffActionSheetProps<Name>): ReactElement {
  const mutation = useOperationMutation(operation);
  const startingValues = { reason: '', ...initialValues };
  const form = useForm<Record<string, unknown>, AnyObjectSchema>({
    schema: schema ?? OPERATIONS[operation].input,
    initialValues: startingValues,
    onSubmit: async (input) => {
      await mutation.mutateAsync(input);
      sheetProps.onClose();
      showToast(successMessage);
      onSuccess?.();
    },
  });

  function discardInput(): void {
    form.resetForm({ values: startingValues });
    sheetProps.onClose();
  }

  return (
    <FormikProvider value={form}>
      <ConfirmSheet
        {...sheetProps}
        isDirty={form.dirty}
        isLoading={form.isSubmitting}
        error={form.submitError}
        onConfirm={form.submit}
        onClose={discardInput}
      >
        {children}
        <ReasonField {...reasonField} />
      </ConfirmSheet>
    </FormikProvider>
  );
}
