// Names for palettes that have no theme, from the colors in them. Each list is best first.
import { findNearestPigment, listPigments } from '../pigments.js';

const COUNT_WORDS = ['', '', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight'];

const listPairNames = (hexes) =>
  listPigments(hexes).flatMap((first, at, pigments) =>
    pigments.slice(at + 1).map((second) => `${first.title} and ${second.title}`)
  );

export function listBlendNames(hexes, nouns) {
  const pairs = listPairNames(hexes);
  const withNouns = (phrases) =>
    phrases.flatMap((phrase) => nouns.map((noun) => `${phrase} ${noun}`));
  const led = withNouns([listPigments(hexes)[0].title]);
  return [...(hexes.length === 2 ? [...pairs, ...led] : [...led, ...pairs]), ...withNouns(pairs)];
}

export function listRampNames(hexes) {
  const [from, to] = [hexes[0], hexes.at(-1)].map((hex) => findNearestPigment(hex).title);
  const count = COUNT_WORDS[hexes.length];
  return [
    `${from} to ${to}`,
    `${count} Steps to ${to}`,
    `${from} into ${to}`,
    `${from} to ${to} in ${count}`,
    `${count} Steps from ${from}`,
    `Between ${from} and ${to}`,
    `${to} in ${count} Steps`
  ];
}
