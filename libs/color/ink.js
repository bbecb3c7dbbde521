import tinycolor from 'tinycolor2';
import { hexToRgb } from './hex.js';

export const BLACK = '#000000';
export const WHITE = '#FFFFFF';

/** The unrounded WCAG 2 contrast ratio, from 1 to 21. */
export const contrastRatio = (first, second) =>
  tinycolor.readability(hexToRgb(first), hexToRgb(second));

/** Black or white, whichever contrasts more. The two ratios multiply to 21. */
export const inkFor = (hex) => (contrastRatio(hex, BLACK) >= Math.sqrt(21) ? BLACK : WHITE);
