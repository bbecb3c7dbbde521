import { WHITE, colorDistance, contrastRatio, inkFor } from '../color/index.js';
import { TEXT_RATIO, bestBy, legibleTone, worstRatio } from './legibility.js';
import { chromaOf, lightenColor, lightnessOf, mix, shift } from './tones.js';

const BRAND_ROLES = ['primary', 'secondary', 'accent'];
export const ROLES = ['background', 'surface', 'text', ...BRAND_ROLES];

// A palette darker than this on average gets a dark background.
const DARK_PALETTE = 0.52;
// A surface is a quiet neighbor of the background; a light one must be as pale as paper.
const SURFACE = { maxRatio: 1.5, maxChroma: 0.06, paperLightness: 0.94, minDistance: 1.5 };
// A made-up text shade aims well past the minimum, as real body text does.
const COMFORTABLE_RATIO = 9;
// ΔE2000 under which two colors read as one.
const SAME_COLOR = 3;
const TINTS = [0.18, 0.35, 0.52, 0.7];
const SHADES = [-0.12, 0.12];

const gapFrom = (hex, others) => Math.min(...others.map((other) => colorDistance(hex, other)));

// Colors that differ in lightness sit better together than those that differ only in hue.
function novelty(hex, taken) {
  const step = Math.min(...taken.map((other) => Math.abs(lightnessOf(hex) - lightnessOf(other))));
  return gapFrom(hex, taken) * (0.1 + chromaOf(hex)) * (0.08 + Math.min(step, 0.2));
}

export const unusedColors = (hexes, taken) =>
  hexes.filter((hex) => gapFrom(hex, taken) > SAME_COLOR);

/** For a palette that has run out: the tint or shade of `hexes` that is least like those in use. */
export function deriveExtraColor(hexes, { background, surface }, used) {
  const taken = [background, surface, ...used];
  const tones = hexes.flatMap((hex) => [
    ...TINTS.map((amount) => lightenColor(hex, amount)),
    ...SHADES.map((step) => shift(hex, step))
  ]);
  return bestBy(tones, (hex) => novelty(hex, taken));
}

function backgroundFor(hexes) {
  const mean = hexes.reduce((sum, hex) => sum + lightnessOf(hex), 0) / hexes.length;
  const direction = mean < DARK_PALETTE ? -1 : 1;
  return bestBy(hexes, (hex) => direction * lightnessOf(hex) - chromaOf(hex) / 2);
}

function selectSurface(background, spare) {
  const ink = inkFor(background);
  const neighbors = spare.filter(
    (hex) =>
      inkFor(hex) === ink &&
      (ink === WHITE || lightnessOf(hex) >= SURFACE.paperLightness) &&
      chromaOf(hex) <= SURFACE.maxChroma &&
      contrastRatio(hex, background) <= SURFACE.maxRatio
  );
  // The brand roles have first call on a small palette.
  if (neighbors.length > 0 && spare.length > BRAND_ROLES.length) {
    return bestBy(neighbors, (hex) => -colorDistance(hex, background));
  }
  if (ink === WHITE) {
    const raised = shift(background, 0.07);
    return contrastRatio(raised, WHITE) >= TEXT_RATIO * 1.5 ? raised : shift(background, -0.1);
  }
  const tint = mix(background, WHITE, 0.8);
  return colorDistance(tint, background) >= SURFACE.minDistance ? tint : shift(background, -0.035);
}

function textFor(hexes, grounds) {
  const strongest = bestBy(hexes, (hex) => worstRatio(hex, grounds));
  if (worstRatio(strongest, grounds) >= TEXT_RATIO) return strongest;
  return legibleTone(strongest, grounds, COMFORTABLE_RATIO);
}

function brandColorsFor(hexes, page) {
  const { background, surface, text } = page;
  const used = [];
  const taken = () => [background, surface, ...used];
  const presence = (hex) =>
    (0.05 + chromaOf(hex)) * Math.sqrt(Math.min(contrastRatio(hex, background), TEXT_RATIO));
  const freshness = (hex) => novelty(hex, taken()) * (hex === text ? 0.3 : 1);
  for (const role of BRAND_ROLES) {
    const spare = unusedColors(hexes, taken());
    if (spare.length === 0) used.push(deriveExtraColor(hexes, page, used));
    else used.push(bestBy(spare, role === 'primary' ? presence : freshness));
  }
  return used;
}

function groundsAndText(hexes, chosen) {
  const background = chosen.background ?? backgroundFor(hexes);
  const surface = chosen.surface ?? selectSurface(background, unusedColors(hexes, [background]));
  // No one color reads on both a light and a dark ground; the surface then finds its own ink.
  const grounds = inkFor(surface) === inkFor(background) ? [background, surface] : [background];
  return { background, surface, text: chosen.text ?? textFor(hexes, grounds) };
}

/**
 * A color for each role. `chosen` holds the roles that the user has set. The surface and the text
 * follow the background until they are set, and a brand color that is moved to the background
 * trades places with it; nothing else moves.
 */
export function assignRoles(hexes, chosen = {}) {
  const first = groundsAndText(hexes, {});
  const roles = groundsAndText(hexes, chosen);
  brandColorsFor(hexes, first).forEach((hex, index) => {
    const role = BRAND_ROLES[index];
    roles[role] = chosen[role] ?? (hex === roles.background ? first.background : hex);
  });
  return roles;
}

/** `chosen` with `role` on the palette's next color. A full turn hands the role back. */
export function cycleRole(hexes, chosen, role) {
  const { [role]: current, ...others } = chosen;
  const automatic = assignRoles(hexes, others)[role];
  const stops = [...new Set([...hexes, automatic])];
  const next = stops[(stops.indexOf(current ?? automatic) + 1) % stops.length];
  return next === automatic ? others : { ...others, [role]: next };
}
