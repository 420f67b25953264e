import { textStyles, type ColorName, type TextVariant } from '@rosemary/tokens';
import type { ReactNode, Ref } from 'react';
import {
  Text as NativeText,
  type TextInstance,
  type TextProps as NativeTextProps,
} from 'react-native';

import { useColors } from '../theme/theme';

// At 200%, one long word of a title is wider than a small phone. Each stays larger than body text.
const MAX_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.6,
  heading: 1.75,
};

export type TextProps = NativeTextProps & {
  ref?: Ref<TextInstance>;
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
      maxFontSizeMultiplier={MAX_SCALE_BY_VARIANT[variant]}
      style={[
        textStyles[variant],
        { color: colors[color], minWidth: 0, maxWidth: '100%' },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
