import type { Theme as NavigationTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { type ColorRole, DARK_COLORS, LIGHT_COLORS } from './colors';
import { FONT_FAMILIES } from './typography';

export type AppTheme = MD3Theme & { colors: Record<ColorRole, string> };

export const LIGHT_THEME = createPaperTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = createPaperTheme(MD3DarkTheme, DARK_COLORS);

export function createNavigationTheme({ dark, colors }: AppTheme): NavigationTheme {
  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.primary,
    },
    fonts: {
      regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
      bold: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
    },
  };
}

function createPaperTheme(baseTheme: MD3Theme, colors: Record<ColorRole, string>): AppTheme {
  return {
    ...baseTheme,
    fonts: replaceFontFamilies(baseTheme.fonts),
    colors: {
      ...colors,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      onSecondaryContainer: colors.onPrimaryContainer,
      tertiary: colors.primary,
      onTertiary: colors.onPrimary,
      tertiaryContainer: colors.warningContainer,
      onTertiaryContainer: colors.onWarningContainer,
      onBackground: colors.onSurface,
      shadow: baseTheme.colors.shadow,
      scrim: baseTheme.colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: colors.elevatedSurface,
        level2: colors.elevatedSurface,
        level3: colors.elevatedSurface,
        level4: colors.elevatedSurface,
        level5: colors.elevatedSurface,
      },
    },
  };
}

function replaceFontFamilies(fonts: MD3Theme['fonts']): MD3Theme['fonts'] {
  const entries = Object.entries(fonts).map(([variant, font]) => {
    const fontFamily = font.fontWeight === '500' ? FONT_FAMILIES.semibold : FONT_FAMILIES.regular;
    return [variant, { ...font, fontFamily, fontWeight: 'normal', letterSpacing: 0 }];
  });
  return Object.fromEntries(entries);
}
