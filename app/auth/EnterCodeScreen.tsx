import { useState, type ReactElement } from 'react';

import { CodeInput } from '@/components/ui/auth/CodeInput';
import { ResendButton } from '@/components/ui/auth/ResendButton';
import { Button, ErrorBanner, IconTile, Screen, Stack, Text } from '@/components/ui/primitives';
import type { CodeRequest, SentCode } from '@/hooks/useCodeRequest';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useSingleFlightMutation } from '@/hooks/useSingleFlightMutation';
import { getErrorMessage } from '@/lib/errors';

interface EnterCodeScreenProps {
  request: CodeRequest;
  sentCode: SentCode;
  verifyCode: (credentials: { email: string; code: string }) => Promise<void>;
}

/** The second step of signing in by code, confirming an email address and resetting a password. */
export function EnterCodeScreen({
  request,
  sentCode: { email, resendAt },
  verifyCode,
}: EnterCodeScreenProps): ReactElement {
  const [typedCode, setTypedCode] = useState('');
  const verification = useSingleFlightMutation({ mutationFn: (code: string) => verifyCode({ email, code }) });
  useHardwareBack(request.resetRequest);

  function changeCode(code: string): void {
    setTypedCode(code);
    if (verification.isError) verification.reset();
  }

  function resendCode(): void {
    changeCode('');
    void request.sendCode(email);
  }

  return (
    <Screen
      title="Check your email"
      onBack={request.resetRequest}
      footer={
        <Button
          label="Continue"
          isLoading={verification.isPending}
          onPress={() => verification.mutate(typedCode)}
        />
      }
    >
      <Stack align="center">
        <IconTile icon="mail-open-outline" size={64} />
        <Text color="muted" align="center">
          We sent a code to <Text variant="bodyStrong">{email}</Text>. It works for 10 minutes.
        </Text>
      </Stack>
      {/* A new code empties the input and restarts the countdown. */}
      <Stack key={resendAt} gap="lg">
        <CodeInput
          error={verification.error ? getErrorMessage(verification.error) : undefined}
          onChange={changeCode}
          onFilled={(code) => verification.mutate(code)}
        />
        <ErrorBanner error={request.sendError} />
        <ResendButton resendAt={resendAt} isLoading={request.isSending} onPress={resendCode} />
      </Stack>
    </Screen>
  );
}
