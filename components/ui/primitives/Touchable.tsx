import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createStyles } from '@/constants/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  hasHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  onPress,
  hasHaptic,
  role = 'button',
  style,
  ...props
}: TouchableProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();

  function handlePress(): void {
    if (hasHaptic) void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  }

  return (
    <Pressable
      {...props}
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.faded, pressed && !isMotionReduced && styles.scaled]}
    />
  );
}

const useStyles = createStyles(() => ({
  faded: { opacity: 0.85 },
  scaled: { transform: [{ scale: 0.98 }] },
}));
