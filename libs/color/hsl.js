import { convertHslToRgb } from 'culori/fn';
import tinycolor from 'tinycolor2';
import { hexToRgb, unitRgbToHex } from './hex.js';

/** Hue in degrees; saturation and lightness from 0 to 1. */
export function hexToHsl(hex) {
  const { h, s, l } = tinycolor(hexToRgb(hex)).toHsl();
  return { h, s, l };
}

// Uses culori because tinycolor2 truncates `s` and `l`, which can shift a channel by one level.
export const hslToHex = ({ h, s, l }) => unitRgbToHex(convertHslToRgb({ h, s, l }));
