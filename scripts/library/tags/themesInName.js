import { memoize } from '../../../libs/memoize.js';
import { wordsOf } from '../../../libs/search/words.js';
import { getDeltaE, getSwatch } from '../swatch.js';
import { THEMES } from '../themes.js';

// A color matches a theme within this ΔE2000 of one of the first pigments of any of its looks.
const MAX_DELTA_E = 12;
const LEADING_PIGMENT_COUNT = 3;

const getThemesByWord = memoize(() => []);
for (const theme of THEMES) getThemesByWord(theme.id).push(theme);
for (const theme of THEMES) theme.aliases.forEach((alias) => getThemesByWord(alias).push(theme));

const matchesTheme = (swatch, { looks }) =>
  looks.some(({ pigments }) =>
    pigments
      .slice(0, LEADING_PIGMENT_COUNT)
      .some((pigment) => getDeltaE(pigment, swatch) < MAX_DELTA_E)
  );

/** The themes that match both a color's name and its value: brown "Espresso", not "Green Coffee". */
export const findThemesInName = (name, hex) => [
  ...new Set(
    wordsOf(name).flatMap(
      (word) => getThemesByWord(word).find((theme) => matchesTheme(getSwatch(hex), theme)) ?? []
    )
  )
];
