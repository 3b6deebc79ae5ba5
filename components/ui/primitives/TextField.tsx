import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { spacing } from '@/constants/layout';
import { createStyles, useTheme } from '@/constants/theme';

import { Field, useInputStyles, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** Shows a character counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  /** A unit shown after the value, such as "L". */
  suffix?: string;
  isDisabled?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  characterLimit,
  suffix,
  isDisabled,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const counter = characterLimit ? `${inputProps.value?.length ?? 0}/${characterLimit}` : undefined;

  return (
    <Field label={label} hint={hint} error={error} counter={counter}>
      <Row
        gap="none"
        style={[
          inputStyles.box,
          isFocused && inputStyles.focused,
          Boolean(error) && inputStyles.invalid,
          isDisabled && inputStyles.disabled,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          readOnly={isDisabled}
          placeholderTextColor={colors.mutedText}
          secureTextEntry={secureTextEntry && !isRevealed}
          // iOS scrolls a multiline input above the keyboard only if the input itself does not scroll.
          scrollEnabled={!inputProps.multiline}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputStyles.input, inputProps.multiline && styles.multiline]}
        />
        {suffix ? (
          <Text color="muted" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            variant="plain"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </Row>
    </Field>
  );
}

const useStyles = createStyles(() => ({
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  suffix: { paddingRight: spacing.md },
}));
