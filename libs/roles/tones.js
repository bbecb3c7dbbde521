import { hexToOklch, hexToRgb, oklchToHex, rgbToHex } from '../color/index.js';

/** `from` with `amount` (0–1) of `to` laid over it, as a screen tint would print. */
export function mix(from, to, amount) {
  const [under, over] = [hexToRgb(from), hexToRgb(to)];
  const channel = (name) => under[name] + (over[name] - under[name]) * amount;
  return rgbToHex({ r: channel('r'), g: channel('g'), b: channel('b') });
}

export const lightnessOf = (hex) => hexToOklch(hex).l;

export const chromaOf = (hex) => hexToOklch(hex).c;

export const isDark = (hex) => lightnessOf(hex) < 0.5;

/** The same hue at another OKLCH lightness, with at most `maxChroma`. */
export function atLightness(hex, lightness, maxChroma = Infinity) {
  const { c, h } = hexToOklch(hex);
  return oklchToHex({ l: Math.min(1, Math.max(0, lightness)), c: Math.min(c, maxChroma), h });
}

/**
 * A tone in the hue of `hex`, whose OKLCH lightness and chroma are `amount` (0–1) of the way from
 * `ground` to `hex`. Unlike `mix`, it does not turn gray when the two hues are opposite.
 */
export function blendKeepingHue(ground, hex, amount) {
  const [from, to] = [hexToOklch(ground), hexToOklch(hex)];
  const interpolateChannel = (channel) => from[channel] + (to[channel] - from[channel]) * amount;
  // The cap keeps a saturated ground from making the result more vivid than a tint of `hex`.
  const chroma = Math.min(interpolateChannel('c'), to.c * Math.sqrt(amount));
  return oklchToHex({ l: interpolateChannel('l'), c: chroma, h: to.h });
}

/** `hex` moved `amount` (0–1) of the way to white. It keeps more chroma than `mix` with white does. */
export function lightenColor(hex, amount) {
  const { l, c, h } = hexToOklch(hex);
  return oklchToHex({ l: l + (1 - l) * amount, c: c * (1 - amount * 0.7), h });
}

// Below this, steps of OKLCH lightness are too small to see on a screen.
const VISIBLE_FLOOR = 0.17;

// A cream that only loses lightness turns gray, so pale colors gain chroma as they deepen.
const PALE = { maxChroma: 0.06, gain: 7, maxStep: 0.1 };

/** Lighter for a positive `step` of OKLCH lightness, darker for a negative one. */
export function shift(hex, step) {
  const { l, c, h } = hexToOklch(hex);
  if (step > 0) return atLightness(hex, Math.max(l, VISIBLE_FLOOR) + step);
  const isPale = c < PALE.maxChroma && !isDark(hex);
  const richness = isPale ? 1 + Math.min(-step, PALE.maxStep) * PALE.gain : 1 + step;
  return oklchToHex({ l: Math.max(0, l + step), c: c * richness, h });
}

/** A tone that shows against `hex`: lighter for a dark color, darker for a light one. */
export const apart = (hex, step) => shift(hex, isDark(hex) ? step : -step);
