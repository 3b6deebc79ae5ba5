import type { ReactElement, ReactNode } from 'react';

import { radii, sizes, spacing } from '@/constants/layout';
import { createStyles } from '@/constants/theme';

import { Icon, IconTile, type IconName } from './Icon';
import { Decoration } from './largeText';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceCardProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  isDisabled?: boolean;
  children?: ReactNode;
  onPress: () => void;
}

const INDICATOR_ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

export function ChoiceCard({
  title,
  subtitle,
  icon,
  role = 'radio',
  isSelected,
  isDisabled,
  children,
  onPress,
}: ChoiceCardProps): ReactElement {
  const styles = useStyles();
  const indicator = INDICATOR_ICONS[role];
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      {icon && (
        <Decoration>
          <IconTile icon={icon} tone={isSelected ? 'primary' : 'neutral'} />
        </Decoration>
      )}
      <Stack gap="none" fill>
        <Text variant="bodyStrong" color={isDisabled ? 'muted' : 'default'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Stack>
      {!isDisabled && (
        <Icon
          name={isSelected ? indicator.selected : indicator.unselected}
          size={24}
          color={isSelected ? 'primary' : 'muted'}
        />
      )}
    </Touchable>
  );
}

const useStyles = createStyles((theme) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.card,
  },
  selected: { borderColor: theme.colors.primary, backgroundColor: theme.tones.primary.fill },
  disabled: { backgroundColor: theme.colors.mutedFill },
}));
