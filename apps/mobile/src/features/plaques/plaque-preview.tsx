import { memo, useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop, Text } from 'react-native-svg';

import type { Schemas } from '../../infrastructure/api/types';
import { PLAQUE_FONTS, usePlaqueFonts } from './plaque-fonts';
import { PlaqueFrame } from './plaque-frame';

export type PlaqueLayout = Schemas['PlaqueLayout'];

const EDGE_WIDTH_MM = 0.7;
const HOLE_RIM_WIDTH_MM = 0.4;

/**
 * Shapes text as the server does: every space is kept, and only standard ligatures apply.
 * react-native-svg enables discretionary ligatures unless `fontVariantLigatures` is `none`. On
 * Android that value disables the standard ones too, so `fontFeatureSettings` restores them.
 */
const SHAPING_PROPS = {
  xmlSpace: 'preserve',
  textAnchor: 'start',
  font: { fontVariantLigatures: 'none', fontFeatureSettings: "'liga', 'clig', 'calt'" },
} as const;

/** Draws `layout` in its material, at the width of its parent. */
export const PlaquePreview = memo(function PlaquePreview({
  layout,
  label,
}: {
  layout: PlaqueLayout;
  label: string;
}): ReactNode {
  const { width, height, finish, artwork, qrCode, lines, slug } = layout;
  return (
    <PlaqueFrame label={label} aspectRatio={width / height}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Plate layout={layout} />
        <G fill={finish.engravingColor}>
          {artwork && <Path d={artwork.path} transform={artwork.transform} />}
          <Path d={qrCode.path} transform={qrCode.transform} />
          {[...lines, slug].map((line, index) => (
            <EngravedLine key={index} line={line} />
          ))}
        </G>
      </Svg>
    </PlaqueFrame>
  );
});

function EngravedLine({ line }: { line: Schemas['TextLayout'] }): ReactNode {
  const areFontsLoaded = usePlaqueFonts();
  if (line.glyphs) {
    return line.glyphs.map(({ path, transform }, index) => (
      <Path key={index} d={path} transform={transform} />
    ));
  }
  if (!areFontsLoaded) return null;
  return (
    <Text
      {...SHAPING_PROPS}
      x={line.x}
      y={line.baseline}
      fontFamily={PLAQUE_FONTS[line.font].family}
      fontSize={line.fontSize}
    >
      {line.text}
    </Text>
  );
}

function Plate({ layout }: { layout: PlaqueLayout }): ReactNode {
  const gradientId = useId();
  const { width, height, cornerRadius, finish, holes } = layout;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          {finish.gradientColors.map((color, index, colors) => (
            <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} rx={cornerRadius} fill={finish.edgeColor} />
      <Rect
        x={EDGE_WIDTH_MM}
        y={EDGE_WIDTH_MM}
        width={width - 2 * EDGE_WIDTH_MM}
        height={height - 2 * EDGE_WIDTH_MM}
        rx={cornerRadius - EDGE_WIDTH_MM}
        fill={`url(#${gradientId})`}
      />
      <G fill={finish.holeColor} stroke={finish.edgeColor} strokeWidth={HOLE_RIM_WIDTH_MM}>
        {holes.map((hole, index) => (
          <Circle key={index} cx={hole.x} cy={hole.y} r={hole.radius} />
        ))}
      </G>
    </>
  );
}
