import { textStyles, type ColorName, type TextVariant } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from '../theme/theme';

// At 200%, one long word in the display size is wider than a small phone.
const MAX_DISPLAY_SCALE = 1.4;

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? MAX_DISPLAY_SCALE : undefined}
      style={[
        textStyles[variant],
        { color: colors[color], maxWidth: '100%' },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
