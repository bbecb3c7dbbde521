import { hexToRgb, rgbToHex } from '../color/index.js';

/** The profile-free formula of CSS Color 5, as `[c, m, y, k]` from 0 to 1. */
export function hexToCmyk(hex) {
  const { r, g, b } = hexToRgb(hex);
  const brightest = Math.max(r, g, b);
  const ink = (channel) => (brightest === 0 ? 0 : 1 - channel / brightest);
  return [ink(r), ink(g), ink(b), 1 - brightest / 255];
}

/** The inverse of `hexToCmyk`, for values that a screen tool worked out from a HEX. */
export function cmykToHex([c, m, y, k]) {
  const channel = (ink) => 255 * (1 - ink) * (1 - k);
  return rgbToHex({ r: channel(c), g: channel(m), b: channel(y) });
}

// How each overprint of solid inks looks on coated paper (SWOP). An index's bits are C, M, Y, K.
const OVERPRINTS = [
  ...['#FFFFFF', '#231F20', '#FFF200', '#1B1900', '#EC008C', '#230000', '#ED1C24', '#220000'],
  ...['#00AEEF', '#000E23', '#00A651', '#001200', '#2E3192', '#000001', '#363639', '#000000']
].map(hexToRgb);

/**
 * How inks chosen for a press look, by Neugebauer's model: the overprints, mixed by the area that
 * each covers. The formula above would turn them neon: #00FFFF for cyan, which prints as #00AEEF.
 */
export function inksToHex(inks) {
  const mix = { r: 0, g: 0, b: 0 };
  for (let index = 0; index < OVERPRINTS.length; index++) {
    let area = 1;
    for (let ink = 0; ink < 4; ink++) area *= index & (8 >> ink) ? inks[ink] : 1 - inks[ink];
    mix.r += area * OVERPRINTS[index].r;
    mix.g += area * OVERPRINTS[index].g;
    mix.b += area * OVERPRINTS[index].b;
  }
  return rgbToHex(mix);
}
