import tinycolor from 'tinycolor2';

// tinycolor2 alone would also accept names such as "red", and four or eight digits.
const HEX_INPUT = /^#?(?:[0-9a-f]{3}|[0-9a-f]{6})$/i;

/** Uppercase #RRGGBB for three or six digits, with or without "#"; null for anything else. */
export function normalizeHex(text) {
  const typed = typeof text === 'string' ? text.trim() : '';
  return HEX_INPUT.test(typed) ? tinycolor(typed).toHexString().toUpperCase() : null;
}

export function hexToRgb(hex) {
  const value = parseInt(hex.slice(1), 16);
  return { r: value >> 16, g: (value >> 8) & 255, b: value & 255 };
}

const toByte = (channel) => Math.min(255, Math.max(0, Math.round(channel)));

export function rgbToHex({ r, g, b }) {
  const value = (toByte(r) << 16) | (toByte(g) << 8) | toByte(b);
  return `#${value.toString(16).padStart(6, '0').toUpperCase()}`;
}

/** Takes channels from 0 to 1. */
export const unitRgbToHex = ({ r, g, b }) => rgbToHex({ r: r * 255, g: g * 255, b: b * 255 });
