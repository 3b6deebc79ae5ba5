import type { ReactElement } from 'react';

import { EmailField } from '@/components/ui/auth/credentialFields';
import { FormScreen } from '@/components/ui/forms';
import { ErrorBanner, Text } from '@/components/ui/primitives';
import { OPERATIONS, type OperationInput } from '@/domain/api';
import { useCodeRequest } from '@/hooks/useCodeRequest';
import { useForm } from '@/hooks/useForm';
import { useServices } from '@/hooks/useServices';
import { usePasswordOffer, type PasswordOfferReason } from '@/store/passwordOffer';

import { EnterCodeScreen } from './EnterCodeScreen';
import type { AuthScreenProps } from './routes';

const SCREEN_TEXT = {
  CodeSignIn: {
    title: 'Sign in with a code',
    introduction: 'We’ll email you a one-time code. If you’re new to Brimful, it creates your account too.',
  },
  ForgotPassword: {
    title: 'Forgot your password?',
    introduction: 'We’ll email you a one-time code. Enter it, then choose a new password.',
  },
};

export function CodeSignInScreen({ route }: AuthScreenProps<'CodeSignIn' | 'ForgotPassword'>): ReactElement {
  const { auth, call } = useServices().backend;
  const request = useCodeRequest();
  const form = useForm({
    schema: OPERATIONS.requestSignInCode.input,
    initialValues: { email: route.params?.email ?? '' },
    onSubmit: ({ email }) => request.sendCode(email),
  });

  function getPasswordOffer(passwordRemoved: boolean): PasswordOfferReason | null {
    if (route.name === 'ForgotPassword') return 'forgotten';
    return passwordRemoved ? 'removed' : null;
  }

  async function signInWithCode(credentials: OperationInput<'verifySignInCode'>): Promise<void> {
    const { customToken, passwordRemoved } = await call('verifySignInCode', credentials);
    usePasswordOffer.setState(getPasswordOffer(passwordRemoved));
    try {
      await auth.signInWithToken(customToken);
    } catch (error) {
      usePasswordOffer.setState(null);
      throw error;
    }
  }

  if (request.sentCode) {
    return <EnterCodeScreen request={request} sentCode={request.sentCode} verifyCode={signInWithCode} />;
  }

  const { title, introduction } = SCREEN_TEXT[route.name];
  return (
    <FormScreen title={title} form={form} submitLabel="Send code" isDiscardable>
      <Text color="muted">{introduction}</Text>
      <EmailField enterKeyHint="send" onSubmitEditing={form.submit} />
      <ErrorBanner error={request.sendError} />
    </FormScreen>
  );
}
