import { Anton_400Regular } from '@expo-google-fonts/anton/400Regular';
import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import { DMSerifDisplay_400Regular_Italic } from '@expo-google-fonts/dm-serif-display/400Regular_Italic';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';

/** The font file behind each `face` that a scene can ask for. */
export const TYPEFACE_FILES = {
  text: Inter_500Medium,
  bold: Inter_700Bold,
  serif: DMSerifDisplay_400Regular,
  italic: DMSerifDisplay_400Regular_Italic,
  poster: Anton_400Regular,
  round: Outfit_700Bold
};
