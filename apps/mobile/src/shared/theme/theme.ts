import { colors, type ColorScheme, type Colors } from '@rosemary/tokens';
import { useColorScheme, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import { useAppearanceStore } from './appearance-store';

export function useActiveColorScheme(): ColorScheme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preference = useAppearanceStore((state) => state.preference);
  return preference === 'system' ? systemScheme : preference;
}

export function useColors(): Colors {
  return colors[useActiveColorScheme()];
}

/** Builds the styles once for each colour scheme, and returns a hook that selects the active set. */
export function createStyleHook<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByScheme = { light: buildStyles(colors.light), dark: buildStyles(colors.dark) };
  return function useStyles() {
    return stylesByScheme[useActiveColorScheme()];
  };
}
