import { getMinDeltaE, mean, sum } from '../swatch.js';

const WEIGHTS = { separation: 3, range: 2, evenness: 1, secondary: 0.6, fidelity: 1, novelty: 3 };

// The closest pair of colors scores 0 at `min` ΔE2000, and 1 at `total` divided by the color count.
const SEPARATION = { min: 5, total: 58, maxColorCount: 5 };
// The CIELAB lightness range that leaves one pair usable as text and background.
const READABLE_LIGHTNESS_RANGE = 55;
// The largest lightness step that scores 1, as a multiple of the mean step.
const MAX_STEP_RATIO = 1.7;
// The Jaccard distance from every previous recipe that scores 1.
const TARGET_JACCARD_DISTANCE = 0.55;

const sortLightnesses = (swatches) => swatches.map(({ lab }) => lab.l).sort((a, b) => a - b);
const getRange = (sortedValues) => sortedValues.at(-1) - sortedValues[0];

function getEvenness(lightnesses) {
  const steps = lightnesses.slice(1).map((lightness, index) => lightness - lightnesses[index]);
  return (MAX_STEP_RATIO * getRange(lightnesses)) / steps.length / (Math.max(...steps) || 1);
}

function getJaccardDistance(recipe, other) {
  const sharedCount = sum(recipe, (swatch) => Number(other.includes(swatch)));
  return 1 - sharedCount / (recipe.length + other.length - sharedCount);
}

/** Scores a recipe for usability, fidelity to `look` and difference from `previousRecipes`. */
export function scoreRecipe(recipe, look, previousRecipes) {
  const lightnesses = sortLightnesses(recipe);
  const targetRange = Math.min(READABLE_LIGHTNESS_RANGE, getRange(sortLightnesses(look.pigments)));
  const targetDeltaE = SEPARATION.total / Math.min(recipe.length, SEPARATION.maxColorCount);
  const distances = previousRecipes.map((other) => getJaccardDistance(recipe, other));
  const scores = {
    separation: (getMinDeltaE(recipe) - SEPARATION.min) / (targetDeltaE - SEPARATION.min),
    range: getRange(lightnesses) / targetRange,
    evenness: getEvenness(lightnesses),
    secondary: Number(recipe.includes(look.pigments[1])),
    fidelity: mean(recipe, (swatch) => Number(look.pigments.includes(swatch))),
    novelty: Math.min(...distances) / TARGET_JACCARD_DISTANCE
  };
  return sum(Object.keys(WEIGHTS), (key) => WEIGHTS[key] * Math.min(1, scores[key]));
}
