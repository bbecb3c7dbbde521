export { hexToRgb, normalizeHex, rgbToHex } from './hex.js';
export { hexToHsl, hslToHex } from './hsl.js';
export { hueGap, wrapHue } from './hue.js';
export { BLACK, WHITE, contrastRatio, inkFor } from './ink.js';
export {
  colorDistance,
  hexToLab,
  hexToLch,
  hexToOklch,
  labToHex,
  oklchToHex
} from './perceptual.js';
