// Candidate names, best first, for palettes that have no theme.
import { findColorTerm, listColorTerms } from './colorTerms.js';

const COUNT_WORDS = ['', '', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight'];

export function listBlendNames(hexes, nouns) {
  const terms = listColorTerms(hexes);
  const pairs = terms.flatMap((first, index) =>
    terms.slice(index + 1).map((second) => `${first} and ${second}`)
  );
  const appendNouns = (phrase) => nouns.map((noun) => `${phrase} ${noun}`);
  const singles = appendNouns(terms[0]);
  const shortNames = hexes.length === 2 ? [...pairs, ...singles] : [...singles, ...pairs];
  return [...shortNames, ...pairs.flatMap(appendNouns)];
}

export function listRampNames(hexes) {
  const [from, to] = [findColorTerm(hexes[0]), findColorTerm(hexes.at(-1))];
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
