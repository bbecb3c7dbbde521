import { readFileSync } from 'node:fs';
import { openTypeface } from '../../libs/lettering/index.js';

/** The files of scenes/typefaces.js as module paths. Jest turns every font import into `1`. */
export const TYPEFACE_FILES = {
  text: 'inter/500Medium/Inter_500Medium.ttf',
  bold: 'inter/700Bold/Inter_700Bold.ttf',
  serif: 'dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf',
  italic: 'dm-serif-display/400Regular_Italic/DMSerifDisplay_400Regular_Italic.ttf',
  poster: 'anton/400Regular/Anton_400Regular.ttf',
  round: 'outfit/700Bold/Outfit_700Bold.ttf'
};

export const readFontFile = (path) => readFileSync(require.resolve(`@expo-google-fonts/${path}`));

export const openTypefaces = () =>
  Object.fromEntries(
    Object.entries(TYPEFACE_FILES).map(([name, path]) => [name, openTypeface(readFontFile(path))])
  );
