import { hexToHsl, hexToLch, hslToHex } from '../color/index.js';
import { scaleOf } from '../scale/index.js';

/** The standard schemes, as turns of the color wheel in degrees. */
export const SCHEMES = {
  analogous: [0, 30, 330],
  complementary: [0, 180],
  split: [0, 150, 210],
  triadic: [0, 120, 240],
  square: [0, 90, 180, 270]
};

// Under this CIELAB chroma, turning the hue changes nothing that the eye can see.
const GRAY_CHROMA = 3;
const TONAL_STEPS = [100, 300, 500, 700, 900];

const aroundTheColor = ([own, after, before]) => [before, own, after];

/** Five steps of the color's scale, with the color itself in place of the nearest. */
function tonesOf(hex) {
  const scale = scaleOf(hex);
  const own = Math.min(TONAL_STEPS.length - 1, scale.findIndex((tone) => tone.isNearest) >> 1);
  return scale
    .filter(({ step }) => TONAL_STEPS.includes(step))
    .map((tone, index) => (index === own ? hex : tone.hex));
}

/** `{ scheme, hexes }` for each scheme, all holding the color itself. A gray has only tones. */
export function harmoniesOf(hex) {
  const monochrome = { scheme: 'monochrome', hexes: tonesOf(hex) };
  if (hexToLch(hex).c < GRAY_CHROMA) return [monochrome];
  const hsl = hexToHsl(hex);
  const turned = Object.entries(SCHEMES).map(([scheme, turns]) => ({
    scheme,
    hexes: (scheme === 'analogous' ? aroundTheColor(turns) : turns).map((turn) =>
      turn === 0 ? hex : hslToHex({ ...hsl, h: hsl.h + turn })
    )
  }));
  return [...turned, monochrome];
}
