import { hexToRgb } from '../../color/index.js';

/** A color with the alpha of the one that it replaces, in the syntax that the most programs read. */
export function spellColor(hex, alpha) {
  if (alpha === 1) return hex;
  const { r, g, b } = hexToRgb(hex);
  return `rgba(${r},${g},${b},${Number(alpha.toFixed(4))})`;
}
