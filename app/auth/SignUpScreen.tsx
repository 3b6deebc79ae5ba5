import type { ReactElement } from 'react';
import * as yup from 'yup';

import { EmailField, NewPasswordField } from '@/components/ui/auth/credentialFields';
import { FormScreen } from '@/components/ui/forms';
import { Button, Row, Stack, Text } from '@/components/ui/primitives';
import { emailField } from '@/domain/schemas/fields';
import { newPasswordField } from '@/domain/schemas/password';
import { useForm } from '@/hooks/useForm';
import { useServices } from '@/hooks/useServices';

import type { AuthScreenProps } from './routes';

const schema = yup.object({ email: emailField, newPassword: newPasswordField });

export function SignUpScreen({ navigation, route }: AuthScreenProps<'SignUp'>): ReactElement {
  const { auth } = useServices().backend;
  const form = useForm({
    schema,
    initialValues: { email: route.params?.email ?? '', newPassword: '' },
    onSubmit: ({ email, newPassword }) => auth.signUpWithPassword(email, newPassword),
  });

  return (
    <FormScreen
      title="Create your account"
      form={form}
      submitLabel="Create account"
      isDiscardable
      secondaryAction={{
        label: 'Sign up with an emailed code',
        onPress: () => navigation.navigate('CodeSignIn', { email: form.values.email || undefined }),
      }}
    >
      <Text color="muted">It takes a minute, and you pay nothing until your first fill.</Text>
      <EmailField />
      <NewPasswordField label="Password" enterKeyHint="go" onSubmitEditing={form.submit} />
      <Stack gap="none">
        <Text variant="small" color="muted" align="center">
          By creating an account you agree to our
        </Text>
        <Row gap="none" justify="center" wrap>
          <Button
            label="Terms of service"
            variant="ghost"
            size="small"
            onPress={() => navigation.navigate('Terms')}
          />
          <Button
            label="Privacy policy"
            variant="ghost"
            size="small"
            onPress={() => navigation.navigate('Privacy')}
          />
        </Row>
      </Stack>
    </FormScreen>
  );
}
