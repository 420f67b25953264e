import { radii } from '@rosemary/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useColors } from '../theme/theme';

const HEIGHT_TO_WIDTH_RATIO = 1.25;

export interface ArchProps {
  width: number;
  /** Adds a gold outline around the arch. */
  isFramed?: boolean;
}

function getArchCorners(width: number, bottomRadius: number): ViewStyle {
  return {
    borderTopLeftRadius: width / 2,
    borderTopRightRadius: width / 2,
    borderBottomLeftRadius: bottomRadius,
    borderBottomRightRadius: bottomRadius,
  };
}

export function Arch({
  width,
  isFramed,
  backgroundColor,
  children,
}: PropsWithChildren<ArchProps & { backgroundColor: string }>): ReactNode {
  const colors = useColors();
  const arch = (
    <View
      style={{
        ...getArchCorners(width, radii.small),
        width,
        height: width * HEIGHT_TO_WIDTH_RATIO,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
      }}
    >
      {children}
    </View>
  );
  if (!isFramed) return arch;

  const padding = width > 100 ? 6 : 4;
  const corners = getArchCorners(width + 2 * (padding + 1), radii.small + padding / 2);
  return (
    <View style={{ ...corners, padding, borderWidth: 1, borderColor: colors.accent }}>{arch}</View>
  );
}
