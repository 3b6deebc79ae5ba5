import type { ReactElement, ReactNode } from 'react';

import { fontFamilies } from '@/constants/fonts';
import { radii, sizes, spacing } from '@/constants/layout';
import { createStyles } from '@/constants/theme';

import { Row, Stack } from './Stack';
import { Text } from './Text';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above a form control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  counter,
  children,
}: FieldProps & { counter?: string; children: ReactNode }): ReactElement {
  useVoiceOverAnnouncement(error);

  return (
    <Stack gap="xs">
      <Row justify="space-between">
        <Text variant="smallStrong">{label}</Text>
        {counter ? (
          <Text variant="caption" color="muted" style={{ flexShrink: 0 }}>
            {counter}
          </Text>
        ) : null}
      </Row>
      {children}
      {error ? (
        <Text role="alert" accessibilityLiveRegion="polite" variant="small" color="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export const useInputStyles = createStyles((theme) => ({
  box: {
    minHeight: sizes.control,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: theme.colors.inputBorder,
    backgroundColor: theme.colors.card,
  },
  focused: { borderColor: theme.colors.primary, boxShadow: `0 0 0 1px ${theme.colors.primary}` },
  invalid: { borderColor: theme.tones.error.text, boxShadow: `0 0 0 1px ${theme.tones.error.text}` },
  disabled: { borderColor: theme.colors.border, backgroundColor: theme.colors.mutedFill },
  // The surrounding box draws the focus indicator, so the input has no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: theme.colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
