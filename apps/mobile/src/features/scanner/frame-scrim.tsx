import { colors, fixedColors } from '@rosemary/tokens';
import { useId, type ReactNode } from 'react';
import { StyleSheet, type LayoutRectangle } from 'react-native';
import Svg, { Defs, Mask, Rect } from 'react-native-svg';

interface FrameScrimProps {
  frame: LayoutRectangle;
  cornerRadius: number;
}

/** Outlines `frame` and dims the rest of its parent. Android before 9 draws no `boxShadow`. */
export function FrameScrim({ frame, cornerRadius }: FrameScrimProps): ReactNode {
  const maskId = useId();
  const { x, y, width, height } = frame;
  const frameProps = { x, y, width, height, rx: cornerRadius };
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Mask id={maskId}>
          <Rect width="100%" height="100%" fill="white" />
          <Rect {...frameProps} fill="black" />
        </Mask>
      </Defs>
      <Rect width="100%" height="100%" fill={fixedColors.scrim} mask={`url(#${maskId})`} />
      <Rect {...frameProps} fill="none" stroke={colors.light.onHero} strokeWidth={2} />
    </Svg>
  );
}
