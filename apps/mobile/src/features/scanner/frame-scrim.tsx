import { fixedColors } from '@rosemary/tokens';
import { useId, type ReactNode } from 'react';
import { StyleSheet, type LayoutRectangle } from 'react-native';
import Svg, { Defs, Mask, Rect } from 'react-native-svg';

interface FrameScrimProps {
  frame: LayoutRectangle;
  cornerRadius: number;
}

/** Dims its parent outside `frame`. Android before 9 would not draw a `boxShadow`. */
export function FrameScrim({ frame, cornerRadius }: FrameScrimProps): ReactNode {
  const maskId = useId();
  const { x, y, width, height } = frame;
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Mask id={maskId}>
          <Rect width="100%" height="100%" fill="white" />
          <Rect x={x} y={y} width={width} height={height} rx={cornerRadius} fill="black" />
        </Mask>
      </Defs>
      <Rect width="100%" height="100%" fill={fixedColors.scrim} mask={`url(#${maskId})`} />
    </Svg>
  );
}
