import { crc32 } from 'node:zlib';
import { seededRandom } from '../../../libs/random/index.js';
import { listThemedNames } from '../names/themed.js';
import { createColorIndex } from './colorIndex.js';
import { gradeRecipe } from './gradeRecipe.js';
import { orderColors } from './orderColors.js';
import { listSubstitutes, sampleRecipe } from './recipes.js';
import { scoreRecipe } from './scoreRecipe.js';

// The color count of each of a theme's palettes, in the order that search ranks them.
const COLOR_COUNTS = [
  5, 5, 5, 5, 4, 6, 4, 5, 3, 6, 5, 5, 7, 4, 6, 3, 8, 4, 5, 7, 2, 6, 8, 3, 2, 7, 8, 2, 3, 2
];

const SAMPLE_COUNT = 16;
const CANDIDATE_COUNT = 4;
const MAX_ATTEMPTS = 60;
const MAX_SWAP_COUNT = 2;
const QUALITY_RANGE = { first: 1, last: 0.45 };
const BASE_GRADE_STRENGTH = 0.25;
const DARK_FIRST_PROBABILITY = 0.6;

/** Samples recipes until `paletteRegistry` accepts one of the best. Returns `{ recipe, hexes }`. */
function generatePalette(request, { colorIndex, paletteRegistry }, random) {
  const { theme, look, colorCount, isBase, previousRecipes } = request;
  const substitutes = listSubstitutes(look, theme);
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    // A look's base palette has only the look's own pigments, unless that is a duplicate.
    const isUnmodified = isBase && attempt === 0;
    const swappableCount = attempt === 0 ? colorCount - 1 : colorCount;
    const maxSwapCount = isUnmodified
      ? 0
      : Math.min(MAX_SWAP_COUNT, Math.floor(swappableCount / 2));
    const candidates = Array.from({ length: SAMPLE_COUNT }, () =>
      sampleRecipe({ look, substitutes, colorCount, maxSwapCount }, random)
    )
      .map((recipe) => ({ recipe, score: scoreRecipe(recipe, look, previousRecipes) }))
      .sort((a, b) => b.score - a.score)
      .slice(0, CANDIDATE_COUNT + attempt);
    for (const { recipe } of candidates) {
      const hexes = gradeRecipe(recipe, isUnmodified ? BASE_GRADE_STRENGTH : 1, random).map((hex) =>
        colorIndex.snapColor(hex, theme)
      );
      if (paletteRegistry.registerHexes(hexes)) {
        return { recipe, hexes: orderColors(hexes, random() < DARK_FIRST_PROBABILITY) };
      }
    }
  }
  throw new Error(
    `No distinct palette of ${colorCount} colors for look "${look.name}" in ${MAX_ATTEMPTS} attempts.`
  );
}

function generateThemePalettes(theme, context) {
  const previousRecipes = [];
  const qualityStep = (QUALITY_RANGE.first - QUALITY_RANGE.last) / (COLOR_COUNTS.length - 1);
  return COLOR_COUNTS.map((colorCount, index) => {
    // Seeded per palette, so that editing one theme does not shift the others' random sequences.
    const random = seededRandom(crc32(`${theme.id} ${index}`));
    const look = theme.looks[index % theme.looks.length];
    const isBase = index < theme.looks.length;
    const request = { theme, look, colorCount, isBase, previousRecipes };
    const { recipe, hexes } = generatePalette(request, context, random);
    previousRecipes.push(recipe);
    const themedNames = listThemedNames(theme, hexes, random);
    return {
      name: context.nameRegistry.claimFirst(isBase ? [look.name, ...themedNames] : themedNames),
      hexes,
      theme,
      look,
      quality: QUALITY_RANGE.first - qualityStep * index,
      source: 'generated'
    };
  });
}

/** Generates the palettes of every theme, using only colors from `namedColors`. */
export function generatePalettes(themes, namedColors, nameRegistry, paletteRegistry) {
  const context = { colorIndex: createColorIndex(namedColors), nameRegistry, paletteRegistry };
  return themes.flatMap((theme) => generateThemePalettes(theme, context));
}
