import { oklchToHex } from '../../../libs/color/index.js';
import { between } from '../../../libs/random/index.js';

// The largest OKLCH adjustments; `chroma` is relative.
const MAX_ADJUSTMENTS = { lightness: 0.035, chroma: 0.16, hue: 6 };
// Yellow reads as olive when darkened or rotated toward green, so its adjustments are scaled down.
const YELLOW = { minHue: 80, maxHue: 115, scale: 0.35 };

/** Applies one random color grade to all of a recipe's swatches; `strength` is from 0 to 1. */
export function gradeRecipe(recipe, strength, random) {
  const [lightnessOffset, chromaGain, hueOffset] = Object.values(MAX_ADJUSTMENTS).map(
    (limit) => strength * between(random, -limit, limit)
  );
  return recipe.map(({ l, c, h }) => {
    const scale = h > YELLOW.minHue && h < YELLOW.maxHue ? YELLOW.scale : 1;
    // 0 for white and black, 1 for a midtone.
    const midtoneWeight = 4 * l * (1 - l);
    return oklchToHex({
      l: l + lightnessOffset * midtoneWeight * scale,
      c: c * (1 + chromaGain),
      h: h + hueOffset * scale
    });
  });
}
