import {MD3DarkTheme, MD3LightTheme} from 'react-native-paper';

/** Maps the app's tokens to the color roles that Paper's components read. */
export function buildPaperTheme({isDark, colors}) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      outlineVariant: colors.border,
      error: colors.danger,
    },
  };
}
