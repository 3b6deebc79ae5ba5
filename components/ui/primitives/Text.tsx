import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { textVariants, type TextVariant } from '@/constants/fonts';
import { createStyles, useTheme, type Theme, type Tone } from '@/constants/theme';

export type ContentColor = 'default' | 'muted' | 'onPrimary' | Tone;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ContentColor;
  align?: 'left' | 'center' | 'right';
}

/** As in the system text styles, type that is already large grows less, so that amounts stay on one line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.4, title: 1.6, heading: 1.8 };

export function resolveContentColor(theme: Theme, color: ContentColor): string {
  if (color === 'default') return theme.colors.text;
  if (color === 'muted') return theme.colors.mutedText;
  if (color === 'onPrimary') return theme.colors.onPrimary;
  return theme.tones[color].text;
}

export function Text({
  variant = 'body',
  color = 'default',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[
        styles.base,
        styles[variant],
        { color: resolveContentColor(theme, color), textAlign: align },
        style,
      ]}
    />
  );
}

const useStyles = createStyles(() => ({
  ...textVariants,
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%', fontVariant: ['tabular-nums'] },
}));
