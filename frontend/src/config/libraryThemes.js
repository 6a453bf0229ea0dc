import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

const systemFonts = configureFonts({ config: { fontFamily: 'System', letterSpacing: 0 } });

// The date and time pickers draw their days, titles and buttons in these. A line of 24 makes a 44 px button.
const fonts = {
  ...systemFonts,
  bodySmall: { ...systemFonts.bodySmall, fontSize: 15, lineHeight: 20 },
  labelMedium: { ...systemFonts.labelMedium, fontSize: 15, lineHeight: 20, fontWeight: '700' },
  labelLarge: { ...systemFonts.labelLarge, fontSize: 15, lineHeight: 24, fontWeight: '700' },
};

export function buildPaperTheme({ isDark, colors }) {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts,
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryTint,
      onPrimaryContainer: colors.primary,
      secondaryContainer: colors.primaryTint,
      onSecondaryContainer: colors.primary,
      tertiaryContainer: colors.accentTint,
      onTertiaryContainer: colors.text,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.inset,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.border,
      outlineVariant: colors.border,
      error: colors.danger,
      backdrop: colors.backdrop,
      elevation: { ...base.colors.elevation, level1: colors.card, level2: colors.card, level3: colors.card },
    },
  };
}

export function buildNavigationTheme({ isDark, colors }) {
  const base = isDark ? DarkTheme : DefaultTheme;
  const { primary, page, card, text, border } = colors;
  return { ...base, colors: { ...base.colors, primary, background: page, card, text, border } };
}
