import { FormikProvider } from 'formik';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import * as yup from 'yup';

import { EmailField, PasswordField } from '@/components/ui/auth/credentialFields';
import { WelcomeHero } from '@/components/ui/auth/WelcomeHero';
import { Wordmark } from '@/components/ui/brand/Wordmark';
import { Button, ErrorBanner, Row, Screen, Stack, Text } from '@/components/ui/primitives';
import { emailField } from '@/domain/schemas/fields';
import { currentPasswordField } from '@/domain/schemas/password';
import { useForm } from '@/hooks/useForm';
import { useServices } from '@/hooks/useServices';

import type { AuthScreenProps } from './routes';

const schema = yup.object({ email: emailField, password: currentPasswordField });

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const { auth } = useServices().backend;
  const passwordRef = useRef<TextInput>(null);
  const form = useForm({
    schema,
    initialValues: { email: '', password: '' },
    onSubmit: ({ email, password }) => auth.signInWithPassword(email, password),
  });
  const emailParams = { email: form.values.email || undefined };

  return (
    <Screen header={<Wordmark size={32} />}>
      <WelcomeHero />
      <FormikProvider value={form}>
        <EmailField
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        <Stack gap="none">
          <PasswordField ref={passwordRef} enterKeyHint="go" onSubmitEditing={form.submit} />
          <Row justify="flex-end">
            <Button
              label="Forgot password?"
              variant="ghost"
              size="small"
              onPress={() => navigation.navigate('ForgotPassword', emailParams)}
            />
          </Row>
        </Stack>
      </FormikProvider>
      <Stack gap="sm">
        <ErrorBanner error={form.submitError} />
        <Button label="Sign in" isLoading={form.isSubmitting} onPress={form.submit} />
        <Button
          label="Email me a code instead"
          icon="mail-outline"
          variant="outline"
          onPress={() => navigation.navigate('CodeSignIn', emailParams)}
        />
      </Stack>
      <Row gap="none" justify="center" wrap>
        <Text variant="small" color="muted">
          New to Brimful?
        </Text>
        <Button
          label="Create an account"
          variant="ghost"
          size="small"
          onPress={() => navigation.navigate('SignUp', emailParams)}
        />
      </Row>
    </Screen>
  );
}
