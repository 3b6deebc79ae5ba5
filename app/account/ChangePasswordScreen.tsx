import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import * as yup from 'yup';

import { EnterCodeScreen } from '@/app/auth/EnterCodeScreen';
import { NewPasswordScreen } from '@/app/auth/NewPasswordScreen';
import { NewPasswordField, PasswordField } from '@/components/ui/auth/credentialFields';
import { FormScreen } from '@/components/ui/forms';
import { ErrorBanner, showToast } from '@/components/ui/primitives';
import type { OperationInput } from '@/domain/api';
import { currentPasswordField, newPasswordField } from '@/domain/schemas/password';
import { useCodeRequest } from '@/hooks/useCodeRequest';
import { useForm } from '@/hooks/useForm';
import { useProfile } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';

const schema = yup.object({ password: currentPasswordField, newPassword: newPasswordField });

export function ChangePasswordScreen(): ReactElement {
  const navigation = useNavigation();
  const { auth, call } = useServices().backend;
  const { email } = useProfile();
  const request = useCodeRequest();
  const [isCodeVerified, setIsCodeVerified] = useState(false);
  const form = useForm({
    schema,
    initialValues: { password: '', newPassword: '' },
    onSubmit: async ({ password, newPassword }) => {
      await auth.setPassword(newPassword, password);
      showToast('Password saved');
      navigation.goBack();
    },
  });

  async function reauthenticateWithCode(credentials: OperationInput<'verifySignInCode'>): Promise<void> {
    const { customToken } = await call('verifySignInCode', credentials);
    await auth.signInWithToken(customToken);
    setIsCodeVerified(true);
  }

  if (isCodeVerified) return <NewPasswordScreen reason="forgotten" onFinish={() => navigation.goBack()} />;
  if (request.sentCode) {
    return (
      <EnterCodeScreen request={request} sentCode={request.sentCode} verifyCode={reauthenticateWithCode} />
    );
  }
  return (
    <FormScreen
      title="Change password"
      form={form}
      submitLabel="Save password"
      isDiscardable
      secondaryAction={{
        label: 'Use an emailed code instead',
        isLoading: request.isSending,
        onPress: () => void request.sendCode(email),
      }}
    >
      <PasswordField label="Current password" hint="Forgotten it, or never set one? Use an emailed code." />
      <NewPasswordField onSubmitEditing={form.submit} />
      <ErrorBanner error={request.sendError} />
    </FormScreen>
  );
}
