import { FormikProvider, type FormikContextType } from 'formik';
import type { ReactElement, ReactNode } from 'react';

import { Button, Screen, type Action } from '../primitives';

import { ErrorBanner } from './ErrorBanner';

interface FormScreenProps<Values> {
  title: string;
  form: FormikContextType<Values> & { submitError: string | undefined; submit: () => void };
  submitLabel: string;
  secondaryAction?: Action;
  children: ReactNode;
  onBack?: () => void;
}

/** A form whose submit button and submission error stay pinned above the keyboard. */
export function FormScreen<Values>({
  form,
  submitLabel,
  secondaryAction,
  children,
  ...screenProps
}: FormScreenProps<Values>): ReactElement {
  return (
    <Screen
      {...screenProps}
      footer={
        <>
          <ErrorBanner message={form.submitError} />
          <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submit} />
          {secondaryAction && <Button {...secondaryAction} variant="ghost" size="small" />}
        </>
      }
    >
      <FormikProvider value={form}>{children}</FormikProvider>
    </Screen>
  );
}
