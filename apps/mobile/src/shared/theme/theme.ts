import { colors, type ColorScheme, type Colors } from '@rosemary/tokens';
import { useSyncExternalStore } from 'react';
import {
  Appearance,
  StyleSheet,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

import { useAppearanceStore } from './appearance-store';

function getActiveColorScheme(): ColorScheme {
  const { preference } = useAppearanceStore.getState();
  if (preference !== 'system') return preference;
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

function subscribeToColorScheme(onChange: () => void): () => void {
  const systemListener = Appearance.addChangeListener(onChange);
  const stopPreferenceListener = useAppearanceStore.subscribe(onChange);
  return () => {
    systemListener.remove();
    stopPreferenceListener();
  };
}

export function useActiveColorScheme(): ColorScheme {
  return useSyncExternalStore(subscribeToColorScheme, getActiveColorScheme);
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
