import { crc32 } from 'node:zlib';
import { seededRandom } from '../../../libs/random/index.js';
import { themedNames } from '../names/themed.js';
import { swatchOf } from '../swatch.js';
import { arrange, grade } from './finish.js';
import { judgeRecipe } from './judge.js';
import { createColorFinder } from './realColors.js';
import { drawRecipe, relativesOf } from './recipes.js';

// The sizes of a theme's palettes, in the order that search shows them.
const SIZES = [...'555546453655746384572683278232'].map(Number);

const DRAWS = 20;
const ROUNDS = 40;
const BEST_QUALITY = 1;
const WORST_QUALITY = 0.45;
const FIRST_GRADE = 0.25;
const STARTS_DARK = 0.6;

/** The best of many drawn recipes that makes a palette which the shelf admits. */
function makePalette({ theme, look, count, isFirst, earlier, realColorAt, shelf }, random) {
  const order = { look, relatives: relativesOf(look, theme), count };
  for (let round = 0; round < ROUNDS; round++) {
    // A look's first palette is the look itself, unless that is taken.
    const isPlain = isFirst && round === 0;
    const swaps = isPlain ? 0 : Math.min(2, Math.floor((count - 1 + Math.min(round, 1)) / 2));
    const ranked = Array.from({ length: DRAWS }, () => drawRecipe({ ...order, swaps }, random))
      .map((recipe) => ({ recipe, merit: judgeRecipe(recipe, look, earlier) }))
      .sort((a, b) => b.merit - a.merit);
    for (const { recipe } of ranked.slice(0, DRAWS / 4)) {
      const real = grade(recipe, isPlain ? FIRST_GRADE : 1, random).map((hex) =>
        realColorAt(swatchOf(hex).point)
      );
      if (shelf.admit(real)) return { recipe, hexes: arrange(real, random() < STARTS_DARK) };
    }
  }
  throw new Error(`"${look.name}" has too few distinct pigments for a palette of ${count}.`);
}

function palettesOf(theme, { realColorAt, nameBook, shelf }) {
  const earlier = [];
  return SIZES.map((count, place) => {
    // Seeded by theme and place, so that editing one theme leaves the others' colors alone.
    const random = seededRandom(crc32(`${theme.id} ${place}`));
    const look = theme.looks[place % theme.looks.length];
    const isFirst = place < theme.looks.length;
    const { recipe, hexes } = makePalette(
      { theme, look, count, isFirst, earlier, realColorAt, shelf },
      random
    );
    earlier.push(recipe);
    return {
      name: nameBook.claimFirst([
        ...(isFirst ? [look.name] : []),
        ...themedNames(theme, hexes, random)
      ]),
      hexes,
      theme,
      quality: BEST_QUALITY - ((BEST_QUALITY - WORST_QUALITY) * place) / (SIZES.length - 1),
      source: 'generated'
    };
  });
}

/** Palettes for each theme, made only of the given named colors. */
export function generatedPalettes(themes, namedColors, nameBook, shelf) {
  const finderFor = createColorFinder(namedColors);
  return themes.flatMap((theme) =>
    palettesOf(theme, { realColorAt: finderFor(theme), nameBook, shelf })
  );
}
