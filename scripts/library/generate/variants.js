import { hueGap, oklchToHex } from '../../../libs/color/index.js';
import { memoize } from '../../../libs/memoize.js';
import { getSwatch } from '../swatch.js';

// All values are OKLCH.
const LIGHTNESS_OFFSETS = [-0.22, -0.12, 0.12, 0.22];
// A pale color turns muddy sooner, so it takes smaller steps.
const PALE_LIGHTNESS_OFFSETS = [-0.13, -0.09, 0.1];
const MIN_PALE_LIGHTNESS = 0.82;
const LIGHTNESS_RANGE = [0.2, 0.96];
// A shade may gain this much chroma; without it, the shade of a pastel would read as gray.
const MAX_SHADE_CHROMA_GAIN = 0.04;
const MAX_SHADE_CHROMA_RATIO = 1.9;
const OUT_OF_GAMUT_CHROMA = 0.4;
const ANALOGOUS_HUE_OFFSET = 22;
const MIN_BRIGHT = { l: 0.52, c: 0.12 };
// A tint may be more saturated than its base, or it would read as gray.
const TINT_SATURATION_GAIN = 1.6;
const MAX_TINT_SATURATION = 0.9;

// A darkened yellow reads as olive, so its hue rotates toward orange, and its tint the other way.
const YELLOW = { hue: 85, hueRadius: 28, degreesPerLightness: 120, maxTintRotation: 5 };

const getMaxChroma = (l, h) => getSwatch(oklchToHex({ l, c: OUT_OF_GAMUT_CHROMA, h })).c;
const isBright = ({ l, c }) => l >= MIN_BRIGHT.l && c >= MIN_BRIGHT.c;
const isYellow = ({ h }) => hueGap(h, YELLOW.hue) < YELLOW.hueRadius;
const isFluorescent = ({ id }) => /^(neon|acid|electric)-/.test(id);

function offsetLightness(pigment, offset) {
  const l = pigment.l + offset;
  const rotation = Math.min(YELLOW.degreesPerLightness * offset, YELLOW.maxTintRotation);
  const h = isYellow(pigment) ? pigment.h + rotation : pigment.h;
  const saturation = pigment.c / Math.max(getMaxChroma(pigment.l, pigment.h), Number.EPSILON);
  const maxChroma = getMaxChroma(l, h);
  const chromaLimits =
    offset > 0
      ? [pigment.c, TINT_SATURATION_GAIN * saturation * maxChroma, MAX_TINT_SATURATION * maxChroma]
      : [
          pigment.c + MAX_SHADE_CHROMA_GAIN,
          pigment.c * MAX_SHADE_CHROMA_RATIO,
          saturation * maxChroma
        ];
  return { l, c: Math.min(...chromaLimits), h };
}

/** Tints, shades and adjacent hues of `pigment` that keep its character, as swatches. */
export const listVariants = memoize((pigment) => {
  const { l, c, h } = pigment;
  const tonal = (l > MIN_PALE_LIGHTNESS ? PALE_LIGHTNESS_OFFSETS : LIGHTNESS_OFFSETS)
    .filter((offset) => l + offset > LIGHTNESS_RANGE[0] && l + offset < LIGHTNESS_RANGE[1])
    .map((offset) => offsetLightness(pigment, offset));
  const analogous = [-1, 1].map((sign) => ({ l, c, h: h + sign * ANALOGOUS_HUE_OFFSET }));
  return [
    ...(isFluorescent(pigment) ? [] : tonal),
    ...(isBright(pigment) && !isYellow(pigment) ? analogous : [])
  ].map((color) => getSwatch(oklchToHex(color)));
});
