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
  base: { flexShrink: 1, maxWidth: '100%', fontVariant: ['tabular-nums'] },
}));
