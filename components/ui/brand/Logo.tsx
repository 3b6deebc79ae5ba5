import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { logo } from '@/constants/logo';
import { useTheme } from '@/constants/theme';

interface LogoProps {
  size?: number;
  color?: 'primary' | 'onPrimary';
}

export function Logo({ size = 48, color = 'primary' }: LogoProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={logo.viewBox}>
      <Path
        d={logo.outlinePath}
        fill="none"
        stroke={colors[color]}
        strokeWidth={logo.strokeWidth}
        strokeLinejoin="round"
      />
      <Path d={logo.fuelPath} fill={colors[color]} />
    </Svg>
  );
}
