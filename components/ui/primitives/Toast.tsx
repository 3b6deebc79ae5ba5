import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { durationsMs, radii, sizes, spacing } from '@/constants/layout';
import { createStyles, useTheme } from '@/constants/theme';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

const TOAST_ICONS = {
  success: 'checkmark-circle',
  error: 'alert-circle',
  warning: 'warning',
  info: 'information-circle',
} as const;

type ToastTone = keyof typeof TOAST_ICONS;

export function showToast(message: string, tone: ToastTone = 'success'): void {
  Toast.show({ type: 'card', props: { message, tone } satisfies ToastCardProps });
  AccessibilityInfo.announceForAccessibility(message);
}

interface ToastCardProps {
  message: string;
  tone: ToastTone;
}

function ToastCard({ message, tone }: ToastCardProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Row style={styles.card}>
        <Icon name={TOAST_ICONS[tone]} tintColor={colors.page} />
        <Text variant="smallStrong" style={{ color: colors.page }}>
          {message}
        </Text>
      </Row>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // A hidden toast is unmounted, so that screen readers cannot reach it.
  card: ({ isVisible, props }: ToastConfigParams<ToastCardProps>) => isVisible && <ToastCard {...props} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + sizes.header}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : durationsMs.normal }}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Taps pass through, so a toast never blocks the control beneath it.
  container: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'none',
  },
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    // Inverted, so that it stands apart from the cards beneath it.
    backgroundColor: colors.text,
    boxShadow: [{ offsetX: 0, offsetY: 8, blurRadius: 16, spreadDistance: -8, color: colors.scrim }],
  },
}));
