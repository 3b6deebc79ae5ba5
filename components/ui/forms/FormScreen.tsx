import { FormikProvider, type FormikContextType } from 'formik';
import type { ComponentProps, ReactElement } from 'react';

import { Button, ErrorBanner, Screen, type Action } from '../primitives';
import { DiscardGuard } from './DiscardGuard';

interface FormScreenProps<Values> extends Omit<ComponentProps<typeof Screen>, 'footer'> {
  /** The result of `useForm`. */
  form: FormikContextType<Values> & { submit: () => void; submitError: string | undefined };
  submitLabel: string;
  secondaryAction?: Action;
  /** Allows leaving with unsaved input, without a confirmation. */
  isDiscardable?: boolean;
}

/** A screen that holds one form, with a pinned submit button and protection for unsaved input. */
export function FormScreen<Values>({
  form,
  submitLabel,
  secondaryAction,
  isDiscardable,
  ...screenProps
}: FormScreenProps<Values>): ReactElement {
  // The invalid field may be scrolled out of view.
  const hasFieldErrors = form.submitCount > 0 && !form.isValid;
  return (
    <FormikProvider value={form}>
      <Screen
        {...screenProps}
        footer={
          <>
            <ErrorBanner error={form.submitError} />
            <Button
              label={submitLabel}
              detail={hasFieldErrors ? 'Check the highlighted details' : undefined}
              isLoading={form.isSubmitting}
              onPress={form.submit}
            />
            {secondaryAction && <Button {...secondaryAction} variant="ghost" size="small" />}
          </>
        }
      />
      <DiscardGuard isDirty={form.dirty && !isDiscardable} isSubmitting={form.isSubmitting} />
    </FormikProvider>
  );
}
