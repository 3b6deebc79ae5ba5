import type { ReactElement } from 'react';

import { PASSWORD_HINT } from '@/domain/schemas/password';

import { FormTextField } from '../forms';
import type { TextFieldProps } from '../primitives';

type CredentialFieldProps = Partial<TextFieldProps> & { name?: string };

export function EmailField(props: CredentialFieldProps): ReactElement {
  return (
    <FormTextField
      name="email"
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField(props: CredentialFieldProps): ReactElement {
  return (
    <FormTextField
      name="password"
      label="Password"
      secureTextEntry
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function NewPasswordField(props: CredentialFieldProps): ReactElement {
  return (
    <PasswordField
      name="newPassword"
      label="New password"
      autoComplete="new-password"
      hint={PASSWORD_HINT}
      {...props}
    />
  );
}
