import type { ReactElement } from 'react';
import { Image } from 'react-native';

import { useTheme } from '@/constants/theme';

export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Image
      aria-hidden
      source={require('@/assets/logo.png')}
      tintColor={colors.primary}
      style={{ width: size, height: size }}
    />
  );
}
