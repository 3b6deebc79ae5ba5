import type { ReactElement } from 'react';
import * as yup from 'yup';

import { NewPasswordField } from '@/components/ui/auth/credentialFields';
import { FormScreen } from '@/components/ui/forms';
import { showToast, Text } from '@/components/ui/primitives';
import { newPasswordField } from '@/domain/schemas/password';
import { useForm } from '@/hooks/useForm';
import { useServices } from '@/hooks/useServices';
import type { PasswordOfferReason } from '@/store/passwordOffer';

const schema = yup.object({ newPassword: newPasswordField });

const INTRODUCTIONS: Record<PasswordOfferReason, string> = {
  forgotten: 'You’re signed in. Choose a password for next time.',
  removed:
    'This email hadn’t been confirmed, so to keep the account yours we removed its old password and signed out its other devices. Choose a new one, or keep using emailed codes.',
};

interface NewPasswordScreenProps {
  reason: PasswordOfferReason;
  onFinish: () => void;
}

/** Follows a code sign-in, which is why it does not ask for the current password. */
export function NewPasswordScreen({ reason, onFinish }: NewPasswordScreenProps): ReactElement {
  const { auth } = useServices().backend;
  const form = useForm({
    schema,
    initialValues: { newPassword: '' },
    onSubmit: async ({ newPassword }) => {
      await auth.setPassword(newPassword);
      showToast('Password saved');
      onFinish();
    },
  });

  return (
    <FormScreen
      title="Choose a new password"
      form={form}
      submitLabel="Save password"
      isDiscardable
      secondaryAction={{ label: 'Not now', onPress: onFinish }}
    >
      <Text color="muted">{INTRODUCTIONS[reason]}</Text>
      <NewPasswordField onSubmitEditing={form.submit} />
    </FormScreen>
  );
}
