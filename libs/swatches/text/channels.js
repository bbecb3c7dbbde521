// Parses colors that are written as channel values. Each parser returns null for invalid values.
import { parseCssColor } from '../../color/css.js';
import { rgbToHex } from '../../color/index.js';

const extractNumbers = (text) => (text.match(/\d*\.?\d+/g) ?? []).map(Number);

const convertBytes = ([r, g, b], alpha = 1) =>
  Math.max(r, g, b) <= 255 ? { hex: rgbToHex({ r, g, b }), alpha } : null;

/** `RGB 38, 70, 83` or `R38 G70 B83`, in bytes or percentages. */
export function parseRgb(text) {
  const scale = text.includes('%') ? 2.55 : 1;
  return convertBytes(extractNumbers(text).map((channel) => channel * scale));
}

/** `Color.fromARGB(255, 38, 70, 83)` in Flutter, `Color.argb(…)` on Android. */
export function parseArgb(text) {
  const [alpha, ...channels] = extractNumbers(text);
  return convertBytes(channels, alpha / 255);
}

/** `Red: 38, Green: 70, Blue: 83`, or Swift's `red: 0.15, …` and `red: 38/255, …`. */
export function parseNamedChannels(text) {
  const channels = extractNumbers(text.replace(/\/ ?255(?:\.0)?/g, ''));
  const isFractional = !text.includes('/') && Math.max(...channels) <= 1;
  return convertBytes(isFractional ? channels.map((channel) => channel * 255) : channels);
}

/** `HSL 197°, 37%, 24%`, with or without units. */
export function parseHsl(text) {
  const [hue, saturation, lightness] = extractNumbers(text);
  if (hue > 360 || Math.max(saturation, lightness) > 100) return null;
  return parseCssColor(`hsl(${hue} ${saturation}% ${lightness}%)`);
}

/** Four percentages, or four fractions. `convertToHex` takes `[c, m, y, k]` from 0 to 1. */
export function parseCmyk(text, convertToHex) {
  const values = extractNumbers(text).slice(0, 4);
  const isFractional = !text.includes('%') && /[(.]/.test(text) && Math.max(...values) <= 1;
  const fractions = isFractional ? values : values.map((value) => value / 100);
  if (fractions.length < 4 || Math.max(...fractions) > 1) return null;
  return { hex: convertToHex(fractions), cmyk: fractions, isCmyk: true };
}

/** A CSS color function, also with a degree sign, semicolons or `hsl(197, 37, 24)`. */
export function parseCssFunction(text) {
  const css = text.replace(' (', '(').replace('°', '').replace(/;/g, ',');
  return /^hsl\((?:[\d. ]+,){2}[\d. ]+\)$/i.test(css) ? parseHsl(css) : parseCssColor(css);
}
