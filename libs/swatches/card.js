import { checkContrast } from '../contrast/index.js';

/** The palette card's measures, in units of which it is 800 wide. */
export const CARD = {
  width: 800,
  margin: 48,
  head: 148,
  band: 92,
  pairsHead: 88,
  pair: 112,
  pairsInRow: 4,
  noPairs: 40,
  foot: 72
};

const PIXELS_PER_UNIT = 2;

/** The pairs that pass AA for normal text, strongest first, and the size that the card needs. */
export function planCard(hexes) {
  const distinct = [...new Set(hexes)];
  const pairs = distinct
    .flatMap((first, index) =>
      distinct
        .slice(index + 1)
        .map((second) => ({ first, second, ...checkContrast(first, second) }))
    )
    .filter(({ aaNormal }) => aaNormal)
    .sort((a, b) => b.ratio - a.ratio);
  const pairsHeight = Math.ceil(pairs.length / CARD.pairsInRow) * CARD.pair || CARD.noPairs;
  const height = CARD.head + hexes.length * CARD.band + CARD.pairsHead + pairsHeight + CARD.foot;
  return {
    pairs,
    height,
    pixels: { width: CARD.width * PIXELS_PER_UNIT, height: height * PIXELS_PER_UNIT }
  };
}
