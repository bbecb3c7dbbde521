import { writeLab } from '../color/lab.js';
import { CodedError } from '../errors.js';

// A pixel is one little-endian 32-bit word, so that telling two apart takes one comparison.
export const redOf = (pixel) => pixel & 255;
export const greenOf = (pixel) => (pixel >> 8) & 255;
export const blueOf = (pixel) => (pixel >> 16) & 255;

/** Below a quarter opacity, a pixel shows the ground behind it more than any color of its own. */
export const MIN_ALPHA = 64;
export const isVisible = (pixel) => pixel >>> 24 >= MIN_ALPHA;

/** Lab is kept in whole sixteenths: an engine without a JIT adds integers faster than floats. */
export const LAB_UNIT = 16;

export function packPixels({ data, width, height }) {
  if (
    !Number.isInteger(width) ||
    !Number.isInteger(height) ||
    data?.length !== width * height * 4
  ) {
    throw new CodedError('badImage', 'An image needs four bytes (RGBA) for each of its pixels.');
  }
  return { pixels: new Int32Array(new Uint8Array(data).buffer), width, height };
}

/** The largest difference between two pixels on any one channel. */
export function channelGap(first, second) {
  return Math.max(
    Math.abs((first & 255) - (second & 255)),
    Math.abs(((first >> 8) & 255) - ((second >> 8) & 255)),
    Math.abs(((first >> 16) & 255) - ((second >> 16) & 255))
  );
}

/** The four pixels `reach` steps left, right, above and below; transparent past the border. */
export function pixelsAround({ pixels, width }, at, reach) {
  const x = at % width;
  const rows = reach * width;
  return [
    x >= reach ? pixels[at - reach] : 0,
    x + reach < width ? pixels[at + reach] : 0,
    at >= rows ? pixels[at - rows] : 0,
    at + rows < pixels.length ? pixels[at + rows] : 0
  ];
}

const lab = new Float64Array(3);

/** Gives `target` the `l`, `a` and `b` of an sRGB color, in LAB_UNITs. */
export function setLab(target, red, green, blue) {
  writeLab(red, green, blue, lab, 0);
  target.l = (lab[0] * LAB_UNIT) | 0;
  target.a = (lab[1] * LAB_UNIT) | 0;
  target.b = (lab[2] * LAB_UNIT) | 0;
  return target;
}

export function squaredDistance(first, second) {
  const l = first.l - second.l;
  const a = first.a - second.a;
  const b = first.b - second.b;
  return l * l + a * a + b * b;
}
