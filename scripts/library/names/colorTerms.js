import { memoize } from '../../../libs/memoize.js';
import { readData, splitWords } from '../data.js';
import { getPigment } from '../pigments.js';
import { findNearest, getSwatch, sortByChroma } from '../swatch.js';

const COLOR_TERMS = splitWords(readData('colorTerms.yaml')).map(getPigment);

export const findColorTerm = memoize((hex) => findNearest(COLOR_TERMS, getSwatch(hex).point).title);

/** The distinct color terms of `hexes`, highest chroma first. */
export const listColorTerms = (hexes) => [
  ...new Set(sortByChroma(hexes).map((hex) => findColorTerm(hex)))
];
