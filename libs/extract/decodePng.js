import UPNG from 'upng-js';
import { colorSpaceOf } from './colorSpace.js';

/** RGBA pixels of a PNG file's bytes. */
export function decodePng(bytes) {
  const png = UPNG.decode(bytes);
  const { width, height } = png;
  const data = new Uint8Array(UPNG.toRGBA8(png)[0]);
  return { data, width, height, colorSpace: colorSpaceOf(bytes) };
}
