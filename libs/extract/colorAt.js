import { rgbToHex } from '../color/hex.js';
import { toSrgb } from './colorSpace.js';
import { MIN_ALPHA } from './pixels.js';

const cellOf = (share, cells) => Math.min(cells - 1, Math.max(0, Math.floor(share * cells)));

/** The color under a point (0–1 each way) and its pixel's center, or null where it is see-through. */
export function colorAt({ data, width, height, colorSpace }, point) {
  const x = cellOf(point.x, width);
  const y = cellOf(point.y, height);
  const at = (y * width + x) * 4;
  if (data[at + 3] < MIN_ALPHA) return null;
  return {
    hex: rgbToHex(toSrgb({ r: data[at], g: data[at + 1], b: data[at + 2] }, colorSpace)),
    samplePoint: { x: (x + 0.5) / width, y: (y + 0.5) / height }
  };
}
