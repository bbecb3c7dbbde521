import { wordsOf } from '../../../libs/search/words.js';
import { difference, remembering, swatchOf } from '../swatch.js';
import { THEMES } from '../themes.js';

// A color fits a theme within this ΔE2000 of one of the pigments that lead the theme's looks.
const FITS_WITHIN = 12;
const LEADING_PIGMENTS = 3;

const themesCalled = remembering(() => []);
for (const theme of THEMES) themesCalled(theme.id).push(theme);
for (const theme of THEMES) theme.aliases.forEach((alias) => themesCalled(alias).push(theme));

const fits = (swatch, { looks }) =>
  looks.some(({ pigments }) =>
    pigments.slice(0, LEADING_PIGMENTS).some((pigment) => difference(pigment, swatch) < FITS_WITHIN)
  );

/** The themes that a color is named after and looks like: brown "Espresso", not "Green Coffee". */
export const themesInName = (name, hex) => [
  ...new Set(
    wordsOf(name).flatMap(
      (word) => themesCalled(word).find((theme) => fits(swatchOf(hex), theme)) ?? []
    )
  )
];
