import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { usePreferences } from '@/store/preferences';

import { darkTheme, lightTheme, type Theme } from './palette';

// Not `useColorScheme`: it asks the browser at every render, and Chromium then sends no event for that change.
const useSystem = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useSystem.setState({ colorScheme }));

export function useTheme(): Theme {
  const chosen = usePreferences((preferences) => preferences.theme);
  const system = useSystem(({ colorScheme }) => colorScheme);
  return (chosen === 'system' ? system : chosen) === 'dark' ? darkTheme : lightTheme;
}

/** Makes a hook for styles that depend on the theme. Both sheets are built once. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(lightTheme));
  const dark = StyleSheet.create(build(darkTheme));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
