// Extends palette search to words that no theme covers. If the colors whose names contain a word
// are similar ("Asparagus", "Asparagus Fern", ...), the word becomes a synonym of the palettes that
// best match those colors.
import { memoize } from '../../../libs/memoize.js';
import { isFiller, wordsOf } from '../../../libs/search/words.js';
import { readData, splitWords } from '../data.js';
import { PIGMENTS, findNearestPigment } from '../pigments.js';
import { getSquaredDistance, getSwatch, mean } from '../swatch.js';

const IGNORED_WORDS = new Set(splitWords(readData('ignoredWords.yaml')));
const MIN_WORD_LENGTH = 4;
const MIN_COLOR_COUNT = 4;
const TARGET_PALETTE_COUNT = 20;
const MAX_PALETTES_PER_THEME = 4;
const MAX_WORDS_PER_PALETTE = 4;
const MIN_PALETTE_SIZE = 3;

// The Gaussian kernel's bandwidth in scaled OKLab.
const BANDWIDTH = 0.13;
// A color is near a word's peak if its density is at least this share of the maximum.
const NEAR_PEAK_RATIO = 0.8;
// Every BASELINE_STEP-th named color estimates the density of the library as a whole.
const BASELINE_STEP = 20;
// Pale neutrals are so common that unrelated names cluster there; this weight discounts them.
const BASELINE_WEIGHT = 1.6;
// A word has a characteristic color if its density exceeds the baseline by
// `base + sampling / √colorCount`; the second term discounts chance in small samples.
const MIN_EXCESS_DENSITY = { base: 0.1, sampling: 0.42 };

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

/** The words with a characteristic color as `{ word, densities }`, the most significant first. */
function findColorWords(namedColors) {
  const baseline = estimateDensities(namedColors.filter((_, index) => index % BASELINE_STEP === 0));
  return [...groupByWord(namedColors, ({ name }) => [name])]
    .filter(
      ([word]) => word.length >= MIN_WORD_LENGTH && !isFiller(word) && !IGNORED_WORDS.has(word)
    )
    .filter(([, colors]) => colors.length >= MIN_COLOR_COUNT)
    .map(([word, colors]) => {
      const densities = estimateDensities(colors);
      const excess = Math.max(
        ...densities.map((density, index) => density - BASELINE_WEIGHT * baseline[index])
      );
      const { base, sampling } = MIN_EXCESS_DENSITY;
      return { word, densities, margin: excess - base - sampling / Math.sqrt(colors.length) };
    })
    .filter(({ margin }) => margin > 0)
    .sort((a, b) => b.margin - a.margin);
}

/** The palettes with the highest mean density, of those that have a color near the peak. */
function rankPalettes(candidates, densities) {
  const nearPeakDensity = NEAR_PEAK_RATIO * Math.max(...densities);
  const getThemePalettes = memoize(() => []);
  return candidates
    .filter(({ pigmentIndexes }) =>
      pigmentIndexes.some((index) => densities[index] >= nearPeakDensity)
    )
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

  for (const { word, densities } of findColorWords(namedColors)) {
    const matches = palettesByWord.get(word) ?? [];
    if (matches.length >= TARGET_PALETTE_COUNT) continue;
    rankPalettes(candidates, densities)
      .filter((palette) => !matches.includes(palette))
      .filter((palette) => getAddedWords(palette).length < MAX_WORDS_PER_PALETTE)
      .slice(0, TARGET_PALETTE_COUNT - matches.length)
      .forEach((palette) => getAddedWords(palette).push(word));
  }

  return palettes.map((palette) => ({
    ...palette,
    synonyms: [...palette.synonyms, ...getAddedWords(palette)]
  }));
}
