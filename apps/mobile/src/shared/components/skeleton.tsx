import { radii } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useColors } from '../theme/theme';

/** A block that stands in for content while it loads. Its props are its style. */
export function Skeleton(style: ViewStyle): ReactNode {
  const colors = useColors();
  return (
    <View style={{ borderRadius: radii.card, backgroundColor: colors.surfaceMuted, ...style }} />
  );
}
