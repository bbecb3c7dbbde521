// Extends palette search to words that no theme covers. If the colors whose names contain a word
// are similar ("Heron", "Great Blue Heron", ...), the word becomes a synonym of the palettes that
// best match those colors.
import { memoize } from '../../../libs/memoize.js';
import { isFiller, wordsOf } from '../../../libs/search/words.js';
import { PIGMENTS, findNearestPigment } from '../pigments.js';
import { getSquaredDistance, getSwatch, mean } from '../swatch.js';

const MIN_WORD_LENGTH = 4;
const MIN_COLOR_COUNT = 4;
const TARGET_PALETTE_COUNT = 20;
const MAX_PALETTES_PER_THEME = 4;
const MIN_PALETTE_SIZE = 4;

// The Gaussian kernel's bandwidth in scaled OKLab.
const BANDWIDTH = 0.13;
// A word whose highest kernel density is lower than this has no characteristic color.
const MIN_PEAK_DENSITY = 0.42;

const listDistinctWords = (texts) => [...new Set(wordsOf(texts.join(' ')))];

function groupByWord(items, getTexts) {
  const groups = new Map();
  for (const item of items) {
    for (const word of listDistinctWords(getTexts(item))) {
      if (!groups.has(word)) groups.set(word, []);
      groups.get(word).push(item);
    }
  }
  return groups;
}

/** The kernel density of `colors` at each of PIGMENTS, from 0 to 1. */
function estimateDensities(colors) {
  const points = colors.map(({ hexes }) => getSwatch(hexes[0]).point);
  return PIGMENTS.map((pigment) =>
    mean(points, (point) => Math.exp(-getSquaredDistance(pigment.point, point) / BANDWIDTH ** 2))
  );
}

/** The palettes with the highest mean density, of those that have a color near the peak. */
function rankPalettes(candidates, densities) {
  const nearPeakDensity = 0.8 * Math.max(...densities);
  const getThemePalettes = memoize(() => []);
  return candidates
    .filter(({ pigmentIndexes }) => pigmentIndexes.some((i) => densities[i] >= nearPeakDensity))
    .map(({ palette, pigmentIndexes }) => ({
      palette,
      score: mean(pigmentIndexes, (index) => Math.sqrt(densities[index]))
    }))
    .sort((a, b) => b.score - a.score)
    .map(({ palette }) => palette)
    .filter((palette) => {
      const themePalettes = getThemePalettes(palette.theme);
      themePalettes.push(palette);
      return themePalettes.length <= MAX_PALETTES_PER_THEME;
    });
}

/** Returns `palettes` with words from the names of `namedColors` appended to their synonyms. */
export function addAssociatedWords(palettes, namedColors) {
  const palettesByWord = groupByWord(palettes, ({ name, synonyms }) => [name, ...synonyms]);
  const candidates = palettes
    .filter(({ hexes }) => hexes.length >= MIN_PALETTE_SIZE)
    .map((palette) => ({
      palette,
      pigmentIndexes: palette.hexes.map((hex) => PIGMENTS.indexOf(findNearestPigment(hex)))
    }));
  const getAddedWords = memoize(() => []);

  for (const [word, colors] of groupByWord(namedColors, ({ name }) => [name])) {
    const matches = palettesByWord.get(word) ?? [];
    if (word.length < MIN_WORD_LENGTH || isFiller(word)) continue;
    if (colors.length < MIN_COLOR_COUNT || matches.length >= TARGET_PALETTE_COUNT) continue;
    const densities = estimateDensities(colors);
    if (Math.max(...densities) < MIN_PEAK_DENSITY) continue;
    rankPalettes(candidates, densities)
      .filter((palette) => !matches.includes(palette))
      .slice(0, TARGET_PALETTE_COUNT - matches.length)
      .forEach((palette) => getAddedWords(palette).push(word));
  }

  return palettes.map((palette) => ({
    ...palette,
    synonyms: [...palette.synonyms, ...getAddedWords(palette)]
  }));
}
