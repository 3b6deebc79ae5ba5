import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { radii, sizes, spacing } from '@/constants/layout';
import { createStyles } from '@/constants/theme';

import { useIsLargeText } from './largeText';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Omit for a chip that performs an action rather than holding a selection. */
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function Chip({ label, isSelected, isDisabled, style, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  const enabledColor = isSelected ? 'primary' : 'default';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled, style]}
    >
      <Text variant="smallStrong" color={isDisabled ? 'muted' : enabledColor} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChipGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly (Option<Value> & { isDisabled?: boolean })[];
  value: Value | null | undefined;
  /** Lays the chips out in three equal columns, unless the text is large. */
  isGrid?: boolean;
  onChange: (value: Value) => void;
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  isGrid,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" wrap>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          isDisabled={option.isDisabled}
          style={isGrid && !isLargeText && styles.gridCell}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyles((theme) => ({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.control,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.card,
    paddingVertical: spacing.xs,
  },
  // Three cells and their gaps fit a screen that is 320 points wide.
  gridCell: { width: '31.4%', paddingHorizontal: spacing.xs },
  selected: { borderColor: theme.colors.primary, backgroundColor: theme.tones.primary.fill },
  disabled: { borderColor: theme.colors.mutedFill, backgroundColor: theme.colors.mutedFill },
}));
