import {
  modeA98,
  modeHsl,
  modeHwb,
  modeLab,
  modeLch,
  modeLrgb,
  modeOklab,
  modeOklch,
  modeP3,
  modeProphoto,
  modeRec2020,
  modeRgb,
  modeXyz50,
  modeXyz65,
  parse,
  useMode as registerMode
} from 'culori/fn';
import { rgbToHex } from './hex.js';

const toRgb = registerMode(modeRgb);
[modeHsl, modeHwb, modeLab, modeLch, modeOklab, modeOklch].forEach(registerMode);
[modeLrgb, modeP3, modeA98, modeProphoto, modeRec2020, modeXyz50, modeXyz65].forEach(registerMode);

// culori takes "bad" and "123" for hexadecimal colors; CSS needs the "#".
const BARE_DIGITS = /^[0-9a-f]+$/;

// culori wants lowercase and plain spaces, lacks the "xyz" alias, and reads a missing alpha as 1.
const tidy = (text) =>
  text
    .trim()
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/^color\( ?xyz /, 'color(xyz-d65 ')
    .replace(/\/ ?none/, '/ 0');

function parseOrNothing(text) {
  try {
    return parse(text);
  } catch {
    // culori throws on some malformed functions, such as "rgb(1px 2 3)".
    return undefined;
  }
}

/**
 * Any absolute color of CSS Color 4 as `{ hex, alpha }`, or null. A color outside sRGB is clipped,
 * as browsers paint it. `currentColor` and `var()` depend on a document, so they are null.
 */
export function parseCssColor(text) {
  const written = typeof text === 'string' ? tidy(text) : '';
  const color = BARE_DIGITS.test(written) ? undefined : parseOrNothing(written);
  if (!color) return null;
  const { r = 0, g = 0, b = 0, alpha = 1 } = toRgb(color);
  return { hex: rgbToHex({ r: r * 255, g: g * 255, b: b * 255 }), alpha };
}
