import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EnterCodeScreen } from '@/app/auth/EnterCodeScreen';
import { Button, EmptyState, ErrorBanner, Screen } from '@/components/ui/primitives';
import { useCodeRequest } from '@/hooks/useCodeRequest';
import { useProfile } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';

export function ConfirmEmailScreen(): ReactElement {
  const navigation = useNavigation();
  const { call } = useServices().backend;
  const { email, emailVerified } = useProfile();
  const request = useCodeRequest();

  if (emailVerified) {
    return (
      <Screen title="Confirm your email" footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
        <EmptyState
          icon="checkmark-circle-outline"
          tone="success"
          title="Email confirmed"
          message={`Your tax invoices go to ${email}.`}
        />
      </Screen>
    );
  }
  if (request.sentCode) {
    return (
      <EnterCodeScreen
        request={request}
        sentCode={request.sentCode}
        verifyCode={({ code }) => call('confirmEmail', { code })}
      />
    );
  }
  return (
    <Screen
      title="Confirm your email"
      footer={
        <Button
          label="Send code"
          isLoading={request.isSending}
          onPress={() => void request.sendCode(email)}
        />
      }
    >
      <EmptyState
        icon="mail-unread-outline"
        title="Is this address yours?"
        message={`We’ll send a code to ${email}. We hold your tax invoices until you enter it.`}
      />
      <ErrorBanner error={request.sendError} />
    </Screen>
  );
}
