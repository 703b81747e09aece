import { DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../theme';

export function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.accent,
        background: colors.page,
        card: colors.page,
        text: colors.text,
        border: colors.border,
        notification: colors.accent,
      },
    }),
    [colors, isDark],
  );
}
