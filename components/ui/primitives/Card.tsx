import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, type Spacing } from '@/constants/layout';
import { createStyles, useTheme, type Tone } from '@/constants/theme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  tone?: Tone;
  gap?: Spacing;
  isSelected?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

export function Card({
  children,
  tone,
  gap = 'md',
  isSelected,
  accessibilityLabel,
  style,
  onPress,
}: CardProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    { gap: spacing[gap] },
    tone && { backgroundColor: tones[tone].fill, borderColor: tones[tone].fill },
    isSelected && styles.selected,
    style,
  ];

  if (onPress) {
    return (
      <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  return (
    <View role={accessibilityLabel ? 'group' : undefined} aria-label={accessibilityLabel} style={cardStyle}>
      {children}
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.card,
  },
  selected: { borderColor: theme.colors.primary, backgroundColor: theme.tones.primary.fill },
}));
