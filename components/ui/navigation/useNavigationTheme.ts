import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';

import { useTheme } from '@/constants/theme';

export function useNavigationTheme(): NavigationTheme {
  const { colors, tones, isDark } = useTheme();
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: tones.error.text,
    },
  };
}
