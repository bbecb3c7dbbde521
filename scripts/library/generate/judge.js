import { closestPair, difference, mean, remembering } from '../swatch.js';

const WEIGHTS = { separation: 3, span: 2, steps: 1, signature: 1.2, loyalty: 0.8, novelty: 3 };

// ΔE2000 at which two neighbors are hardly, and then plainly, different colors.
const SEPARATION = [5, 12];
// CIELAB lightness from darkest to lightest that leaves a pair readable as text and background.
const READABLE_SPAN = 55;
// The share of its pigments in which a recipe should differ from each earlier one.
const NOVEL_SHARE = 0.55;

const unit = (value) => Math.min(1, Math.max(0, value));
const differenceFrom = remembering((first) => remembering((second) => difference(first, second)));
const knownDifference = (first, second) => differenceFrom(first)(second);

const lightnessesOf = (pigments) => pigments.map(({ lab }) => lab.l).sort((a, b) => a - b);
const spanOf = (lightnesses) => lightnesses.at(-1) - lightnesses[0];

/** 1 when no jump in lightness takes much more than its even share of the span. */
function evenness(lightnesses) {
  const jumps = lightnesses.slice(1).map((lightness, at) => lightness - lightnesses[at]);
  return unit((1.7 * spanOf(lightnesses)) / jumps.length / (Math.max(...jumps) || 1));
}

function unlikeness(recipe, other) {
  const shared = recipe.filter((pigment) => other.includes(pigment)).length;
  return 1 - shared / (recipe.length + other.length - shared);
}

/** How usable a recipe is, how true to its look, and how unlike the theme's `earlier` recipes. */
export function judgeRecipe(recipe, look, earlier) {
  const lightnesses = lightnessesOf(recipe);
  const wantedSpan = Math.min(READABLE_SPAN, spanOf(lightnessesOf(look.pigments)));
  const [hardly, plainly] = SEPARATION;
  const marks = {
    separation: Math.min(1, (closestPair(recipe, knownDifference) - hardly) / (plainly - hardly)),
    span: unit(spanOf(lightnesses) / wantedSpan),
    steps: evenness(lightnesses),
    signature: 0.65 * recipe.includes(look.pigments[0]) + 0.35 * recipe.includes(look.pigments[1]),
    loyalty: mean(recipe, (pigment) => Number(look.pigments.includes(pigment))),
    novelty: unit(Math.min(...earlier.map((other) => unlikeness(recipe, other))) / NOVEL_SHARE)
  };
  return Object.keys(WEIGHTS).reduce((total, mark) => total + WEIGHTS[mark] * marks[mark], 0);
}
