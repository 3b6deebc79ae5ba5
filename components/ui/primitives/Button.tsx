import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { radii, sizes, spacing } from '@/constants/layout';
import { createStyles, useTheme, type ColorPair, type Theme } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces the visible text for screen readers, where several buttons share a label. */
  accessibilityLabel?: string;
}

type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'ghost' | 'danger' | 'dangerGhost';

interface ButtonProps extends Action {
  /** A second line that summarises the choice or explains why the button is disabled. */
  detail?: string;
  icon?: IconName;
  variant?: ButtonVariant;
  size?: 'small' | 'medium' | 'large';
}

const LABEL_VARIANTS = { small: 'smallStrong', medium: 'bodyStrong', large: 'heading' } as const;

function getButtonColors({ colors, tones }: Theme, variant: ButtonVariant): ColorPair {
  return {
    primary: { text: colors.onPrimary, fill: colors.primary },
    secondary: tones.primary,
    outline: { text: colors.text, fill: colors.card },
    ghost: { text: colors.primary, fill: 'transparent' },
    danger: { text: colors.page, fill: tones.error.text },
    dangerGhost: { text: tones.error.text, fill: 'transparent' },
  }[variant];
}

export function Button({
  label,
  detail,
  icon,
  variant = 'primary',
  size = 'medium',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  onPress,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const { text, fill } = isDisabled ? theme.tones.neutral : getButtonColors(theme, variant);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hasHaptic={variant === 'primary'}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        variant === 'outline' && styles.outline,
        { backgroundColor: fill },
      ]}
    >
      <Row gap="sm" justify="center">
        {isLoading && <ActivityIndicator aria-hidden color={text} />}
        {icon && !isLoading && <Icon name={icon} size={size === 'small' ? 16 : 20} tintColor={text} />}
        <Text variant={LABEL_VARIANTS[size]} align="center" style={{ color: text }}>
          {label}
        </Text>
      </Row>
      {detail ? (
        <Text variant="caption" align="center" numberOfLines={3} style={{ color: text }}>
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = createStyles((theme) => ({
  button: {
    justifyContent: 'center',
    maxWidth: '100%',
    borderRadius: radii.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  medium: { minHeight: sizes.control },
  large: { minHeight: sizes.largeControl },
  outline: { borderWidth: 1, borderColor: theme.colors.border },
}));
