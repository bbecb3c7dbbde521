import { memoize } from '../../libs/memoize.js';
import { readData, splitWords } from './data.js';
import { findNearest, getSwatch, sortByChroma } from './swatch.js';

const toTitleCase = (id) =>
  id.replace(/-/g, ' ').replace(/\b[a-z]/g, (first) => first.toUpperCase());

/** Everyday color words with one color each. Themes are written in them. */
export const PIGMENTS = Object.entries(readData('pigments.yaml')).flatMap(([family, pairs]) =>
  pairs
    .match(/\S+\s+\S+/g)
    .map(splitWords)
    .map(([id, digits]) => ({ id, title: toTitleCase(id), family, ...getSwatch(`#${digits}`) }))
);

const byId = new Map(PIGMENTS.map((pigment) => [pigment.id, pigment]));

export function getPigment(id) {
  if (!byId.has(id)) throw new Error(`"${id}" is not in pigments.yaml.`);
  return byId.get(id);
}

export const findNearestPigment = memoize((hex) => findNearest(PIGMENTS, getSwatch(hex).point));

/** The distinct nearest pigments of `hexes`, highest chroma first. */
export const listPigments = (hexes) => [
  ...new Set(sortByChroma(hexes).map((hex) => findNearestPigment(hex)))
];
