import { BLACK, colorDistance, contrastRatio, inkFor } from '../color/index.js';
import { memoize } from '../memoize.js';
import { assignRoles, deriveExtraColor, unusedColors } from './assign.js';
import { DISPLAY_RATIO, TEXT_RATIO, bestBy, legibleTone } from './legibility.js';
import { lightnessOf, mix } from './tones.js';

const MIN_SERIES = 5;
const SOFTENING = [0.36, 0.24, 0.12];
// ΔE2000 under which a shape starts to melt into its ground.
const CLEAR_SHAPE = 9;

const roundAndRound = (items) => (index) => items[index % items.length];

function createTextColorGetters(hexes, { background, surface, text }, isTextChosen) {
  const candidates = [text, surface, ...hexes];
  const lightest = bestBy(candidates, lightnessOf);
  const darkest = bestBy(candidates, (hex) => -lightnessOf(hex));

  /**
   * The text role if it passes on `ground`, else the palette color with the highest contrast, else
   * a tint or shade of one. Only light text gets the lower `isLarge` minimum: at 3:1, dark text on a
   * mid-tone passes WCAG but is visibly weak.
   */
  const getTextColor = memoize((ground, isLarge) => {
    // A text color that the user set is shown as it is, even where it is hard to read.
    if (isTextChosen && (ground === background || ground === surface)) return text;
    const ratio = (hex) => contrastRatio(hex, ground);
    if (ratio(text) >= TEXT_RATIO) return text;
    const strongest = bestBy(candidates, ratio);
    if (ratio(strongest) >= TEXT_RATIO) return strongest;
    if (isLarge && ratio(lightest) >= DISPLAY_RATIO) return lightest;
    return legibleTone(inkFor(ground) === BLACK ? darkest : lightest, [ground], TEXT_RATIO);
  });

  return {
    getTextColor,
    /** Ink for captions: as quiet as it can be and still pass. */
    getMutedTextColor: memoize(
      (ground) =>
        SOFTENING.map((amount) => mix(getTextColor(ground), ground, amount)).find(
          (hex) => contrastRatio(hex, ground) >= TEXT_RATIO
        ) ?? getTextColor(ground)
    ),
    /** `hex` as lettering on `ground`, deepened or lightened only if it would not read. */
    tintOn: memoize((ground, hex, isLarge) =>
      legibleTone(hex, [ground], isLarge ? DISPLAY_RATIO : TEXT_RATIO)
    )
  };
}

/**
 * All that a scene paints with. Beside the roles and the inks, `colors` is the three brand roles
 * and then the rest of the palette, and `series` is the same, made up to five with tints for charts.
 */
export function createPaint(hexes, chosen = {}) {
  const roles = assignRoles(hexes, chosen);
  const { background, surface, primary, secondary, accent } = roles;
  const colors = [primary, secondary, accent];
  colors.push(...unusedColors([...new Set(hexes)], [background, surface, ...colors]));
  const series = [...colors];
  while (series.length < MIN_SERIES) series.push(deriveExtraColor(colors, roles, series));

  const showingOn = (ground, choices) => {
    const others = unusedColors(choices, [ground]);
    const clear = others.filter((hex) => colorDistance(hex, ground) >= CLEAR_SHAPE);
    const showing = [...new Set([...clear, ...others])];
    return showing.length > 0 ? showing : [inkFor(ground)];
  };

  return {
    ...roles,
    ...createTextColorGetters(hexes, roles, Boolean(chosen.text)),
    hexes,
    colors,
    series,
    nth: roundAndRound(series),
    /** Picks, by index, among the colors that show as shapes on `ground`, in the roles' order. */
    shapesOn: memoize((ground) => {
      const isPage = ground === background || ground === surface;
      return roundAndRound(showingOn(ground, isPage ? series : [...colors, background]));
    }),
    /** The same, but those that stand out most against `ground` come first. */
    foilsFor: memoize((ground) =>
      roundAndRound(
        showingOn(ground, [...colors, background])
          .map((hex) => ({ hex, gap: colorDistance(hex, ground) }))
          .sort((a, b) => b.gap - a.gap)
          .map(({ hex }) => hex)
      )
    )
  };
}

/** The roles, of background and surface, on which a scene's text falls short of AA. */
export const findIllegibleGrounds = (paint) =>
  ['background', 'surface'].filter(
    (role) => contrastRatio(paint.getTextColor(paint[role]), paint[role]) < TEXT_RATIO
  );
