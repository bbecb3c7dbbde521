import { hueGap, oklchToHex } from '../../../libs/color/index.js';
import { memoize } from '../../../libs/memoize.js';
import { getSwatch } from '../swatch.js';

// All values are OKLCH.
const LIGHTNESS_OFFSETS = [-0.22, -0.12, 0.12, 0.22];
const LIGHTNESS_RANGE = [0.2, 0.96];
const MAX_CHROMA_GAIN = 1.25;
const OUT_OF_GAMUT_CHROMA = 0.4;
const ANALOGOUS_HUE_OFFSET = 22;
const MIN_ANALOGOUS_CHROMA = 0.12;
// A tint may be more saturated than its base, or it would read as gray.
const TINT_SATURATION_GAIN = 1.6;

// A darkened yellow reads as olive, so its hue rotates toward orange, and its tint the other way.
const YELLOW = { hue: 85, hueRadius: 28, degreesPerLightness: 120 };

const getMaxChroma = (l, h) => getSwatch(oklchToHex({ l, c: OUT_OF_GAMUT_CHROMA, h })).c;
const isYellow = ({ h }) => hueGap(h, YELLOW.hue) < YELLOW.hueRadius;
const isFluorescent = ({ id }) => /^(neon|acid|electric)-/.test(id);

function offsetLightness(pigment, offset) {
  const l = pigment.l + offset;
  const rotation = isYellow(pigment) ? YELLOW.degreesPerLightness * Math.min(offset, 0.04) : 0;
  const h = pigment.h + rotation;
  const saturation = pigment.c / getMaxChroma(pigment.l, pigment.h);
  const c =
    offset > 0
      ? Math.min(pigment.c, Math.min(0.9, TINT_SATURATION_GAIN * saturation) * getMaxChroma(l, h))
      : Math.min(MAX_CHROMA_GAIN * pigment.c, saturation * getMaxChroma(l, h));
  return { l, c: c || 0, h };
}

/** Tints, shades and adjacent hues of `pigment` that keep its character, as swatches. */
export const listVariants = memoize((pigment) => {
  const { l, c, h } = pigment;
  const tonal = LIGHTNESS_OFFSETS.filter(
    (offset) => l + offset > LIGHTNESS_RANGE[0] && l + offset < LIGHTNESS_RANGE[1]
  ).map((offset) => offsetLightness(pigment, offset));
  const analogous = [-1, 1].map((sign) => ({ l, c, h: h + sign * ANALOGOUS_HUE_OFFSET }));
  return [
    ...(isFluorescent(pigment) ? [] : tonal),
    ...(c >= MIN_ANALOGOUS_CHROMA && !isYellow(pigment) ? analogous : [])
  ].map((color) => getSwatch(oklchToHex(color)));
});
