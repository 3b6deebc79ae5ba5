import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme, type Tone } from '@/constants/theme';

import { resolveContentColor, type ContentColor } from './Text';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
  /** A theme colour value, for the surfaces that `color` has no name for. */
  tintColor?: string;
}

/** Icons are decorative: the adjacent text or the parent's label carries the meaning. */
export function Icon({ name, size = 20, color = 'default', tintColor }: IconProps): ReactElement {
  const theme = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={tintColor ?? resolveContentColor(theme, color)} />
  );
}

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 40 }: IconTileProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: tones[tone].fill,
      }}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}
