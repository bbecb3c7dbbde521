import { leastBy } from './leastBy.js';
import { blueOf, channelGap, greenOf, isVisible, pixelsAround, redOf } from './pixels.js';

const CHANNELS = [redOf, greenOf, blueOf];

/** How far to look from an edge pixel for the areas on either side of it. */
const EDGE_REACHES = [2, 6, 16];
/** A pixel this near to transparency is taken for part of a line, not of a photo. */
const STROKE_REACH = 3;

// Levels on a channel by which JPEG blocks stray from an area, and resampling from a pure blend.
export const ARTIFACT_GAP = 3;
const BLEND_GAP = 20;
/** Sharp resampling overshoots at an edge, by up to this share of the step. */
const RINGING = 0.15;

/** The areas around a pixel, nearest first. */
function areasNear(image, at, areaOf) {
  const near = new Set();
  for (const reach of EDGE_REACHES) {
    pixelsAround(image, at, reach).forEach((pixel) => near.add(areaOf.get(pixel)));
  }
  near.delete(undefined);
  return [...near];
}

function liesBetween(pixel, areas) {
  return CHANNELS.every((channelOf) => {
    const level = channelOf(pixel);
    return (
      areas.some((area) => channelOf(area.pixel) <= level + ARTIFACT_GAP) &&
      areas.some((area) => channelOf(area.pixel) >= level - ARTIFACT_GAP)
    );
  });
}

/** Returns the `amount` of `ink` that turns `ground` into `pixel`, and the squared error. */
function unmix(pixel, ground, ink, maxAmount) {
  let along = 0;
  let span = 0;
  let reach = 0;
  for (let index = 0; index < CHANNELS.length; index++) {
    const channelOf = CHANNELS[index];
    const toInk = channelOf(ink) - channelOf(ground);
    const toPixel = channelOf(pixel) - channelOf(ground);
    along += toInk * toPixel;
    span += toInk * toInk;
    reach += toPixel * toPixel;
  }
  const amount = Math.max(-RINGING, Math.min(maxAmount, along / (span || 1)));
  return { amount, squaredError: reach - 2 * amount * along + amount * amount * span };
}

/** Whether `pixel`, which is not a blend of the `near` areas, is a resampling overshoot of one. */
function isOvershoot(pixel, near) {
  if (near.length < 2) return false;
  const maxOvershoot = RINGING * channelGap(near[0].pixel, near[1].pixel);
  return near.some((area) => channelGap(pixel, area.pixel) <= maxOvershoot);
}

/**
 * Lettering and thin lines have no flat middle. Their strong pixels are taken as an ink, and the
 * paler ones as that ink thinned by the ground.
 */
function findInks({ pixels }, strokes, areas) {
  const strength = ({ at, ground }) => channelGap(pixels[at], ground.pixel);
  // With ringing, a pixel that is slightly stronger than a known color is not a new color.
  const hasRinging = strokes.some(({ at, near }) => isOvershoot(pixels[at], near));
  const maxAmount = hasRinging ? 1 + RINGING : 1;
  const inks = [];
  for (const { at, ground } of strokes.sort(
    (first, second) => strength(second) - strength(first)
  )) {
    const mixes = [...areas, ...inks].map((ink) => ({
      ink,
      ...unmix(pixels[at], ground.pixel, ink.pixel, maxAmount)
    }));
    const { ink, amount, squaredError } = leastBy(mixes, (mix) => mix.squaredError);
    if (squaredError > BLEND_GAP ** 2) {
      inks.push({ pixel: pixels[at], weight: 1, spots: [at] });
    } else {
      (amount > 0.5 ? ink : ground).weight += 1;
      if (amount > 1 - RINGING && inks.includes(ink)) ink.spots.push(at);
    }
  }
  // A strongest pixel that repeats is the ink itself. One that does not may be an overshoot.
  return inks.map(({ pixel, weight, spots }) => {
    const at = spots[pixels[spots[1]] === pixel ? 0 : Math.floor(spots.length / 3)];
    return { pixel: pixels[at], weight, spots: [at] };
  });
}

/** Counts edges toward their areas and gives the inks, or null if part of the image is a photo. */
export function explainEdges(image, rest, areaOf, maxTexture) {
  const areas = [...areaOf.values()];
  const edges = [];
  const strokes = [];
  let texture = 0;
  for (const at of rest) {
    const pixel = image.pixels[at];
    const near = areasNear(image, at, areaOf);
    if (near.length === 0 && pixelsAround(image, at, STROKE_REACH).every(isVisible)) texture += 1;
    if (texture > maxTexture) return null;
    if (liesBetween(pixel, near))
      edges.push(leastBy(near, (area) => channelGap(area.pixel, pixel)));
    else strokes.push({ at, near, ground: near[0] ?? areas[0] });
  }
  for (const area of edges) area.weight += 1;
  return findInks(image, strokes, areas);
}
