import tinycolor from 'tinycolor2';
import { hexToRgb } from './hex.js';
import { wrapHue } from './hue.js';

/** Hue in degrees; saturation and lightness from 0 to 1. */
export function hexToHsl(hex) {
  const { h, s, l } = tinycolor(hexToRgb(hex)).toHsl();
  return { h, s, l };
}

// Percentages, because tinycolor2 guesses whether a bare number is a fraction.
export function hslToHex({ h, s, l }) {
  const percent = (fraction) => `${(fraction * 100).toFixed(4)}%`;
  return tinycolor({ h: wrapHue(h), s: percent(s), l: percent(l) })
    .toHexString()
    .toUpperCase();
}
