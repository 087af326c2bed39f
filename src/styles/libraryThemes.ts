import { DefaultTheme, type Theme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { palettes, type Scheme } from './palettes';
import { radius } from './tokens';

export function paperTheme(scheme: Scheme): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = palettes[scheme];
  return {
    ...base,
    roundness: radius.group,
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onTone,
      background: colors.page,
      surface: colors.card,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondary,
      inverseSurface: colors.text,
      inverseOnSurface: colors.page,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.error,
      backdrop: colors.scrim,
    },
  };
}

export function navigationTheme(scheme: Scheme): Theme {
  const colors = palettes[scheme];
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.page,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
  };
}
