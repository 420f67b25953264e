import { useFonts } from 'expo-font';

import type { Schemas } from '../../infrastructure/api/types';

export type PlaqueFont = Schemas['PlaqueFont'];

export const PLAQUE_FONTS: Record<PlaqueFont, { name: string; family: string }> = {
  roman: { name: 'Roman', family: 'PlaqueRoman' },
  classic: { name: 'Classic', family: 'PlaqueClassic' },
  script: { name: 'Script', family: 'PlaqueScript' },
  modern: { name: 'Modern', family: 'PlaqueModern' },
};

// The files that the server outlines, so that the preview cannot drift from the proof.
const ASSET_BY_FAMILY = {
  PlaqueRoman: require('../../../../../server/src/rosemary/plaques/fonts/Marcellus-Regular.ttf'),
  PlaqueClassic: require('../../../../../server/src/rosemary/plaques/fonts/CormorantGaramond-SemiBold.ttf'),
  PlaqueScript: require('../../../../../server/src/rosemary/plaques/fonts/GreatVibes-Regular.ttf'),
  PlaqueModern: require('../../../../../server/src/rosemary/plaques/fonts/Lato-Regular.ttf'),
};

/** Loads the plaque fonts on first use. Returns true when they are ready. */
export function usePlaqueFonts(): boolean {
  return useFonts(ASSET_BY_FAMILY)[0];
}
