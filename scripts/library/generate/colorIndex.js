import { memoize } from '../../../libs/memoize.js';
import { nameKey } from '../../../libs/search/words.js';
import { findNearest, getSquaredDistance, getSwatch } from '../swatch.js';

const CELL_SIZE = 0.04;
const CELL_OFFSETS = [0, 1].flatMap((x) => [0, 1].flatMap((y) => [0, 1].map((z) => [x, y, z])));

// Within this distance, a color whose name contains the theme is preferred to a nearer color.
const THEME_COLOR_RADIUS = 0.02;

const getCellKey = ([x, y, z]) => x * 10000 + y * 100 + z;

/** A grid over the named colors. `snapColor(hex, theme)` returns the named color to use for `hex`. */
export function createColorIndex(namedColors) {
  const colors = namedColors.map(({ name, hexes: [hex] }) => ({
    hex,
    point: getSwatch(hex).point,
    paddedName: ` ${nameKey(name)} `
  }));
  const getCell = memoize(() => []);
  for (const color of colors) {
    getCell(getCellKey(color.point.map((value) => Math.floor(value / CELL_SIZE)))).push(color);
  }

  const listThemeColors = memoize((theme) => {
    const pattern = new RegExp(` (${[theme.id, ...theme.aliases].join('|')}) `);
    return colors.filter(({ paddedName }) => pattern.test(paddedName));
  });

  function snapColor(hex, theme) {
    const { point } = getSwatch(hex);
    const themeColor = findNearest(listThemeColors(theme), point);
    if (themeColor && getSquaredDistance(themeColor.point, point) < THEME_COLOR_RADIUS ** 2) {
      return themeColor.hex;
    }
    const origin = point.map((value) => Math.floor(value / CELL_SIZE - 0.5));
    const candidates = CELL_OFFSETS.flatMap((offsets) => {
      const cell = getCell(getCellKey(origin.map((value, axis) => value + offsets[axis])));
      return findNearest(cell, point) ?? [];
    });
    return findNearest(candidates.length > 0 ? candidates : colors, point).hex;
  }

  return { snapColor };
}
