import { useId, type ReactNode } from 'react';
import { SvgXml } from 'react-native-svg';

import { PlaqueFrame } from './plaque-frame';

const VIEW_BOX_SIZE = /viewBox="0 0 ([\d.]+) ([\d.]+)"/;
const ID_PREFIX = / id="|url\(#/g;

export function getProofSize(proofSvg: string): { widthMm: number; heightMm: number } {
  const [, width, height] = VIEW_BOX_SIZE.exec(proofSvg) ?? [];
  return { widthMm: Number(width), heightMm: Number(height) };
}

/** Draws the server's proof at the width of its parent. */
export function PlaqueProof({ proofSvg }: { proofSvg: string }): ReactNode {
  const { widthMm, heightMm } = getProofSize(proofSvg);
  // A gradient id that two proofs share can resolve to the proof on a hidden screen.
  const xml = proofSvg.replace(ID_PREFIX, `$&${useId()}`);
  return (
    <PlaqueFrame label="Proof of the plaque" aspectRatio={widthMm / heightMm}>
      <SvgXml xml={xml} override={{ width: '100%', height: '100%' }} />
    </PlaqueFrame>
  );
}
