import { useRef, type ReactElement } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { textVariants } from '@/constants/fonts';
import { radii, spacing } from '@/constants/layout';
import { createStyles, useTheme } from '@/constants/theme';

import { Field } from '../primitives';

const DIGIT_COUNT = 6;
const LABEL = `${DIGIT_COUNT}-digit code`;

interface CodeInputProps {
  error?: string;
  onChange: (code: string) => void;
  onFilled: (code: string) => void;
}

export function CodeInput({ error, onChange, onFilled }: CodeInputProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<OtpInputRef>(null);
  return (
    <Field label={LABEL} error={error}>
      <OtpInput
        ref={inputRef}
        numberOfDigits={DIGIT_COUNT}
        hideStick
        focusColor={colors.primary}
        onTextChange={onChange}
        onFilled={onFilled}
        textProps={{ maxFontSizeMultiplier: 1.4 }}
        textInputProps={{
          'aria-label': LABEL,
          autoComplete: 'one-time-code',
          // A pasted code can contain spaces, which must not count towards its length.
          maxLength: undefined,
          onChangeText: (text) => inputRef.current?.setValue(text.replace(/\D/g, '')),
        }}
        theme={{
          containerStyle: styles.row,
          pinCodeContainerStyle: styles.cell,
          focusedPinCodeContainerStyle: styles.focusedCell,
          filledPinCodeContainerStyle: error ? styles.invalidCell : undefined,
          pinCodeTextStyle: styles.digit,
        }}
      />
    </Field>
  );
}

const useStyles = createStyles((theme) => ({
  row: { gap: spacing.sm },
  cell: {
    flex: 1,
    borderRadius: radii.button,
    borderColor: theme.colors.inputBorder,
    backgroundColor: theme.colors.card,
  },
  focusedCell: { borderWidth: 2 },
  invalidCell: { borderColor: theme.tones.error.text },
  digit: { ...textVariants.title, color: theme.colors.text },
}));
