import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { lightTheme, useTheme } from '@/constants/theme';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

export interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, isDisabled, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // The native Switch ignores `aria-label`.
          accessibilityLabel={rowProps.title}
          value={value}
          disabled={isDisabled}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
          thumbColor={lightTheme.colors.card}
          onValueChange={onChange}
        />
      }
    />
  );
}
