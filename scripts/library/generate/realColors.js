import { nameKey } from '../../../libs/search/words.js';
import { cheapest, remembering, squaredGap, swatchOf } from '../swatch.js';

const CELL = 0.04;
const AROUND = [0, 1].flatMap((x) => [0, 1].flatMap((y) => [0, 1].map((z) => [x, y, z])));

// A color named after the theme is preferred to a nearer one, from up to this far away.
const NAMESAKE_REACH = 0.025;

const cellKey = ([x, y, z]) => x * 10000 + y * 100 + z;

/** For a theme, a function from a point to the real named color that should stand for it. */
export function createColorFinder(namedColors) {
  const colors = namedColors.map(({ name, hexes: [hex] }) => ({
    hex,
    point: swatchOf(hex).point,
    words: ` ${nameKey(name)} `
  }));
  const cellAt = remembering(() => []);
  for (const color of colors) {
    cellAt(cellKey(color.point.map((axis) => Math.floor(axis / CELL)))).push(color);
  }

  function nearest(point) {
    const gapTo = (color) => (color ? squaredGap(color.point, point) : Infinity);
    const corner = point.map((axis) => Math.floor(axis / CELL - 0.5));
    const nearby = AROUND.map((steps) =>
      cheapest(cellAt(cellKey(corner.map((axis, at) => axis + steps[at]))), gapTo)
    );
    return cheapest(nearby, gapTo) ?? cheapest(colors, gapTo);
  }

  return (theme) => {
    const wanted = new RegExp(` (${[theme.id, ...theme.aliases].join('|')}) `);
    const namesakes = colors.filter(({ words }) => wanted.test(words));
    return (point) => {
      const namesake = cheapest(namesakes, (color) => squaredGap(color.point, point));
      const isInReach = namesake && squaredGap(namesake.point, point) < NAMESAKE_REACH ** 2;
      return (isInReach ? namesake : nearest(point)).hex;
    };
  };
}
