import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactElement } from 'react';

import { FormScreen } from '@/components/ui/forms';
import { ConfirmSheet } from '@/components/ui/primitives';

import { ReasonField } from './ReasonField';

type AuditedFormScreenProps<Values> = ComponentProps<typeof FormScreen<Values>> & {
  reasonSuggestions: string[];
};

/**
 * A form whose save goes to the audit log. It asks for `reason` in a sheet once the other fields are valid,
 * unless the form's initial values supply one, as those of a new record do.
 */
export function AuditedFormScreen<Values extends { reason: string }>({
  form,
  reasonSuggestions,
  children,
  ...screenProps
}: AuditedFormScreenProps<Values>): ReactElement {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const areOtherFieldsValid = Object.keys(form.errors).every((fieldName) => fieldName === 'reason');

  function requestSubmit(): void {
    if (form.initialValues.reason !== '' || !areOtherFieldsValid) {
      form.submit();
    } else if (form.dirty) {
      // An earlier invalid submission marked `reason` as touched, which would show its error.
      void form.setFieldTouched('reason', false);
      setIsSheetOpen(true);
    } else {
      navigation.goBack();
    }
  }

  function submitWithReason(): void {
    if (form.isValid) setIsSheetOpen(false);
    form.submit();
  }

  return (
    <FormScreen {...screenProps} form={{ ...form, isValid: areOtherFieldsValid, submit: requestSubmit }}>
      {children}
      <ConfirmSheet
        isOpen={isSheetOpen}
        title="Why the change?"
        confirmLabel="Save changes"
        cancelLabel="Keep editing"
        onConfirm={submitWithReason}
        onClose={() => setIsSheetOpen(false)}
      >
        <ReasonField suggestions={reasonSuggestions} />
      </ConfirmSheet>
    </FormScreen>
  );
}
