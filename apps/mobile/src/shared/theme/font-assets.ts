import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { Newsreader_400Regular } from '@expo-google-fonts/newsreader/400Regular';
import { Newsreader_400Regular_Italic } from '@expo-google-fonts/newsreader/400Regular_Italic';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import { fontFamilies } from '@rosemary/tokens';

export const fontAssets = {
  [fontFamilies.serif]: Newsreader_400Regular,
  [fontFamilies.serifItalic]: Newsreader_400Regular_Italic,
  [fontFamilies.serifMedium]: Newsreader_500Medium,
  [fontFamilies.mono]: IBMPlexMono_400Regular,
  [fontFamilies.monoMedium]: IBMPlexMono_500Medium,
};
