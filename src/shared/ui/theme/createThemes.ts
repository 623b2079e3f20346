import { DefaultTheme, type Theme } from 'expo-router';
import {
  configureFonts,
  DefaultTheme as DefaultPaperTheme,
  type MD3Theme,
} from 'react-native-paper';

import { FONT_FAMILIES } from './typography';
import type { Colors } from './useColors';

/** Paper's Babel plugin does not map `MD3DarkTheme`, so importing it bundles every component. */
export function createPaperTheme(colors: Colors, isDark: boolean): MD3Theme {
  const { background, surface } = colors;
  return {
    ...DefaultPaperTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular, fontWeight: '400' } }),
    colors: {
      ...DefaultPaperTheme.colors,
      primary: colors.primary,
      onPrimary: colors['on-primary'],
      primaryContainer: colors['primary-container'],
      onPrimaryContainer: colors.primary,
      background,
      onBackground: colors.foreground,
      surface: background,
      onSurface: colors.foreground,
      surfaceVariant: colors.border,
      onSurfaceVariant: colors.secondary,
      inverseSurface: colors.foreground,
      inverseOnSurface: background,
      error: colors.danger,
      errorContainer: colors['danger-container'],
      outline: colors.outline,
      outlineVariant: colors.border,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function createNavigationTheme(colors: Colors, isDark: boolean): Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.foreground,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
