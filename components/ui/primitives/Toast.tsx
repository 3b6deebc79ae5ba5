import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';

import { textVariants } from '@/constants/fonts';
import { radii, sizes } from '@/constants/layout';
import { useTheme } from '@/constants/theme';

import { Icon } from './Icon';

export function showToast(message: string, tone: 'success' | 'error' | 'warning' | 'info' = 'success'): void {
  toast[tone](message);
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Toaster
      position="top-center"
      offset={insets.top + sizes.header}
      theme={isDark ? 'dark' : 'light'}
      visibleToasts={1}
      icons={{
        success: <Icon name="checkmark-circle" color="success" />,
        error: <Icon name="alert-circle" color="error" />,
        warning: <Icon name="warning" color="warning" />,
        info: <Icon name="information-circle" color="info" />,
      }}
      toastOptions={{
        toastContainerStyle: { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
        style: {
          borderRadius: radii.card,
          borderWidth: 1,
          borderColor: colors.border,
          backgroundColor: colors.card,
        },
        titleStyle: { ...textVariants.smallStrong, fontWeight: 'normal', color: colors.text },
      }}
    />
  );
}
