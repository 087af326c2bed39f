import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { useSettings } from '../hooks';
import { palettes, type Palette, type Scheme } from '../styles/palettes';
import { requiredContext } from './requiredContext';

const [SchemeContext, useScheme] = requiredContext<Scheme>('ThemeProvider');

export { useScheme };

export const ThemeProvider = ({ children }: { children: ReactNode }) => {
  const choice = useSettings().theme;
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;
  return (
    <SchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </SchemeContext>
  );
};

export const useColors = () => palettes[useScheme()];

/** Builds a stylesheet once for each theme, and returns the hook that picks the present one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
) {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  return function useStyles(): Styles {
    const scheme = useScheme();
    return (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  };
}
