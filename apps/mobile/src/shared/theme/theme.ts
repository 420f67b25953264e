import { colors, type ColorScheme, type Colors } from '@rosemary/tokens';
import {
  Appearance,
  StyleSheet,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { create } from 'zustand';

import { useAppearanceStore } from './appearance-store';

// Reading `Appearance` in each render could give the components of one screen different schemes.
const useSystemAppearance = create(() => ({ isDark: Appearance.getColorScheme() === 'dark' }));
Appearance.addChangeListener(({ colorScheme }) =>
  useSystemAppearance.setState({ isDark: colorScheme === 'dark' }),
);

export function useActiveColorScheme(): ColorScheme {
  const preference = useAppearanceStore((state) => state.preference);
  const systemScheme = useSystemAppearance(({ isDark }) => (isDark ? 'dark' : 'light'));
  return preference === 'system' ? systemScheme : preference;
}

export function useColors(): Colors {
  return colors[useActiveColorScheme()];
}

/** Builds the styles once for each colour scheme, and returns a hook that selects the active set. */
export function createStyleHook<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: Colors) => Styles): () => Readonly<Styles> {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(colors.light)),
    dark: StyleSheet.create(buildStyles(colors.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useActiveColorScheme()];
  };
}
