import { convertRgbToLab } from 'culori/fn';
import { parseCssColor } from '../color/css.js';
import { hexToHsl, hexToOklch, hexToRgb } from '../color/index.js';
import { hexToCmyk } from './cmyk.js';

export { cmykToHex, hexToCmyk, inksToHex } from './cmyk.js';

const MOST_EXTRA_DECIMALS = 4;

const rounded = (value, decimals) => Number(value.toFixed(decimals));

/** Adds decimals until the text parses back to the very same color. */
function exactly(hex, spell) {
  let extra = 0;
  while (extra < MOST_EXTRA_DECIMALS && parseCssColor(spell(extra)).hex !== hex) extra++;
  return spell(extra);
}

export function hexToFractions(hex) {
  const { r, g, b } = hexToRgb(hex);
  return { r: r / 255, g: g / 255, b: b / 255 };
}

const SPELLINGS = {
  hex: (hex) => hex,

  rgb(hex) {
    const { r, g, b } = hexToRgb(hex);
    return `rgb(${r}, ${g}, ${b})`;
  },

  hsl(hex) {
    const { h, s, l } = hexToHsl(hex);
    return exactly(hex, (extra) => {
      const [hue, saturation, lightness] = [h, s * 100, l * 100].map((n) => rounded(n, 1 + extra));
      return `hsl(${hue}, ${saturation}%, ${lightness}%)`;
    });
  },

  oklch(hex) {
    const { l, c, h } = hexToOklch(hex);
    return exactly(hex, (extra) => {
      const chroma = rounded(c, 4 + extra);
      const hue = chroma === 0 ? 0 : rounded(h, 2 + extra);
      return `oklch(${rounded(l * 100, 2 + extra)}% ${chroma} ${hue})`;
    });
  },

  // Under D50, as CSS and Adobe's apps define it.
  lab(hex) {
    const { l, a, b } = convertRgbToLab(hexToFractions(hex));
    return exactly(hex, (extra) => `lab(${[l, a, b].map((n) => rounded(n, 2 + extra)).join(' ')})`);
  },

  cmyk(hex) {
    const inks = hexToCmyk(hex).map((ink) => `${Math.round(ink * 100)}%`);
    return `cmyk(${inks.join(', ')})`;
  }
};

export const NOTATIONS = Object.keys(SPELLINGS);

/** A color as text. All but the approximate CMYK are CSS that gives the same HEX back. */
export const spellColor = (hex, notation) => SPELLINGS[notation](hex);
