import type { ColorName } from '@rosemary/tokens';
import { SymbolView } from 'expo-symbols';
import light from 'expo-symbols/androidWeights/light';
import type { ReactNode } from 'react';
import { PixelRatio, Platform } from 'react-native';

import { useColors } from '../theme/theme';
import { iconSymbols, type IconName } from './icon-symbols';

const WEIGHT = { ios: 'regular', android: light } as const;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 24, color = 'primary' }: IconProps): ReactNode {
  const colors = useColors();
  const [appleSymbol, materialSymbol] = iconSymbols[name];
  // Android draws the symbol as text, which would outgrow its box at large font scales.
  const glyphSize = Platform.OS === 'android' ? size / PixelRatio.getFontScale() : size;
  return (
    <SymbolView
      aria-hidden
      name={{ ios: appleSymbol, android: materialSymbol, web: materialSymbol }}
      size={glyphSize}
      style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
      tintColor={colors[color]}
      weight={WEIGHT}
    />
  );
}
