// A recipe is the list of swatches that a palette is made from: most belong to one of the theme's
// looks, and the rest are substitutes that are compatible with it.
import { hueGap } from '../../../libs/color/index.js';
import { pickOne } from '../../../libs/random/index.js';
import { listVariants } from './variants.js';

// All values are OKLCH.
const MAX_NEUTRAL_CHROMA = 0.04;
const MIN_VIVID_CHROMA = 0.13;
const MAX_HUE_DISTANCE = 28;
const MAX_CHROMA_RATIO = 1.8;
// How far a substitute may extend the look's lightness range: a pastel look gains no near-black.
const LIGHTNESS_MARGIN = 0.07;

// The random offset added to a pigment's index before the look is truncated.
const INDEX_JITTER = 5;
const SIBLING_PROBABILITY = 0.55;

const isNeutral = ({ c }) => c < MAX_NEUTRAL_CHROMA;
const isMidGray = (swatch) => isNeutral(swatch) && swatch.l > 0.36 && swatch.l < 0.88;

const areRelated = (first, second) =>
  isNeutral(first) && isNeutral(second)
    ? Math.abs(first.l - second.l) < 0.25
    : hueGap(first.h, second.h) < MAX_HUE_DISTANCE &&
      Math.max(first.c, second.c) < MAX_CHROMA_RATIO * Math.min(first.c, second.c);

/** The substitutes for a look: `siblings` from the theme's other looks, and its own `variants`. */
export function listSubstitutes({ pigments }, theme) {
  const lightnesses = pigments.map(({ l }) => l);
  // Mid grays make a saturated look muddy, unless the look already has one.
  const allowsMidGray = pigments.some(isMidGray) || pigments.every(({ c }) => c < MIN_VIVID_CHROMA);
  const isAllowed = (swatch) =>
    !pigments.includes(swatch) &&
    (allowsMidGray || !isMidGray(swatch)) &&
    swatch.l > Math.min(...lightnesses) - LIGHTNESS_MARGIN &&
    swatch.l < Math.max(...lightnesses) + LIGHTNESS_MARGIN;
  return {
    siblings: theme.looks
      .flatMap((look) => look.pigments)
      .filter((sibling) => isAllowed(sibling) && pigments.some((own) => areRelated(own, sibling))),
    variants: pigments.flatMap((pigment) => listVariants(pigment)).filter(isAllowed)
  };
}

/**
 * Samples `colorCount` swatches, replacing up to `maxSwapCount` of the look's pigments. The first
 * pigment identifies the theme, so it is always kept. A substitute may be sampled twice.
 */
export function sampleRecipe({ look, substitutes, colorCount, maxSwapCount }, random) {
  const { siblings, variants } = substitutes;
  const swapCount = Math.floor(random() * (maxSwapCount + 1));
  const keptPigments = look.pigments
    .map((pigment, index) => ({ pigment, rank: index && index + random() * INDEX_JITTER }))
    .sort((a, b) => a.rank - b.rank)
    .slice(0, Math.min(colorCount, look.pigments.length) - swapCount)
    .map(({ pigment }) => pigment);
  const sampleSubstitute = () =>
    pickOne(random, siblings.length > 0 && random() < SIBLING_PROBABILITY ? siblings : variants);
  return [
    ...keptPigments,
    ...Array.from({ length: colorCount - keptPigments.length }, sampleSubstitute)
  ];
}
