import { readData, spaced } from './data.js';
import { cheapest, remembering, squaredGap, swatchOf } from './swatch.js';

const titleOf = (id) => id.replace(/-/g, ' ').replace(/\b[a-z]/g, (first) => first.toUpperCase());

/** Everyday color words with one color each. Themes are written in them. */
export const PIGMENTS = Object.entries(readData('pigments.yaml')).flatMap(([family, pairs]) =>
  pairs
    .match(/\S+\s+\S+/g)
    .map(spaced)
    .map(([id, digits]) => ({ id, title: titleOf(id), family, ...swatchOf(`#${digits}`) }))
);

const byId = new Map(PIGMENTS.map((pigment) => [pigment.id, pigment]));

export function pigmentNamed(id) {
  if (!byId.has(id)) throw new Error(`"${id}" is not in pigments.yaml.`);
  return byId.get(id);
}

export const nearestPigment = remembering((hex) => {
  const { point } = swatchOf(hex);
  return cheapest(PIGMENTS, (pigment) => squaredGap(pigment.point, point));
});

/** The distinct pigments that these colors resemble, the most colorful first. */
export const pigmentsIn = (hexes) => [
  ...new Set([...hexes].sort((a, b) => swatchOf(b).c - swatchOf(a).c).map(nearestPigment))
];
