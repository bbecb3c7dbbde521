// An editorial score for the browse page: how attractive an entry is without a query.
import { hexToLch, hueGap } from '../../libs/color/index.js';
import { getQuality } from './packFit.js';

// Lightness, chroma and hue are CIELCh.
const IDEAL_COLOR_COUNT = 5;
const IDEAL_LIGHTNESS_RANGE = 55;
const IDEAL_MEAN_LIGHTNESS = [54, 74];
const IDEAL_MEAN_CHROMA = [22, 40];
const IDEAL_MAX_CHROMA = [42, 68];
const IDEAL_SINGLE_CHROMA = [25, 58];
const IDEAL_SINGLE_LIGHTNESS = [32, 82];
const MIN_CHROMATIC = 12;
const HUE_GROUP_WIDTH = 50;
const PENALTY_BY_HUE_GROUP_COUNT = [0.4, 0.15, 0, 0.08, 0.4];

// Themes that are out of season on most days, or unwelcome without a query.
const UNFEATURED_WORDS = new Set(
  `anxious christmas corporate dental easter finance funeral halloween health holiday law logistics
  medical memorial sad security thanksgiving valentine vampire zombie`.split(/\s+/)
);

const getMean = (values) => values.reduce((sum, value) => sum + value) / values.length;

/** The distance of `value` from the range [low, high]; 0 inside it. */
const getExcess = (value, [low, high]) => Math.max(0, low - value, value - high);

/** Light, saturated greens and cyans and saturated violets look fluorescent on a screen. */
function getFluorescence({ l, c, h }) {
  if (h > 98 && h < 235) return l > 60 ? Math.max(0, c - 30) : Math.max(0, c - 42);
  return h > 280 && h < 350 ? Math.max(0, c - 42) : 0;
}

/** Dark yellows and oranges (olive, mustard, brown) and near-blacks make a page look dull. */
const isDull = ({ l, c, h }) => l < 12 || (c >= MIN_CHROMATIC && h > 55 && h < 120 && l < 76);

function countHueGroups(colors) {
  const groupHues = [];
  for (const { c, h } of colors.toSorted((a, b) => b.c - a.c)) {
    const isNewGroup = groupHues.every((hue) => hueGap(hue, h) > HUE_GROUP_WIDTH);
    if (c >= MIN_CHROMATIC && isNewGroup) groupHues.push(h);
  }
  return groupHues.length;
}

function getPalettePenalty(colors) {
  const lightnesses = colors.map(({ l }) => l);
  const chromas = colors.map(({ c }) => c);
  const lightnessRange = Math.max(...lightnesses) - Math.min(...lightnesses);
  const lightnessTravel = lightnesses
    .slice(1)
    .reduce((sum, l, index) => sum + Math.abs(l - lightnesses[index]), 0);
  return (
    0.1 * Math.abs(colors.length - IDEAL_COLOR_COUNT) +
    0.008 * Math.max(0, IDEAL_LIGHTNESS_RANGE - lightnessRange) +
    // Zero for a monotonic ramp; largest for a zigzag.
    0.0015 * (lightnessTravel - lightnessRange) +
    0.015 * getExcess(getMean(lightnesses), IDEAL_MEAN_LIGHTNESS) +
    0.02 * getExcess(getMean(chromas), IDEAL_MEAN_CHROMA) +
    0.015 * getExcess(Math.max(...chromas), IDEAL_MAX_CHROMA) +
    (PENALTY_BY_HUE_GROUP_COUNT[countHueGroups(colors)] ?? PENALTY_BY_HUE_GROUP_COUNT.at(-1))
  );
}

const getColorPenalty = ({ l, c }) =>
  0.02 * (getExcess(c, IDEAL_SINGLE_CHROMA) + getExcess(l, IDEAL_SINGLE_LIGHTNESS));

/** Higher is better. Favors a wide lightness range, moderate chroma and two hue groups. */
export function getAppeal(entry) {
  const colors = entry.hexes.map(hexToLch);
  const isUnfeatured = entry.synonyms.some((word) => UNFEATURED_WORDS.has(word));
  const penalty =
    (colors.length > 1 ? getPalettePenalty(colors) : getColorPenalty(colors[0])) +
    0.02 * Math.max(...colors.map(getFluorescence)) +
    0.09 * colors.filter(isDull).length +
    0.5 * isUnfeatured;
  return getQuality(entry) - penalty;
}
