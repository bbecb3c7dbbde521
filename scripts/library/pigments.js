import { memoize } from '../../libs/memoize.js';
import { readData, splitWords } from './data.js';
import { getSquaredDistance, getSwatch, minBy } from './swatch.js';

const titleOf = (id) => id.replace(/-/g, ' ').replace(/\b[a-z]/g, (first) => first.toUpperCase());

/** Everyday color words with one color each. Themes are written in them. */
export const PIGMENTS = Object.entries(readData('pigments.yaml')).flatMap(([family, pairs]) =>
  pairs
    .match(/\S+\s+\S+/g)
    .map(splitWords)
    .map(([id, digits]) => ({ id, title: titleOf(id), family, ...getSwatch(`#${digits}`) }))
);

const byId = new Map(PIGMENTS.map((pigment) => [pigment.id, pigment]));

export function getPigment(id) {
  if (!byId.has(id)) throw new Error(`"${id}" is not in pigments.yaml.`);
  return byId.get(id);
}

export const findNearestPigment = memoize((hex) => {
  const { point } = getSwatch(hex);
  return minBy(PIGMENTS, (pigment) => getSquaredDistance(pigment.point, point));
});

/** The distinct pigments that these colors resemble, the most colorful first. */
export const listPigments = (hexes) => [
  ...new Set(
    [...hexes].sort((a, b) => getSwatch(b).c - getSwatch(a).c).map((hex) => findNearestPigment(hex))
  )
];
