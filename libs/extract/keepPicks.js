import { colorDistance } from '../color/index.js';
import { leastBy } from './leastBy.js';

/**
 * Carries the colors that the user picked by hand into a fresh extraction. Each keeps its position
 * where that still exists, and takes the place of the fresh color most like it.
 */
export function keepPicks(previous, fresh) {
  const picks = previous.filter((color) => color.isPicked).slice(0, fresh.length);
  const colors = [...fresh];
  for (const pick of picks) {
    const likest = leastBy(colors, (color) => colorDistance(color.hex, pick.hex));
    colors.splice(colors.indexOf(likest), 1);
  }
  for (const pick of picks) colors.splice(previous.indexOf(pick), 0, pick);
  return colors;
}
