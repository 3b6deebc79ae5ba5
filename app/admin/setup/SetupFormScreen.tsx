import { FormikProvider } from 'formik';
import type { ReactElement, ReactNode } from 'react';

import { DiscardGuard } from '@/components/ui/forms';
import { Banner, Button, Screen } from '@/components/ui/primitives';
import type { Form } from '@/hooks/useForm';

interface SetupFormScreenProps<Values> {
  title: string;
  subtitle?: string;
  form: Form<Values>;
  submitLabel: string;
  /** Pass `true` when the screen stays open after a save, so that leaving it needs no confirmation. */
  isSaved?: boolean;
  children: ReactNode;
}

export function SetupFormScreen<Values>({
  form,
  submitLabel,
  isSaved,
  children,
  ...headerProps
}: SetupFormScreenProps<Values>): ReactElement {
  const hasVisibleErrors = form.submitCount > 0 && !form.isValid;
  return (
    <FormikProvider value={form}>
      <Screen
        {...headerProps}
        isWide
        banner={form.submitError ? <Banner tone="error" message={form.submitError} /> : undefined}
        footer={
          <Button
            label={submitLabel}
            detail={hasVisibleErrors ? 'Check the marked fields' : undefined}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        }
      >
        {children}
        <DiscardGuard isDirty={form.dirty && !form.isSubmitting && !isSaved} />
      </Screen>
    </FormikProvider>
  );
}
